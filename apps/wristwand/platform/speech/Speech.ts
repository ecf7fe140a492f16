export type SpeechFailure = 'microphoneDenied' | 'silence' | 'noNetwork' | 'noRecogniser' | 'other';

export type SpeechOutcome =
  { kind: 'heard'; text: string } | { kind: 'cancelled' } | { kind: 'failed'; reason: SpeechFailure };

export type Dictation = {
  /** Settles once, and never rejects. */
  outcome: Promise<SpeechOutcome>;
  /** Stops listening and keeps what was said. */
  finish: () => void;
  cancel: () => void;
};

export type Speech = {
  /** Asks for the microphone if it must. `onWords` gets all that has been heard so far, each time it changes. */
  listen: (onWords: (text: string) => void) => Dictation;
};
