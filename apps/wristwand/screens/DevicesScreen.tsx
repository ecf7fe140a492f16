import type { ReactNode } from 'react';

import { HostRow } from '@/components/HostRow';
import { Mark } from '@/components/Mark';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { Note } from '@/components/ui/Note';
import { Page } from '@/components/ui/Page';
import { PageBody } from '@/components/ui/PageBody';
import { PageTitle } from '@/components/ui/PageTitle';
import { PillButton } from '@/components/ui/PillButton';
import { useDisplay } from '@/hooks/useDisplay';
import { useHosts } from '@/hooks/useHosts';
import { useAppSession, useSessionState } from '@/hooks/useAppSession';
import type { ScreenProps } from '@/navigation/routes';
import { t } from '@/translations';

export function DevicesScreen({ navigation }: ScreenProps<'Devices'>): ReactNode {
  const { link, platform } = useAppSession();
  const { phone } = useDisplay();
  const hosts = useHosts();
  const radioOn = useSessionState('bluetooth', (state) => state.radioOn);
  // A refusal can also remove the bond, and with it the row that would display the error.
  const refusedAddress = useSessionState('connection', ({ error, hostAddress }) =>
    error === 'refused' ? hostAddress : null,
  );
  const isRefusedHostUnlisted = refusedAddress !== null && !hosts.some(({ address }) => address === refusedAddress);

  const links: ListRowProps[] = [
    { icon: 'settings', label: t('settings.title'), onPress: () => navigation.navigate('Settings') },
    { icon: 'help', label: t('help.title'), onPress: () => navigation.navigate('Help') },
  ];
  // A watch's swipe to dismiss is off, so leaving needs a row.
  if (!phone) links.push({ icon: 'close', label: t('common.exit'), onPress: platform.lifecycle.minimise });

  return (
    <Page>
      <PageTitle title={t('devices.title')} />
      {radioOn ? null : (
        <>
          <Note announce tone="bad">
            {t('gate.radioOff')}
          </Note>
          <PillButton primary label={t('gate.turnOn')} onPress={platform.hid.requestRadioOn} />
        </>
      )}
      {isRefusedHostUnlisted ? (
        <Note announce tone="bad">
          {t('link.error.refused')}
        </Note>
      ) : null}
      {hosts.map((host) => (
        <HostRow
          key={host.address}
          host={host}
          disabled={!radioOn}
          onOptions={() => navigation.navigate('Host', { address: host.address })}
        />
      ))}
      <PageBody>
        {hosts.length === 0 && radioOn ? (
          <>
            {phone ? <Mark size={72} /> : null}
            <Note>{t('devices.empty')}</Note>
          </>
        ) : null}
      </PageBody>
      {radioOn ? (
        <PillButton primary label={t('devices.makeDiscoverable')} onPress={() => void link.startPairing()} />
      ) : null}
      {links.map((row) => (
        <ListRow key={row.label} {...row} />
      ))}
    </Page>
  );
}
