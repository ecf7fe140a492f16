import type { ReactNode } from 'react';
import { Image } from 'react-native';

import { useDisplay } from '@/hooks/useDisplay';
import { t } from '@/translations';

type MarkProps = { size: number };

export function Mark({ size }: MarkProps): ReactNode {
  const side = size * useDisplay().scale;
  return <Image alt={t('common.appName')} source={require('../assets/splash.png')} style={{ width: side, height: side }} />;
}
