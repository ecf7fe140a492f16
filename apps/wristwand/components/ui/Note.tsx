import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { StyledText, type StyledTextProps } from '@/components/ui/StyledText';
import { space } from '@/constants/theme';

type NoteProps = StyledTextProps & {
  /** Has a screen reader say it when it appears or changes. */
  announce?: boolean;
};

/** A sentence or two on a page. */
export function Note({ announce = false, kind = 'caption', tone = 'muted', ...rest }: NoteProps): ReactNode {
  return (
    <View style={styles.note} {...(announce && { role: 'alert', 'aria-live': 'polite', collapsable: false })}>
      <StyledText kind={kind} tone={tone} {...rest} />
    </View>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: space.small, alignSelf: 'stretch' },
});
