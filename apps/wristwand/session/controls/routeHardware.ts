import { MEDIA_KEY } from '@wristwand/hid';

import type { Hardware } from '@/platform/hardware/Hardware';
import type { Controls } from '@/session/controls/Controls';
import type { Stores } from '@/stores';

const PALM_COVERAGE = 0.6;

/** Gives the crown, the keys and a palm their meaning on the current screen. */
export function routeHardware(hardware: Hardware, { control, connection }: Stores, controls: Controls): void {
  hardware.on('crown', ({ detents }) => {
    const { active, mode, panel } = control.getState();
    const showing = active ? (panel ?? mode) : null;
    if (showing === 'media' || showing === 'keys') {
      const usage = detents > 0 ? MEDIA_KEY.volumeUp : MEDIA_KEY.volumeDown;
      for (let step = 0; step < Math.abs(detents); step += 1) controls.tapMediaKey(usage);
    } else if (showing === null || showing === 'modeMenu' || showing === 'keyboard') {
      controls.screen.emit('scroll', { detents });
    } else {
      controls.air.scroll(detents);
    }
  });

  hardware.on('key', ({ key }) => {
    const { active, mode, panel } = control.getState();
    const secondary = key === 'back' || key === 'stem1';
    if (!active) {
      if (key === 'back') controls.screen.emit('back', undefined);
    } else if (connection.getState().status === 'reconnecting') {
      if (key === 'back') controls.leave();
    } else if (secondary && panel) controls.showPanel(null);
    else if (secondary && mode !== 'air') controls.setMode('air');
    else if (key === 'back') controls.leave();
    else controls.nextMode();
  });

  hardware.on('largeTouch', ({ coverage }) => {
    const { active, mode } = control.getState();
    if (!active || coverage < PALM_COVERAGE) return;
    if (mode === 'touchpad') controls.setMode('air');
    else controls.cancelTouches();
  });
}
