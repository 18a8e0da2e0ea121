const DAY_MS = 86_400_000;
const MONTH = 31;
const shift = (date, days) => new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);
const weekdayOf = (date) => new Date(date).getUTCDay();

function datesIn({ from, to }) {
  const dates = [];
  for (let date = from; date <= to; date = shift(date, 1)) dates.push(date);
  return dates;
}

/** docs/streak.md, counted day by day in the plainest way. It shares no code with the app. */
export class NaiveChild {
  tasks = new Map();
  days = new Map();
  daysOff = new Set();
  /** The coins that each date has put into the balance. They outlast a cleared day. */
  holds = new Map();
  /** The tasks in force from each date on. */
  schedule = new Map();
  coins = 0;
  bestBeforeRejection = 0;
  rate = 5;
  requireVerification = false;

  constructor(today) {
    this.today = this.start = today;
  }

  due(tasks = this.tasks, date = this.today) {
    return [...tasks.keys()].filter((title) => tasks.get(title).includes(weekdayOf(date)));
  }

  tasksAsOf(date) {
    const from = [...this.schedule.keys()].sort().findLast((one) => one <= date);
    return this.schedule.get(from) ?? new Map();
  }

  hadTasks = (date, asOf) => this.due(this.tasksAsOf(asOf), date).length > 0;

  finishedDates() {
    return [...this.days.keys()].filter((date) => this.days.get(date).state !== 'open').sort();
  }

  verdict(date, isToday = date === this.today) {
    const day = this.days.get(date);
    if (day?.state === 'C' || day?.state === 'V') return day.state;
    if (this.daysOff.has(date) && date >= this.start) return 'O';
    if (day?.state === 'X') return 'X';
    if (isToday && this.due().length > 0) return 'P';
    if (date < this.start) return '-';
    if (isToday) return 'R';
    const asked = day ? day.list.length > 0 : this.hadTasks(date, shift(date, -1));
    return asked && this.hadTasks(date, date) ? 'M' : 'R';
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

  isFinishedWithinMonth() {
    return this.finishedDates().some(
      (date) => date > this.today && date <= shift(this.today, MONTH),
    );
  }

  recordSchedule() {
    if (this.today < this.start || this.isFinishedWithinMonth()) return;
    const later = this.finishedDates().filter((date) => date > this.today);
    if (later.length > 1 && later.length > this.finishedDates().length / 2) {
      this.schedule.set(later[0], this.tasksAsOf(later[0]));
    }
    if (later.length === 0) {
      for (const from of this.schedule.keys()) if (from > this.today) this.schedule.delete(from);
    }
    this.setScheduleFrom(this.today);
  }

  /** Only a change in the weekdays that have tasks begins a period. */
  setScheduleFrom(date) {
    const weekdaysOf = (tasks) => [...new Set([...tasks.values()].flat())].sort().join();
    this.schedule.delete(date);
    if (weekdaysOf(this.tasksAsOf(date)) === weekdaysOf(this.tasks)) return;
    this.schedule.set(date, new Map(this.tasks));
  }

  moveStartBack() {
    if (this.today >= this.start) return;
    const finished = this.finishedDates();
    const before = finished.filter((date) => date < this.start);
    const since = finished.length - before.length;
    const isFarAhead = this.start > shift(this.today, MONTH);
    if (since > 0 && !(isFarAhead && before.length > since)) return;
    [this.start] = [...before, this.today].sort();
    if (since === 0) this.schedule.clear();
    this.setScheduleFrom(this.start);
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
    this.moveStartBack();
    this.recordSchedule();
    const wouldAsk = !this.days.get(this.today)?.list.length && this.due().length > 0;
    if (!(wouldAsk && this.isFinishedWithinMonth())) this.followTasks(this.recordOf(this.today));
  }

  toggle({ task }) {
    this.open();
    if (!this.due().includes(task)) return;
    const day = this.recordOf(this.today);
    if (day.state !== 'open') return;
    const others = day.ticks.filter((title) => title !== task);
    day.ticks = day.ticks.includes(task) ? others : [...others, task];
    this.followTasks(day);
  }

  finish() {
    this.open();
    const ticked = this.days.get(this.today)?.ticks ?? [];
    for (const task of this.due()) if (!ticked.includes(task)) this.toggle({ task });
  }

  edited() {
    this.recordSchedule();
    const day = this.days.get(this.today);
    if (day?.list.length > 0) this.followTasks(day);
  }

  saveTask({ task, weekdays }) {
    if (weekdays.length === 0) return;
    this.tasks.set(task, weekdays);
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
      this.days.delete(date);
      return;
    }
    this.bestBeforeRejection = this.best();
    day.state = 'X';
  }

  credit({ date }) {
    if (date >= this.today || this.verdict(date) !== 'M') return;
    const hadRecord = this.days.has(date);
    const day = this.recordOf(date);
    Object.assign(day, { state: 'V', reward: this.rate, counted: { hadRecord } });
    this.pay(day);
  }

  sendBack({ task }) {
    const day = this.days.get(this.today);
    if (day?.state !== 'C' || !day.list.includes(task) || !this.due().includes(task)) return;
    this.takeBack(day);
    Object.assign(day, { state: 'open', ticks: day.ticks.filter((title) => title !== task) });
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

  dayOff(range) {
    if (range.to > this.today.replace(/\d+/, (year) => Number(year) + 1)) return;
    for (const date of datesIn(range)) if (date >= this.start) this.daysOff.add(date);
  }

  cancelDayOff(range) {
    for (const date of datesIn(range)) this.daysOff.delete(date);
  }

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
    this[step.do](step);
  }
}
