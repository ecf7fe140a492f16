import { MODES, type Mode } from '@/stores/control';

import { CONDITIONS, SPEECH_RESULTS, type Condition, type SpeechResult } from './conditions';
import { DISPLAYS, type Screen } from './displays';
import { COMPUTER_NAMES, type ComputerName } from './sampleHosts';

export type Start = Mode | 'fresh';

/** How the preview is arranged. It lives in the address, so it survives a reload and can be linked to. */
export type Setup = {
  screen: Screen;
  start: Start | null;
  conditions: Condition[];
  host: ComputerName;
  speech: SpeechResult;
};

export const USUAL_SETUP: Setup = { screen: 'round', start: null, conditions: [], host: 'usual', speech: 'heard' };

export function keysOf<Key extends string>(record: Record<Key, unknown>): Key[] {
  return Object.keys(record) as Key[];
}

/** What it doesn't recognise is left as usual. */
export function parseAddress(search: string): Setup {
  const query = new URLSearchParams(search);
  const choose = <Choice>(name: string, choices: Choice[]): Choice | undefined =>
    choices.find((choice) => choice === query.get(name));
  return {
    screen: choose('screen', keysOf(DISPLAYS)) ?? USUAL_SETUP.screen,
    start: choose<Start>('start', ['fresh', ...MODES]) ?? USUAL_SETUP.start,
    conditions: keysOf(CONDITIONS).filter((condition) => query.getAll('with').includes(condition)),
    host: choose('host', keysOf(COMPUTER_NAMES)) ?? USUAL_SETUP.host,
    speech: choose('speech', keysOf(SPEECH_RESULTS)) ?? USUAL_SETUP.speech,
  };
}

export function formatAddress({ conditions = [], ...choices }: Partial<Setup>): string {
  const query = new URLSearchParams();
  for (const name of ['screen', 'start', 'host', 'speech'] as const) {
    const choice = choices[name];
    if (choice && choice !== USUAL_SETUP[name]) query.set(name, choice);
  }
  for (const condition of conditions) query.append('with', condition);
  return query.size > 0 ? `/?${query}` : '/';
}
