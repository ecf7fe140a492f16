import type { Body, Screen, WatchModuleEvents, WatchModuleFunctions } from '@/modules/watch';

import { createNativeEvents } from './nativeEvents';

export function createWatchModule(body: Partial<Body> = {}) {
  const events = createNativeEvents<WatchModuleEvents>();
  let screen: Screen = { interactive: true, lit: true, locked: false, rotation: 0 };
  let visible = true;

  const functions = {
    body: () => ({ watch: true, round: true, notchedRotary: false, ...body }),
    screen: () => screen,
    isVisible: () => visible,
    setAlarm: jest.fn(),
    startService: jest.fn(),
    stopService: jest.fn(),
    keepProcessorAwake: jest.fn(),
    wakeScreen: jest.fn(),
    minimise: jest.fn(),
  } satisfies WatchModuleFunctions;

  return {
    ...functions,
    ...events,
    setVisible(next: boolean) {
      visible = next;
      events.send('visibilityChanged', { visible });
    },
    changeScreen(change: Partial<Screen>) {
      screen = { ...screen, ...change };
      events.send('screenChanged', {});
    },
  };
}
