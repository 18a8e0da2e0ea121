import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { Session } from '@/rules/access/session';
import { onTheWall } from '@/rules/calendar/dates';
import { claimSpare } from '@/rules/family/household';
import { failureOf, Refusal, type Outcome } from '@/rules/input/refusal';
import type { Clock, Services } from '@/services/types';
import type { Family, Moment } from '@/types/family';
import { SAVE_ERROR, saving } from './saving';
import { NO_FAMILY, type AppState } from './state';
import { createSpareCopy } from './storage/spareCopy';
import { Writer } from './storage/Writer';

function readClock(clock: Clock): Moment {
  const ms = Math.floor(clock.nowMs() / 1000) * 1000;
  const [instant, utcOffset] = [new Date(ms).toISOString(), clock.offsetReader()(ms)];
  return { today: onTheWall(instant, utcOffset).date, instant, utcOffset };
}

const ROLE_REFUSALS = {
  parent: 'Only a parent can do that',
  child: 'Enter your PIN first',
  nobody: 'Go back to Home first',
};

type Role = Session['role'] | 'anyone';
type SessionOf<Who extends Role> = Who extends 'anyone' ? Session : Extract<Session, { role: Who }>;
type Work<Who extends Role, Value> = (
  family: Family,
  now: Moment,
  session: SessionOf<Who>,
) => Value | Promise<Value>;

const isInRole = <Who extends Role>(session: Session, role: Who): session is SessionOf<Who> =>
  role === 'anyone' || session.role === role;

/** Runs actions one at a time. Each one saves first and publishes afterwards. */
export function createEngine(services: Services) {
  const state = createStore<AppState>(() => ({
    isLoaded: false,
    fault: null,
    rescue: null,
    hasRetried: false,
    isSpareUnread: false,
    isSpareFailing: false,
    ...NO_FAMILY,
    isInBackground: false,
    now: readClock(services.clock),
    refreshes: 0,
    pickerResult: null,
    fileWork: null,
    savedAfterWait: null,
  }));

  /** Every subscriber runs at each update, so one that changes nothing is dropped. */
  function publish(patch: Partial<AppState>) {
    const current = state.getState();
    if (!shallow(current, { ...current, ...patch })) state.setState(patch);
  }

  const writer = new Writer(services.storage);
  const spareCopy = createSpareCopy(services, publish, () => void change('anyone', claimSpare));
  const queue = pLimit(1);
  let erasing = Promise.resolve();

  /** The root that says "erased" goes last, or a later launch would offer the spare copy. */
  async function finishErase() {
    const ifStillErasing = (work: () => Promise<void>) =>
      queue(() => (writer.isErasing ? work() : undefined));
    await ifStillErasing(async () => {
      spareCopy.follow(null, state.getState().now.today);
      await services.secrets.clear();
    });
    if (await spareCopy.catchUp()) await ifStillErasing(() => writer.clear());
  }

  /** Every action answers with an outcome, and never throws. */
  function run<Who extends Role, Value>(
    role: Who,
    work: (now: Moment, session: SessionOf<Who>) => Value | Promise<Value>,
  ): Promise<Outcome<Value>> {
    // The session at the tap decides, so a save that is still queued at Lock counts.
    const { session } = state.getState();
    return queue(async (): Promise<Outcome<Value>> => {
      try {
        const now = readClock(services.clock);
        state.setState({ now });
        if (!isInRole(session, role)) throw new Refusal(ROLE_REFUSALS[role as Session['role']]);
        return { ok: true, value: await work(now, session) };
      } catch (error) {
        if (error instanceof Refusal) return failureOf(error);
        console.error(error);
        return failureOf(new Refusal(SAVE_ERROR));
      } finally {
        await writer.tidy();
        // The erase stands whatever happens here, and the next action or launch tries again.
        if (writer.isErasing) erasing = finishErase().catch(() => {});
      }
    });
  }

  const withFamily = <Who extends Role, Value>(role: Who, work: Work<Who, Value>) =>
    run(role, (now, session) => {
      const { family } = state.getState();
      if (!family) throw new Refusal('Finish setting up first');
      return work(family, now, session);
    });

  async function commit(family: Family | null): Promise<void> {
    await saving(writer.commit(family));
    const signedOut = !family && NO_FAMILY;
    state.setState({ family, fault: null, rescue: null, isSpareUnread: false, ...signedOut });
    spareCopy.follow(family, state.getState().now.today);
  }

  /** Applies a rule and saves its result. A rule that changes nothing writes nothing. */
  const change = <Who extends Role>(role: Who, rule: Work<Who, Family>) =>
    withFamily(role, async (family, now, session) => {
      const next = await rule(family, now, session);
      if (next !== family) await commit(next);
    });

  /** Resolves once the work that follows an action in the background is done. */
  async function settle(): Promise<void> {
    await queue(() => {});
    await erasing;
    await spareCopy.catchUp();
  }

  return { services, state, writer, spareCopy, run, withFamily, commit, change, settle };
}

export type Engine = ReturnType<typeof createEngine>;
