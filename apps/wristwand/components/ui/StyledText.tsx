import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import type { Tone, TypeStyle } from '@/constants/theme';
import { useTypeStyle } from '@/hooks/useTypeStyle';

export type StyledTextProps = TextProps & { kind?: TypeStyle; tone?: Tone; align?: 'center' | 'left' };

export function StyledText({ kind = 'body', tone = 'text', align = 'center', style, ...rest }: StyledTextProps): ReactNode {
  const type = useTypeStyle(kind, tone);
  return <Text {...type} {...rest} style={[type.style, styles[align], kind === 'digits' && styles.digits, style]} />;
}

const styles = StyleSheet.create({
  center: { textAlign: 'center', maxWidth: '100%' },
  left: { textAlign: 'left' },
  digits: { fontVariant: ['tabular-nums'] },
});
