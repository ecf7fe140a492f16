import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ButtonRow } from '@/components/ui/ButtonRow';
import { Page } from '@/components/ui/Page';
import { PanelHeading } from '@/components/control/PanelHeading';
import { PillButton } from '@/components/ui/PillButton';
import type { RoundButtonProps } from '@/components/ui/RoundButton';
import { space } from '@/constants/theme';
import { useDisplay } from '@/hooks/useDisplay';
import { useAppSession, useSessionState } from '@/hooks/useAppSession';
import type { Mode } from '@/stores/control';
import { t } from '@/translations';

export function ModeMenu(): ReactNode {
  const { controls } = useAppSession();
  const { phone, round } = useDisplay();
  const current = useSessionState('control', ({ mode }) => mode);

  const createModeButton = (mode: Mode): RoundButtonProps => ({
    icon: mode,
    label: t(`modes.name.${mode}`),
    caption: t(phone ? `modes.name.${mode}` : `modes.short.${mode}`),
    role: 'radio',
    lit: mode === current,
    onPress: () => controls.setMode(mode),
  });
  const media: RoundButtonProps = { icon: 'play', label: t('media.title'), onPress: () => controls.showPanel('media') };
  const devices: RoundButtonProps = { icon: 'computer', label: t('devices.title'), onPress: () => controls.leave() };

  // Devices has the widest caption, so it is in the middle column, where a round display does not clip it.
  return (
    <Page top={0.15}>
      {phone ? <PanelHeading /> : null}
      <View style={phone ? styles.onPhone : styles.onWatch}>
        <ButtonRow
          buttons={[
            createModeButton('air'),
            { ...createModeButton('touchpad'), style: round && styles.raised },
            createModeButton('keys'),
          ]}
        />
        <ButtonRow buttons={[createModeButton('keyboard'), { ...devices, style: round && styles.lowered }, media]} />
      </View>
      <PillButton label={t('common.close')} onPress={() => controls.showPanel(null)} />
    </Page>
  );
}

const styles = StyleSheet.create({
  onWatch: { paddingBottom: 36 },
  onPhone: { gap: space.wide, paddingBottom: space.wide },
  raised: { top: -space.large },
  lowered: { top: space.large },
});
