import type { ReactNode } from 'react';

import { Mark } from '@/components/Mark';
import { Overlay } from '@/components/ui/Overlay';
import { Prompt, type PromptProps } from '@/components/ui/Prompt';
import { useAppSession, useSessionState } from '@/hooks/useAppSession';
import { t } from '@/translations';

export function GateScreen(): ReactNode {
  const { gate, platform } = useAppSession();
  const status = useSessionState('bluetooth', (state) => state.gate);

  if (status === 'checking' || status === 'open') {
    return (
      <Overlay>
        <Mark size={72} />
      </Overlay>
    );
  }

  const retry = { label: t('common.retry'), onPress: () => gate.retry() };
  const openSettings = { label: t('common.openSettings'), onPress: platform.permissions.openAppSettings };
  const turnOn = { label: t('gate.turnOn'), onPress: platform.hid.requestRadioOn };
  const leave = { label: t('common.exit'), onPress: platform.lifecycle.minimise };
  const prompts: Record<typeof status, Omit<PromptProps, 'title'>> = {
    needsPermission: { icon: 'bluetooth', actions: [retry, openSettings, leave] },
    radioOff: { icon: 'bluetoothOff', actions: [turnOn, leave] },
    busy: { icon: 'bluetooth', body: t('gate.busyHint'), actions: [retry, leave] },
    unsupported: { icon: 'bluetoothOff', actions: [leave] },
  };

  return <Prompt title={t(`gate.${status}`)} {...prompts[status]} />;
}
