/** A phone runs one copy of the app, so the data is always its own. */
export const claimData = (): Promise<boolean> => Promise.resolve(true);
