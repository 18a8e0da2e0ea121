import { cancelErase } from '@/rules/access/eraseWait';
import { currentPinInput, parseInput, type CurrentPinDraft } from '@/rules/input/inputs';
import { PARENT } from '@/rules/access/pins';
import { Refusal } from '@/rules/input/refusal';
import { continueWithout } from '@/rules/recovery/salvage';
import type { Engine } from '@/store/engine';
import { checkPin } from '@/store/pinCheck';
import { saving } from '@/store/saving';
import { createOpener } from '@/store/storage/opening';
import type { Family } from '@/types/family';

export function launchActions(engine: Engine) {
  const { state, services, writer } = engine;
  const open = createOpener(services, engine.spare.read);

  // Android can lose the secure copy. PINs are checked with the household's, so a refusal
  // here locks nobody out, and the next launch tries again.
  async function restoreSalt({ household }: Family) {
    const stored = await services.secrets.load().catch(() => null);
    if (stored !== household.pinSalt)
      await services.secrets.save(household.pinSalt).catch(() => {});
  }

  async function recoverAs(family: Family) {
    await saving(writer.setAsideDamage());
    await engine.commit(family);
    await restoreSalt(family);
  }

  return {
    /** Reads the clock again, from which screens derive the rest, and has the spare looked over. */
    refresh: () =>
      engine.run('anyone', () => {
        const { family, refreshes } = state.getState();
        state.setState({ refreshes: refreshes + 1 });
        if (family) engine.spare.follow(family);
      }),

    load: () =>
      engine.run('anyone', async (now) => {
        const opening = await open(now);
        const { family, fault, spare } = opening;
        writer.startFrom(opening);
        state.setState({ isLoaded: true, family, fault, spare });
        if (!family) return;
        engine.spare.follow(family);
        await restoreSalt(family);
        // The family is open and can be saved either way, and the next launch goes on from here.
        await writer.upgrade().catch(() => {});
      }),

    /** Needs no PIN, since it gives back the same family with the same PINs. */
    takeSpareCopy: () =>
      engine.run('nobody', async () => {
        const { spare } = state.getState();
        if (!spare) throw new Refusal('There is no spare copy to use');
        await recoverAs(spare);
      }),

    continueWithoutLostPages: (draft: CurrentPinDraft) =>
      engine.run('nobody', async (now) => {
        const { fault } = state.getState();
        if (fault?.cause !== 'lostPages') throw new Refusal('No history is lost');
        await checkPin(engine, fault.rest, PARENT, parseInput(currentPinInput, draft).currentPin);
        await recoverAs(cancelErase(continueWithout(fault, now)));
      }),
  };
}
