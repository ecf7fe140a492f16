import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Note } from '@/components/ui/Note';
import { SubPage } from '@/components/ui/SubPage';
import { space } from '@/constants/theme';
import { useDisplay } from '@/hooks/useDisplay';
import { t } from '@/translations';

const TIPS = ['jerky', 'lag', 'wristGestures', 'speed', 'stabilise', 'layout'] as const;
const GESTURES = ['air', 'touchpad', 'keys', 'keyboard', 'media', 'devices'] as const;

export function HelpScreen(): ReactNode {
  const align = useDisplay().round ? 'center' : 'left';

  return (
    <SubPage title={t('help.title')}>
      {[...TIPS, ...GESTURES].map((topic) => (
        <View key={topic} style={styles.topic}>
          <Note role="heading" kind="strong" tone="text" align={align}>
            {t(`help.${topic}.title`)}
          </Note>
          <Note align={align}>{t(`help.${topic}.body`)}</Note>
        </View>
      ))}
    </SubPage>
  );
}

const styles = StyleSheet.create({
  topic: { gap: 2, paddingBottom: space.small },
});
