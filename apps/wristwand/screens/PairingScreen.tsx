import type { ReactNode } from 'react';

import { PairingCountdown } from '@/components/PairingCountdown';
import { PairingQuestion } from '@/components/PairingQuestion';
import { Prompt } from '@/components/ui/Prompt';
import { useAppSession, useSessionState } from '@/hooks/useAppSession';
import { isPairingError } from '@/stores/connection';
import { t } from '@/translations';

export function PairingScreen(): ReactNode {
  const { link } = useAppSession();
  const { error, request, advertisingEndsAt } = useSessionState('connection', (state) => state);
  const cancel = { label: t('common.cancel'), primary: false, onPress: () => link.disconnect() };

  if (isPairingError(error)) {
    const tryAgain = { label: t('pairing.tryAgain'), onPress: () => void link.startPairing() };
    return <Prompt icon="bluetoothOff" title={t(`link.error.${error}`)} actions={[tryAgain, cancel]} />;
  }
  if (request) return <PairingQuestion request={request} />;
  if (advertisingEndsAt === null) return <Prompt icon="searching" title={t('pairing.allow')} actions={[cancel]} />;
  return <PairingCountdown endsAt={advertisingEndsAt} />;
}
