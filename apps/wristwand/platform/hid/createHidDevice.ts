import { createEmitter } from '@/platform/events';
import { createBonds } from '@/platform/hid/bonds';
import { createConnection } from '@/platform/hid/connection';
import type { HidContext } from '@/platform/hid/HidContext';
import type { HidDevice, HidEvents } from '@/platform/hid/HidDevice';
import { createRadio } from '@/platform/hid/radio';
import { createRegistration } from '@/platform/hid/registration';

export function createHidDevice(sources: Omit<HidContext, 'emit'>): HidDevice {
  const events = createEmitter<HidEvents>();
  const context = { ...sources, emit: events.emit };
  // The parts hear each native event in this order, which puts a cause ahead of its effects.
  return {
    on: events.on,
    ...createRadio(context),
    ...createRegistration(context),
    ...createConnection(context, events),
    ...createBonds(context),
  };
}
