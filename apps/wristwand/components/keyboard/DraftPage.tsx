import { splitCharacters } from '@wristwand/hid';
import { useMemo, useState, type ReactNode } from 'react';

import { ModeMenuChip } from '@/components/control/ModeMenuChip';
import { DraftCard } from '@/components/keyboard/DraftCard';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { ListRow } from '@/components/ui/ListRow';
import { Page } from '@/components/ui/Page';
import { PillButton } from '@/components/ui/PillButton';
import type { RoundButtonProps } from '@/components/ui/RoundButton';
import { useDisplay } from '@/hooks/useDisplay';
import { useAppSession, useSessionState } from '@/hooks/useAppSession';
import { MAX_PREVIEW_LENGTH, MAX_TEXT_LENGTH } from '@/stores/draft';
import { t } from '@/translations';

type DraftPageProps = { disabled: boolean };

export function DraftPage({ disabled }: DraftPageProps): ReactNode {
  const { controls, platform } = useAppSession();
  const { composer } = controls;
  const { phone } = useDisplay();
  const { text, capsLock, result } = useSessionState('draft', (state) => state);
  const characters = useMemo(() => splitCharacters(text, MAX_PREVIEW_LENGTH), [text]);
  const [editing, setEditing] = useState(false);
  const sendable = text !== '' && characters.length <= MAX_TEXT_LENGTH;

  const clear = (): void => {
    setEditing(false);
    composer.setText('');
  };

  const main: RoundButtonProps[] = [
    { icon: 'keyboard', label: t('keyboard.type'), onPress: () => setEditing(true) },
    { icon: 'send', label: t('keyboard.send'), lit: sendable, disabled: !sendable, onPress: () => composer.send() },
    { icon: 'microphone', label: t('keyboard.speak'), onPress: () => void composer.speak() },
  ];
  const clearButton: RoundButtonProps = { icon: 'close', label: t('keyboard.clear'), disabled: text === '', onPress: clear };
  const hostKeyButtons: RoundButtonProps[] = [
    { icon: 'backspace', label: t('keys.name.backspace'), onPress: () => composer.tapKey('backspace') },
    { icon: 'enter', label: t('keys.name.enter'), onPress: () => composer.tapKey('enter') },
  ];

  return (
    <Page top={0}>
      <ModeMenuChip />
      <DraftCard characters={characters} editing={editing} onEditing={setEditing} />
      {capsLock ? (
        <ListRow
          icon="warning"
          label={t('keyboard.capsLock')}
          detail={t('keyboard.capsLockOff')}
          detailTone="accent"
          onPress={() => composer.turnOffCapsLock()}
        />
      ) : null}
      <ButtonRow buttons={main} disabled={disabled} />
      <ButtonRow buttons={phone ? [clearButton, ...hostKeyButtons] : hostKeyButtons} column={60} disabled={disabled} />
      {phone ? null : <ButtonRow buttons={[clearButton]} disabled={disabled} />}
      {result?.kind === 'notHeard' && result.reason === 'microphoneDenied' ? (
        <PillButton label={t('common.openSettings')} onPress={platform.permissions.openAppSettings} />
      ) : null}
    </Page>
  );
}
