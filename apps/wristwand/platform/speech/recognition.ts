import { Timer, type Clock } from '@wristwand/hid';
import type { ExpoSpeechRecognitionErrorCode, ExpoSpeechRecognitionModule } from 'expo-speech-recognition';

import { SPEECH_LANGUAGE } from '@/platform/speech/language';
import type { Dictation, SpeechFailure, SpeechOutcome } from '@/platform/speech/Speech';

export type Recogniser = Pick<
  typeof ExpoSpeechRecognitionModule,
  | 'abort'
  | 'addListener'
  | 'isRecognitionAvailable'
  | 'requestPermissionsAsync'
  | 'start'
  | 'stop'
  | 'supportsOnDeviceRecognition'
>;

/** Some services take an order to start or stop, and never answer. */
export const ANSWER_TIMEOUT_MS = 4000;

const FAILURES: Partial<Record<ExpoSpeechRecognitionErrorCode, SpeechFailure>> = {
  'not-allowed': 'microphoneDenied',
  'no-speech': 'silence',
  'speech-timeout': 'silence',
  network: 'noNetwork',
  'service-not-allowed': 'noRecogniser',
  'language-not-supported': 'noRecogniser',
};

type Options = { onDevice: boolean; onWords: (text: string) => void };

/** One run of a recognition service. Its outcome waits for the service to end, so that the next run starts clean. */
export function startRecognition(recogniser: Recogniser, clock: Clock, { onDevice, onWords }: Options): Dictation {
  const patience = new Timer(clock);
  let stage: 'starting' | 'listening' | 'finishing' | 'cancelled' = 'starting';
  let text = '';
  let failure: SpeechFailure | undefined;

  // The library always answers an abort with `end`, whatever the service does.
  const abortIfUnanswered = (): void => patience.set(ANSWER_TIMEOUT_MS, () => recogniser.abort());

  function onAnswer(): void {
    if (stage !== 'starting') return;
    stage = 'listening';
    patience.clear();
  }

  function conclude(): SpeechOutcome {
    if (stage === 'cancelled') return { kind: 'cancelled' };
    // Words that were heard before an error are still worth having.
    return text ? { kind: 'heard', text } : { kind: 'failed', reason: failure ?? 'silence' };
  }

  const outcome = new Promise<SpeechOutcome>((resolve) => {
    recogniser.start({ lang: SPEECH_LANGUAGE, interimResults: true, requiresOnDeviceRecognition: onDevice });
    abortIfUnanswered();

    const subscriptions = [
      recogniser.addListener('start', onAnswer),
      recogniser.addListener('result', ({ results }) => {
        onAnswer();
        const heard = results[0]?.transcript.trim();
        if (!heard || heard === text || stage === 'cancelled') return;
        text = heard;
        onWords(text);
      }),
      recogniser.addListener('error', ({ error }) => {
        failure ??= FAILURES[error];
        // Stopping a service that has heard nothing gives errors of all kinds, which are only silence.
        if (stage !== 'finishing') failure ??= stage === 'starting' ? 'noRecogniser' : 'other';
      }),
      recogniser.addListener('end', () => {
        patience.clear();
        for (const subscription of subscriptions) subscription.remove();
        resolve(conclude());
      }),
    ];
  });

  return {
    outcome,
    finish: () => {
      stage = 'finishing';
      recogniser.stop();
      abortIfUnanswered();
    },
    cancel: () => {
      stage = 'cancelled';
      recogniser.abort();
    },
  };
}
