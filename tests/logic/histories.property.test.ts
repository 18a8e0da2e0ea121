import * as fc from 'fast-check';
import { applyChange, previewChange } from '@/rules/family/changes';
import { coinsHeld } from '@/rules/coins/coins';
import { shiftDate } from '@/rules/calendar/dates';
import { dayOf, isAllTicked, tasksOf } from '@/rules/days/day';
import { DECISIONS, decisionsFor } from '@/rules/days/dayEvents';
import { datesWhere, findRecord, isClosed } from '@/rules/days/history';
import { countCoinsWaiting } from '@/rules/days/review';
import { isDateInDoubt } from '@/rules/streak/schedule';
import { streakOf } from '@/rules/streak/streak';
import { verdictsIn } from '@/rules/streak/verdict';
import { launch } from '@tools/fakes/launch';
import { CHILD_ID } from '@tools/replay/player';
import { DAILY, unpacked } from '../histories';
import { NaiveChild } from './NaiveChild';
import {
  datesOfInterest,
  DAYS_OUT,
  edit,
  histories,
  holdsFor,
  playHistory,
  RIGHT,
  YEARS_OUT,
} from './randomHistories';

const anyHistory = fc.oneof(histories(RIGHT), histories(DAYS_OUT), histories(YEARS_OUT));
const nowOf = (player) => player.store.state.getState().now;

/** Runs `check` on the player after every step of every history. */
const afterEachStep = (check) =>
  holdsFor(anyHistory, async (history) => {
    await playHistory(history, async (player, step) => {
      await player.play(step);
      await check(player);
    });
  });

test.each([
  ['is right', histories(RIGHT)],
  ['is days out', histories(DAYS_OUT)],
  ['is years out', histories(YEARS_OUT)],
  ['was wrong when the child was added', histories(YEARS_OUT, [365, 40, 3, -3, '1970-01-02'])],
])('random histories match a naive count when the clock %s', (_name, arbitrary) =>
  holdsFor(arbitrary, async (history) => {
    let naive;
    await playHistory(history, async (player, step) => {
      naive ??= new NaiveChild(player.today);
      await player.play(step);
      naive.play(step);
      expect(player.look()).toEqual(naive.look());
      expect(player.child.coinsWaiting).toBe(naive.coinsWaiting());
    });
  }),
);

test('a later launch finds the same family', () =>
  afterEachStep(async (player) => {
    const relaunched = await launch(player.device.copy(), player.clock);
    expect(unpacked(relaunched.state.getState().family)).toEqual(unpacked(player.family));
  }));

test('the totals follow from the ledger, and no day holds more than it was ever worth', () =>
  holdsFor(anyHistory, async (history) => {
    const mostWorth = new Map();
    await playHistory(history, async (player, step) => {
      const rate = player.child.coinsPerDay;
      const finished = datesWhere(player.child, isClosed);
      await player.play(step);
      const { child } = player;
      for (const date of datesWhere(child, isClosed)) {
        if (!finished.includes(date)) mostWorth.set(date, Math.max(rate, mostWorth.get(date) ?? 0));
      }

      const ledger = Object.values(child.history).flatMap((month) => month.entries());
      const held = new Map();
      let balance = 0;
      for (const { amount, kind, date, reason } of ledger.sort((a, b) => a.serial - b.serial)) {
        balance += amount;
        expect(balance).toBeGreaterThanOrEqual(0);
        expect(reason).toMatch(/\w/);
        if (kind === 'manual') continue;
        held.set(date, (held.get(date) ?? 0) + amount);
        expect(held.get(date)).toBeGreaterThanOrEqual(0);
        expect(held.get(date)).toBeLessThanOrEqual(mostWorth.get(date));
      }
      expect(child.coinBalance).toBe(balance);
      expect(child.coinsWaiting).toBe(countCoinsWaiting(child));
    });
  }));

test('the best is the same on any date', () =>
  afterEachStep(({ child, today }) => {
    const bests = [-9000, -4, -1, 1, 400].map((by) => streakOf(child, shiftDate(today, by)).best);
    expect(new Set(bests)).toEqual(new Set([streakOf(child, today).best]));
  }));

test('a preview is the result, or the same refusal', () =>
  holdsFor(anyHistory, async (history) => {
    await playHistory(history, async (player, step) => {
      const { apply } = player;
      const pairs = [];
      player.apply = async (change) => {
        const preview = previewChange(player.family, [CHILD_ID], change, nowOf(player));
        const outcome = await apply(change);
        const withChild = (child) => unpacked({ ...player.family, children: [child] });
        pairs.push([
          preview.ok ? withChild(preview.value[0].after) : preview,
          outcome.ok ? withChild(player.child) : outcome,
        ]);
      };
      await player.play({ ...step, savesFail: false });
      player.apply = apply;
      expect(pairs.map(([preview]) => preview)).toEqual(pairs.map(([, result]) => result));
    });
  }));

