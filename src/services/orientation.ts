import { lockAsync, OrientationLock, unlockAsync } from 'expo-screen-orientation';

export const allowRotation = (isAllowed: boolean): Promise<void> =>
  isAllowed ? unlockAsync() : lockAsync(OrientationLock.PORTRAIT_UP);
