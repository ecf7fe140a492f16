import type { ReactNode } from 'react';

import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { Note } from '@/components/ui/Note';
import { SubPage } from '@/components/ui/SubPage';
import { useHost } from '@/hooks/useHosts';
import { useAppSession, useSessionState } from '@/hooks/useAppSession';
import type { ScreenProps } from '@/navigation/routes';
import { t } from '@/translations';

export function HostScreen({ navigation, route }: ScreenProps<'Host'>): ReactNode {
  const { address } = route.params;
  const { hosts, link } = useAppSession();
  const name = useHost(address)?.name;
  const connected = useSessionState(
    'connection',
    ({ status, hostAddress }) => status === 'connected' && hostAddress === address,
  );

  const thenBack = (act: () => unknown) => (): void => {
    act();
    navigation.goBack();
  };
  const rows: ListRowProps[] = [
    { icon: 'rename', label: t('devices.rename'), onPress: () => navigation.replace('Rename', { address }) },
    { icon: 'forget', label: t('devices.forget'), tone: 'bad', onPress: thenBack(() => hosts.forget(address)) },
  ];
  if (connected)
    rows.unshift({ icon: 'disconnect', label: t('link.disconnect'), onPress: thenBack(() => link.disconnect()) });

  return (
    <SubPage title={t('devices.device')}>
      <Note kind="body">{name}</Note>
      {rows.map((row) => (
        <ListRow key={row.label} {...row} />
      ))}
      <Note>{t('devices.forgetHint')}</Note>
    </SubPage>
  );
}
