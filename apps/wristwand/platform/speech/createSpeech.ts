import type { Clock } from '@wristwand/hid';

import type { SystemScreens } from '@/platform/lifecycle/SystemScreens';
import { startRecognition, type Recogniser } from '@/platform/speech/recognition';
import type { Dictation, Speech, SpeechOutcome } from '@/platform/speech/Speech';
import { listenOnVoiceScreen } from '@/platform/speech/voiceScreen';

type Request = {
  onWords: (text: string) => void;
  /** The run of a recognition service that is under way. */
  run: Dictation | null;
  /** Once the user has finished or cancelled: the outcome to give in place of starting anything more. */
  stopped: SpeechOutcome | null;
};

/** Tries the on-device recogniser, then the default service, then the system's voice screen: many watches have only that. */
export function createSpeech(recogniser: Recogniser | null, clock: Clock, systemScreens: SystemScreens): Speech {
  // The library's events don't say which run they belong to, so each request waits for the last to end.
  let lastOutcome: Promise<unknown> = Promise.resolve();

  /** Null if no service would listen. */
  async function listenThroughService(service: Recogniser, request: Request): Promise<SpeechOutcome | null> {
    const { granted } = await systemScreens.during(service.requestPermissionsAsync());
    if (!granted) return request.stopped ?? { kind: 'failed', reason: 'microphoneDenied' };

    for (const onDevice of service.supportsOnDeviceRecognition() ? [true, false] : [false]) {
      if (request.stopped) break;
      request.run = startRecognition(service, clock, { onDevice, onWords: request.onWords });
      const outcome = await request.run.outcome.finally(() => {
        request.run = null;
      });
      if (outcome.kind !== 'failed') return outcome;
      // The on-device recogniser uses no network: that error means that its own service went away.
      const unusable = outcome.reason === 'noRecogniser' || (onDevice && outcome.reason === 'noNetwork');
      if (!unusable) return outcome;
    }
    return null;
  }

  async function serve(request: Request): Promise<SpeechOutcome> {
    if (request.stopped) return request.stopped;
    const outcome = recogniser?.isRecognitionAvailable() ? await listenThroughService(recogniser, request) : null;
    return outcome ?? request.stopped ?? listenOnVoiceScreen(systemScreens);
  }

  return {
    listen: (onWords) => {
      const request: Request = { onWords, run: null, stopped: null };
      const outcome = lastOutcome
        .then(() => serve(request))
        .catch((): SpeechOutcome => ({ kind: 'failed', reason: 'other' }))
        // The voice screen can't be closed from here, so what it hears after a cancel is dropped.
        .then((result) => (request.stopped?.kind === 'cancelled' ? request.stopped : result));
      lastOutcome = outcome;
      return {
        outcome,
        finish: () => {
          if (request.stopped) return;
          request.stopped = { kind: 'failed', reason: 'silence' };
          request.run?.finish();
        },
        cancel: () => {
          if (request.stopped?.kind === 'cancelled') return;
          request.stopped = { kind: 'cancelled' };
          request.run?.cancel();
        },
      };
    },
  };
}
