import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets, type EdgeInsets } from 'react-native-safe-area-context';

import { useAppSession } from '@/hooks/useAppSession';

/** Watch layouts are drawn for this diameter, in dp, and grow from it. */
const SMALLEST_CIRCLE = 192;
const PHONE_SCALE = 1.5;

export type Display = { phone: boolean; round: boolean; width: number; height: number; scale: number; insets: EdgeInsets };

export function useDisplay(): Display {
  const { formFactor } = useAppSession().platform.hardware;
  const { width, height } = useWindowDimensions();
  const phone = formFactor === 'phone';
  const scale = phone ? PHONE_SCALE : Math.max(1, width / SMALLEST_CIRCLE);
  return { phone, round: formFactor === 'round', width, height, scale, insets: useSafeAreaInsets() };
}
