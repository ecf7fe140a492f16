import type { NativeEvents } from '@/modules/NativeEvents';
import { createEmitter } from '@/platform/events';

/** `send` plays Kotlin's part. */
export function createNativeEvents<Events extends Record<string, unknown>>() {
  const { on, emit } = createEmitter<Events>();
  const addListener: NativeEvents<Events>['addListener'] = (name, listener) => ({ remove: on(name, listener) });
  return { addListener, send: emit };
}

/** Lets every promise that can settle do so. */
export const settle = () => new Promise((resolve) => setImmediate(resolve));
