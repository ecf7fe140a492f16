import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Glyph } from '@/components/ui/Glyph';
import type { IconName } from '@/components/ui/icons';
import { StyledText } from '@/components/ui/StyledText';
import { Page } from '@/components/ui/Page';
import { PageBody } from '@/components/ui/PageBody';
import { Ring } from '@/components/ui/Ring';
import { RoundButton, type RoundButtonProps } from '@/components/ui/RoundButton';
import { SLIDE_MS, space } from '@/constants/theme';
import { useDisplay } from '@/hooks/useDisplay';

const PHONE_RING = 260;

type RingPageProps = {
  fill: number;
  icon: IconName;
  figure: string;
  role: 'timer' | 'progressbar';
  action: RoundButtonProps;
  children: ReactNode;
};

/** Something under way, with one button to end it. The ring runs along a watch's rim, and round the figure on a phone. */
export function RingPage({ fill, icon, figure, role, action, children }: RingPageProps): ReactNode {
  const { phone, width } = useDisplay();
  const ring = (
    <Ring size={phone ? PHONE_RING : width - space.tight} thickness={phone ? 8 : 4} fill={fill} durationMs={SLIDE_MS} />
  );

  return (
    <>
      <Page top={0.1} bottom={0.08}>
        <PageBody>
          <View style={[styles.figure, phone && styles.dial]}>
            {phone ? <Glyph name={icon} tone="accent" /> : null}
            <StyledText kind="digits" role={role}>
              {figure}
            </StyledText>
            {phone ? ring : null}
          </View>
          {children}
        </PageBody>
        <RoundButton {...action} caption={phone ? action.label : null} style={styles.action} />
      </Page>
      {phone ? null : ring}
    </>
  );
}

const styles = StyleSheet.create({
  figure: { alignItems: 'center' },
  dial: { width: PHONE_RING, height: PHONE_RING, justifyContent: 'center', marginBottom: space.large },
  action: { alignSelf: 'center' },
});
