/** Text by key. Only a single `save` is taken to be atomic. */
export interface Storage {
  load(key: string): Promise<string | null>;
  save(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
  keys(): Promise<readonly string[]>;
  clear(): Promise<void>;
}

/** The PIN salt's place in secure storage. */
export interface Secrets {
  load(): Promise<string | null>;
  save(salt: string): Promise<void>;
  clear(): Promise<void>;
}

export interface PickedFile {
  size: number;
  bytes(): Promise<Uint8Array>;
  /** Removes a copy that the picker made. */
  release?(): void;
}

/** Files in a place that the parent picks. */
export interface Files {
  /** False if the picker was cancelled. */
  save(name: string, text: string): Promise<boolean>;
  /** Null if the picker was cancelled. */
  pick(): Promise<PickedFile | null>;
}

export interface Crypto {
  sha256(text: string): Promise<string>;
  uuid(): string;
}

export interface Clock {
  nowMs(): number;
  /** Reads how many minutes the device's present zone is ahead of UTC at an instant. */
  offsetReader(): (ms: number) => number;
  uses24Hours(): boolean;
  /** Comes between saying that long work has begun and doing it, which holds the thread. */
  letScreenDraw(): Promise<void>;
  later(work: () => void, ms: number): void;
}

export interface Services {
  storage: Storage;
  /** Outside the database, so that it outlives the loss of it. */
  spareStorage: Storage;
  /** False if another copy of the app, such as a second browser tab, is using the data. */
  claim(): Promise<boolean>;
  secrets: Secrets;
  files: Files;
  crypto: Crypto;
  clock: Clock;
}
