import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { corner, palette, space } from '@/constants/theme';
import { useDisplay } from '@/hooks/useDisplay';

type GripProps = { style?: StyleProp<ViewStyle> };

/** The bar that says that a drawer can be pulled. */
export function Grip({ style }: GripProps): ReactNode {
  return <View style={[styles.grip, { width: 26 * useDisplay().scale }, style]} />;
}

const styles = StyleSheet.create({
  grip: {
    alignSelf: 'center',
    height: space.tight,
    marginVertical: space.medium,
    borderRadius: corner.pill,
    backgroundColor: palette.muted,
  },
});
