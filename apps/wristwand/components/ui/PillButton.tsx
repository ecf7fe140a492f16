import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { StyledText } from '@/components/ui/StyledText';
import { Tappable } from '@/components/ui/Tappable';
import { corner, palette, space, TARGET } from '@/constants/theme';
import { useDisplay } from '@/hooks/useDisplay';

export type PillButtonProps = { label: string; onPress: () => void; primary?: boolean };

export function PillButton({ label, onPress, primary = false }: PillButtonProps): ReactNode {
  const { phone } = useDisplay();

  return (
    <Tappable onPress={onPress} style={[styles.pill, phone ? styles.onPhone : styles.onWatch, primary && styles.primary]}>
      <StyledText kind="strong" tone={primary ? 'onAccent' : 'text'}>
        {label}
      </StyledText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  pill: {
    justifyContent: 'center',
    paddingHorizontal: space.medium,
    paddingVertical: space.tight,
    borderRadius: corner.pill,
    backgroundColor: palette.control,
  },
  onWatch: { alignSelf: 'center', minHeight: TARGET, minWidth: '76%', maxWidth: '100%' },
  onPhone: { minHeight: 60 },
  primary: { backgroundColor: palette.accent },
});
