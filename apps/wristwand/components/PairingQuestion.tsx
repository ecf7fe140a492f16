import type { ReactNode } from 'react';

import { ButtonRow } from '@/components/ui/ButtonRow';
import { Glyph } from '@/components/ui/Glyph';
import { StyledText } from '@/components/ui/StyledText';
import { Note } from '@/components/ui/Note';
import { Page } from '@/components/ui/Page';
import { PageBody } from '@/components/ui/PageBody';
import type { RoundButtonProps } from '@/components/ui/RoundButton';
import { useAppSession } from '@/hooks/useAppSession';
import type { ConnectionState } from '@/stores/connection';
import { t } from '@/translations';
import { displayNameOf } from '@/utils/hostNames';

type PairingQuestionProps = { request: NonNullable<ConnectionState['request']> };

export function PairingQuestion({ request }: PairingQuestionProps): ReactNode {
  const { link } = useAppSession();
  const { passkey, answer } = request;
  const reject: RoundButtonProps = { icon: 'close', label: t('pairing.reject'), onPress: () => link.answerPairing(false) };
  const accept: RoundButtonProps = { icon: 'check', label: t('pairing.accept'), onPress: () => link.answerPairing(true) };

  return (
    <Page top={0.15}>
      <PageBody>
        {passkey ? (
          <StyledText kind="digits" accessibilityHint={t('pairing.passkey')}>
            {passkey}
          </StyledText>
        ) : (
          <Glyph name="bluetooth" tone="accent" size={24} />
        )}
        <Note announce kind="body" tone="text">
          {displayNameOf(request)}
        </Note>
        {answer === 'none' ? null : (
          <Note announce tone="accent">
            {t(`pairing.answer.${answer}`)}
          </Note>
        )}
      </PageBody>
      <ButtonRow column={60} buttons={answer === 'none' ? [reject, { ...accept, lit: true }] : [reject]} />
    </Page>
  );
}
