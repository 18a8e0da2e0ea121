import { assertWaitIsOver, requestErase } from '@/rules/access/eraseWait';
import { eraseInput, parseInput, type EraseAllDraft, type EraseDraft } from '@/rules/input/inputs';
import { Refusal } from '@/rules/input/refusal';
import type { Engine } from '@/store/engine';
import { checkEraseGuard, requireKnownFamily } from '@/store/guards';
import { saving } from '@/store/saving';
import { isSavedAfterWait } from '@/store/state';
import { isBeyondRepair } from '@/store/storage/opening';

export function eraseActions(engine: Engine) {
  const { state } = engine;
  return {
    eraseAll: (draft: EraseAllDraft) =>
      engine.run('parent', async () => {
        await checkEraseGuard(engine, draft);
        await engine.commit(null);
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
        await saving(engine.writer.amend(family.household));
        state.setState({ fault: { ...fault, rest: family } });
      }),

    eraseAfterWait: (draft: EraseDraft) =>
      engine.run('nobody', async (now) => {
        assertWaitIsOver(requireKnownFamily(engine), now);
        if (!isSavedAfterWait(state.getState())) throw new Refusal('Save a backup first');
        parseInput(eraseInput, draft);
        await engine.commit(null);
      }),
  };
}
