import type { Usage } from '../driver/parseDescriptor';
import { characterOf, nameOf } from '../driver/usLayout';
import { KEY_COMMANDS, type Desktop } from './desktop';
import { Repeater, type Scheduler } from './Repeater';

const KEY_REPEAT = { delayMs: 500, everyMs: 100 };
const STRIDE = { everyMs: 20, pixels: 2 };
const ARROWS = ['Left', 'Right', 'Up', 'Down'];
const REPEATING_COMMANDS = new Set([...ARROWS, 'Backspace', 'Volume up', 'Volume down']);

export class Keyboard {
  private readonly repeat: Repeater;
  private readonly walk: Repeater;
  private repeating: Usage | null = null;

  constructor(
    private readonly desktop: Desktop,
    scheduler: Scheduler,
  ) {
    this.repeat = new Repeater(scheduler);
    this.walk = new Repeater(scheduler);
  }

  press(key: Usage): void {
    this.strike(key);
    this.steer();
    if (!REPEATING_COMMANDS.has(nameOf(key)) && characterOf(key, false, false) === undefined) return;
    this.repeating = key;
    this.repeat.start(KEY_REPEAT.delayMs, KEY_REPEAT.everyMs, () => this.strike(key));
  }

  release(key: Usage): void {
    if (key === this.repeating) this.repeat.stop();
    this.steer();
  }

  private strike(key: Usage): void {
    const name = nameOf(key);
    this.desktop.state.setState((state) => ({
      text: state.text + (characterOf(key, state.held.includes('Shift'), state.capsLock) ?? ''),
      lastInput: name,
      ...KEY_COMMANDS[name]?.(state),
    }));
  }

  /** A game looks at which arrows are down, and takes no notice of key repeat. */
  private steer(): void {
    const { held } = this.desktop.state.getState();
    const [left = 0, right = 0, up = 0, down = 0] = ARROWS.map((arrow) => Number(held.includes(arrow)));
    const [dx, dy] = [right - left, down - up];
    this.walk.stop();
    if (dx === 0 && dy === 0) return;
    const pace = STRIDE.pixels / Math.hypot(dx, dy);
    const heading = (Math.atan2(dx, -dy) * 180) / Math.PI;
    this.walk.start(0, STRIDE.everyMs, () =>
      this.desktop.positions.setState(({ walker: { x, y } }) => ({
        walker: { x: x + dx * pace, y: y + dy * pace, heading },
      })),
    );
  }
}
