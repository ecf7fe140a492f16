import { Timer, type Clock } from './clock';
import { REPORT_ID } from './descriptor';
import { RateLimit } from './RateLimit';
import { MAX_STEP, mouseReport, RETRY_MS, type Transport } from './reports';

/** Movement that would take longer than this to send is discarded, so the pointer stops soon after the arm. */
const MAX_BACKLOG_MS = 200;
/** Absorbs floating-point error in times that are meant to be equal. */
const EPSILON_MS = 1e-6;

type Movement = { kind: 'movement'; dx: number; dy: number; wheel: number };
/** It travels without movement, because hosts differ on which of the two they apply first. */
type ButtonChange = { kind: 'buttons'; buttons: number; holdMs: number };

function sizeOf({ dx, dy, wheel }: Movement): number {
  return Math.max(Math.abs(dx), Math.abs(dy), Math.abs(wheel));
}

/** Takes at most `limit` counts off a movement, along its own direction. */
function takeFrom(movement: Movement, limit: number): Movement {
  const share = Math.min(1, limit / sizeOf(movement));
  const dx = Math.round(movement.dx * share);
  const dy = Math.round(movement.dy * share);
  const wheel = Math.round(movement.wheel * share);
  movement.dx -= dx;
  movement.dy -= dy;
  movement.wheel -= wheel;
  return { kind: 'movement', dx, dy, wheel };
}

/** Sends movement and button changes in the order they happened, as fast as the rate limit allows. */
export class MouseChannel {
  readonly limit = new RateLimit();
  private readonly timer: Timer;
  private readonly retry: Timer;
  private queue: (Movement | ButtonChange)[] = [];
  private buttons = 0;
  private heldUntil = -Infinity;

  constructor(
    private readonly transport: Transport,
    private readonly clock: Clock,
  ) {
    this.timer = new Timer(clock);
    this.retry = new Timer(clock);
  }

  move(dx: number, dy: number, wheel: number): void {
    const last = this.queue[this.queue.length - 1];
    if (last?.kind === 'movement') {
      last.dx += dx;
      last.dy += dy;
      last.wheel += wheel;
    } else {
      this.queue.push({ kind: 'movement', dx, dy, wheel });
    }
    this.drain();
    if (this.queue.length > 0) this.trimBacklog();
  }

  /** Nothing follows this change for `holdMs` after it has left. */
  setButtons(buttons: number, holdMs: number): void {
    this.queue.push({ kind: 'buttons', buttons, holdMs });
    this.drain();
  }

  /** Drops what is waiting and lifts the buttons in this tick. With `restate`, says so even if none was down. */
  release(restate: boolean): void {
    this.queue = [];
    this.heldUntil = -Infinity;
    this.timer.clear();
    const now = this.clock.now();
    const mayBeDown = this.buttons !== 0 || this.retry.pending;
    this.buttons = 0;
    if (mayBeDown || (restate && this.limit.freeAt(false) <= now + EPSILON_MS)) this.send(0, 0, 0, now);
  }

  stopRetrying(): void {
    this.retry.clear();
  }

  private readonly drain = (): void => {
    const now = this.clock.now();
    for (let step = this.queue[0]; step; step = this.queue[0]) {
      const size = step.kind === 'movement' ? sizeOf(step) : Infinity;
      if (size === 0) {
        this.queue.shift();
        continue;
      }
      // A report with a button down leaves a slot spare, so that `release` never has to wait.
      const buttons = step.kind === 'buttons' ? step.buttons : this.buttons;
      const wait = Math.max(this.limit.freeAt(buttons !== 0), this.heldUntil) - now;
      if (wait > EPSILON_MS) {
        // A lone small move waits to ride with the next sample. Sent by the timer, it would take that sample's slot.
        const canRide = this.queue.length === 1 && size <= MAX_STEP;
        this.timer.set(canRide ? wait + this.limit.intervalMs : wait, this.drain);
        return;
      }
      if (step.kind === 'buttons') {
        this.queue.shift();
        this.buttons = buttons;
        this.heldUntil = now + step.holdMs;
        this.send(0, 0, 0, now);
      } else {
        const part = size > MAX_STEP ? takeFrom(step, MAX_STEP) : step;
        if (part === step) this.queue.shift();
        this.send(part.dx, part.dy, part.wheel, now);
      }
    }
    this.timer.clear();
  };

  private trimBacklog(): void {
    let room = (MAX_STEP * MAX_BACKLOG_MS) / this.limit.intervalMs;
    for (const step of this.queue) {
      if (step.kind !== 'movement') continue;
      if (sizeOf(step) > room) takeFrom(step, sizeOf(step) - room);
      room -= sizeOf(step);
    }
  }

  /** Movement that the radio refuses is lost. The buttons' state is offered again until it is taken. */
  private send(dx: number, dy: number, wheel: number, now: number): void {
    if (this.transport(REPORT_ID.mouse, mouseReport(this.buttons, dx, dy, wheel))) {
      this.limit.spend(now);
      this.retry.clear();
    } else {
      this.retry.set(RETRY_MS, this.restate);
    }
  }

  private readonly restate = (): void => this.send(0, 0, 0, this.clock.now());
}
