/** A local calendar date, `YYYY-MM-DD`. Keys sort in date order. */
export type DateKey = string;
/** `YYYY-MM`. */
export type MonthKey = string;
/** An ISO timestamp in whole seconds, which is what storage keeps. */
export type Instant = string;

/** One reading of the device's clock. */
export interface Moment {
  today: DateKey;
  instant: Instant;
}

/** Both ends are included. */
export interface DateRange {
  from: DateKey;
  to: DateKey;
}

export const CHILD_COLOURS = [
  'red',
  'orange',
  'yellow',
  'green',
  'teal',
  'blue',
  'purple',
  'pink',
] as const;
export type ChildColour = (typeof CHILD_COLOURS)[number];

export const SLOTS = ['morning', 'evening'] as const;
export type Slot = (typeof SLOTS)[number];

export interface Household {
  parentPinHash: string;
  pinSalt: string;
  verseEnabled: boolean;
  requireVerification: boolean;
  /** When "Forgot PIN?" started its wait. */
  eraseRequestedAt: Instant | null;
  lastBackupAt: Instant | null;
  createdAt: Instant;
}

/** From this date on, these weekdays (0 = Sunday) had tasks. */
export interface SchedulePeriod {
  from: DateKey;
  weekdays: number[];
}

export interface TaskLabel {
  id: string;
  title: string;
  icon: string;
  slot: Slot;
}

export interface Task extends TaskLabel {
  weekdays: number[];
}

/** A day's own copy of a task, so that no later edit can change the past. */
export interface ListedTask extends TaskLabel {
  tickedAt: Instant | null;
}

/** `empty` is an open day whose list has no tasks. `counted` is a missed day that a parent counted. */
export type DayState = 'empty' | 'open' | 'completed' | 'verified' | 'counted' | 'rejected';

export interface DayRecord {
  date: DateKey;
  state: DayState;
  tasks: ListedTask[];
  completedAt: Instant | null;
  /** What the parent wrote on rejecting the day or sending it back. */
  note: string | null;
  /** The coins that the day is worth, fixed at each completion. */
  reward: number;
  /** Paid since its last completion. What it holds now is in the ledger. */
  paid: boolean;
  celebrated: boolean;
  sentBack: boolean;
  /** The nearest later date that was already finished when this one was. */
  finishedAfter: DateKey | null;
}

export interface CoinEntry {
  /** Counts up per child, so the ledger keeps its order under a wrong clock. */
  serial: number;
  amount: number;
  kind: 'day_complete' | 'manual' | 'reversal';
  reason: string;
  /** The day that was paid or reversed, or the day of a manual entry. */
  date: DateKey;
  createdAt: Instant;
}

/**
 * One month of one child's history. The streak and the review list read only the summary
 * fields, so a stored month is not unpacked until a screen asks for its records.
 */
export interface Month {
  /** From the 1st on, and null for a date with no record. */
  states: (DayState | null)[];
  lastSerial: number;
  days: () => DayRecord[];
  entries: () => CoinEntry[];
}

export type History = Record<MonthKey, Month>;

export const NEWS_KINDS = [
  'rejected',
  'cleared',
  'sentBack',
  'counted',
  'rejectionUndone',
  'verificationUndone',
  'countUndone',
  'daysOff',
  'daysOffCancelled',
  'coins',
] as const;

/** Something that a parent did, which the child has not been told yet. */
export interface News extends DateRange {
  kind: (typeof NEWS_KINDS)[number];
  /** How the balance moved. */
  coins: number;
  /** The parent's own words. */
  note: string | null;
}

export interface Child {
  id: string;
  name: string;
  colour: ChildColour;
  pinHash: string;
  coinsPerDay: number;
  /** The best streak never shows less than this. */
  bestFloor: number;
  /** The local date of `createdAt`, kept so that a change of time zone cannot move it. */
  addedOn: DateKey;
  createdAt: Instant;
  /** The live tasks: morning first, then in the parent's order. */
  tasks: Task[];
  /** Oldest first. */
  schedule: SchedulePeriod[];
  /** Oldest first. No two touch. */
  daysOff: DateRange[];
  news: News[];
  history: History;
  // The last three follow from the history, and are kept beside it to outlive a lost month.
  coinBalance: number;
  coinsWaiting: number;
  lastFinishedOn: DateKey | null;
}

export interface MonthRef {
  childId: string;
  month: MonthKey;
}

export interface DayRef {
  childId: string;
  date: DateKey;
}

/** Everything a household stores. Never changed in place: saving relies on identity. */
export interface Family {
  household: Household;
  children: Child[];
}

export interface Verse {
  ref: string;
  text: string;
}
