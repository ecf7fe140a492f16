import { anythingHeld, keyboardReports, LAPTOP, settle, startConnectedSession, TV, typedText } from './rig';

async function compose(text = '') {
  const { session, platform, clock } = await startConnectedSession({
    mode: 'keyboard',
    settings: { stayConnectedMinimized: true },
  });
  const { composer } = session.controls;
  composer.setText(text);
  return { ...platform, ...session, composer, clock, draft: session.stores.draft.getState };
}

describe('sending', () => {
  test('types the preview, adds no Enter, counts what it skipped and stores nothing', async () => {
    const { composer, clock, hid, draft, files } = await compose('“hello” é');
    expect(draft().text).toBe('"hello" é');
    composer.send();
    composer.send();
    clock.advance(1000);
    await settle();
    expect(typedText(hid.reports)).toBe('"hello" ');
    expect(draft()).toMatchObject({ text: '', result: { kind: 'sent', skipped: 1 } });
    expect([...files.disk.values()].join()).not.toContain('hello');
  });

  test.each([
    ['a'.repeat(500), 500],
    [`${'a'.repeat(499)}👨‍👩‍👧`, 499],
    ['a'.repeat(501), 0],
    [`${'a'.repeat(498)}…`, 0],
  ])('the limit is 500 characters of the preview, and a longer text is kept (%#)', async (text, typed) => {
    const { composer, clock, hid, draft } = await compose(text);
    composer.send();
    clock.advance(20_000);
    expect([typedText(hid.reports).length, draft().text.length]).toEqual([typed, typed === 0 ? 501 : 0]);
  });

  describe.each([
    ['Stop', ({ composer }) => composer.stopSending()],
    ['a mode change', ({ controls }) => controls.setMode('air')],
    ['minimising', ({ lifecycle }) => lifecycle.become('minimised')],
    ['a dropped link', ({ hid }) => hid.dropLink()],
  ])('%s', (_cause, interrupt) => {
    test.each([85, 95])('after %i ms keeps the rest, never resumes, and loses and doubles nothing', async (ms) => {
      const app = await compose('Hello, bookkeeper');
      const { composer, clock, hid, draft } = app;
      composer.send();
      clock.advance(ms);
      interrupt(app);
      clock.advance(30_000);
      expect([typedText(hid.reports), draft().text, draft().result.kind]).toEqual(['Hello', ', bookkeeper', 'stopped']);
      expect(anythingHeld(hid.reports)).toBe(false);
      composer.send();
      clock.advance(1000);
      expect(typedText(hid.reports)).toBe('Hello, bookkeeper');
    });
  });
});

describe('Caps Lock', () => {
  async function capsLocked(address: string) {
    const app = await compose('aB1!');
    app.hid.emit('ledsChanged', { address, leds: 0b011 });
    app.clock.advance(0);
    return app;
  }

  test('one tap, or two quick ones, press it once', async () => {
    const { composer, clock, hid, draft } = await capsLocked(LAPTOP);
    expect(draft().capsLock).toBe(true);
    composer.turnOffCapsLock();
    composer.turnOffCapsLock();
    clock.advance(1000);
    expect(keyboardReports(hid.reports).map(({ keys }) => keys)).toEqual([[0x39], []]);
  });

  test('while it is on, Shift is inverted for letters alone', async () => {
    const { composer, clock, hid } = await capsLocked(LAPTOP);
    composer.send();
    clock.advance(1000);
    expect(typedText(hid.reports)).toBe('Ab1!');
  });

  test("another host's does not count", async () => {
    expect((await capsLocked(TV)).draft().capsLock).toBe(false);
  });
});

describe('dictation', () => {
  async function speaking() {
    const app = await compose('find');
    void app.composer.speak();
    app.speech.hear('what’s on');
    return app;
  }

  test('shows words as they come, and adds them to the draft in plain form', async () => {
    const { speech, draft } = await speaking();
    expect(draft().activity).toEqual({ kind: 'listening', heard: 'what’s on' });
    speech.fallSilent();
    await settle();
    expect(draft()).toMatchObject({ text: "find what's on", activity: { kind: 'idle' } });
  });

  test.each([
    ['Cancel drops them', ({ composer }) => composer.cancelSpeaking({ keepWords: false }), 'find'],
    ['a mode change keeps them', ({ controls }) => controls.setMode('air'), "find what's on"],
  ])('%s, and closes the microphone', async (_name, act, text) => {
    const app = await speaking();
    act(app);
    await settle();
    expect([app.draft().text, app.speech.listening]).toEqual([text, false]);
  });

  test.each(['microphoneDenied', 'silence', 'noNetwork', 'noRecogniser'] as const)(
    '%s is reported, and the draft stays',
    async (reason) => {
      const { composer, speech, draft } = await compose('find');
      speech.failure = reason;
      await composer.speak();
      expect(draft()).toMatchObject({ text: 'find', activity: { kind: 'idle' }, result: { kind: 'notHeard', reason } });
    },
  );
});
