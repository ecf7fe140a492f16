import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/constants/theme';
import { useDisplay } from '@/hooks/useDisplay';

type PageBodyProps = { children?: ReactNode };

/** Takes a page's spare height and centres its content there. On a phone, that leaves what follows under the thumb. */
export function PageBody({ children }: PageBodyProps): ReactNode {
  const { phone } = useDisplay();
  return phone || children ? <View style={[styles.body, phone && styles.roomy]}>{children}</View> : null;
}

const styles = StyleSheet.create({
  body: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 2, paddingBottom: space.tight },
  roomy: { gap: space.medium, padding: space.large },
});
