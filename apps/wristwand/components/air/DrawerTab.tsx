import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Grip } from '@/components/air/Grip';
import { StyledText } from '@/components/ui/StyledText';
import { Tappable } from '@/components/ui/Tappable';
import { corner, palette, space } from '@/constants/theme';
import { useAppSession, useSessionState } from '@/hooks/useAppSession';
import { t } from '@/translations';

/** What shows of the shut bottom drawer: its grip, or while Hold is on a badge that ends it. */
export function DrawerTab(): ReactNode {
  const { controls } = useAppSession();
  const holdActive = useSessionState('control', (state) => state.holdActive);

  return holdActive ? (
    <Tappable onPress={() => controls.toggleHold()} style={styles.tab}>
      <View aria-live="polite" style={styles.badge}>
        <StyledText kind="caption" tone="onAccent">
          {t('air.holding')}
        </StyledText>
      </View>
    </Tappable>
  ) : (
    <Tappable aria-label={t('air.tools')} onPress={() => controls.showPanel('toolsDrawer')} style={styles.tab}>
      <Grip />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingTop: space.small, borderRadius: corner.pill },
  badge: { paddingHorizontal: space.small, paddingVertical: 2, borderRadius: corner.pill, backgroundColor: palette.accent },
});
