const LOCK = 'habits';
// After a reload, the page being replaced can hold the lock a moment longer.
const HANDOVER_MS = 500;

let isHeld = false;

// Asking only for a free lock has no time limit, so a slow launch is not taken for a second tab.
const takeIfFree = () =>
  new Promise<boolean>((resolve, reject) => {
    navigator.locks
      .request(LOCK, { ifAvailable: true }, (lock) => {
        resolve(lock !== null);
        return lock && new Promise<never>(() => {});
      })
      .catch(reject);
  });

/** Takes a lock that the browser releases when the tab closes. */
export async function claimData(): Promise<boolean> {
  isHeld ||= await takeIfFree();
  if (!isHeld) await new Promise((resolve) => setTimeout(resolve, HANDOVER_MS));
  return (isHeld ||= await takeIfFree());
}
