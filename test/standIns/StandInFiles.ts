import type { Files } from '@/platform/files/Files';

/** The part of a `Map` that files are kept in. */
export type Disk = {
  get: (name: string) => string | undefined;
  set: (name: string, text: string) => unknown;
  delete: (name: string) => unknown;
};

export class StandInFiles implements Files {
  /** After this many more writes and renames, each one fails. A failed write leaves half of its text. */
  stepsUntilFailure = Infinity;

  constructor(readonly disk: Disk) {}

  readonly read = async (name: string): Promise<string | null> => this.disk.get(name) ?? null;

  readonly write = async (name: string, text: string): Promise<void> => {
    this.disk.set(name, text.slice(0, text.length / 2));
    await this.step();
    this.disk.set(name, text);
  };

  readonly rename = async (from: string, to: string): Promise<void> => {
    await this.step();
    const text = this.disk.get(from);
    if (text === undefined) throw new Error(`There is no file ${from}`);
    this.disk.set(to, text);
    this.disk.delete(from);
  };

  private async step(): Promise<void> {
    if (this.stepsUntilFailure <= 0) throw new Error('The disk failed');
    this.stepsUntilFailure -= 1;
  }
}
