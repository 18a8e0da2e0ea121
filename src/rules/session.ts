export type Session = { role: 'nobody' } | { role: 'parent' } | { role: 'child'; childId: string };

export const NOBODY: Session = { role: 'nobody' };

// Long enough for a tablet that falls asleep while teeth are brushed.
const CHILD_AWAY_MS = 15 * 60_000;

/** Who is still signed in after the app has been in the background for this long. */
export function sessionAfterAbsence(session: Session, awayMs: number): Session {
  const isShort = awayMs >= 0 && awayMs < CHILD_AWAY_MS;
  return session.role === 'child' && isShort ? session : NOBODY;
}
