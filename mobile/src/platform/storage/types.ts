/** Values by key. `undefined` deletes the key. */
export type StorageWrites = Record<string, unknown>;

/** Durable storage of JSON values. Operations take effect in call order. */
export interface KeyValueStore {
  getValue<Value>(key: string): Promise<Value | undefined>;
  /** Returns the values whose keys start with `prefix`, in key order. */
  listValues<Value>(prefix: string): Promise<Value[]>;
  /** Applies `writes` atomically. */
  writeValues(writes: StorageWrites): Promise<void>;
  deletePrefix(prefix: string): Promise<void>;
  /** Runs `task` while no other task, in any browser tab, holds `lockName`. Not reentrant. */
  runExclusive<Result>(lockName: string, task: () => Promise<Result>): Promise<Result>;
  /** Calls `listener` when another browser tab writes keys under `prefix`. Returns a function that unsubscribes. */
  subscribeToExternalWrites(prefix: string, listener: () => void): () => void;
}

export interface SecretStore {
  getSecret(key: string): Promise<string | null>;
  /** `null` deletes the key. */
  setSecret(key: string, value: string | null): Promise<void>;
}

/** The version of the keys and values that this release writes. */
export const DEVICE_STORE_VERSION = 1;

/** Sorts after every character of a key, so `prefix + MAX_KEY_CHARACTER` bounds a prefix range. */
export const MAX_KEY_CHARACTER = '\uffff';
