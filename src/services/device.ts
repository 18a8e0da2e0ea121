import { claimData } from './claim';
import { deviceClock } from './clock';
import { deviceCrypto } from './crypto';
import { deviceFiles } from './files';
import { deviceSecrets } from './secrets';
import { deviceSpare } from './spare';
import { deviceStorage } from './storage';
import type { Services } from './types';

export const device: Services = {
  storage: deviceStorage,
  spareStorage: deviceSpare,
  claim: claimData,
  secrets: deviceSecrets,
  files: deviceFiles,
  crypto: deviceCrypto,
  clock: deviceClock,
};
