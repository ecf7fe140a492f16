import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Glyph } from '@/components/ui/Glyph';
import type { IconName } from '@/components/ui/icons';
import { StyledText } from '@/components/ui/StyledText';
import { Tappable, type TappableProps } from '@/components/ui/Tappable';
import { corner, palette, space, TARGET, type Tone } from '@/constants/theme';
import { useDisplay } from '@/hooks/useDisplay';

export type ListRowProps = Omit<TappableProps, 'style' | 'children'> & {
  label: string;
  tone?: Tone;
  icon?: IconName;
  detail?: string;
  detailTone?: Tone;
  /** Makes the row a switch. */
  checked?: boolean;
};

export function ListRow({ label, tone, icon, detail, detailTone = 'muted', checked, ...rest }: ListRowProps): ReactNode {
  const { phone, scale } = useDisplay();
  const isSwitch = checked !== undefined;
  const knob = Math.round(14 * scale);

  return (
    <Tappable
      {...rest}
      role={isSwitch ? 'switch' : 'button'}
      aria-checked={checked}
      style={[styles.row, phone && styles.roomy]}
    >
      {icon ? <Glyph name={icon} tone={tone} size={18} /> : null}
      <View style={styles.words}>
        <StyledText align="left" tone={tone}>
          {label}
        </StyledText>
        {detail ? (
          // On Android, `aria-live` has an effect only on a View.
          <View aria-live="polite" collapsable={false}>
            <StyledText align="left" kind="caption" tone={detailTone}>
              {detail}
            </StyledText>
          </View>
        ) : null}
      </View>
      {isSwitch ? (
        <View style={[styles.track, checked && styles.trackOn, { width: 2 * knob + 2 }]}>
          <View style={[styles.knob, checked && styles.knobOn, { width: knob, height: knob }]} />
        </View>
      ) : null}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.small,
    minHeight: TARGET,
    paddingHorizontal: space.medium,
    paddingVertical: space.small,
    borderRadius: TARGET / 2,
    backgroundColor: palette.control,
  },
  roomy: { minHeight: 68, gap: space.large, paddingHorizontal: 20, paddingVertical: space.medium },
  words: { flex: 1 },
  track: { padding: 2, borderRadius: corner.pill, backgroundColor: palette.hairline },
  trackOn: { alignItems: 'flex-end', backgroundColor: palette.accent },
  knob: { borderRadius: corner.pill, backgroundColor: palette.muted },
  knobOn: { backgroundColor: palette.onAccent },
});
