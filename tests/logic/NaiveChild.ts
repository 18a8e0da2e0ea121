const DAY_MS = 86_400_000;

const shift = (date, days) => new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);
const weekdayOf = (date) => new Date(date).getUTCDay();

const isHalf = (part) => typeof part === 'string';
const partsIn = (off, date) => (off.get(date) ?? []).flatMap(({ parts }) => parts);
// Past the end of any history.
const REPEATED_WEEKS = 110;

function datesIn({ from, to }) {
  const dates = [];
  for (let date = from; date <= to; date = shift(date, 1)) dates.push(date);
  return dates;
}

/** docs/streak.md, counted day by day in the plainest way. It shares no code with the app. */
export class NaiveChild {
  tasks = new Map();
  days = new Map();
  /** By date, an entry for each break: the halves or the task ids that are off, or none for all day. */
  off = new Map();
  /** The coins that each date has put into the balance. They outlast a cleared day. */
  holds = new Map();
  /** Every edit and visit, in the order in which they were made. */
  edits = [];
  lastId = 0;
  coins = 0;
  bestBeforeRejection = 0;
  rate = 5;
  requireVerification = false;

  constructor(today) {
    this.today = this.start = today;
  }

  due(tasks = this.tasks, date = this.today, off = partsIn(this.off, date)) {
    return [...tasks]
      .filter(
        ([, { id, slot, weekdays }]) =>
          weekdays.includes(weekdayOf(date)) && !off.includes(slot) && !off.includes(id),
      )
      .map(([title]) => title);
  }

  hadTasks(date) {
    const halves = partsIn(this.off, date).filter(isHalf);
    for (const { from, tasks, off, ahead, excused } of [...this.edits].reverse()) {
      const isBetween = date >= ahead[0] && date < ahead.at(-1);
      if (date < from || (isBetween && !(date >= excused?.from && date <= excused?.to))) continue;
      const chosen = partsIn(off, date).filter((part) => !isHalf(part));
      if (this.due(tasks, date, [...halves, ...chosen]).length === 0) return false;
      if (ahead.length === 0) return true;
    }
    return false;
  }

  finishedDates() {
    return [...this.days.keys()].filter((date) => this.days.get(date).state !== 'open').sort();
  }

  verdict(date, isToday = date === this.today) {
    const day = this.days.get(date);
    if (day?.state === 'C' || day?.state === 'V') return day.state;
    if (this.off.get(date)?.some(({ parts }) => parts.length === 0) && date >= this.start) {
      return 'O';
    }
    if (day?.state === 'X') return 'X';
    if (isToday && this.due().length > 0) return 'P';
    if (date < this.start) return '-';
    if (isToday) return 'R';
    const asked = !day || (day.list.length > 0 && !day.isUnseen);
    return asked && this.hadTasks(date) ? 'M' : 'R';
  }

  runBackFrom(last, verdictOf) {
    const [first = last] = this.finishedDates();
    let count = 0;
    for (let date = last; date >= first; date = shift(date, -1)) {
      const verdict = verdictOf(date);
      if ('XM-'.includes(verdict)) break;
      if ('CV'.includes(verdict)) count++;
    }
    return count;
  }

  best() {
    const asPast = (date) => this.verdict(date, false);
    const runs = this.finishedDates().map((date) => this.runBackFrom(date, asPast));
    return Math.max(this.bestBeforeRejection, ...runs);
  }

  look() {
    const week = datesIn({ from: shift(this.today, -6), to: this.today });
    return {
      streak: this.runBackFrom(this.today, (date) => this.verdict(date)),
      best: this.best(),
      coins: this.coins,
      week: week.map((date) => this.verdict(date)).join(''),
    };
  }

  held = (day) => this.holds.get(day.date) ?? 0;

  owed = (day) => Math.max(0, day.reward - this.held(day));

  coinsWaiting() {
    const unpaid = [...this.days.values()].filter((day) => day.state === 'C' && !day.isPaid);
    return unpaid.reduce((sum, day) => sum + this.owed(day), 0);
  }

  move(day, amount) {
    this.coins += amount;
    this.holds.set(day.date, this.held(day) + amount);
  }

  pay(day) {
    this.move(day, this.owed(day));
    day.isPaid = true;
  }

