import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Note } from '@/components/ui/Note';
import { PillButton } from '@/components/ui/PillButton';
import { SubPage } from '@/components/ui/SubPage';
import { TextField } from '@/components/ui/TextField';
import { corner, palette, space, TARGET } from '@/constants/theme';
import { useHost } from '@/hooks/useHosts';
import { useAppSession } from '@/hooks/useAppSession';
import type { ScreenProps } from '@/navigation/routes';
import { t } from '@/translations';
import { MAX_NAME_LENGTH, type NameProblem } from '@/utils/hostNames';

export function RenameScreen({ navigation, route }: ScreenProps<'Rename'>): ReactNode {
  const { address } = route.params;
  const { hosts } = useAppSession();
  const current = useHost(address)?.name ?? '';
  const [typed, setTyped] = useState(current);
  const [problem, setProblem] = useState<NameProblem | null>(null);

  const saveName = (name: string): void => {
    const validationError = hosts.rename(address, name);
    setProblem(validationError);
    if (!validationError) navigation.goBack();
  };

  return (
    <SubPage title={t('devices.rename')}>
      <TextField
        label={t('devices.name')}
        defaultValue={current}
        selectTextOnFocus
        enterKeyHint="done"
        onChangeText={(text) => {
          setTyped(text);
          setProblem(null);
        }}
        // A keyboard can change the text and submit in one event batch, before `typed` is updated.
        onSubmitEditing={({ nativeEvent }) => saveName(nativeEvent.text)}
        style={styles.field}
      />
      {problem ? (
        <Note announce tone="bad">
          {t(`devices.nameProblem.${problem}`, { max: MAX_NAME_LENGTH })}
        </Note>
      ) : null}
      <PillButton primary label={t('devices.save')} onPress={() => saveName(typed)} />
    </SubPage>
  );
}

const styles = StyleSheet.create({
  field: {
    minHeight: TARGET,
    paddingHorizontal: space.medium,
    paddingVertical: space.medium,
    borderRadius: corner.card,
    borderWidth: 1,
    borderColor: palette.accent,
    backgroundColor: palette.surface,
  },
});
