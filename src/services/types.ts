import type { DateKey } from '@/types/family';

/** Text by key. Only a single `save` is taken to be atomic. */
export interface Storage {
  load(key: string): Promise<string | null>;
  save(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
  keys(): Promise<readonly string[]>;
  clear(): Promise<void>;
  /** False if another copy of the app, such as a second browser tab, is using the data. */
  claim(): Promise<boolean>;
}

/** The PIN salt's place in secure storage. */
export interface Secrets {
  load(): Promise<string | null>;
  save(salt: string): Promise<void>;
  clear(): Promise<void>;
}

export interface Crypto {
  sha256(text: string): Promise<string>;
  uuid(): string;
}

export interface Clock {
  nowMs(): number;
  dateAt(ms: number): DateKey;
}

export interface Services {
  storage: Storage;
  secrets: Secrets;
  crypto: Crypto;
  clock: Clock;
}
