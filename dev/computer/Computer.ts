import { createStore } from 'zustand/vanilla';

import { createDesktop } from './desktop/desktop';
import { Keyboard } from './desktop/Keyboard';
import { Mouse } from './desktop/Mouse';
import type { Scheduler } from './desktop/Repeater';
import { HidDriver, type Input } from './driver/HidDriver';
import type { Usage } from './driver/parseDescriptor';
import { isButton, nameOf } from './driver/usLayout';

export const LOG_LENGTH = 50;

function describe(input: Input | null): string {
  if (!input) return 'not in the descriptor';
  const parts = [
    ...(input.dx || input.dy ? [`move ${input.dx}, ${input.dy}`] : []),
    ...(input.wheel ? [`wheel ${input.wheel}`] : []),
    ...input.released.map((usage) => `release ${nameOf(usage)}`),
    ...input.pressed.map((usage) => `press ${nameOf(usage)}`),
  ];
  return parts.join(', ') || 'no change';
}

/** A host that knows a device only by its descriptor and the bytes of its reports. */
export class Computer {
  readonly desktop = createDesktop();
  readonly mouse = new Mouse(this.desktop);
  /** The latest reports, newest first. */
  readonly log = createStore<{ lines: string[] }>(() => ({ lines: [] }));
  private readonly keyboard: Keyboard;
  private device: { driver: HidDriver; takeOutput: (bytes: Uint8Array) => void } | null = null;

  constructor(private readonly scheduler: Scheduler) {
    this.keyboard = new Keyboard(this.desktop, scheduler);
    this.desktop.state.subscribe((state, before) => {
      if (state.capsLock !== before.capsLock) this.sendLeds();
    });
  }

  get attached(): boolean {
    return this.device !== null;
  }

  attach(descriptor: Uint8Array, takeOutput: (bytes: Uint8Array) => void): void {
    this.device = { driver: new HidDriver(descriptor), takeOutput };
    this.sendLeds();
  }

  /** Lets go of whatever the device held, as an operating system does. */
  detach(): void {
    const held = this.device?.driver.held ?? [];
    this.device = null;
    this.changeHeld([], held);
  }

  receive(reportId: number, bytes: Uint8Array): void {
    if (!this.device) return;
    const input = this.device.driver.decode(reportId, bytes);
    const hex = Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
    const line = `${reportId} ${hex.padEnd(8)}  ${describe(input)}`;
    this.log.setState(({ lines }) => ({ lines: [line, ...lines.slice(0, LOG_LENGTH - 1)] }));

    if (!input) return;
    if (input.dx || input.dy) this.mouse.move(input.dx, input.dy);
    if (input.wheel) this.mouse.turnWheel(input.wheel);
    if (input.pressed.length + input.released.length > 0) this.changeHeld(input.pressed, input.released);
  }

  private changeHeld(pressed: Usage[], released: Usage[]): void {
    this.desktop.state.setState({ held: this.device?.driver.held.map(nameOf) ?? [] });
    for (const usage of released) {
      if (isButton(usage)) this.mouse.release(nameOf(usage));
      else this.keyboard.release(usage);
    }
    for (const usage of pressed) {
      if (isButton(usage)) this.mouse.press(nameOf(usage), this.scheduler.now());
      else this.keyboard.press(usage);
    }
  }

  private sendLeds(): void {
    const report = this.device?.driver.encodeLeds(this.desktop.state.getState().capsLock);
    if (report) this.device?.takeOutput(report);
  }
}
