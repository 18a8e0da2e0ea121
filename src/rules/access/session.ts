export type Session = { role: 'nobody' } | { role: 'parent' } | { role: 'child'; childId: string };

export const NOBODY: Session = { role: 'nobody' };

const MINUTE_MS = 60_000;
// A child's is long enough for a tablet that falls asleep while teeth are brushed.
const QUIET_MS = { nobody: 5 * MINUTE_MS, parent: 5 * MINUTE_MS, child: 15 * MINUTE_MS };
// Reading with a screen reader sends the app no touches.
const READING_MS = 60 * MINUTE_MS;
// More than a device takes back when it corrects its own clock.
const SET_BACK_MS = 30_000;

/** Whether whoever was here must be taken to have gone, after this long with no touch. */
export const hasGone = ({ role }: Session, quietMs: number, hasScreenReader: boolean): boolean =>
  quietMs >= (hasScreenReader ? READING_MS : QUIET_MS[role]) || quietMs < -SET_BACK_MS;

/** Who is still signed in once the app is in the background. */
export const sessionInBackground = (session: Session): Session =>
  session.role === 'child' ? session : NOBODY;
