import { createHash, randomUUID } from 'node:crypto';
import type { Crypto } from '@/services/types';

/** Real digests and ids. Under jest-expo, expo-crypto hashes every PIN to the same empty text. */
export const nodeCrypto: Crypto = {
  sha256: async (text) => createHash('sha256').update(text).digest('hex'),
  uuid: () => randomUUID(),
};
