import type { ReactNode } from 'react';

import { Prompt } from '@/components/ui/Prompt';
import { useAppSession } from '@/hooks/useAppSession';
import type { Notice } from '@/stores/notice';
import { t } from '@/translations';

type NoticePromptProps = { notice: Notice };

export function NoticePrompt({ notice }: NoticePromptProps): ReactNode {
  const { stores, platform } = useAppSession();
  const dismiss = { label: t('common.ok'), onPress: () => stores.notice.setState({ notice: null }) };
  const openSettings = {
    label: t('common.openSettings'),
    onPress: () => {
      dismiss.onPress();
      platform.hid.openBluetoothSettings();
    },
  };

  return (
    <Prompt
      icon="warning"
      title={t(`common.notice.${notice}.title`)}
      body={t(`common.notice.${notice}.body`)}
      actions={notice === 'forgetInSettings' ? [openSettings, dismiss] : [dismiss]}
    />
  );
}
