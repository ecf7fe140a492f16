// Only the legacy API renames over an existing file in one step. `File.move` throws, or deletes the target first.
import { documentDirectory, getInfoAsync, moveAsync, readAsStringAsync, writeAsStringAsync } from 'expo-file-system/legacy';

import type { Files } from '@/platform/files/Files';

const uriOf = (name: string): string => `${documentDirectory}${name}`;

export function createFiles(): Files {
  return {
    read: async (name) => {
      const { exists } = await getInfoAsync(uriOf(name));
      return exists ? readAsStringAsync(uriOf(name)) : null;
    },
    write: (name, text) => writeAsStringAsync(uriOf(name), text),
    rename: (from, to) => moveAsync({ from: uriOf(from), to: uriOf(to) }),
  };
}
