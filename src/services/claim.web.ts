// After a reload, the page being replaced can hold the lock a moment longer.
const HANDOVER_MS = 1000;

let isHeld = false;

/** Takes a lock that the browser releases when the tab closes. */
export function claimData(): Promise<boolean> {
  if (isHeld) return Promise.resolve(true);
  return new Promise((resolve) => {
    navigator.locks
      .request('habits', { signal: AbortSignal.timeout(HANDOVER_MS) }, () => {
        isHeld = true;
        resolve(true);
        return new Promise<never>(() => {});
      })
      .catch(() => resolve(false));
  });
}
