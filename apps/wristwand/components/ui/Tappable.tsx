import { useRef, type ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

/** A touch that travels this far was a swipe. Pressable alone would count it if it ended near the control. */
const SWIPE_DP = 16;

export type TappableProps = Omit<PressableProps, 'style' | 'onPress'> & {
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
};

export function Tappable({ style, onPress, disabled, role = 'button', ...rest }: TappableProps): ReactNode {
  const landing = useRef<{ pageX: number; pageY: number }>(null);

  return (
    <Pressable
      {...rest}
      role={role}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      onStartShouldSetResponderCapture={({ nativeEvent: { pageX, pageY } }) => {
        landing.current = { pageX, pageY };
        return false;
      }}
      onPress={({ nativeEvent: { pageX, pageY } }) => {
        const from = landing.current;
        landing.current = null;
        const swiped = from && Math.hypot(pageX - from.pageX, pageY - from.pageY) >= SWIPE_DP;
        if (!swiped) onPress();
      }}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 },
});
