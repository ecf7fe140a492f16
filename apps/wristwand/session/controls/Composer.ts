import { splitCharacters, KEY, LED, plainText, Typist, type HidSender } from '@wristwand/hid';

import type { Platform } from '@/platform/Platform';
import type { Dictation } from '@/platform/speech/Speech';
import type { Stores } from '@/stores';
import { MAX_TEXT_LENGTH, type DraftStore } from '@/stores/draft';

/** macOS ignores a brief press of Caps Lock. */
const CAPS_LOCK_DOWN_MS = 150;
/** Drawing the progress for every character would make the timers of the next ones late. */
const CHARACTERS_PER_UPDATE = 10;

const IDLE = { kind: 'idle' } as const;

function withWordsAdded(text: string, heard: string): string {
  const words = plainText(heard).trim();
  return words === '' || /(^|\s)$/.test(text) ? text + words : `${text} ${words}`;
}

/** Keyboard mode: the draft, dictation into it, and sending it. */
export class Composer {
  private readonly draft: DraftStore;
  private readonly typist: Typist;
  private dictation: Dictation | null = null;

  constructor(
    private readonly platform: Platform,
    { draft, connection }: Stores,
    private readonly sender: HidSender,
  ) {
    this.draft = draft;
    this.typist = new Typist(sender, platform.clock);

    // A host that calls us sends its LEDs straight away, which can be before the user has chosen it.
    let capsLockedHost: string | null = null;
    const showCapsLock = (): void => {
      const capsLock = capsLockedHost !== null && capsLockedHost === connection.getState().hostAddress;
      this.typist.capsLock = capsLock;
      draft.setState({ capsLock });
    };
    const noteCapsLock = (address: string, on: boolean): void => {
      if (on || address === capsLockedHost) capsLockedHost = on ? address : null;
      showCapsLock();
    };
    platform.hid.on('ledsChanged', ({ address, leds }) => noteCapsLock(address, (leds & LED.capsLock) !== 0));
    platform.hid.on('connectionChanged', ({ address, status }) => status === 'disconnected' && noteCapsLock(address, false));
    connection.subscribe(showCapsLock);
  }

  private get idle(): boolean {
    return this.draft.getState().activity.kind === 'idle';
  }

  setText(text: string): void {
    if (this.idle) this.draft.setState({ text: plainText(text), result: null });
  }

  /** What is heard is added to the draft. */
  async speak(): Promise<void> {
    if (!this.idle) return;
    this.draft.setState({ activity: { kind: 'listening', heard: '' }, result: null });
    const dictation: Dictation = this.platform.speech.listen((heard) => {
      if (this.dictation === dictation) this.draft.setState({ activity: { kind: 'listening', heard } });
    });
    this.dictation = dictation;
    const outcome = await dictation.outcome;
    if (this.dictation !== dictation) return;
    // Words that came before a failure were really said, so they stay.
    this.endDictation(outcome.kind === 'heard' ? outcome.text : outcome.kind === 'failed' ? this.heard : '');
    if (outcome.kind === 'failed') this.draft.setState({ result: { kind: 'notHeard', reason: outcome.reason } });
  }

  finishSpeaking(): void {
    this.dictation?.finish();
  }

  cancelSpeaking({ keepWords }: { keepWords: boolean }): void {
    if (!this.dictation) return;
    this.dictation.cancel();
    this.endDictation(keepWords ? this.heard : '');
  }

  send(): void {
    const characters = splitCharacters(this.draft.getState().text, MAX_TEXT_LENGTH + 1);
    const total = characters.length;
    if (!this.idle || !this.sender.isOpen || total === 0 || total > MAX_TEXT_LENGTH) return;
    let shown = 0;
    this.draft.setState({ activity: { kind: 'sending', done: shown, total }, result: null });
    this.typist.start(characters, {
      onProgress: ({ done }) => {
        if (done - shown < CHARACTERS_PER_UPDATE) return;
        shown = done;
        this.draft.setState({ activity: { kind: 'sending', done, total } });
      },
      onEnd: ({ done, skipped }) => {
        const result = { kind: done === total ? 'sent' : 'stopped', typed: done - skipped, skipped } as const;
        this.draft.setState({ text: characters.slice(done).join(''), activity: IDLE, result });
      },
    });
  }

  /** The unsent rest stays in the draft. */
  stopSending(): void {
    this.typist.stop();
  }

  tapKey(key: 'enter' | 'backspace'): void {
    if (this.idle) this.sender.tapKey(KEY[key]);
  }

  turnOffCapsLock(): void {
    // A second tap before the host has answered would turn it on again.
    if (this.typist.capsLock && !this.sender.isTappingKeys) this.sender.tapKey(KEY.capsLock, CAPS_LOCK_DOWN_MS);
  }

  private get heard(): string {
    const { activity } = this.draft.getState();
    return activity.kind === 'listening' ? activity.heard : '';
  }

  private endDictation(words: string): void {
    this.dictation = null;
    this.draft.setState(({ text }) => ({ text: withWordsAdded(text, words), activity: IDLE }));
  }
}
