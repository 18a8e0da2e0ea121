import type { DateKey, DayRecord, Family, Moment } from '@/types/family';
import { payDay, reverseDay } from './coins';
import { dateInMonth, monthOf } from './dates';
import { findDay, historyOf, MARK, withDay, withoutDay } from './history';
import { parseInput, rejectionInput, type RejectionDraft } from './inputs';
import { childOf } from './lookup';
import { Refusal } from './refusal';
import { raiseBest, streakOf } from './streak';

export interface DayRef {
  childId: string;
  date: DateKey;
}

export type Suspicion = 'future' | 'outOfOrder';

export interface WaitingDay extends DayRef {
  suspicion: Suspicion | null;
}

/** Completed days that have no decision yet, of all children, newest first. */
export function waitingDays(family: Family, today: DateKey): WaitingDay[] {
  const waiting: WaitingDay[] = [];
  for (const { id: childId } of family.children) {
    for (const [month, { marks }] of Object.entries(historyOf(family, childId))) {
      for (let index = 0; index < marks.length; index++) {
        const outOfOrder = marks[index] === MARK.completedOutOfOrder;
        if (!outOfOrder && marks[index] !== MARK.completed) continue;
        const date = dateInMonth(month, index + 1);
        const suspicion = date > today ? 'future' : outOfOrder ? 'outOfOrder' : null;
        waiting.push({ childId, date, suspicion });
      }
    }
  }
  return waiting.sort((a, b) => Number(a.date < b.date) - Number(a.date > b.date));
}

function undecidedDay(family: Family, { childId, date }: DayRef): DayRecord {
  const day = findDay(family, childId, date);
  if (day?.state !== 'completed') throw new Refusal('That day is not waiting for review');
  return day;
}

export function verifyDay(family: Family, ref: DayRef, now: Moment): Family {
  const day: DayRecord = { ...undecidedDay(family, ref), state: 'verified' };
  return payDay(withDay(family, day), day, now);
}

const MONTHS_PER_PART = 8;

/** Splits the waiting days, oldest first, into parts that each fit in one save. */
export function verificationParts(family: Family, today: DateKey): DayRef[][] {
  const months = new Map<string, DayRef[]>();
  for (const day of waitingDays(family, today).reverse()) {
    const key = `${day.childId}/${monthOf(day.date)}`;
    months.set(key, [...(months.get(key) ?? []), day]);
  }
  const groups = Array.from(months.values());
  return Array.from({ length: Math.ceil(groups.length / MONTHS_PER_PART) }, (_, part) =>
    groups.slice(part * MONTHS_PER_PART, (part + 1) * MONTHS_PER_PART).flat(),
  );
}

export function rejectDay(family: Family, ref: DayRef, draft: RejectionDraft, now: Moment): Family {
  const { note } = parseInput(rejectionInput, draft);
  const day = undecidedDay(family, ref);
  const reversed = reverseDay(raiseBest(family, ref.childId, now.today), day, now);
  // A day done under a wrong clock is freed, so that the child can do it when it comes.
  if (day.date > now.today) return withoutDay(reversed, day);
  return withDay(reversed, { ...day, state: 'rejected', rejectNote: note || null });
}

export interface Standing {
  streak: number;
  coins: number;
}

/** Runs the real rejection on a copy, so the preview cannot differ from the result. */
export function previewRejection(family: Family, ref: DayRef, now: Moment) {
  const standingIn = (version: Family): Standing => ({
    streak: streakOf(version, ref.childId, now.today).current,
    coins: childOf(version, ref.childId).coinBalance,
  });
  return {
    before: standingIn(family),
    after: standingIn(rejectDay(family, ref, { note: '' }, now)),
  };
}
