import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { StyledText } from '@/components/ui/StyledText';
import { RoundButton } from '@/components/ui/RoundButton';
import { Tappable } from '@/components/ui/Tappable';
import { corner, palette, space } from '@/constants/theme';
import { useDisplay } from '@/hooks/useDisplay';
import { useAppSession, useSessionState } from '@/hooks/useAppSession';
import { RECONNECT_ATTEMPTS } from '@/session/link/Link';
import { t } from '@/translations';

export function ReconnectBanner(): ReactNode {
  const { link } = useAppSession();
  const { phone } = useDisplay();
  const attempt = useSessionState('connection', (state) => state.attempt);

  return (
    <View style={[styles.scrim, phone && styles.scrimOnPhone]}>
      <View role="alert" aria-live="assertive" collapsable={false} style={styles.alert}>
        <Tappable
          aria-label={t('link.banner')}
          onPress={() => link.retryNow()}
          style={[styles.banner, phone && styles.roomy]}
        >
          <StyledText kind="strong">{t('link.banner')}</StyledText>
          <StyledText kind="caption" tone="bad">
            {attempt === 0 ? t('link.aboutToRetry') : t('link.attempt', { attempt, attempts: RECONNECT_ATTEMPTS })}
          </StyledText>
        </Tappable>
      </View>
      <RoundButton
        icon="close"
        label={t('common.cancel')}
        caption={phone ? undefined : null}
        onPress={() => link.disconnect()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.tight,
    paddingTop: 36,
    paddingHorizontal: space.large,
    backgroundColor: palette.scrim,
  },
  scrimOnPhone: { gap: space.wide },
  alert: { alignSelf: 'stretch' },
  banner: { padding: space.small, borderRadius: corner.panel, backgroundColor: palette.badWash },
  roomy: { padding: space.wide, gap: space.tight },
});
