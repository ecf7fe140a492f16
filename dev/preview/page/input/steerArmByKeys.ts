import type { Rig } from '../../rig/Rig';

/** By position, so the letters make the same cross on any layout. */
const KEYS = {
  left: ['ArrowLeft', 'KeyA'],
  right: ['ArrowRight', 'KeyD'],
  up: ['ArrowUp', 'KeyW'],
  down: ['ArrowDown', 'KeyS'],
};

const TAKES_LETTERS = 'textarea, select, input:not([type=checkbox], [type=file], [type=radio], [type=range])';
const TAKES_ARROWS = `${TAKES_LETTERS}, [type=radio], [type=range]`;

/** Keys go to whichever window has the focus, so both the page and the app's frame need this. */
export function steerArmByKeys(view: Window, rig: Rig): void {
  const { classList } = view.document.documentElement;
  const down = new Set<string>();
  const held = (codes: string[]): number => Number(codes.some((code) => down.has(code)));
  const steer = (): void =>
    rig.arm.steer({ right: held(KEYS.right) - held(KEYS.left), up: held(KEYS.up) - held(KEYS.down) });

  view.addEventListener('keydown', (event) => {
    const { code, altKey, ctrlKey, metaKey } = event;
    if (code === 'Tab') classList.remove('steering');
    if (altKey || ctrlKey || metaKey || !Object.values(KEYS).flat().includes(code)) return;
    if (view.document.activeElement?.matches(code.startsWith('Arrow') ? TAKES_ARROWS : TAKES_LETTERS)) return;
    if (!rig.device?.status.getState().sensing) return;
    event.preventDefault();
    classList.add('steering');
    down.add(code);
    steer();
  });
  view.addEventListener('keyup', ({ code }) => {
    if (down.delete(code)) steer();
  });
  view.addEventListener('blur', () => {
    down.clear();
    steer();
  });
}
