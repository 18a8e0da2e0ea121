import { TZDate } from '@date-fns/tz';
import type { Clock } from '@/services/types';
import { offsetReader } from '@/services/zone';

// Making one takes longer than most actions.
const readers: Record<string, (ms: number) => number> = {};

/** A clock that stands still until it is set, in any IANA zone. */
export class SetClock implements Clock {
  ms = Date.now();
  /** Nothing runs these by itself. */
  timers: { work: () => void; ms: number }[] = [];

  constructor(public zone: string) {}

  /** `local` is a wall-clock time in the zone, such as `2027-03-01T06:00`. */
  set(local: string): void {
    const [year = 0, month = 1, day = 1, hour = 0, minute = 0, second = 0] = local
      .split(/\D/)
      .map(Number);
    this.ms = new TZDate(year, month - 1, day, hour, minute, second, this.zone).getTime();
  }

  nowMs = () => this.ms;
  offsetReader = () => (readers[this.zone] ??= offsetReader(this.zone));
  uses24Hours = () => false;
  letScreenDraw = async () => {};
  later = (work: () => void, ms: number) => void this.timers.push({ work, ms });
}
