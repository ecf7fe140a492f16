import type { ScreenRect } from '@wristwand/input';
import type { ViewStyle } from 'react-native';

export function placeAt({ x, y, width, height }: ScreenRect): ViewStyle {
  return { position: 'absolute', left: x, top: y, width, height };
}
