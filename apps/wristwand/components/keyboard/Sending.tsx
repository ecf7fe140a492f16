import type { ReactNode } from 'react';

import { Note } from '@/components/ui/Note';
import { RingPage } from '@/components/ui/RingPage';
import { useAppSession } from '@/hooks/useAppSession';
import { t } from '@/translations';

type SendingProps = { done: number; total: number };

export function Sending({ done, total }: SendingProps): ReactNode {
  const { composer } = useAppSession().controls;

  return (
    <RingPage
      fill={done / total}
      icon="send"
      role="progressbar"
      figure={`${Math.floor((100 * done) / total)}%`}
      action={{ icon: 'stop', label: t('keyboard.stop'), onPress: () => composer.stopSending() }}
    >
      <Note announce>{t('keyboard.sending')}</Note>
    </RingPage>
  );
}
