import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

type OverlayProps = { children: ReactNode };

/** Centres its content over its parent, and lets every touch through. */
export function Overlay({ children }: OverlayProps): ReactNode {
  return <View style={[StyleSheet.absoluteFill, styles.overlay]}>{children}</View>;
}

const styles = StyleSheet.create({
  overlay: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
