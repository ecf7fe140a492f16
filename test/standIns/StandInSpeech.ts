import { createEmitter } from '@/platform/events';
import type { Dictation, Speech, SpeechFailure, SpeechOutcome } from '@/platform/speech/Speech';

type Listener = { heard: string; onWords: (text: string) => void; settle: (outcome: SpeechOutcome) => void };

export class StandInSpeech implements Speech {
  /** While set, listening fails at once for this reason. */
  failure: SpeechFailure | null = null;
  readonly microphone = createEmitter<{ changed: undefined }>();
  private listener: Listener | null = null;

  get listening(): boolean {
    return this.listener !== null;
  }

  readonly listen = (onWords: (text: string) => void): Dictation => {
    const outcome = new Promise<SpeechOutcome>((resolve) => {
      this.listener = { heard: '', onWords, settle: resolve };
    });
    this.microphone.emit('changed', undefined);
    if (this.failure) this.end({ kind: 'failed', reason: this.failure });
    return { outcome, finish: () => this.fallSilent(), cancel: () => this.end({ kind: 'cancelled' }) };
  };

  /** `text` is all that has been said so far. */
  hear(text: string): void {
    if (!this.listener) return;
    this.listener.heard = text;
    this.listener.onWords(text);
  }

  fallSilent(): void {
    const text = this.listener?.heard;
    this.end(text ? { kind: 'heard', text } : { kind: 'failed', reason: 'silence' });
  }

  private end(outcome: SpeechOutcome): void {
    this.listener?.settle(outcome);
    this.listener = null;
    this.microphone.emit('changed', undefined);
  }
}
