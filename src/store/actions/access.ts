import { cancelErase } from '@/rules/access/eraseWait';
import { lockSecondsLeft, NO_ATTEMPTS, PARENT } from '@/rules/access/pins';
import { hasGone, NOBODY, sessionInBackground, type Session } from '@/rules/access/session';
import type { Engine } from '@/store/engine';
import { checkPin } from '@/store/pinCheck';

export function accessActions(engine: Engine) {
  const { state } = engine;
  const { clock } = engine.services;
  // Not in the state, because it changes at every touch and nothing shows it.
  let touchedAtMs = clock.nowMs();
  let hasScreenReader = false;

  function noteTouch() {
    touchedAtMs = clock.nowMs();
  }

  function admit(session: Session) {
    noteTouch();
    // The app may have gone to the background while the PIN was being checked.
    if (!state.getState().isInBackground) state.setState({ session });
  }

  /** An unconfirmed restore goes too, since its form may hold the parent PIN. */
  function leave(session: Session) {
    const current = state.getState();
    if (current.session !== session) state.setState({ session });
    if (current.pickerResult?.kind === 'opened') state.setState({ pickerResult: null });
  }

  function lockIfIdle() {
    if (hasGone(state.getState().session, clock.nowMs() - touchedAtMs, hasScreenReader)) {
      leave(NOBODY);
    }
  }

  return {
    noteTouch,
    lockIfIdle,

    noteScreenReader(isOn: boolean) {
      hasScreenReader = isOn;
    },

    signInChild: (childId: string, pin: string) =>
      engine.withFamily('anyone', async (family) => {
        await checkPin(engine, family, childId, pin);
        admit({ role: 'child', childId });
      }),

    signInParent: (pin: string) =>
      engine.withFamily('anyone', async (family) => {
        await checkPin(engine, family, PARENT, pin);
        const cancelled = cancelErase(family);
        try {
          if (cancelled !== family) await engine.commit(cancelled);
        } finally {
          // A full disk must not keep out the one person who can make room.
          admit({ role: 'parent' });
        }
      }),

    signOut: () => state.setState({ session: NOBODY }),

    lockSecondsLeft: (owner: string) =>
      lockSecondsLeft(state.getState().attempts[owner] ?? NO_ATTEMPTS, clock.nowMs()),

    enterBackground() {
      if (state.getState().isInBackground) return;
      lockIfIdle();
      leave(sessionInBackground(state.getState().session));
      state.setState({ isInBackground: true });
      // Timers stop here, and the app may never be brought back.
      void engine.spareCopy.catchUp();
    },

    enterForeground() {
      // A file that was picked after a long search is not a form left lying open.
      if (state.getState().session.role === 'nobody') noteTouch();
      lockIfIdle();
      state.setState({ isInBackground: false });
    },
  };
}
