import { cancelErase } from '@/rules/access/eraseWait';
import type { CurrentPinDraft } from '@/rules/input/inputs';
import { Refusal } from '@/rules/input/refusal';
import { continueWithout } from '@/rules/recovery/salvage';
import type { Engine } from '@/store/engine';
import { assertNoRescue, assertRetried, checkParentPin } from '@/store/guards';
import { saving } from '@/store/saving';
import { createOpener } from '@/store/storage/opening';
import { needsPin } from '@/store/storage/rescue';
import type { Family, Moment } from '@/types/family';

export function launchActions(engine: Engine) {
  const { state, services, writer } = engine;
  const open = createOpener(services, engine.spareCopy.read);

  // Android can lose the secure copy. PINs are checked with the household's, so a refusal
  // here locks nobody out, and the next launch tries again.
  async function restoreSalt({ household }: Family) {
    const stored = await services.secrets.load().catch(() => null);
    if (stored !== household.pinSalt) {
      await services.secrets.save(household.pinSalt).catch(() => {});
    }
  }

  async function recoverAs(family: Family) {
    await saving(writer.setAsideDamage());
    await engine.commit(family);
    await restoreSalt(family);
  }

  async function load(now: Moment, skipsSpare: boolean) {
    const opening = await open(now, skipsSpare);
    const { holdings: _holdings, ...found } = opening;
    writer.startFrom(opening);
    state.setState(({ isLoaded }) => ({ ...found, isLoaded: true, hasRetried: isLoaded }));
    if (!found.family) return;
    engine.spareCopy.follow(found.family, now.today);
    await restoreSalt(found.family);
    // The family is open and can be saved either way, and the next launch goes on from here.
    await writer.upgrade().catch(() => {});
  }

  /** An offer holds for the date on which it was made, which may have been a wrong one. */
  async function currentRescue(now: Moment) {
    const { rescue } = state.getState();
    if (rescue && rescue.madeOn !== now.today) await load(now, false);
    return state.getState().rescue;
  }

  return {
    /** Reads the clock again, from which screens derive the rest, and has the spare looked over. */
    refresh: () =>
      engine.run('anyone', async (now) => {
        await currentRescue(now);
        const { family, refreshes } = state.getState();
        state.setState({ refreshes: refreshes + 1 });
        if (family) engine.spareCopy.follow(family, now.today);
      }),

    load: () => engine.run('anyone', (now) => load(now, false)),

    /** For a device whose spare copy never works. The spare is left as it is. */
    goOnWithoutSpare: () =>
      engine.run('nobody', async (now) => {
        assertRetried(engine);
        await load(now, true);
        if (!state.getState().fault) writer.setAsideRootlessPages();
      }),

    /** Needs no PIN where it drops nothing, since it gives back the same family with the same PINs. */
    takeSpareCopy: (draft: CurrentPinDraft = { currentPin: '' }) =>
      engine.run('nobody', async (now) => {
        const rescue = await currentRescue(now);
        if (!rescue) throw new Refusal('There is no spare copy to use');
        if (needsPin(rescue)) await checkParentPin(engine, rescue.family, draft);
        await recoverAs(rescue.family);
      }),

    continueWithoutLostPages: (draft: CurrentPinDraft) =>
      engine.run('nobody', async (now) => {
        const { fault } = state.getState();
        if (fault?.cause !== 'lostPages') throw new Refusal('No history is lost');
        assertNoRescue(engine);
        await checkParentPin(engine, fault.rest, draft);
        await recoverAs(cancelErase(continueWithout(fault, now)));
      }),
  };
}
