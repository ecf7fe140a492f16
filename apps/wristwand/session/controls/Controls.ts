import { BUTTON, type HidSender } from '@wristwand/hid';
import { AirMouse, CursorKeys, Touchpad, type AirEvent, type CursorKeysEvent, type TouchpadEvent } from '@wristwand/input';

import { createEmitter } from '@/platform/events';
import type { Platform } from '@/platform/Platform';
import { Composer } from '@/session/controls/Composer';
import type { Stores } from '@/stores';
import { MODES, type ControlState, type ControlStore, type Mode, type Panel } from '@/stores/control';

/** Passing moments that a screen may draw. What lasts is in the stores. */
export type ScreenEvents = {
  air: AirEvent;
  keys: CursorKeysEvent;
  /** A turn of the crown that no mode wanted. */
  scroll: { detents: number };
  /** The Back key, outside the control screens. */
  back: undefined;
};

/** The four modes and what covers them. */
export class Controls {
  readonly screen = createEmitter<ScreenEvents>();
  readonly air: AirMouse;
  readonly touchpad: Touchpad;
  readonly keys: CursorKeys;
  readonly composer: Composer;
  private readonly store: ControlStore;
  private readonly tick: () => void;

  constructor(
    platform: Platform,
    stores: Stores,
    private readonly sender: HidSender,
  ) {
    const { clock, hardware } = platform;
    this.store = stores.control;
    this.tick = hardware.tick;
    this.air = new AirMouse({ sender, clock, onEvent: (event) => this.onAirEvent(event) });
    this.touchpad = new Touchpad({ sender, clock, onEvent: (event) => this.onTouchpadEvent(event) });
    this.keys = new CursorKeys({ sender, clock, onEvent: (event) => this.onKeysEvent(event) });
    this.composer = new Composer(platform, stores, sender);
  }

  /** Cancels gestures, typing and dictation, and releases every button and key on the host. */
  releaseAll(): void {
    this.sender.releaseAll();
    this.cancelTouches();
    this.composer.stopSending();
    this.composer.cancelSpeaking({ keepWords: true });
  }

  cancelTouches(): void {
    for (const mode of [this.air, this.touchpad, this.keys]) mode.cancel();
  }

  /** The user's attention has gone elsewhere, so nothing may go on acting for them. */
  interrupt(): void {
    this.change({ dwellClick: false, panel: this.state.panel === 'media' ? 'media' : null });
  }

  enter(mode: Mode = this.state.mode): void {
    this.change({ active: true, mode, panel: null, paused: false, dwellClick: false });
  }

  leave(): void {
    this.change({ active: false, panel: null });
  }

  setMode(mode: Mode): void {
    if (mode === this.state.mode) return this.showPanel(null);
    this.change({ mode, panel: null, paused: false });
    this.tick();
  }

  nextMode(): void {
    this.setMode(MODES[MODES.indexOf(this.state.mode) + 1] ?? 'air');
  }

  showPanel(panel: Panel | null): void {
    // The media panel can stay up for a whole film, and it hides the Hold badge.
    if (panel === 'media') this.change({ panel });
    else this.store.setState({ panel });
  }

  toggle(tool: 'paused' | 'slides' | 'dwellClick'): void {
    this.store.setState({ [tool]: !this.state[tool] });
    this.tick();
  }

  toggleHold(): void {
    this.sender.setHold(!this.state.holdActive);
    this.tick();
  }

  middleClick(): void {
    this.sender.click(BUTTON.middle);
    this.tick();
  }

  tapMediaKey(usage: number): void {
    this.sender.tapMediaKey(usage);
    this.tick();
  }

  private get state(): ControlState {
    return this.store.getState();
  }

  private change(state: Partial<ControlState>): void {
    this.releaseAll();
    this.store.setState(state);
  }

  private onAirEvent(event: AirEvent): void {
    if (event.type === 'clicked') this.tick();
    else if (event.type === 'pauseTapped') this.toggle('paused');
    else if (event.type === 'swiped' && event.direction === 'left') this.nextMode();
    else if (event.type === 'swiped' && event.direction)
      this.showPanel(event.direction === 'up' ? 'toolsDrawer' : 'wearDrawer');
    this.screen.emit('air', event);
  }

  private onTouchpadEvent(event: TouchpadEvent): void {
    if (event === 'menuTapped') this.showPanel('modeMenu');
    else this.tick();
  }

  private onKeysEvent(event: CursorKeysEvent): void {
    if (event.type === 'longPressed') this.setMode('air');
    else if (event.type === 'key' || (event.type === 'zones' && event.pressed)) this.tick();
    this.screen.emit('keys', event);
  }
}
