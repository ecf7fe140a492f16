import type { ReactNode } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { palette } from '@/constants/theme';
import { useTypeStyle } from '@/hooks/useTypeStyle';

type TextFieldProps = Omit<TextInputProps, 'value'> & { label: string };

/** Always uncontrolled: a watch's full-screen keyboard can show stale text when the app writes to its field. */
export function TextField({ label, style, ...rest }: TextFieldProps): ReactNode {
  const type = useTypeStyle('body', 'text');

  return (
    <TextInput
      {...type}
      autoFocus
      autoComplete="off"
      aria-label={label}
      cursorColor={palette.accent}
      {...rest}
      style={[type.style, styles.field, style]}
    />
  );
}

const styles = StyleSheet.create({
  field: { padding: 0 },
});
