import type { Finger, TouchSink } from '@wristwand/input';
import { useEffect, useMemo, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector, type GestureTouchEvent } from 'react-native-gesture-handler';

type TouchSurfaceProps = { sink: TouchSink; style: StyleProp<ViewStyle>; children?: ReactNode };

function eachFinger(handle: (finger: Finger) => void): (event: GestureTouchEvent) => void {
  return ({ changedTouches }) => {
    for (const { id, absoluteX, absoluteY } of changedTouches) handle({ id, x: absoluteX, y: absoluteY });
  };
}

/** Passes raw touches to a gesture machine. The stock recognisers won't do: they swallow the start of a movement. */
export function TouchSurface({ sink, style, children }: TouchSurfaceProps): ReactNode {
  const gesture = useMemo(
    () =>
      Gesture.Manual()
        .runOnJS(true)
        .onTouchesDown(eachFinger((finger) => sink.down(finger)))
        .onTouchesMove(eachFinger((finger) => sink.move(finger)))
        .onTouchesUp(eachFinger((finger) => sink.up(finger)))
        .onTouchesCancelled(() => sink.cancel()),
    [sink],
  );

  // A surface that goes away under a finger never hears it lift.
  useEffect(() => () => sink.cancel(), [sink]);

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={style}>
        {children}
      </View>
    </GestureDetector>
  );
}
