import { cancelErase, eraseWaitOf, requestErase } from '@/rules/household';
import { eraseInput, parseInput, type EraseDraft } from '@/rules/inputs';
import { lockSecondsLeft, NO_ATTEMPTS, PARENT } from '@/rules/pins';
import { Refusal } from '@/rules/refusal';
import { NOBODY, sessionAfterAbsence, type Session } from '@/rules/session';
import type { Engine } from '@/store/engine';
import { checkPin } from '@/store/pinCheck';

export function accessActions(engine: Engine) {
  const { state } = engine;
  const { clock } = engine.services;

  function admit(session: Session) {
    // The app may have gone to the background while the PIN was being checked.
    if (state.getState().awaySinceMs === null) state.setState({ session });
  }

  return {
    signInChild: (childId: string, pin: string) =>
      engine.runAs('anyone', async (family) => {
        await checkPin(engine, family, childId, pin);
        admit({ role: 'child', childId });
      }),

    signInParent: (pin: string) =>
      engine.runAs('anyone', async (family) => {
        await checkPin(engine, family, PARENT, pin);
        const cancelled = cancelErase(family);
        try {
          if (cancelled !== family) await engine.commit(family, cancelled);
        } finally {
          // A full disk must not keep out the one person who can make room.
          admit({ role: 'parent' });
        }
      }),

    signOut: () => state.setState({ session: NOBODY }),

    lockSecondsLeft: (owner: string) =>
      lockSecondsLeft(state.getState().attempts[owner] ?? NO_ATTEMPTS, clock.nowMs()),

    enterBackground: () =>
      state.setState(({ session, awaySinceMs }) => ({
        session: sessionAfterAbsence(session, 0),
        awaySinceMs: awaySinceMs ?? clock.nowMs(),
      })),

    enterForeground: () =>
      state.setState(({ session, awaySinceMs }) => ({
        session:
          awaySinceMs === null
            ? session
            : sessionAfterAbsence(session, clock.nowMs() - awaySinceMs),
        awaySinceMs: null,
      })),

    requestErase: () => engine.change('nobody', requestErase),

    eraseAfterWait: (draft: EraseDraft) =>
      engine.runAs('nobody', async (family, now) => {
        if (!eraseWaitOf(family.household, now)?.isOver) {
          throw new Refusal('Erasing without the PIN needs a three-day wait first');
        }
        parseInput(eraseInput, draft);
        await engine.commit(family, null);
      }),
  };
}
