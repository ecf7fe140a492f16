/** How a Kotlin module's events are heard. They arrive in order, and never inside a call. */
export type NativeEvents<Events> = {
  addListener: <Name extends keyof Events>(name: Name, listener: (event: Events[Name]) => void) => { remove: () => void };
};

export type NoPayload = Record<string, never>;
