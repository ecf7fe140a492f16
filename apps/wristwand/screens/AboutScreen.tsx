import { useState, type ReactNode } from 'react';

import { Mark } from '@/components/Mark';
import { Note } from '@/components/ui/Note';
import { PageBody } from '@/components/ui/PageBody';
import { PillButton } from '@/components/ui/PillButton';
import { SubPage } from '@/components/ui/SubPage';
import { useAppSession } from '@/hooks/useAppSession';
import { t } from '@/translations';

export function AboutScreen(): ReactNode {
  const { version, sourceUrl, openUrl } = useAppSession().platform.about;
  const [hasBrowser, setHasBrowser] = useState(true);

  return (
    <SubPage title={t('settings.aboutTitle')}>
      <PageBody>
        <Mark size={36} />
        <Note kind="strong" tone="text">
          {t('common.appName')}
        </Note>
        <Note>{t('settings.version', { version })}</Note>
        <Note>{t('settings.licence')}</Note>
        <Note>{t('settings.privacy')}</Note>
      </PageBody>
      {sourceUrl && hasBrowser ? (
        <PillButton label={t('settings.source')} onPress={() => void openUrl(sourceUrl).then(setHasBrowser)} />
      ) : null}
      {hasBrowser ? null : <Note announce tone="accent">{`${t('settings.noBrowser')} ${sourceUrl}`}</Note>}
    </SubPage>
  );
}