  takeBack(day) {
    this.move(day, -Math.min(this.held(day), this.coins));
  }

  ahead = () => this.finishedDates().filter((date) => date > this.today);

  recordSchedule(excused) {
    if (this.today < '2020') return;
    this.edits.push({
      from: this.today,
      tasks: new Map(this.tasks),
      off: new Map(this.off),
      ahead: this.ahead(),
      excused,
    });
  }

  followTasks(day) {
    if (day.state !== 'open') return;
    day.list = this.due();
    day.ticks = day.ticks.filter((title) => day.list.includes(title));
    if (day.list.length === 0 || day.ticks.length < day.list.length) return;
    Object.assign(day, { state: 'C', reward: this.rate, isPaid: false });
    if (!this.requireVerification) this.pay(day);
  }

  recordOf(date) {
    if (!this.days.has(date)) this.days.set(date, { date, state: 'open', list: [], ticks: [] });
    return this.days.get(date);
  }

  open() {
    if (this.today < this.start && this.today >= '2020') this.start = this.today;
    this.recordSchedule();
    const day = this.days.get(this.today);
    const wouldAsk = (!day?.list.length || day.isUnseen) && this.due().length > 0;
    if (!(wouldAsk && this.ahead().length > 0)) this.showList(false);
  }

  showList(isUnseen) {
    const day = this.recordOf(this.today);
    if (day.state === 'open') day.isUnseen = isUnseen;
    this.followTasks(day);
  }

  toggle({ task }) {
    this.open();
    if (!this.due().includes(task)) return;
    const day = this.recordOf(this.today);
    if (day.state !== 'open') return;
    const others = day.ticks.filter((title) => title !== task);
    day.ticks = day.ticks.includes(task) ? others : [...others, task];
    this.showList(false);
  }

  finish() {
    this.open();
    const ticked = this.days.get(this.today)?.ticks ?? [];
    for (const task of this.due()) if (!ticked.includes(task)) this.toggle({ task });
  }

  edited() {
    this.recordSchedule();
    this.followToday();
  }

  followToday() {
    const day = this.days.get(this.today);
    if (day?.list.length > 0) this.followTasks(day);
  }

  saveTask({ task, weekdays, slot = 'morning' }) {
    if (weekdays.length === 0) return;
    this.tasks.set(task, { id: this.tasks.get(task)?.id ?? ++this.lastId, slot, weekdays });
    this.edited();
  }

  deleteTask({ task }) {
    if (!this.tasks.delete(task)) return;
    // A task added later under the same title is another task.
    const retire = (titles) => titles.map((title) => (title === task ? `old ${title}` : title));
    for (const day of this.days.values()) {
      Object.assign(day, { list: retire(day.list), ticks: retire(day.ticks) });
    }
    this.edited();
  }

  verify({ date }) {
    const day = this.days.get(date);
    if (day?.state !== 'C') return;
    day.state = 'V';
    if (!day.isPaid) this.pay(day);
  }

  reject({ date }) {
    const day = this.days.get(date);
    if (day?.state !== 'C') return;
    this.takeBack(day);
    if (date > this.today) {
      if (this.ahead().length === 1) this.recordSchedule();
      this.days.delete(date);
      if (this.ahead().length > 0) this.recordSchedule();
      return;
    }
    this.bestBeforeRejection = this.best();
    day.state = 'X';
  }

  credit({ date }) {
    const { isUnseen, isSentBack, list } = this.days.get(date) ?? {};
    const isPassedOver =
      'RO'.includes(this.verdict(date)) && isUnseen && isSentBack && list.length > 0;
    if (date >= this.today || (this.verdict(date) !== 'M' && !isPassedOver)) return;
    const hadRecord = this.days.has(date);
    const day = this.recordOf(date);
    Object.assign(day, { state: 'V', reward: this.rate, counted: { hadRecord } });
    this.pay(day);
  }

  sendBack({ task }) {
    const day = this.days.get(this.today);
    if (day?.state !== 'C' || !day.list.includes(task) || !this.due().includes(task)) return;
    this.takeBack(day);
    Object.assign(day, {
      state: 'open',
      isSentBack: true,
      ticks: day.ticks.filter((title) => title !== task),
    });
    this.followTasks(day);
  }

