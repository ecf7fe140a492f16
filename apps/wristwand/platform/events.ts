import mitt from 'mitt';

export type Unsubscribe = () => void;

export type EventSource<Events> = {
  on: <Name extends keyof Events>(name: Name, listener: (event: Events[Name]) => void) => Unsubscribe;
};

export type Emitter<Events> = EventSource<Events> & {
  emit: <Name extends keyof Events>(name: Name, event: Events[Name]) => void;
};

export function createEmitter<Events extends Record<string, unknown>>(): Emitter<Events> {
  const { on, off, emit } = mitt<Events>();
  return {
    emit,
    on: (name, listener) => {
      on(name, listener);
      return () => off(name, listener);
    },
  };
}