test('a day accepts exactly the decisions that it offers', () =>
  afterEachStep((player) => {
    const { family, child, today } = player;
    const taskIds = child.tasks.map(({ id }) => id);
    for (const date of datesOfInterest(player)) {
      const accepted = DECISIONS.filter((type) => {
        const change = { kind: 'decide', date, decision: { type, taskIds } };
        return previewChange(family, [CHILD_ID], change, nowOf(player)).ok;
      });
      expect([date, accepted]).toEqual([date, decisionsFor(dayOf(child, date, today))]);
    }
  }));

test.each([
  ['count', 'undo'],
  ['reject', 'undo'],
  ['verify', 'undo'],
  ['dayOff', 'cancelDayOff'],
])('%s and then %s restores the streak, the best and the coins', async (mend, undo) => {
  let tried = 0;
  await afterEachStep((player) => {
    const { family, child, today } = player;
    for (const date of datesOfInterest(player)) {
      const day = dayOf(child, date, today);
      const isCleared = mend === 'reject' && day.when === 'future';
      if (!decisionsFor(day).includes(mend) || isCleared || date < child.addedOn) continue;
      // Its last task was removed under another date, so any look at it finishes it.
      if (day.verdict === 'pending' && isAllTicked(tasksOf(day))) continue;
      const decide = (before, type) =>
        applyChange(
          before,
          [CHILD_ID],
          { kind: 'decide', date, decision: { type } },
          nowOf(player),
        );
      const [after] = decide(decide(family, mend), undo).children;
      tried++;
      // A cancelled today waits for a visit, and until then joins the run to any day ahead.
      const { best, ...streak } = streakOf(child, today);
      const joinsAhead = mend === 'dayOff' && date === today && isDateInDoubt(child, today);
      expect(streakOf(after, today)).toMatchObject(joinsAhead ? streak : { ...streak, best });
      expect(streakOf(after, today).best).toBeGreaterThanOrEqual(best);

      const isUnpaid = !findRecord(child, date)?.paid;
      // Coins that were spent before a day was sent back are still that day's to take back.
      if (isUnpaid && coinsHeld(child, date) > 0) continue;
      // A verified day keeps what Verify paid.
      const kept = mend === 'verify' && isUnpaid ? day.record.reward : 0;
      expect(after.coinBalance).toBe(child.coinBalance + kept);
      expect(after.coinsWaiting).toBe(child.coinsWaiting - kept);
    }
  });
  expect(tried).toBeGreaterThan(0);
});

test('an edit or a visit under a past date only excuses days before the next finished one', () =>
  holdsFor(
    histories(RIGHT, [null, null, '1970-01-02']).map((history) => ({
      ...history,
      moves: history.moves.map((move) => ({ ...move, setting: 0 })),
    })),
    fc.oneof(fc.integer({ min: 1, max: 30 }), fc.constantFrom('2001-01-01', '1970-01-02')),
    fc.array(fc.oneof(edit, fc.constant({ do: 'open' })), { minLength: 1, maxLength: 4 }),
    async (history, back, steps) => {
      const { player, today: lastPlayed } = await playHistory(history);
      // Finished days are all that the app has to tell that the clock has gone back.
      const today = shiftDate(lastPlayed, 2);
      await player.play({ do: 'saveTask', task: 'bag', weekdays: DAILY });
      for (const date of [shiftDate(today, -1), today]) {
        await player.play({ do: 'finish', at: `${date}T19:00` });
      }
      // A break may have covered every task.
      fc.pre(isClosed(findRecord(player.child, today)?.state));
      const wrongDate = typeof back === 'string' ? back : shiftDate(today, -back);
      const firstLived = datesWhere(player.child, isClosed)[0];
      const lived = { from: [shiftDate(wrongDate, 1), firstLived].sort()[1], to: today };
      const before = verdictsIn(player.child, lived, today);

      for (const step of steps) await player.play({ ...step, at: `${wrongDate}T12:00` });
      const nextFinished = before.find(({ date }) =>
        isClosed(findRecord(player.child, date)?.state),
      ).date;
      const isAllowed = ({ date, verdict }, was) =>
        verdict === was || (date < nextFinished && was === 'missed' && verdict === 'rest');
      expect(
        verdictsIn(player.child, lived, today).filter(
          (day, index) => !isAllowed(day, before[index].verdict),
        ),
      ).toEqual([]);
    },
  ));
