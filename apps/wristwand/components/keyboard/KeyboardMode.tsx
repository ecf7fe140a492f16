import type { ReactNode } from 'react';

import { DraftPage } from '@/components/keyboard/DraftPage';
import { Listening } from '@/components/keyboard/Listening';
import { Sending } from '@/components/keyboard/Sending';
import { useSessionState } from '@/hooks/useSession';

export function KeyboardMode(): ReactNode {
  const activity = useSessionState('draft', (state) => state.activity);
  if (activity.kind === 'listening') return <Listening heard={activity.heard} />;
  if (activity.kind === 'sending') return <Sending done={activity.done} total={activity.total} />;
  return <DraftPage />;
}
