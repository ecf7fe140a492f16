import type { ReactNode } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { SubPage } from '@/components/ui/SubPage';
import { useAppSession, useSessionState } from '@/hooks/useAppSession';
import type { ScreenProps } from '@/navigation/routes';
import { changeSettings, TOGGLES } from '@/stores/saved';
import { t } from '@/translations';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactNode {
  const { saved } = useAppSession().stores;
  const settings = useSessionState('saved', (state) => state.settings);

  return (
    <SubPage title={t('settings.title')}>
      {TOGGLES.map((toggle) => (
        <ListRow
          key={toggle}
          label={t(`settings.${toggle}`)}
          checked={settings[toggle]}
          onPress={() => changeSettings(saved, { [toggle]: !settings[toggle] })}
        />
      ))}
      <ListRow icon="info" label={t('settings.about')} onPress={() => navigation.navigate('About')} />
    </SubPage>
  );
}
