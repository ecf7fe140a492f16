import type { DisplayRotation } from '@wristwand/input';
import { AndroidHaptics, performAndroidHapticsAsync } from 'expo-haptics';

import type { Body, WatchModule } from '@/modules/watch';
import { createEmitter } from '@/platform/events';
import type { FormFactor, Hardware, HardwareEvents } from '@/platform/hardware/Hardware';

/** A smooth crown has no detents, so this much of the system's own scrolling counts as one. */
export const DETENT_DP = 24;
const CIRCLE_SHARE_OF_SQUARE = Math.PI / 4;

function formFactorOf(body: Body | undefined): FormFactor {
  if (!body?.watch) return 'phone';
  return body.round ? 'round' : 'square';
}

function createDetentCounter(): (dp: number) => number {
  let turned = 0;
  return (dp) => {
    // Turning back starts afresh, or its first detent would be up to twice as long.
    turned = turned * dp < 0 ? dp : turned + dp;
    const detents = Math.trunc(turned / DETENT_DP);
    turned -= detents * DETENT_DP;
    return detents;
  };
}

export function createHardware(watch: WatchModule | null): Hardware {
  const { on, emit } = createEmitter<HardwareEvents>();
  const body = watch?.body();
  const countDetents = body?.notchedRotary ? Math.sign : createDetentCounter();
  let rotation: DisplayRotation = watch?.screen().rotation ?? 0;

  watch?.addListener('keyPressed', ({ key }) => emit('key', { key }));

  watch?.addListener('rotaryTurned', ({ dp }) => {
    const detents = countDetents(-dp);
    if (detents !== 0) emit('crown', { detents });
  });

  watch?.addListener('largeTouch', ({ share }) => {
    emit('largeTouch', { coverage: Math.min(1, body?.round ? share / CIRCLE_SHARE_OF_SQUARE : share) });
  });

  watch?.addListener('screenChanged', () => {
    const previous = rotation;
    rotation = watch.screen().rotation;
    if (rotation !== previous) emit('rotationChanged', { rotation });
  });

  return {
    on,
    formFactor: formFactorOf(body),
    rotation: () => rotation,
    // A tick that the device can't play is no reason to interrupt a click.
    tick: () => void performAndroidHapticsAsync(AndroidHaptics.Clock_Tick).catch(() => {}),
  };
}
