import type { Disk } from '../../../test/standIns/StandInFiles';

/** Other projects are served from this origin too. */
const PREFIX = 'wristwand/';

function folder(name: string): Disk {
  return {
    get: (file) => localStorage.getItem(`${PREFIX}${name}/${file}`) ?? undefined,
    set: (file, text) => localStorage.setItem(`${PREFIX}${name}/${file}`, text),
    delete: (file) => localStorage.removeItem(`${PREFIX}${name}/${file}`),
  };
}

/** The app's document directory. */
export const documents = folder('documents');

/** The system's bonds, by address. */
export const bonds = folder('bonds');

export function eraseStorage(): void {
  for (const key of Object.keys(localStorage)) if (key.startsWith(PREFIX)) localStorage.removeItem(key);
}
