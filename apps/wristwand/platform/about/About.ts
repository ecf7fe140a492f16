export type About = {
  version: string;
  /** From the build's configuration, which may name none. */
  sourceUrl: string | null;
  /** False where nothing can open it: many watches have no browser. */
  openUrl: (url: string) => Promise<boolean>;
};
