import type { ReactNode } from 'react';

import { DraftPage } from '@/components/keyboard/DraftPage';
import { Listening } from '@/components/keyboard/Listening';
import { Sending } from '@/components/keyboard/Sending';
import { useRecentlyChanged } from '@/hooks/useRecentlyChanged';
import { useSessionState } from '@/hooks/useAppSession';

/** After a layout change, a late or repeated tap on the previous layout must not press Send, Enter or Clear. */
const LAYOUT_CHANGE_LOCKOUT_MS = 400;

export function KeyboardMode(): ReactNode {
  const activity = useSessionState('draft', (state) => state.activity);
  const capsLock = useSessionState('draft', (state) => state.capsLock);
  const hasLayoutChanged = useRecentlyChanged(`${activity.kind} ${capsLock}`, LAYOUT_CHANGE_LOCKOUT_MS);
  if (activity.kind === 'listening') return <Listening heard={activity.heard} />;
  if (activity.kind === 'sending') return <Sending done={activity.done} total={activity.total} />;
  return <DraftPage disabled={hasLayoutChanged} />;
}
