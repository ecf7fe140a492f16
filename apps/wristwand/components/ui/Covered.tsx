import { useEffect, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

type CoveredProps = { by: ReactNode; children: ReactNode };

/** While there is a cover, what lies beneath stays mounted but is out of reach of fingers and screen readers. */
export function Covered({ by, children }: CoveredProps): ReactNode {
  const isCovered = Boolean(by);
  // On Android, a covered text field keeps the focus and its keyboard.
  useEffect(() => {
    if (isCovered) Keyboard.dismiss();
  }, [isCovered]);

  return (
    <View style={styles.fill}>
      <View collapsable={false} aria-hidden={isCovered} style={[styles.fill, isCovered && styles.inert]}>
        {children}
      </View>
      {isCovered ? <View style={StyleSheet.absoluteFill}>{by}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden' },
  inert: { pointerEvents: 'none' },
});
