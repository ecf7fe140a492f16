import { startActivityAsync, type IntentLauncherResult } from 'expo-intent-launcher';

import { createEmitter } from '@/platform/events';

/**
 * Knows when one of the system's screens is up on our behalf. On a watch these fill the display and stop our
 * activity, which looks exactly like the user leaving.
 */
export class SystemScreens {
  private readonly events = createEmitter<{ changed: undefined }>();
  private readonly causes = new Set<unknown>();
  private readonly awaited = new Map<string, Promise<IntentLauncherResult | null>>();

  readonly on = this.events.on;

  get expected(): boolean {
    return this.causes.size > 0;
  }

  /** `cause` is any value that tells this screen from others that are up at the same time. */
  setExpected(cause: unknown, expected: boolean): void {
    if (expected) this.causes.add(cause);
    else this.causes.delete(cause);
    this.events.emit('changed', undefined);
  }

  async during<Answer>(prompt: Promise<Answer>): Promise<Answer> {
    this.setExpected(prompt, true);
    try {
      return await prompt;
    } finally {
      this.setExpected(prompt, false);
    }
  }

  /** Settles when the user comes back. Null if this device has no such screen, or won't let us open it. */
  open(action: string, extra?: Record<string, string | number>): Promise<IntentLauncherResult | null> {
    // A double tap shares the first answer. The launcher would reject the second, as if there were no such screen.
    const answer =
      this.awaited.get(action) ??
      this.during(startActivityAsync(action, { extra }))
        .catch(() => null)
        .finally(() => this.awaited.delete(action));
    this.awaited.set(action, answer);
    return answer;
  }
}
