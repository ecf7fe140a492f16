import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RoundButton, type RoundButtonProps } from '@/components/ui/RoundButton';
import { space, TARGET } from '@/constants/theme';
import { useDisplay } from '@/hooks/useDisplay';

const PHONE_COLUMN = 104;

type ButtonRowProps = {
  buttons: readonly RoundButtonProps[];
  /** The least width of each, on the smallest watch. A longer caption widens its own column. */
  column?: number;
  disabled?: boolean;
};

export function ButtonRow({ buttons, column = TARGET, disabled = false }: ButtonRowProps): ReactNode {
  const { phone, scale } = useDisplay();
  const minWidth = Math.max(column * scale, phone ? PHONE_COLUMN : 0);

  return (
    <View style={styles.row}>
      {buttons.map((button) => (
        <RoundButton
          key={button.label}
          {...button}
          disabled={disabled || button.disabled}
          style={[{ minWidth }, button.style]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', alignItems: 'flex-start', gap: space.tight },
});
