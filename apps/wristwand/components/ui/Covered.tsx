import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

type CoveredProps = { by: ReactNode; children: ReactNode };

/** While there is a cover, what lies beneath stays mounted but is out of reach of fingers and screen readers. */
export function Covered({ by, children }: CoveredProps): ReactNode {
  return (
    <View style={styles.fill}>
      <View collapsable={false} aria-hidden={Boolean(by)} style={[styles.fill, by ? styles.inert : null]}>
        {children}
      </View>
      {by ? <View style={StyleSheet.absoluteFill}>{by}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden' },
  inert: { pointerEvents: 'none' },
});
