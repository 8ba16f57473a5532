import type { BookRecord, RecordType } from '../../domain/records/schema';
import type { Bookmark } from '../sync/bookmark';

/** The part of AsyncStorage that the app uses. */
export interface Disk {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

/** The phone's keychain. `get` gives null for a key that is not there, and may also throw. */
export interface KeyStore {
  get(name: string): Promise<string | null>;
  set(name: string, key: string): Promise<void>;
  remove(name: string): Promise<void>;
}

/** AES-256-GCM under one key. What is sealed is base64 of IV, ciphertext and tag. */
export interface Cipher {
  seal(plain: Uint8Array, storageKey: string): Promise<string>;
  /** Rejects if the value was altered, or sealed under another key or storage key. */
  open(sealed: string, storageKey: string): Promise<Uint8Array>;
}

export interface Cryptography {
  /** A new 256-bit key, in base64. */
  generateKey(): Promise<string>;
  cipherFor(key: string): Promise<Cipher>;
}

export interface StorageServices {
  readonly disk: Disk;
  readonly keyStore: KeyStore;
  readonly cryptography: Cryptography;
}

/** A record that the cloud does not yet hold as this phone does. */
export interface PendingMark {
  readonly id: string;
  readonly type: RecordType;
  /** Changes with every local change, so that an acknowledgement clears only what was sent. */
  readonly version: number;
  /** The cloud's code for refusing the record, or null while it only waits. */
  readonly failure: string | null;
}

/** What could not be read on opening and is set aside, or was set aside and has come back. */
export interface StorageDamage {
  readonly cause: 'keyLost' | 'valuesUnreadable' | 'valuesRecovered';
  readonly valueCount: number;
}

export type MarkState = 'pending' | 'synced' | { readonly failure: string };

/** What a stored value says beside its records: their sync marks by id, and maybe the bookmark. */
export interface SyncNotes {
  readonly marks: Readonly<Record<string, MarkState>>;
  readonly bookmark?: Bookmark;
}

export interface Change extends SyncNotes {
  readonly records: readonly BookRecord[];
}

export type OpenFailure = 'keyStore' | 'disk' | 'newerFormat';

/** The book could not be opened. What is stored is as it was, so trying again is safe. */
export class OpenError extends Error {
  constructor(
    readonly failure: OpenFailure,
    cause?: unknown,
  ) {
    super(`The stored book could not be opened: ${failure}`, { cause });
  }
}
