import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type Routes = {
  Gate: undefined;
  Devices: undefined;
  Host: { address: string };
  Rename: { address: string };
  Pairing: undefined;
  Control: undefined;
  Settings: undefined;
  About: undefined;
  Help: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;
