import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { Refusal } from '@/rules/refusal';
import { NOBODY } from '@/rules/session';
import type { Clock, Services } from '@/services/types';
import type { Family, Moment } from '@/types/family';
import { SAVE_ERROR, type AppState, type Outcome } from './state';
import { createWriter } from './writing';

function readClock(clock: Clock): Moment {
  const ms = Math.floor(clock.nowMs() / 1000) * 1000;
  return { today: clock.dateAt(ms), instant: new Date(ms).toISOString() };
}

/** Turns a failure of the device into the message that the user sees. */
export const saving = (write: Promise<void>): Promise<void> =>
  write.catch(() => {
    throw new Refusal(SAVE_ERROR);
  });

type Work<Value> = (family: Family, now: Moment) => Value | Promise<Value>;

const ROLE_REFUSALS = { parent: 'Only a parent can do that', nobody: 'Go back to Home first' };

type Role = keyof typeof ROLE_REFUSALS | 'anyone';

/** Runs actions one at a time. Each one saves first and publishes afterwards. */
export function createEngine(services: Services) {
  const state = createStore<AppState>(() => ({
    isLoaded: false,
    fault: null,
    family: null,
    session: NOBODY,
    awaySinceMs: null,
    now: readClock(services.clock),
    attempts: {},
  }));
  const writer = createWriter(services);
  const queue = pLimit(1);

  function run<Value>(work: (now: Moment) => Value | Promise<Value>): Promise<Outcome<Value>> {
    return queue(async (): Promise<Outcome<Value>> => {
      try {
        const now = readClock(services.clock);
        state.setState({ now });
        return { ok: true, value: await work(now) };
      } catch (error) {
        if (error instanceof Refusal) {
          return { ok: false, message: error.message, fields: error.fields };
        }
        console.error(error);
        return { ok: false, message: SAVE_ERROR, fields: {} };
      } finally {
        await writer.tidy();
      }
    });
  }

  function runAs<Value>(role: Role, work: Work<Value>) {
    // The session at the tap decides, so a save that is still queued at Lock counts.
    const { session } = state.getState();
    return run((now) => {
      const { family } = state.getState();
      if (role !== 'anyone' && session.role !== role) throw new Refusal(ROLE_REFUSALS[role]);
      if (!family) throw new Refusal('Finish setting up first');
      return work(family, now);
    });
  }

  async function commit(before: Family | null, after: Family | null): Promise<void> {
    await saving(writer.commit(before, after));
    state.setState({
      family: after,
      fault: null,
      ...(!after && { session: NOBODY, attempts: {} }),
    });
  }

  /** Applies a rule and saves its result. A rule that changes nothing writes nothing. */
  function change(role: Role, rule: Work<Family>) {
    return runAs(role, async (family, now) => {
      const next = await rule(family, now);
      if (next !== family) await commit(family, next);
    });
  }

  return { services, state, writer, run, runAs, commit, change };
}

export type Engine = ReturnType<typeof createEngine>;
