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
  /** Minutes by which the device's time of day is ahead of UTC. */
  utcOffset: number;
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
  /** When a parent last put off the reminder to save a backup. */
  backupPutOffAt: Instant | null;
  /** It was set up while the spare copy would not open, so that may hold an earlier family. */
  isSpareUnread: boolean;
  createdAt: Instant;
}

/** From this date on, these weekdays (0 = Sunday) had tasks: at all, and in each half of the day. */
export interface SchedulePeriod {
  from: DateKey;
  weekdays: number[];
  mornings: number[];
  evenings: number[];
}

/** A break's first turn, which comes again, halves and all, every so many weeks. */
export interface Repeat extends DateRange {
  weeks: 1 | 2;
}

/** What a break covers. With nothing set, that is whole days. */
export interface BreakShape {
  /** The only tasks that it covers. */
  taskIds: string[] | null;
  /** On this date it covers only the evening. */
  leavesOn: DateKey | null;
  /** On this date it covers only the morning. */
  returnsOn: DateKey | null;
  repeat: Repeat | null;
}

export interface Break {
  shape: BreakShape;
  /** When it is in force, oldest first. Cancelling takes dates out. */
  dates: DateRange[];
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
  /** As in `Moment`, at the tick. Ticks from before format 3 have none. */
  utcOffset?: number;
}

/**
 * `empty` is an open day whose list has no tasks. `unseen` is one that a parent's action opened, and
 * the child has not looked at since. `counted` is a day that a parent counted.
 * Positions in this list are stored, so add to the end only.
 */
export const DAY_STATES = [
  'open',
  'completed',
  'verified',
  'rejected',
  'empty',
  'counted',
  'unseen',
] as const;
export type DayState = (typeof DAY_STATES)[number];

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
  /** It was `unseen` when a parent counted it, which Undo brings back. */
  wasUnseen: boolean;
  /** Whatever it earned was carried over from a lost page, so its reward can never rise. */
  settled: boolean;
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

/** `day` is a day that began or ceased to count. The words come from how it stands when read. */
export const NEWS_KINDS = ['day', 'coins', 'spent'] as const;

/** Something that a parent did, which the child has not dismissed yet. */
export interface News {
  kind: (typeof NEWS_KINDS)[number];
  date: DateKey;
  /** How the balance moved. */
  coins: number;
  /** The parent's own words. */
  note: string | null;
}

/** What a child is saving for. */
export interface Goal {
  icon: string;
  title: string;
  price: number;
}

/** What it takes to undo an adjustment of coins. */
export interface Adjustment {
  news: News;
  boughtGoal: Goal | null;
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
  /** Unseen days that have no record to say so, as none was kept before format 3. */
  unseenDates: DateKey[];
  /** No two have the same shape. */
  breaks: Break[];
  news: News[];
  /** Reached when a parent counted this date, and not celebrated yet. */
  milestone: { date: DateKey; days: number } | null;
  goal: Goal | null;
  /** The reason of the latest spending that was not on a goal. */
  lastSpentOn: string | null;
  /** The latest adjustment, until it is undone. */
  lastAdjustment: Adjustment | null;
  history: History;
  // The last three follow from the history, and are kept beside it to outlive a lost month.
  coinBalance: number;
  coinsWaiting: number;
  /** The day that the child finished most recently. Under a wrong clock, others can be later. */
  justFinishedOn: DateKey | null;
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
