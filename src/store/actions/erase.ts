import { assertWaitIsOver, requestErase } from '@/rules/access/eraseWait';
import { claimSpare } from '@/rules/family/household';
import {
  type CurrentPinDraft,
  eraseInput,
  parseInput,
  type EraseAllDraft,
  type EraseDraft,
} from '@/rules/input/inputs';
import { type Outcome, Refusal } from '@/rules/input/refusal';
import type { Engine } from '@/store/engine';
import { checkEraseGuard, checkParentPin, requireKnownFamily } from '@/store/guards';
import { saving } from '@/store/saving';
import { isSavedAfterWait, NO_FAMILY } from '@/store/state';
import { isBeyondRepair } from '@/store/storage/opening';
import { mayHoldAnother } from '@/store/storage/spareCopy';
import type { Family } from '@/types/family';

/** `load` reads the device afresh. */
export function eraseActions(engine: Engine, load: () => Promise<Outcome>) {
  const { state, spareCopy, writer } = engine;

  /** A spare copy that may hold an earlier family outlives the erase, and is offered next. */
  async function erase({ household }: Family) {
    const keepsSpare = household.isSpareUnread && mayHoldAnother(await spareCopy.read(), household);
    if (!keepsSpare) return engine.commit(null);
    spareCopy.stopFollowing();
    await saving(writer.withdraw());
    state.setState({ ...NO_FAMILY, isLoaded: false });
    void load();
  }

  return {
    eraseAll: (draft: EraseAllDraft) =>
      engine.withFamily('parent', async (family) => {
        await checkEraseGuard(engine, draft);
        await erase(family);
      }),

    /** Takes that family's own parent PIN, since anyone can have set up the present one. */
    dropEarlierFamily: (draft: CurrentPinDraft) =>
      engine.change('parent', async (family) => {
        const earlier = state.getState().earlierFamily?.holdings.family;
        if (!earlier) throw new Refusal('The spare copy holds no other family');
        await checkParentPin(engine, earlier, draft);
        return claimSpare(family);
      }),

    eraseBrokenData: (draft: EraseAllDraft) =>
      engine.run('nobody', async () => {
        if (!isBeyondRepair(state.getState().fault)) throw new Refusal('The data is not damaged');
        await checkEraseGuard(engine, draft);
        await engine.commit(null);
      }),

    requestErase: () =>
      engine.run('nobody', async (now) => {
        const family = requestErase(requireKnownFamily(engine), now);
        const { fault } = state.getState();
        if (fault?.cause !== 'lostPages') return engine.commit(family);
        await saving(writer.amend(family.household));
        state.setState({ fault: { ...fault, rest: family } });
      }),

    eraseAfterWait: (draft: EraseDraft) =>
      engine.run('nobody', async (now) => {
        const family = requireKnownFamily(engine);
        assertWaitIsOver(family, now);
        if (!isSavedAfterWait(state.getState())) throw new Refusal('Save a backup first');
        parseInput(eraseInput, draft);
        await erase(family);
      }),
  };
}
