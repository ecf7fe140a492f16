import { useEffect, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Grip } from '@/components/air/Grip';
import { Tappable } from '@/components/ui/Tappable';
import { corner, palette, SLIDE_MS, space } from '@/constants/theme';
import { useDisplay } from '@/hooks/useDisplay';
import { useScreenEvent, useAppSession, useSessionState } from '@/hooks/useAppSession';
import { t } from '@/translations';

const PHONE_DEPTH = 320;
/** How far a drawer must be pushed back to shut. */
const SHUT_DP = 24;

const EDGES = {
  wearDrawer: { edge: 'top', freeEdge: 'bottom', inwards: 1, openedBy: 'down' },
  toolsDrawer: { edge: 'bottom', freeEdge: 'top', inwards: -1, openedBy: 'up' },
} as const;

type DrawerProps = { panel: keyof typeof EDGES; children: ReactNode };

/** Follows the swipe that opens it, and shuts with a swipe back or a tap beside its buttons. */
export function Drawer({ panel, children }: DrawerProps): ReactNode {
  const { controls } = useAppSession();
  const { phone, height, insets } = useDisplay();
  const { edge, freeEdge, inwards, openedBy } = EDGES[panel];
  const depth = phone ? Math.min(height, PHONE_DEPTH + insets[edge]) : height;
  const open = useSessionState('control', (state) => state.panel === panel);

  const out = useSharedValue(0);
  useEffect(() => out.set(withTiming(open ? depth : 0, { duration: SLIDE_MS })), [out, open, depth]);
  useScreenEvent('air', (event) => {
    if (open) return;
    if (event.type === 'pulled') out.set(clamp(inwards * event.dy, 0, depth));
    if (event.type === 'swiped' && event.direction !== openedBy) out.set(withTiming(0, { duration: SLIDE_MS }));
  });

  const pushBack = useMemo(() => {
    const shut = (): void => controls.showPanel(null);
    return Gesture.Pan()
      .onUpdate(({ translationY }) => out.set(clamp(depth + inwards * translationY, 0, depth)))
      .onEnd(({ translationY }) => {
        if (-inwards * translationY >= SHUT_DP) scheduleOnRN(shut);
        else out.set(withTiming(depth, { duration: SLIDE_MS }));
      });
  }, [controls, out, depth, inwards]);

  const shown = useAnimatedStyle(() => ({ display: out.get() > 0 ? 'flex' : 'none' }));
  const dimming = useAnimatedStyle(() => ({ opacity: out.get() / depth }));
  const sliding = useAnimatedStyle(() => ({ transform: [{ translateY: inwards * (out.get() - depth) }] }));

  return (
    <View aria-hidden={!open} style={[StyleSheet.absoluteFill, !open && styles.shut]}>
      <GestureDetector gesture={pushBack}>
        <Animated.View style={[styles.layer, shown]}>
          <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, dimming]} />
          {open ? (
            <Tappable aria-label={t('common.close')} onPress={() => controls.showPanel(null)} style={styles.layer} />
          ) : null}
          <Animated.View
            style={[styles.sheet, phone && styles.onPhone, open && styles.open, { [edge]: 0, height: depth }, sliding]}
          >
            {children}
            <Grip style={[styles.grip, { [freeEdge]: 0 }]} />
          </Animated.View>
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  shut: { pointerEvents: 'none' },
  open: { pointerEvents: 'box-none' },
  layer: { flex: 1 },
  scrim: { backgroundColor: palette.scrim },
  sheet: {
    position: 'absolute',
    left: 0,
    right: 0,
    justifyContent: 'center',
    gap: space.tight,
    backgroundColor: palette.background,
  },
  onPhone: { gap: space.wide, borderRadius: corner.panel, backgroundColor: palette.surface },
  grip: { position: 'absolute', pointerEvents: 'none' },
});
