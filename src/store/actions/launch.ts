import { cancelErase } from '@/rules/household';
import {
  currentPinInput,
  eraseInput,
  parseInput,
  type CurrentPinDraft,
  type EraseDraft,
} from '@/rules/inputs';
import { PARENT } from '@/rules/pins';
import { Refusal } from '@/rules/refusal';
import { continueWithout } from '@/rules/salvage';
import { raiseEveryBest } from '@/rules/streak';
import { saving, type Engine } from '@/store/engine';
import { checkPin } from '@/store/pinCheck';
import { createReader, isBeyondRepair } from '@/store/reading';

export function launchActions(engine: Engine) {
  const { state, services, writer } = engine;
  const read = createReader(services.storage);

  /** Reads the clock again. Screens derive the rest from the date. */
  const refresh = () => engine.change('anyone', (family, now) => raiseEveryBest(family, now.today));

  // Android can lose the secure copy. PINs are checked with the household's, so a refusal
  // here locks nobody out, and the next launch tries again.
  const restoreSalt = () =>
    engine.runAs('anyone', async ({ household }) => {
      const stored = await services.secrets.load().catch(() => null);
      if (stored !== household.pinSalt) await saving(services.secrets.save(household.pinSalt));
    });

  return {
    refresh,

    async load() {
      await engine.run(async () => {
        const reading = await read();
        writer.startFrom(reading);
        state.setState({ isLoaded: true, family: reading.family, fault: reading.fault });
      });
      await restoreSalt();
      await refresh();
    },

    continueWithoutLostPages: (draft: CurrentPinDraft) =>
      engine.run(async (now) => {
        const { fault } = state.getState();
        if (fault?.cause !== 'lostPages') throw new Refusal('No history is lost');
        await checkPin(engine, fault.rest, PARENT, parseInput(currentPinInput, draft).currentPin);
        await saving(writer.setAside(fault.lost));
        await engine.commit(fault.rest, cancelErase(continueWithout(fault.rest, fault.lost, now)));
      }),

    eraseBrokenData: (draft: EraseDraft) =>
      engine.run(async () => {
        if (!isBeyondRepair(state.getState().fault)) throw new Refusal('The data is not damaged');
        parseInput(eraseInput, draft);
        await engine.commit(null, null);
      }),
  };
}
