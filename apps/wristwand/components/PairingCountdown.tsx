import { useState, type ReactNode } from 'react';

import { Note } from '@/components/ui/Note';
import { RingPage } from '@/components/ui/RingPage';
import { useSecondsUntil } from '@/hooks/useSecondsUntil';
import { useAppSession } from '@/hooks/useAppSession';
import { ADVERTISING_MS } from '@/session/link/Link';
import { t } from '@/translations';

type PairingCountdownProps = { endsAt: number };

export function PairingCountdown({ endsAt }: PairingCountdownProps): ReactNode {
  const { platform, link } = useAppSession();
  const [name] = useState(platform.hid.localName);
  const seconds = useSecondsUntil(endsAt);

  return (
    <RingPage
      fill={(seconds * 1000) / ADVERTISING_MS}
      icon="searching"
      role="timer"
      figure={`${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`}
      action={{ icon: 'close', label: t('common.cancel'), onPress: () => link.disconnect() }}
    >
      <Note>{t('pairing.lookFor')}</Note>
      <Note kind="body" tone="text">
        {name ?? t('pairing.thisDevice')}
      </Note>
    </RingPage>
  );
}
