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
  createdAt: Instant;
}

/** From this date on, these weekdays (0 = Sunday) had tasks. */
export interface SchedulePeriod {
  from: DateKey;
  weekdays: number[];
}

export interface Child {
  id: string;
  name: string;
  theme: ChildColour;
  pinHash: string;
  coinsPerDay: number;
  coinBalance: number;
  bestStreak: number;
  /** The local date of `createdAt`, kept so that a change of time zone cannot move it. */
  addedOn: DateKey;
  /** Oldest first. */
  schedule: SchedulePeriod[];
  createdAt: Instant;
}

export interface Task {
  id: string;
  childId: string;
  title: string;
  icon: string;
  slot: Slot;
  weekdays: number[];
  order: number;
  archived: boolean;
  updatedAt: Instant;
}

export interface TaskTick {
  taskId: string;
  tickedAt: Instant;
}

export type DayState = 'open' | 'completed' | 'verified' | 'rejected';

export interface DayRecord {
  childId: string;
  date: DateKey;
  scheduledTaskIds: string[];
  /** In the order of `scheduledTaskIds`. */
  ticks: TaskTick[];
  state: DayState;
  completedAt: Instant | null;
  rejectNote: string | null;
  /** The coins that the day is worth, fixed at completion. */
  reward: number;
  paid: boolean;
  /** Completed after a later date had been. */
  outOfOrder: boolean;
  /** Completing it raised the best streak. */
  newBest: boolean;
  celebrated: boolean;
}

export interface CoinEntry {
  /** Counts up per child, so the ledger keeps its order under a wrong clock. */
  serial: number;
  childId: string;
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
  /** One `MARK` for each day of the month. */
  marks: string;
  lastSerial: number;
  days: () => DayRecord[];
  entries: () => CoinEntry[];
}

export interface MonthRef {
  childId: string;
  month: MonthKey;
}

export type History = Record<MonthKey, Month>;

/** Everything a household stores. Never changed in place: saving relies on identity. */
export interface Family {
  household: Household;
  children: Child[];
  tasks: Task[];
  histories: Record<string, History>;
}

export interface Verse {
  ref: string;
  text: string;
}
