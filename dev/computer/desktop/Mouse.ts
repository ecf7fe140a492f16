import { clamp, MENU_COMMANDS, PAGE_STEPS, type Desktop, type Point } from './desktop';

/** The computer's pointer speed. At this, about 45° of arm cross the desktop. */
export const PIXELS_PER_COUNT = 0.4;
const DOUBLE_CLICK = { ms: 500, pixels: 4 };

/** The desktop as it is drawn. Points are in pixels from its middle. */
export type Surface = {
  size: () => { width: number; height: number };
  /** The name of the topmost thing that reacts to the pointer: `folder`, `window`, `close` or a menu item's label. */
  targetAt: (point: Point) => string | null;
};

export class Mouse {
  private surface: Surface = { size: () => ({ width: Infinity, height: Infinity }), targetAt: () => null };
  private dragging = false;
  private lastClick: (Point & { at: number }) | null = null;

  constructor(private readonly desktop: Desktop) {}

  /** What the pointer is over. */
  get target(): string | null {
    return this.surface.targetAt(this.desktop.positions.getState().pointer);
  }

  moveOnto(surface: Surface): void {
    this.surface = surface;
  }

  move(dx: number, dy: number): void {
    const { width, height } = this.surface.size();
    this.desktop.positions.setState(({ pointer, folder }) => {
      const x = clamp(pointer.x + dx * PIXELS_PER_COUNT, -width / 2, width / 2);
      const y = clamp(pointer.y + dy * PIXELS_PER_COUNT, -height / 2, height / 2);
      return {
        pointer: { x, y },
        folder: this.dragging ? { x: folder.x + x - pointer.x, y: folder.y + y - pointer.y } : folder,
      };
    });
  }

  turnWheel(steps: number): void {
    this.desktop.state.setState(({ scroll }) => ({
      scroll: clamp(scroll - steps, 0, PAGE_STEPS),
      lastInput: steps > 0 ? 'Scroll up' : 'Scroll down',
    }));
  }

  /** `at` is in milliseconds. */
  press(button: string, at: number): void {
    const { state, positions } = this.desktop;
    const { pointer } = positions.getState();
    if (button === 'Left button') this.click(pointer, at);
    else if (button === 'Right button') state.setState({ menu: pointer, lastInput: 'Right click' });
    else state.setState({ lastInput: 'Middle click' });
  }

  release(button: string): void {
    if (button === 'Left button') this.dragging = false;
  }

  private click(point: Point, at: number): void {
    const { state } = this.desktop;
    const last = this.lastClick;
    const isDouble =
      last !== null &&
      at - last.at <= DOUBLE_CLICK.ms &&
      Math.hypot(point.x - last.x, point.y - last.y) <= DOUBLE_CLICK.pixels;
    this.lastClick = isDouble ? null : { ...point, at };

    const { target } = this;
    const command = MENU_COMMANDS[target ?? ''];
    this.dragging = target === 'folder';
    state.setState({ menu: null, lastInput: isDouble ? 'Double click' : 'Left click' });

    if (command) state.setState(command);
    else if (state.getState().folder === 'open') state.setState({ folder: target === 'close' ? 'shut' : 'open' });
    else if (target === 'folder') state.setState({ folder: isDouble ? 'open' : 'selected' });
    else state.setState({ folder: 'shut' });
  }
}
