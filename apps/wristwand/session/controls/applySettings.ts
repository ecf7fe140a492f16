import type { HidSender } from '@wristwand/hid';

import type { Hardware } from '@/platform/hardware/Hardware';
import type { Controls } from '@/session/controls/Controls';
import type { Stores } from '@/stores';
import { rateOf } from '@/stores/saved';

/** Passes each setting and toggle on to the code that acts on it, as soon as it changes. */
export function applySettings(hardware: Hardware, { saved, control }: Stores, sender: HidSender, controls: Controls): void {
  const apply = (): void => {
    const { settings } = saved.getState();
    const { slides, dwellClick, panel } = control.getState();
    sender.setRate(rateOf(settings));
    controls.keys.diagonals = settings.diagonalKeys;
    controls.air.configure({
      wearMode: settings.wearMode,
      stabilise: settings.stabilize,
      rotation: hardware.rotation(),
      slides,
      dwellClick,
      covered: panel !== null,
    });
  };
  saved.subscribe(apply);
  control.subscribe(apply);
  hardware.on('rotationChanged', apply);
}
