import { useEffect, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { ReduceMotion, useAnimatedStyle, useSharedValue, withDelay, withTiming } from 'react-native-reanimated';

import { Overlay } from '@/components/ui/Overlay';

const FADE_MS = 400;

type FadingProps = { afterMs: number; style?: StyleProp<ViewStyle>; children: ReactNode };

/** Shows over the centre of its parent for a while, then fades for good. */
export function Fading({ afterMs, style, children }: FadingProps): ReactNode {
  const opacity = useSharedValue(1);
  useEffect(() => {
    // Reduced motion drops the fade, but must keep the time to read.
    const fade = withTiming(0, { duration: FADE_MS, reduceMotion: ReduceMotion.System });
    opacity.set(withDelay(afterMs, fade, ReduceMotion.Never));
  }, [opacity, afterMs]);
  const fading = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <Overlay>
      <Animated.View aria-live="polite" style={[style, fading]}>
        {children}
      </Animated.View>
    </Overlay>
  );
}
