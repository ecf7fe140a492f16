import type { ScreenRect } from '@wristwand/input';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Glyph } from '@/components/ui/Glyph';
import { StyledText } from '@/components/ui/StyledText';
import { SurfaceButton } from '@/components/ui/SurfaceButton';
import { Tappable } from '@/components/ui/Tappable';
import { corner, palette, space, TARGET } from '@/constants/theme';
import { useDisplay, type Display } from '@/hooks/useDisplay';
import { useAppSession, useSessionState } from '@/hooks/useAppSession';
import { t } from '@/translations';

type ModeMenuChipProps = {
  /** The TouchSurface beneath it decides what is a tap. */
  passive?: boolean;
  /** Omits the mode name on a phone. */
  compact?: boolean;
};

/** The chip's touch target when it stands at the top of the screen. */
export function chipArea({ phone, width: screenWidth, insets }: Display): ScreenRect {
  const size = phone ? { width: 200, height: 64 } : { width: 56, height: TARGET };
  return { ...size, x: (screenWidth - size.width) / 2, y: phone ? insets.top : 0 };
}

/** Shows the link and the mode, and opens the mode menu. */
export function ModeMenuChip({ passive = false, compact = false }: ModeMenuChipProps): ReactNode {
  const { controls } = useAppSession();
  const display = useDisplay();
  const mode = useSessionState('control', (state) => state.mode);
  const connected = useSessionState('connection', ({ status }) => status === 'connected');
  const { width, height } = chipArea(display);

  const open = (): void => controls.showPanel('modeMenu');
  const label = `${t('modes.menu')}: ${t(`modes.name.${mode}`)}, ${t(connected ? 'link.status.connected' : 'link.status.reconnecting')}`;
  const style = [styles.target, { width: compact ? undefined : width, height }];
  const chip = (
    <View style={[styles.chip, display.phone && styles.onPhone]}>
      <View style={[styles.dot, { backgroundColor: connected ? palette.good : palette.bad }]} />
      <Glyph name={mode} tone="muted" size={14} />
      {display.phone && !compact ? <StyledText kind="caption">{t(`modes.name.${mode}`)}</StyledText> : null}
    </View>
  );

  return passive ? (
    <SurfaceButton label={label} onActivate={open} style={style}>
      {chip}
    </SurfaceButton>
  ) : (
    <Tappable aria-label={label} onPress={open} style={style}>
      {chip}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: { alignSelf: 'center', alignItems: 'center', borderRadius: TARGET / 2 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginTop: 6,
    height: 24,
    paddingHorizontal: 10,
    borderRadius: corner.pill,
    backgroundColor: palette.control,
  },
  onPhone: { gap: space.small, marginTop: space.large, height: 44, paddingHorizontal: space.large },
  dot: { width: space.small, height: space.small, borderRadius: corner.pill },
});
