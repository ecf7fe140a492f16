import { DarkTheme, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { NoticePrompt } from '@/components/NoticePrompt';
import { Covered } from '@/components/ui/Covered';
import { palette } from '@/constants/theme';
import { useScreenEvent, useAppSession, useSessionState } from '@/hooks/useAppSession';
import type { Routes } from '@/navigation/routes';
import { AboutScreen } from '@/screens/AboutScreen';
import { ControlScreen } from '@/screens/ControlScreen';
import { DevicesScreen } from '@/screens/DevicesScreen';
import { GateScreen } from '@/screens/GateScreen';
import { HelpScreen } from '@/screens/HelpScreen';
import { HostScreen } from '@/screens/HostScreen';
import { PairingScreen } from '@/screens/PairingScreen';
import { RenameScreen } from '@/screens/RenameScreen';
import { SettingsScreen } from '@/screens/SettingsScreen';
import { isPairing, isPairingError } from '@/stores/connection';

const Stack = createNativeStackNavigator<Routes>();

const THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: palette.background } };

/** The session's state decides which of these exists, so no screen can outlive the link or permission that it needs. */
const SCREENS = {
  gate: <Stack.Screen name="Gate" component={GateScreen} />,
  control: <Stack.Screen name="Control" component={ControlScreen} />,
  pairing: <Stack.Screen name="Pairing" component={PairingScreen} />,
  home: (
    <>
      <Stack.Screen name="Devices" component={DevicesScreen} />
      <Stack.Screen name="Host" component={HostScreen} />
      <Stack.Screen name="Rename" component={RenameScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
      <Stack.Screen name="Help" component={HelpScreen} />
    </>
  ),
};

function useStage(): keyof typeof SCREENS {
  const open = useSessionState('bluetooth', ({ gate }) => gate === 'open');
  const controlling = useSessionState('control', ({ active }) => active);
  const pairing = useSessionState('connection', (state) => isPairing(state) || isPairingError(state.error));
  if (!open) return 'gate';
  if (controlling) return 'control';
  return pairing ? 'pairing' : 'home';
}

export function Navigator(): ReactNode {
  const { link, platform, stores } = useAppSession();
  const navigation = useNavigationContainerRef<Routes>();
  const stage = useStage();
  // A notice waits until the user leaves the controls: it mustn't land in the middle of a talk.
  const notice = useSessionState('notice', (state) => (stage === 'control' ? null : state.notice));
  const animation = useReducedMotion() ? 'none' : 'fade';

  useScreenEvent('back', () => {
    if (notice) stores.notice.setState({ notice: null });
    else if (stage === 'pairing') link.disconnect();
    else if (navigation.canGoBack()) navigation.goBack();
    else platform.lifecycle.minimise();
  });

  return (
    <Covered by={notice && <NoticePrompt notice={notice} />}>
      <NavigationContainer ref={navigation} theme={THEME}>
        <Stack.Navigator screenOptions={{ headerShown: false, animation }}>{SCREENS[stage]}</Stack.Navigator>
      </NavigationContainer>
    </Covered>
  );
}
