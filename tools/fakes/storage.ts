import type { Files, Secrets, Storage } from '@/services/types';

export type Operation = 'load' | 'keys' | 'save' | 'remove' | 'clear';
/** Sees each call before it happens. It may throw to fail it, or wait to delay it. */
export type Intercept = (operation: Operation, key: string) => void | Promise<void>;

const ANDROID_VALUE_BYTES = 1024 * 1024;
const ANDROID_TOTAL_BYTES = 6 * 1024 * 1024;

const sizeOf = (key: string, value: string) => Buffer.byteLength(key) + Buffer.byteLength(value);

/** Storage in memory, with Android's limits and a hook for faults. */
export class MemoryStorage {
  values = new Map<string, string>();
  capacity = Infinity;
  bytesWritten = 0;
  intercept: Intercept = () => {};

  // Every save asks for the total, and measuring years of pages each time is slow.
  private measured = new Map<string, { value: string; size: number }>();

  get bytesUsed(): number {
    let total = 0;
    this.values.forEach((value, key) => {
      const known = this.measured.get(key);
      const size = known?.value === value ? known.size : sizeOf(key, value);
      if (known?.value !== value) this.measured.set(key, { value, size });
      total += size;
    });
    return total;
  }

  private hasRoomFor(growth: number): boolean {
    return growth <= 0 || this.capacity === Infinity || this.bytesUsed + growth <= this.capacity;
  }

  readonly storage: Storage = {
    load: async (key) => {
      await this.intercept('load', key);
      const value = this.values.get(key) ?? null;
      if (Buffer.byteLength(value ?? '') > ANDROID_VALUE_BYTES) throw new Error('Row too big');
      return value;
    },
    save: async (key, value) => {
      await this.intercept('save', key);
      const earlier = this.values.get(key);
      const growth = sizeOf(key, value) - (earlier === undefined ? 0 : sizeOf(key, earlier));
      if (!this.hasRoomFor(growth)) throw new Error('database or disk is full');
      this.values.set(key, value);
      this.bytesWritten += Buffer.byteLength(value);
    },
    remove: async (key) => {
      await this.intercept('remove', key);
      this.values.delete(key);
    },
    keys: async () => {
      await this.intercept('keys', '');
      return Array.from(this.values.keys());
    },
    clear: async () => {
      await this.intercept('clear', '');
      this.values.clear();
    },
  };
}

/** A device's database, with its secure store, its spare copy and its file pickers. */
export class MemoryDevice extends MemoryStorage {
  override capacity = ANDROID_TOTAL_BYTES;
  salt: string | null = null;
  spare = new MemoryStorage();
  /** The last file saved, and the one that is picked. With none, the picker is cancelled. */
  file: string | Uint8Array | null = null;

  failSaves(isFailing: boolean): void {
    this.intercept = (operation) => {
      if (isFailing && operation === 'save') throw new Error('The save failed');
    };
  }

  /** What a later launch would find if the app stopped dead now. */
  copy(): MemoryDevice {
    const { salt, file, capacity } = this;
    const device = Object.assign(new MemoryDevice(), { salt, file, capacity });
    device.values = new Map(this.values);
    device.spare.values = new Map(this.spare.values);
    return device;
  }

  readonly secrets: Secrets = {
    load: async () => {
      await this.intercept('load', 'salt');
      return this.salt;
    },
    save: async (salt) => {
      await this.intercept('save', 'salt');
      this.salt = salt;
    },
    clear: async () => {
      await this.intercept('clear', 'salt');
      this.salt = null;
    },
  };

  readonly files: Files = {
    save: async (_name, text) => {
      this.file = text;
      return true;
    },
    pick: async () => {
      if (this.file === null) return null;
      const bytes = Buffer.from(this.file);
      return { size: bytes.length, bytes: async () => bytes };
    },
  };
}
