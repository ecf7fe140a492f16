import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, type ViewStyle } from 'react-native';

import { palette, space, TARGET } from '@/constants/theme';
import { useCrownScroll } from '@/hooks/useCrownScroll';
import { useDisplay, type Display } from '@/hooks/useDisplay';

type PageProps = {
  children: ReactNode;
  /** Where the content starts on a circle, as a share of the diameter. The wider it begins, the lower it must. */
  top?: number;
  /** Bottom padding on a circle, as a fraction of the diameter. By default the last row can scroll to the centre. */
  bottom?: number;
};

function getPadding({ phone, round, width, insets }: Display, top: number, bottom?: number): ViewStyle {
  if (phone) {
    const side = space.large + Math.max(insets.left, insets.right);
    return { gap: space.small, paddingHorizontal: side, paddingBottom: insets.bottom + space.wide };
  }
  if (!round)
    return { gap: space.tight, paddingHorizontal: space.small, paddingTop: (width * top) / 2, paddingBottom: space.large };
  const paddingBottom = bottom === undefined ? (width - TARGET) / 2 : width * bottom;
  return { gap: space.tight, paddingHorizontal: width * 0.06, paddingTop: width * top, paddingBottom };
}

/** A column that scrolls by touch or crown, and keeps clear of the bezel, the system's bars and the keyboard. */
export function Page({ children, top = 0.08, bottom }: PageProps): ReactNode {
  const display = useDisplay();

  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={display.phone}
      style={[styles.page, display.phone && { paddingTop: display.insets.top }]}
    >
      <ScrollView
        {...useCrownScroll()}
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        contentContainerStyle={[styles.content, getPadding(display, top, bottom)]}
      >
        {children}
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: palette.background },
  content: { flexGrow: 1 },
});
