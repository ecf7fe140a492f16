import { createStore, type StoreApi } from 'zustand/vanilla';

import { SLIDES, TRACKS } from './samples';

export type Point = { x: number; y: number };

/** How many wheel steps the page is long. */
export const PAGE_STEPS = 20;
const VOLUME_STEP = 5;

export type DesktopState = {
  slide: number;
  /** In wheel steps from the top. */
  scroll: number;
  text: string;
  /** The last text that Enter submitted. */
  searched: string | null;
  capsLock: boolean;
  /** Where the context menu is open. */
  menu: Point | null;
  folder: 'shut' | 'selected' | 'open';
  track: number;
  playing: boolean;
  /** From 0 to 100. */
  volume: number;
  muted: boolean;
  /** The names of the buttons and keys that are down. */
  held: string[];
  lastInput: string | null;
};

/** What changes with every report or frame, and so is drawn without React. */
export type Positions = {
  /** In pixels from the middle of the desktop. */
  pointer: Point;
  /** In pixels from where it began. */
  folder: Point;
  /** In pixels from where it began, with its heading in degrees clockwise from up. */
  walker: Point & { heading: number };
};

export type Desktop = { state: StoreApi<DesktopState>; positions: StoreApi<Positions> };

export function createDesktop(): Desktop {
  const origin = { x: 0, y: 0 };
  return {
    positions: createStore<Positions>(() => ({ pointer: origin, folder: origin, walker: { ...origin, heading: 0 } })),
    state: createStore<DesktopState>(() => ({
      slide: 0,
      scroll: 0,
      text: '',
      searched: null,
      capsLock: false,
      menu: null,
      folder: 'shut',
      track: 0,
      playing: false,
      volume: 50,
      muted: false,
      held: [],
      lastInput: null,
    })),
  };
}

export function clamp(value: number, low: number, high: number): number {
  return Math.min(high, Math.max(low, value));
}

type Command = (state: DesktopState) => Partial<DesktopState>;

const closeTopmost: Command = ({ menu }) => (menu ? { menu: null } : { folder: 'shut' });

function turnSlide(by: number): Command {
  return ({ slide }) => ({ slide: clamp(slide + by, 0, SLIDES.length - 1) });
}

function skipTrack(by: number): Command {
  return ({ track }) => ({ track: (track + by + TRACKS.length) % TRACKS.length });
}

function turnVolume(by: number): Command {
  return ({ volume }) => ({ volume: clamp(volume + by * VOLUME_STEP, 0, 100), muted: false });
}

/** By the key's name. Each key goes to the window that has a use for it, so nothing needs the focus first. */
export const KEY_COMMANDS: Record<string, Command> = {
  Left: turnSlide(-1),
  Right: turnSlide(1),
  Enter: ({ text, folder }) =>
    text === '' && folder === 'selected' ? { folder: 'open' } : { searched: text || null, text: '' },
  Backspace: ({ text }) => ({ text: text.slice(0, -1) }),
  'Caps Lock': ({ capsLock }) => ({ capsLock: !capsLock }),
  Escape: closeTopmost,
  Back: closeTopmost,
  Home: () => ({ menu: null, folder: 'shut', slide: 0, scroll: 0, searched: null }),
  'Play/Pause': ({ playing }) => ({ playing: !playing }),
  'Previous track': skipTrack(-1),
  'Next track': skipTrack(1),
  'Volume down': turnVolume(-1),
  'Volume up': turnVolume(1),
  Mute: ({ muted }) => ({ muted: !muted }),
};

/** The context menu, by label. */
export const MENU_COMMANDS: Record<string, Command> = {
  'Next slide': turnSlide(1),
  'Previous slide': turnSlide(-1),
  'Open the folder': () => ({ folder: 'open' }),
  'Clear the search': () => ({ text: '', searched: null }),
};
