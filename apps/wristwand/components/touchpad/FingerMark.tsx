import type { ScreenPoint } from '@wristwand/input';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { corner, palette } from '@/constants/theme';

const SIZE = 44;

type FingerMarkProps = { fingers: SharedValue<ScreenPoint[]>; index: number };

export function FingerMark({ fingers, index }: FingerMarkProps): ReactNode {
  const following = useAnimatedStyle(() => {
    const finger = fingers.get()[index];
    return { opacity: finger ? 1 : 0, transform: [{ translateX: finger?.x ?? 0 }, { translateY: finger?.y ?? 0 }] };
  });

  return <Animated.View style={[styles.mark, following]} />;
}

const styles = StyleSheet.create({
  mark: {
    position: 'absolute',
    left: -SIZE / 2,
    top: -SIZE / 2,
    width: SIZE,
    height: SIZE,
    borderRadius: corner.pill,
    borderWidth: 2,
    borderColor: palette.accent,
    backgroundColor: palette.accentWash,
    pointerEvents: 'none',
  },
});
