import type { ReactNode } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { Note } from '@/components/ui/Note';
import { PillButton } from '@/components/ui/PillButton';
import { useAppSession, useSessionState } from '@/hooks/useAppSession';
import type { ListedHost } from '@/session/Hosts';
import { IDLE_CONNECTION } from '@/stores/connection';
import { t } from '@/translations';
import { describeLastUse } from '@/utils/lastUsed';

type HostRowProps = { host: ListedHost; disabled: boolean; onOptions: () => void };

export function HostRow({ host: { address, name, kind, lastConnectedAt }, disabled, onOptions }: HostRowProps): ReactNode {
  const { link, controls } = useAppSession();
  const { status, error } = useSessionState('connection', (state) =>
    state.hostAddress === address ? state : IDLE_CONNECTION,
  );
  const calling = status === 'connecting' || status === 'reconnecting';
  const connected = status === 'connected';

  const open = (): void => {
    if (connected) controls.enter();
    else if (status !== 'connecting') link.connect(address);
  };

  return (
    <>
      <ListRow
        icon={kind}
        label={name}
        detail={calling || connected ? t(`link.status.${status}`) : describeLastUse(lastConnectedAt)}
        detailTone={connected ? 'good' : calling ? 'accent' : 'muted'}
        disabled={disabled}
        onPress={open}
        onLongPress={onOptions}
        accessibilityActions={[{ name: 'longpress', label: t('devices.options') }]}
        onAccessibilityAction={onOptions}
      />
      {calling ? <PillButton label={t('common.cancel')} onPress={() => link.disconnect()} /> : null}
      {error && error !== 'bluetoothOff' ? (
        <Note announce tone="bad">
          {t(`link.error.${error}`)}
        </Note>
      ) : null}
    </>
  );
}
