import type { ReactNode } from 'react';

import { Glyph } from '@/components/ui/Glyph';
import { Note } from '@/components/ui/Note';
import { PageBody } from '@/components/ui/PageBody';
import { useHost } from '@/hooks/useHosts';
import { useSessionState } from '@/hooks/useAppSession';
import { t } from '@/translations';

/** A phone has room above a panel's buttons to say which host they work. */
export function PanelHeading(): ReactNode {
  const chosen = useSessionState('connection', ({ hostAddress }) => hostAddress);
  const host = useHost(chosen);

  return (
    <PageBody>
      <Glyph name={host?.kind ?? 'other'} tone="accent" size={32} />
      <Note>{t('modes.controlling')}</Note>
      <Note kind="title" tone="text">
        {host?.name}
      </Note>
    </PageBody>
  );
}
