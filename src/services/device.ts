import { deviceClock } from './clock';
import { deviceCrypto } from './crypto';
import { deviceSecrets } from './secrets';
import { deviceStorage } from './storage';
import type { Services } from './types';

export const device: Services = {
  storage: deviceStorage,
  secrets: deviceSecrets,
  crypto: deviceCrypto,
  clock: deviceClock,
};
