import { WEAR_MODES } from '@wristwand/input';
import { array, boolean, coerce, enums, nullable, object, pattern, refine, string, unknown, type Struct } from 'superstruct';

import { MODES } from '@/stores/control';
import type { Host, SavedState, Settings } from '@/stores/saved';
import { validateName } from '@/utils/hostNames';

/** A change to the stored shapes raises this, and brings a migration from every earlier version. */
const FORMAT_VERSION = 1;

/** Gives `fallback` for a value that is missing or invalid, and drops unknown fields from one that is valid. */
function orElse<Value, Schema>(struct: Struct<Value, Schema>, fallback: NoInfer<Value>): Struct<Value, Schema> {
  return coerce(struct, unknown(), (value) => struct.validate(value, { coerce: true, mask: true })[1] ?? fallback);
}

const name = refine(string(), 'name', (text) => validateName(text) === null);
const time = refine(string(), 'time', (text) => !Number.isNaN(Date.parse(text)));

const hostRecord = object({
  address: pattern(string(), /^[\da-f]{2}(:[\da-f]{2}){5}$/i),
  displayName: name,
  customName: orElse(nullable(name), null),
  lastConnectedAt: orElse(nullable(time), null),
  lastMode: orElse(enums(MODES), 'air'),
});

/** Keeps all that is valid: a bad record or setting costs only itself. Throws if the text is no JSON object. */
export function parseSaved(text: string, defaults: Settings): SavedState {
  const settingsRecord = object({
    wearMode: orElse(enums(WEAR_MODES), defaults.wearMode),
    stabilize: orElse(boolean(), defaults.stabilize),
    diagonalKeys: orElse(boolean(), defaults.diagonalKeys),
    reducedRate: orElse(boolean(), defaults.reducedRate),
    stayConnectedMinimized: orElse(boolean(), defaults.stayConnectedMinimized),
  });
  const file = object({
    settings: orElse(settingsRecord, defaults),
    hosts: orElse(array(orElse(nullable(hostRecord), null)), []),
  });

  // `trim` also removes a byte order mark, which `JSON.parse` rejects.
  const { settings, hosts } = file.mask(JSON.parse(text.trim()));
  const byAddress = new Map<string, Host>();
  for (const host of hosts) if (host) byAddress.set(host.address, host);
  return { settings, hosts: [...byAddress.values()] };
}

export function formatSaved({ settings, hosts }: SavedState): string {
  return JSON.stringify({ version: FORMAT_VERSION, settings, hosts });
}
