/** Text files in the app's document directory. Each call rejects when it fails. */
export type Files = {
  /** Null if there is no such file. */
  read: (name: string) => Promise<string | null>;
  /** Not atomic: a crash can leave part of the text. */
  write: (name: string, text: string) => Promise<void>;
  /** Replaces `to` atomically. */
  rename: (from: string, to: string) => Promise<void>;
};
