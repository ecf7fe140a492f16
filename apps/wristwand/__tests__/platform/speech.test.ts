import { startActivityAsync } from 'expo-intent-launcher';

import { SystemScreens } from '@/platform/lifecycle/SystemScreens';
import { createSpeech } from '@/platform/speech/createSpeech';
import { ANSWER_TIMEOUT_MS, type Recogniser } from '@/platform/speech/recognition';

import { ManualClock } from '../../../../test/standIns/ManualClock';
import { createNativeEvents, settle } from './fakes/nativeEvents';

jest.mock('expo-intent-launcher', () => require('./fakes/intentLauncher'));

const voiceScreen = jest.mocked(startActivityAsync);
const failed = (reason: string) => ({ kind: 'failed', reason });

function setUp({ service = true, onDevice = false, granted = true } = {}) {
  voiceScreen.mockReset().mockResolvedValue({ resultCode: -1, extra: { 'android.speech.extra.RESULTS': ['cats', 'hats'] } });
  const { addListener, send } = createNativeEvents<Record<string, unknown>>();
  const fail = (error: string) => {
    send('error', { error });
    send('end', null);
    return settle();
  };
  const recogniser = {
    addListener,
    isRecognitionAvailable: () => service,
    supportsOnDeviceRecognition: () => onDevice,
    requestPermissionsAsync: jest.fn(async () => ({ granted })),
    start: jest.fn(),
    stop: jest.fn(),
    abort: jest.fn(() => queueMicrotask(() => fail('aborted'))),
  };
  const clock = new ManualClock();
  const systemScreens = new SystemScreens();
  const speech = createSpeech(recogniser as unknown as Recogniser, clock, systemScreens);
  const words: string[] = [];
  const listen = async () => {
    const dictation = speech.listen((text) => words.push(text));
    await settle();
    return dictation;
  };
  const hear = (transcript: string) => send('result', { results: [{ transcript }] });
  return { speech, recogniser, clock, systemScreens, words, listen, send, hear, fail };
}

describe('through a recognition service', () => {
  test('the microphone is asked for only on listening, and words come as they change', async () => {
    const { recogniser, clock, words, listen, send, hear } = setUp();
    expect(recogniser.requestPermissionsAsync).not.toHaveBeenCalled();
    const { outcome } = await listen();
    for (const text of ['hello', 'hello ', '', 'hello world']) hear(text);
    clock.advance(ANSWER_TIMEOUT_MS);
    send('end', null);
    expect(await outcome).toEqual({ kind: 'heard', text: 'hello world' });
    expect(words).toEqual(['hello', 'hello world']);
    expect(recogniser.abort).not.toHaveBeenCalled();
  });

  test('a denied microphone starts nothing', async () => {
    const { recogniser, listen } = setUp({ granted: false });
    expect(await (await listen()).outcome).toEqual(failed('microphoneDenied'));
    expect(recogniser.start).not.toHaveBeenCalled();
  });

  test.each([
    ['not-allowed', 'microphoneDenied'],
    ['no-speech', 'silence'],
    ['speech-timeout', 'silence'],
    ['network', 'noNetwork'],
    ['audio-capture', 'other'],
  ])('the error %s is %s', async (error, reason) => {
    const { listen, send, fail } = setUp();
    const { outcome } = await listen();
    send('start', null);
    await fail(error);
    expect(await outcome).toEqual(failed(reason));
  });

  test('an exception is a failure, not a rejection', async () => {
    const { recogniser, listen } = setUp();
    recogniser.start.mockImplementation(() => {
      throw new Error('broken');
    });
    expect(await (await listen()).outcome).toEqual(failed('other'));
  });

  test('finishing keeps the words, even if the service never answers', async () => {
    const { recogniser, clock, listen, hear } = setUp();
    const dictation = await listen();
    hear('hello');
    dictation.finish();
    expect(recogniser.stop).toHaveBeenCalledTimes(1);
    clock.advance(ANSWER_TIMEOUT_MS);
    expect(await dictation.outcome).toEqual({ kind: 'heard', text: 'hello' });
  });

  test("a cancelled dictation's last events don't reach the next", async () => {
    const { words, listen, send, hear } = setUp();
    const first = await listen();
    first.cancel();
    const starting = listen();
    hear('late');
    const second = await starting;
    hear('again');
    send('end', null);
    expect([await first.outcome, await second.outcome]).toEqual([{ kind: 'cancelled' }, { kind: 'heard', text: 'again' }]);
    expect(words).toEqual(['again']);
  });

  test('cancelling during the prompt for the microphone starts nothing', async () => {
    const { speech, recogniser } = setUp();
    const dictation = speech.listen(() => {});
    recogniser.requestPermissionsAsync.mockImplementation(async () => {
      dictation.cancel();
      return { granted: true };
    });
    expect(await dictation.outcome).toEqual({ kind: 'cancelled' });
    expect(recogniser.start).not.toHaveBeenCalled();
    expect(voiceScreen).not.toHaveBeenCalled();
  });

  test('a missing model leads to the default service, and a mute service to the voice screen', async () => {
    const { recogniser, clock, listen, fail } = setUp({ onDevice: true });
    const { outcome } = await listen();
    await fail('language-not-supported');
    clock.advance(ANSWER_TIMEOUT_MS);
    expect(await outcome).toEqual({ kind: 'heard', text: 'cats' });
    expect(recogniser.start.mock.calls.map(([options]) => options.requiresOnDeviceRecognition)).toEqual([true, false]);
  });
});

describe("on the system's voice screen", () => {
  test('no microphone is asked for, and the screen is expected', async () => {
    const { recogniser, systemScreens, listen } = setUp({ service: false });
    voiceScreen.mockReturnValue(new Promise(() => {}));
    await listen();
    expect(systemScreens.expected).toBe(true);
    expect(recogniser.requestPermissionsAsync).not.toHaveBeenCalled();
  });

  test.each([
    [-1, failed('silence')],
    [0, { kind: 'cancelled' }],
    [1, failed('silence')],
    [4, failed('noNetwork')],
    [5, failed('other')],
  ])('the result code %d without words is %j', async (resultCode, outcome) => {
    const { listen } = setUp({ service: false });
    voiceScreen.mockResolvedValue({ resultCode });
    expect(await (await listen()).outcome).toEqual(outcome);
  });

  test('a device without that screen has no recogniser', async () => {
    const { listen } = setUp({ service: false });
    voiceScreen.mockRejectedValue(new Error('No Activity found to handle Intent'));
    expect(await (await listen()).outcome).toEqual(failed('noRecogniser'));
  });
});
