import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { CrashGuard } from '@/components/CrashGuard';
import { palette } from '@/constants/theme';
import { SessionContext } from '@/hooks/useAppSession';
import { Navigator } from '@/navigation/Navigator';
import type { Session } from '@/session/createSession';

type AppProps = { session: Session };

export function App({ session }: AppProps): ReactNode {
  const [fontsLoaded, fontError] = useFonts({ Inter_400Regular, Inter_500Medium, Inter_600SemiBold });

  return (
    <GestureHandlerRootView style={styles.app}>
      <SafeAreaProvider>
        <SessionContext value={session}>
          <StatusBar style="light" />
          <CrashGuard onCrash={() => session.controls.leave()}>{fontsLoaded || fontError ? <Navigator /> : null}</CrashGuard>
        </SessionContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1, backgroundColor: palette.background },
});
