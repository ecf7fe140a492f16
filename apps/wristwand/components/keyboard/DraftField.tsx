import { useEffect, useState, type ReactNode } from 'react';
import { Keyboard, type StyleProp, type TextStyle } from 'react-native';

import { TextField } from '@/components/ui/TextField';
import { useDisplay } from '@/hooks/useDisplay';
import { useAppSession } from '@/hooks/useAppSession';
import { t } from '@/translations';

type DraftFieldProps = { onDone: () => void; style: StyleProp<TextStyle> };

export function DraftField({ onDone, style }: DraftFieldProps): ReactNode {
  const { controls, stores } = useAppSession();
  const { phone } = useDisplay();
  const [initialText] = useState(() => stores.draft.getState().text);

  // Android leaves a field focused when Back hides its keyboard.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidHide', () => Keyboard.dismiss());
    return () => subscription.remove();
  }, []);

  return (
    <TextField
      multiline
      label={t('keyboard.field')}
      defaultValue={initialText}
      autoCapitalize="none"
      textAlignVertical="top"
      // A watch's keyboard fills the screen, and its action key is the only way out.
      submitBehavior={phone ? 'newline' : 'blurAndSubmit'}
      enterKeyHint={phone ? 'enter' : 'done'}
      onChangeText={(text) => controls.composer.setText(text)}
      onBlur={onDone}
      style={style}
    />
  );
}
