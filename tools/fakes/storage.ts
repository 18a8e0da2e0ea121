import type { Secrets, Storage } from '@/services/types';

export type Operation = 'load' | 'keys' | 'save' | 'remove' | 'clear';

const ANDROID_VALUE_BYTES = 1024 * 1024;
const ANDROID_TOTAL_BYTES = 6 * 1024 * 1024;

const sizeOf = (key: string, value: string) => Buffer.byteLength(key) + Buffer.byteLength(value);

/** Storage and secure store in memory, with Android's limits and a hook for faults. */
export class MemoryDevice {
  values = new Map<string, string>();
  salt: string | null = null;
  capacity = ANDROID_TOTAL_BYTES;
  bytesWritten = 0;
  /** Sees each call before it happens. It may throw to fail it, or wait to delay it. */
  intercept: (operation: Operation, key: string) => void | Promise<void> = () => {};

  get bytesUsed(): number {
    return Array.from(this.values).reduce((sum, [key, value]) => sum + sizeOf(key, value), 0);
  }

  failSaves(isFailing: boolean): void {
    this.intercept = (operation) => {
      if (isFailing && operation === 'save') throw new Error('The save failed');
    };
  }

  /** What a later launch would find if the app stopped dead now. */
  copy(): MemoryDevice {
    const device = new MemoryDevice();
    device.values = new Map(this.values);
    device.salt = this.salt;
    return device;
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
      if (growth > 0 && this.bytesUsed + growth > this.capacity) throw new Error('Disk is full');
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
    claim: async () => true,
  };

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
}
