/** What the simulated computer has open. */

export const SLIDES = [
  { title: 'Point with your wrist', text: 'Swing your arm and the pointer follows.' },
  { title: 'Click without a jolt', text: 'A tap lands where you were aiming.' },
  { title: 'A touchpad on your arm', text: 'Swipe, tap, drag, and scroll with two fingers.' },
  { title: 'Arrows at the edges', text: 'Turn slides, browse a TV or walk in a game.' },
  { title: 'Say it or type it', text: 'Send a search from across the room.' },
  { title: 'Nothing to install', text: 'To this computer it is just a mouse and keyboard.' },
] as const;

export const PAGE = [
  { title: 'Scroll this page', text: 'Turn the crown, or swipe with two fingers.' },
  { title: 'Open a menu', text: 'Tap Right, or tap the touchpad with two fingers.' },
  { title: 'Drag the folder', text: 'Point at it, hold Left and swing the arm.' },
  { title: 'Open the folder', text: 'Double-click it. Escape or Back closes it.' },
  { title: 'Turn the slides', text: 'Tap the left or right edge in Cursor Keys.' },
  { title: 'Take a walk', text: 'Hold an edge, and slide to another without lifting.' },
  { title: 'Search for something', text: 'Type or speak in Keyboard mode, send it, then tap Enter.' },
  { title: 'Play some music', text: 'Choose Media in the mode menu. The crown is the volume.' },
  { title: 'Rest your arm', text: 'Pause, between Left and Right, keeps the pointer still.' },
  { title: 'Steady a shaking hand', text: 'Dial in some tremor, then switch Stabilise on in Settings.' },
  { title: 'Roll your wrist', text: 'Right stays right and up stays up, however the watch is tilted.' },
  { title: 'Lose the link', text: 'Switch this computer’s Bluetooth off, and on again.' },
] as const;

export const TRACKS = ['Morning tide', 'Night train', 'Rain on glass'] as const;

export const FILES = ['Agenda', 'Budget', 'Floor plan', 'Handout'] as const;
