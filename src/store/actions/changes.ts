import { applyChange, type Change } from '@/rules/family/changes';
import type { Engine } from '@/store/engine';
import { FULL_ERROR } from '@/store/saving';

export function changeActions(engine: Engine) {
  const apply = (childIds: string[], change: Change) =>
    engine.change('parent', (family, now) => applyChange(family, childIds, change, now));

  return {
    /** Makes one change to each of these children, in one commit. */
    async apply(childIds: string[], change: Change) {
      let outcome = await apply(childIds, change);
      if (outcome.ok || outcome.message !== FULL_ERROR || change.kind !== 'verifyAll')
        return outcome;
      // A commit needs room for its pages twice over, which a browser lacks for years of them.
      for (const childId of childIds) {
        outcome = await apply([childId], change);
        if (!outcome.ok) break;
      }
      return outcome;
    },
  };
}
