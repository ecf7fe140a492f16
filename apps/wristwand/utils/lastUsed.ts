import { t } from '@/translations';

const MINUTE_MS = 60_000;

export function describeLastUse(isoTime: string | null, now: number = Date.now()): string {
  if (isoTime === null) return t('devices.lastUsed.never');
  const minutes = Math.floor((now - Date.parse(isoTime)) / MINUTE_MS);
  const hours = Math.floor(minutes / 60);
  if (minutes < 1) return t('devices.lastUsed.now');
  if (hours < 1) return t('devices.lastUsed.minutes', { count: minutes });
  if (hours < 24) return t('devices.lastUsed.hours', { count: hours });
  return t('devices.lastUsed.days', { count: Math.floor(hours / 24) });
}
