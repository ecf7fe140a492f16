import { splitCharacters } from '@wristwand/hid';
import type { ReactNode } from 'react';

import { ButtonRow } from '@/components/ui/ButtonRow';
import { Glyph } from '@/components/ui/Glyph';
import { Note } from '@/components/ui/Note';
import { Page } from '@/components/ui/Page';
import { PageBody } from '@/components/ui/PageBody';
import { useDisplay } from '@/hooks/useDisplay';
import { useAppSession } from '@/hooks/useAppSession';
import { t } from '@/translations';

/** Only the newest characters show, so that a long dictation doesn't push the buttons off the screen. */
const SHOWN = { watch: 32, phone: 300 };

type ListeningProps = { heard: string };

export function Listening({ heard }: ListeningProps): ReactNode {
  const { composer } = useAppSession().controls;
  const newest = splitCharacters(heard)
    .slice(-SHOWN[useDisplay().phone ? 'phone' : 'watch'])
    .join('');

  return (
    <Page>
      <PageBody>
        <Glyph name="microphone" tone="accent" size={24} />
        <Note announce tone="accent">
          {t('keyboard.listening')}
        </Note>
        <Note kind="body" tone="text">
          {newest === heard ? heard : `…${newest}`}
        </Note>
      </PageBody>
      <ButtonRow
        column={60}
        buttons={[
          { icon: 'close', label: t('common.cancel'), onPress: () => composer.cancelSpeaking({ keepWords: false }) },
          { icon: 'check', label: t('common.done'), lit: true, onPress: () => composer.finishSpeaking() },
        ]}
      />
    </Page>
  );
}
