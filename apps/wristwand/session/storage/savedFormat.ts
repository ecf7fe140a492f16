import * as v from 'valibot';

import type { FormFactor } from '@/platform/hardware/Hardware';
import { hostSchema, settingsFrom, type Host, type SavedState } from '@/stores/saved';

/** A change to the stored shapes raises this, and brings a migration from every earlier version. */
const FORMAT_VERSION = 1;

const fileSchema = v.fallback(
  v.pipe(
    v.string(),
    v.parseJson(),
    v.object({ settings: v.fallback(v.looseObject({}), {}), hosts: v.fallback(v.array(v.unknown()), []) }),
  ),
  { settings: {}, hosts: [] },
);

/** Keeps all that is valid: a bad record or setting costs only itself. */
export function parseSaved(text: string | null, formFactor: FormFactor): SavedState {
  const file = v.parse(fileSchema, text);
  const hosts = new Map<string, Host>();
  for (const record of file.hosts) {
    const host = v.safeParse(hostSchema, record);
    if (host.success) hosts.set(host.output.address, host.output);
  }
  return { settings: settingsFrom(file.settings, formFactor), hosts: [...hosts.values()] };
}

export function formatSaved({ settings, hosts }: SavedState): string {
  return JSON.stringify({ version: FORMAT_VERSION, settings, hosts });
}
