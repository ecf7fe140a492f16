import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Glyph } from '@/components/ui/Glyph';
import type { IconName } from '@/components/ui/icons';
import { StyledText } from '@/components/ui/StyledText';
import { Tappable, type TappableProps } from '@/components/ui/Tappable';
import { corner, palette, space, TARGET } from '@/constants/theme';
import { useDisplay } from '@/hooks/useDisplay';

export type RoundButtonProps = Pick<TappableProps, 'onPress' | 'disabled' | 'style'> & {
  icon: IconName;
  label: string;
  /** The words under the circle, if they differ from the label. Null shows none. */
  caption?: string | null;
  role?: 'button' | 'radio' | 'switch';
  /** Chosen, switched on, or the screen's main action. */
  lit?: boolean;
  /** On the smallest watch. It grows with the display. */
  size?: number;
};

export function RoundButton(props: RoundButtonProps): ReactNode {
  const { icon, label, caption = label, role = 'button', lit = false, size = TARGET, style, ...rest } = props;
  const { scale, phone } = useDisplay();
  const side = Math.round(size * scale);

  return (
    <Tappable
      {...rest}
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : lit}
      style={[styles.button, phone && styles.roomy, caption === null && styles.iconOnly, style]}
    >
      <View style={[styles.circle, lit && styles.lit, { width: side, height: side }]}>
        <Glyph name={icon} tone={lit ? 'onAccent' : 'text'} size={size * 0.42} />
      </View>
      {caption === null ? null : (
        <StyledText kind="caption" tone={lit ? 'accent' : 'muted'}>
          {caption}
        </StyledText>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', gap: 1 },
  roomy: { gap: space.small },
  iconOnly: { borderRadius: corner.pill },
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: corner.pill, backgroundColor: palette.control },
  lit: { backgroundColor: palette.accent },
});
