import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { createAnimatedComponent, Easing, useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import { Circle, Svg } from 'react-native-svg';

import { Overlay } from '@/components/ui/Overlay';
import { palette } from '@/constants/theme';

const AnimatedCircle = createAnimatedComponent(Circle);

type RingProps = {
  size: number;
  thickness?: number;
  /** The share to fill, from 0 to 1, which the ring takes `durationMs` to reach. */
  fill: number;
  durationMs: number;
};

/** A progress ring, centred over its parent. */
export function Ring({ size, thickness = 3, fill, durationMs }: RingProps): ReactNode {
  const radius = (size - thickness) / 2;
  const length = 2 * Math.PI * radius;
  const shown = useSharedValue(fill);
  useEffect(() => shown.set(withTiming(fill, { duration: durationMs, easing: Easing.linear })), [shown, fill, durationMs]);
  const arc = useAnimatedProps(() => ({ strokeDashoffset: length * (1 - shown.get()) }));
  const circle = { cx: size / 2, cy: size / 2, r: radius, strokeWidth: thickness, fill: 'none' };

  return (
    <Overlay>
      <View style={styles.fromTop}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={palette.hairline} />
          <AnimatedCircle {...circle} stroke={palette.accent} strokeDasharray={[length, length]} animatedProps={arc} />
        </Svg>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  fromTop: { transform: [{ rotate: '-90deg' }] },
});
