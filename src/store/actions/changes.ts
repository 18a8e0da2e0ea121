import { applyChange, type Change } from '@/rules/family/changes';
import type { Outcome } from '@/rules/input/refusal';
import type { Engine } from '@/store/engine';
import { FULL_ERROR, SAVE_ERROR } from '@/store/saving';

// A commit needs room for its pages twice over, which a browser lacks for years of them.
const TOO_MUCH_AT_ONCE = `${SAVE_ERROR}\nThe storage is too full to verify everyone at once, so nothing was verified. Choose one child at a time.`;

export const changeActions = (engine: Engine) => ({
  /** Makes one change to each of these children, in one commit. */
  async apply(childIds: string[], change: Change): Promise<Outcome> {
    const outcome = await engine.change('parent', (family, now) =>
      applyChange(family, childIds, change, now),
    );
    const isTooMuch =
      !outcome.ok &&
      outcome.message === FULL_ERROR &&
      change.kind === 'verifyAll' &&
      childIds.length > 1;
    return isTooMuch ? { ...outcome, message: TOO_MUCH_AT_ONCE } : outcome;
  },
});
