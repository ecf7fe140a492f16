import type { Files } from '@/platform/files/Files';
import { formatSaved, parseSaved } from '@/session/storage/savedFormat';
import type { Stores } from '@/stores';

export const SAVED_FILE = 'wristwand.json';
const TEMPORARY_FILE = `${SAVED_FILE}.tmp`;

/** Fills the saved store from its file, and from then on writes each change back. */
export async function keepSaved(files: Files, { saved, notice }: Stores): Promise<void> {
  try {
    const text = await files.read(SAVED_FILE);
    if (text !== null) saved.setState(parseSaved(text, saved.getState().settings));
  } catch {
    // An unreadable file leaves the defaults.
  }

  let saving = false;
  async function save(): Promise<void> {
    if (saving) return;
    saving = true;
    const state = saved.getState();
    try {
      await files.write(TEMPORARY_FILE, formatSaved(state));
      await files.rename(TEMPORARY_FILE, SAVED_FILE);
    } catch {
      notice.setState({ notice: 'saveFailed' });
    }
    saving = false;
    if (saved.getState() !== state) await save();
  }
  saved.subscribe(() => void save());
}
