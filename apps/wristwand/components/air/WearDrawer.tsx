import type { WearMode } from '@wristwand/input';
import type { ReactNode } from 'react';

import { Drawer } from '@/components/air/Drawer';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { StyledText } from '@/components/ui/StyledText';
import type { RoundButtonProps } from '@/components/ui/RoundButton';
import { useDisplay } from '@/hooks/useDisplay';
import { useAppSession, useSessionState } from '@/hooks/useAppSession';
import { changeSettings } from '@/stores/saved';
import { t } from '@/translations';

const LEFT_TO_RIGHT: readonly WearMode[] = ['leftWrist', 'hand', 'rightWrist'];

export function WearDrawer(): ReactNode {
  const { stores, controls, platform } = useAppSession();
  const { phone } = useDisplay();
  const current = useSessionState('saved', ({ settings }) => settings.wearMode);

  const createWearModeButton = (wearMode: WearMode): RoundButtonProps => ({
    icon: wearMode === 'hand' ? 'hand' : 'watch',
    label: t(`air.wear.${wearMode}`),
    caption: phone ? undefined : t(`air.wear.${wearMode}`).replace(' ', '\n'),
    role: 'radio',
    lit: wearMode === current,
    onPress: () => {
      changeSettings(stores.saved, { wearMode });
      platform.hardware.tick();
      controls.showPanel(null);
    },
  });

  return (
    <Drawer panel="wearDrawer">
      <StyledText kind="title" role="heading">
        {t('air.wornOn')}
      </StyledText>
      <ButtonRow column={50} buttons={LEFT_TO_RIGHT.map(createWearModeButton)} />
    </Drawer>
  );
}
