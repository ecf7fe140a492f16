import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Glyph } from '@/components/ui/Glyph';
import { StyledText } from '@/components/ui/StyledText';
import { Tappable } from '@/components/ui/Tappable';
import { corner, space, TARGET } from '@/constants/theme';
import { useDisplay } from '@/hooks/useDisplay';
import { t } from '@/translations';

type PageTitleProps = { title: string; onBack?: () => void };

/** With `onBack` the whole title is the way back, as the system's swipe to dismiss is off. */
export function PageTitle({ title, onBack }: PageTitleProps): ReactNode {
  const { phone } = useDisplay();
  const heading = (
    <StyledText kind="title" role="heading">
      {title}
    </StyledText>
  );

  if (!onBack) return <View style={[styles.title, phone && styles.onPhone]}>{heading}</View>;

  return (
    <Tappable
      aria-label={t('common.back')}
      accessibilityHint={title}
      onPress={onBack}
      style={[styles.title, styles.back, phone && styles.onPhone]}
    >
      <Glyph name="chevronLeft" tone="accent" size={18} />
      {heading}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  title: { flexDirection: 'row', alignItems: 'center', alignSelf: 'center', minHeight: 28, paddingHorizontal: space.small },
  back: { minHeight: TARGET, paddingLeft: 0, borderRadius: corner.pill },
  onPhone: { alignSelf: 'flex-start', minHeight: 64, marginTop: space.large },
});
