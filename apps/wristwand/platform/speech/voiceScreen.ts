import { ResultCode } from 'expo-intent-launcher';

import type { SystemScreens } from '@/platform/lifecycle/SystemScreens';
import { SPEECH_LANGUAGE } from '@/platform/speech/language';
import type { SpeechFailure, SpeechOutcome } from '@/platform/speech/Speech';

// The names and result codes of Android's RecognizerIntent.
const RECOGNIZE_SPEECH = 'android.speech.action.RECOGNIZE_SPEECH';
const OPTIONS = { 'android.speech.extra.LANGUAGE_MODEL': 'free_form', 'android.speech.extra.LANGUAGE': SPEECH_LANGUAGE };
const RESULTS = 'android.speech.extra.RESULTS';
const FAILURES: Record<number, SpeechFailure> = {
  1: 'silence', // No match
  3: 'noNetwork', // Server error
  4: 'noNetwork', // Network error
};

function likeliestText(extra: object = {}): string {
  const results = RESULTS in extra ? extra[RESULTS] : null;
  return Array.isArray(results) && typeof results[0] === 'string' ? results[0].trim() : '';
}

/** Dictation on the system's own screen, which holds the microphone itself and needs no permission of ours. */
export async function listenOnVoiceScreen(systemScreens: SystemScreens): Promise<SpeechOutcome> {
  const answer = await systemScreens.open(RECOGNIZE_SPEECH, OPTIONS);
  if (!answer) return { kind: 'failed', reason: 'noRecogniser' };
  if (answer.resultCode === ResultCode.Canceled) return { kind: 'cancelled' };
  if (answer.resultCode !== ResultCode.Success) return { kind: 'failed', reason: FAILURES[answer.resultCode] ?? 'other' };
  const text = likeliestText(answer.extra);
  return text ? { kind: 'heard', text } : { kind: 'failed', reason: 'silence' };
}
