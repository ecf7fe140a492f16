import type { Finger, ScreenPoint, TouchSink } from '@wristwand/input';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { chipArea, ModeMenuChip } from '@/components/control/ModeMenuChip';
import { FingerMark } from '@/components/touchpad/FingerMark';
import { Fading } from '@/components/ui/Fading';
import { Note } from '@/components/ui/Note';
import { TouchSurface } from '@/components/ui/TouchSurface';
import { corner, HINT_MS, palette, space } from '@/constants/theme';
import { useDisplay, type Display } from '@/hooks/useDisplay';
import { useAppSession } from '@/hooks/useAppSession';
import { t } from '@/translations';
import { placeAt } from '@/utils/placeAt';

const HINTS = ['tap', 'hold', 'twoFingers'] as const;

/** Android interprets a swipe that starts within this distance of a phone's side as Back. */
const BACK_GESTURE_INSET_DP = 28;

/** The outline excludes the system's gesture areas. Touches outside it still reach the touchpad. */
function getPhoneRimMargins(display: Display): ViewStyle {
  const chip = chipArea(display);
  return {
    marginHorizontal: BACK_GESTURE_INSET_DP,
    marginTop: chip.y + chip.height + space.medium,
    marginBottom: display.insets.bottom + space.wide,
    borderColor: palette.hairline,
  };
}

/** Passes touches on first, so that drawing never delays a report, and then says where the fingers are. */
function watched(sink: TouchSink, onFingers: (fingers: Finger[]) => void): TouchSink {
  const fingers = new Map<number, Finger>();
  const show = (): void => onFingers([...fingers.values()]);
  return {
    down: (finger) => {
      sink.down(finger);
      fingers.set(finger.id, finger);
      show();
    },
    move: (finger) => {
      sink.move(finger);
      if (fingers.has(finger.id)) fingers.set(finger.id, finger);
      show();
    },
    up: (finger) => {
      sink.up(finger);
      fingers.delete(finger.id);
      show();
    },
    cancel: () => {
      sink.cancel();
      fingers.clear();
      show();
    },
  };
}

export function TouchpadMode(): ReactNode {
  const { touchpad } = useAppSession().controls;
  const display = useDisplay();
  const menuArea = chipArea(display);
  useEffect(() => touchpad.setMenuArea(menuArea));

  const [touched, setTouched] = useState(false);
  const fingers = useSharedValue<ScreenPoint[]>([]);
  const sink = useMemo(
    () =>
      watched(touchpad, (now) => {
        fingers.set(now);
        if (now.length > 0) setTouched(true);
      }),
    [touchpad, fingers],
  );

  return (
    <TouchSurface sink={sink} style={styles.pad}>
      <View
        role="region"
        aria-label={t('modes.name.touchpad')}
        style={[styles.rim, display.round && styles.round, display.phone && getPhoneRimMargins(display)]}
      />
      {touched ? null : (
        <Fading afterMs={HINT_MS} style={styles.hints}>
          {HINTS.map((hint) => (
            <Note key={hint}>{t(`touchpad.hint.${hint}`)}</Note>
          ))}
        </Fading>
      )}
      <FingerMark fingers={fingers} index={0} />
      <FingerMark fingers={fingers} index={1} />
      <View style={placeAt(menuArea)}>
        <ModeMenuChip passive />
      </View>
    </TouchSurface>
  );
}

const styles = StyleSheet.create({
  pad: { flex: 1, backgroundColor: palette.surface },
  rim: { flex: 1, margin: space.tight, borderRadius: corner.panel, borderWidth: 1, borderColor: palette.control },
  round: { borderRadius: corner.pill },
  hints: { gap: space.tight, width: '80%', paddingTop: space.small },
});
