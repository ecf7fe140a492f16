import type { Platform } from '@/platform/Platform';
import { listHosts } from '@/session/Hosts';
import type { Link } from '@/session/link/Link';
import type { Stores } from '@/stores';
import { t } from '@/translations';

/**
 * Runs the foreground service for every pairing and connection, whatever the settings. Without it, Android
 * takes the HID profile away as soon as a system dialog covers the app.
 */
export function runService(
  { lifecycle, permissions }: Platform,
  { connection, saved, bluetooth }: Stores,
  link: Link,
): void {
  connection.subscribe(({ status, hostAddress }, before) => {
    if (status === before.status && hostAddress === before.hostAddress) return;
    if (status === 'idle' || status === 'failed') return lifecycle.stopService();
    const host = listHosts(bluetooth.getState().bonded, saved.getState().hosts).find(
      ({ address }) => address === hostAddress,
    );
    lifecycle.startService({
      channelName: t('link.channel'),
      title: t(`link.status.${status}`),
      text: host?.name ?? t('common.appName'),
      actionLabel: t('link.disconnect'),
    });
  });

  // Only a link that outlives the screen needs its notification to be seen.
  saved.subscribe(({ settings }, before) => {
    const switchedOn = settings.stayConnectedMinimized && !before.settings.stayConnectedMinimized;
    if (switchedOn && bluetooth.getState().gate === 'open') permissions.requestNotifications();
  });

  lifecycle.on('disconnectRequested', () => link.disconnect());
}
