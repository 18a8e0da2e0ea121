import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import type { Crypto } from './types';

export const deviceCrypto: Crypto = {
  sha256: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
  uuid: () => randomUUID(),
};
