import type { ReactNode } from 'react';

import { ICONS, type IconName } from '@/components/ui/icons';
import { palette, type Tone } from '@/constants/theme';
import { useDisplay } from '@/hooks/useDisplay';

type GlyphProps = {
  name: IconName;
  tone?: Tone;
  /** On the smallest watch. It grows with the display. */
  size?: number;
};

export function Glyph({ name, tone = 'text', size = 20 }: GlyphProps): ReactNode {
  const { scale } = useDisplay();
  const Icon = ICONS[name];
  return <Icon color={palette[tone]} size={Math.round(size * scale)} />;
}