  undo({ date }) {
    const day = this.days.get(date);
    if (day?.state !== 'V' && day?.state !== 'X') return;
    if (day.counted) {
      this.takeBack(day);
      if (!day.counted.hadRecord) this.days.delete(date);
      Object.assign(day, { state: 'open', counted: null });
      return;
    }
    if (day.state === 'X' && day.isPaid) this.pay(day);
    day.state = 'C';
  }

  dayOff({ from, to, leaves, returns, everyWeeks, tasks }) {
    const dates = datesIn({ from, to });
    const halves = 2 * dates.length - Boolean(leaves) - Boolean(returns);
    const ids = tasks?.flatMap((title) => this.tasks.get(title)?.id ?? []);
    if (to > this.today.replace(/\d+/, (year) => Number(year) + 1)) return;
    if (halves <= 0 || halves >= 14 * everyWeeks || ids?.length === 0) return;

    const partsOn = (date) =>
      ids ?? (leaves && date === from ? ['evening'] : returns && date === to ? ['morning'] : []);
    const turns = everyWeeks ? REPEATED_WEEKS / everyWeeks : 1;
    for (let turn = 0; turn < turns; turn++) {
      for (const first of dates) {
        const date = shift(first, turn * 7 * (everyWeeks ?? 0));
        const isExcused = date < this.today && (ids || leaves || returns);
        const entry = isExcused ? { parts: [] } : { parts: partsOn(first), everyWeeks };
        if (date >= this.start) this.off.set(date, [...(this.off.get(date) ?? []), entry]);
      }
    }
    const last = everyWeeks ? '9999' : to;
    if ((ids || leaves || returns) && last >= this.today && last >= this.start) {
      this.recordSchedule({ from, to: last });
    }
  }

  removeOff(isRemoved) {
    const before = this.off;
    this.off = new Map(
      [...before].map(([date, all]) => [date, all.filter((one) => !isRemoved(date, one))]),
    );
    const forTasks = (off) =>
      [...off.values()].flat().filter(({ parts }) => !parts.every(isHalf)).length;
    if (forTasks(this.off) < forTasks(before)) this.recordSchedule();
  }

  cancelDayOff({ from, to }) {
    this.removeOff(
      (date, { parts }) => date >= from && date <= to && (date >= this.today || parts.length === 0),
    );
  }

  stopRepeats() {
    if (this.ahead().length > 0) return;
    this.removeOff((date, { everyWeeks }) => everyWeeks && date > this.today);
  }

  saveBackup() {
    const fields = Object.entries(this).filter(
      ([name, value]) => name !== 'backup' && typeof value !== 'function',
    );
    this.backup = structuredClone(Object.fromEntries(fields));
  }

  restore() {
    if (!this.backup) return;
    const { today } = this;
    const savedOn = this.backup.today;
    Object.assign(this, structuredClone(this.backup), { today });
    if (savedOn >= today) return;
    this.dayOff({
      from: shift(savedOn, Number(this.finishedDates().includes(savedOn))),
      to: shift(today, -1),
    });
    if (this.hasTasksToDo()) this.showList(true);
  }

  hasTasksToDo = () => !this.finishedDates().includes(this.today) && this.due().length > 0;

  adjust({ amount }) {
    if (this.coins + amount >= 0) this.coins += amount;
  }

  set({ coinsPerDay = this.rate, requireVerification = this.requireVerification }) {
    Object.assign(this, { rate: coinsPerDay, requireVerification });
  }

  /** Takes a step of a replay file. */
  play(step) {
    if (step.at) this.today = step.at.slice(0, 10);
    if (step.savesFail || ['addChild', 'look', 'relaunch', 'moveDevice'].includes(step.do)) return;
    const standing = () => [this.hasTasksToDo(), this.verdict(this.today, false) === 'M'];
    const [was, wasDue] = [standing(), this.due().join()];
    this[step.do](step);
    if (['open', 'toggle', 'finish', 'restore'].includes(step.do)) return;
    if (this.due().join() !== wasDue) this.followToday();
    if (this.hasTasksToDo() && standing().some((is, index) => is && !was[index])) {
      this.showList(true);
    }
  }
}
