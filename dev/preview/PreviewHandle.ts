import type { PageClock } from './rig/PageClock';
import type { Rig } from './rig/Rig';

/** What the page offers to the app's frame, to tests and to the browser's console. */
type PreviewHandle = {
  /** What the app has given the radio since it started. */
  transcript: () => string;
  clock: Pick<PageClock, 'hold' | 'advance' | 'resume'>;
  boot: Rig['boot'];
};

declare global {
  // oxlint-disable-next-line typescript/consistent-type-definitions -- Only an interface can add to Window.
  interface Window {
    preview: PreviewHandle;
  }
}
