import type { TextStyle } from 'react-native';

import { getLineHeight, palette, typeScale, type Tone, type TypeStyle } from '@/constants/theme';
import { useAppSession } from '@/hooks/useAppSession';

/** A watch's layouts hold text up to 30% larger. */
const MAX_GROWTH = { watch: 1.3, phone: 2 };

export function useTypeStyle(kind: TypeStyle, tone: Tone): { style: TextStyle; maxFontSizeMultiplier: number } {
  const device = useAppSession().platform.hardware.formFactor === 'phone' ? 'phone' : 'watch';
  const { fontFamily, [device]: fontSize } = typeScale[kind];
  return {
    style: { fontFamily, fontSize, lineHeight: getLineHeight(fontSize), color: palette[tone] },
    maxFontSizeMultiplier: MAX_GROWTH[device],
  };
}
