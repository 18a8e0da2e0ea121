/** A browser refuses to lock the orientation of an ordinary page. */
export const allowRotation = (_isAllowed: boolean): Promise<void> => Promise.resolve();
