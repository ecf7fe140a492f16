import { useEffect, useState, type ReactElement, type SyntheticEvent } from 'react';
import { useStore } from 'zustand';

import type { Rig } from '../../rig/Rig';
import { addSecondFinger } from '../input/addSecondFinger';
import { emulateAndroidTextFields } from '../input/emulateAndroidTextFields';
import { scrollByDragging, turnCrownByWheel } from '../input/scrolling';
import { steerArmByKeys } from '../input/steerArmByKeys';
import { suppressGhostClicks } from '../input/suppressGhostClicks';

type AppFrameProps = { rig: Rig; twoFingers: boolean };

/** In a frame, the app's window is the size of the display, and scaling the body leaves its coordinates in dp. */
export function AppFrame({ rig, twoFingers }: AppFrameProps): ReactElement {
  const largeText = useStore(rig.setup, ({ conditions }) => conditions.includes('largeText'));
  const [root, setRoot] = useState<HTMLElement | null>(null);

  useEffect(() => {
    root?.classList.toggle('large-text', largeText);
  }, [root, largeText]);

  function installInputHandlers({ currentTarget: iframe }: SyntheticEvent<HTMLIFrameElement>): void {
    const frame = iframe.contentDocument?.defaultView;
    if (!frame) return;
    setRoot(frame.document.documentElement);
    addSecondFinger(frame, () => iframe.dataset.twoFingers === 'true');
    scrollByDragging(frame);
    suppressGhostClicks(frame);
    emulateAndroidTextFields(frame);
    steerArmByKeys(frame, rig);
    if (rig.setup.getState().screen !== 'phone') turnCrownByWheel(frame.document.body, rig.turnCrown);
  }

  // oxlint-disable-next-line react/iframe-missing-sandbox -- It runs our own code, which shares objects with the page.
  return <iframe title="Wristwand" src="/?app" data-two-fingers={twoFingers} onLoad={installInputHandlers} />;
}
