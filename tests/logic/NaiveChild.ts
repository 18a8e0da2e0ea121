const DAY_MS = 86_400_000;
const dayBefore = (date) => new Date(Date.parse(date) - DAY_MS).toISOString().slice(0, 10);
const weekdayOf = (date) => new Date(date).getUTCDay();

/** docs/streak.md, counted day by day in the plainest way. It shares no code with the app. */
export class NaiveChild {
  tasks = new Map();
  days = new Map();
  /** Every edit in the order made, with the tasks that it left. */
  edits = [];
  coins = 0;
  best = 0;
  rate = 5;
  requireVerification = false;

  constructor(today) {
    this.today = this.start = today;
  }

  due(tasks = this.tasks, date = this.today) {
    return [...tasks.keys()].filter((title) => tasks.get(title).includes(weekdayOf(date)));
  }

  hadTasks(date, asOf) {
    const edit = this.edits.findLast((one) => one.date <= asOf);
    return edit !== undefined && this.due(edit.tasks, date).length > 0;
  }

  verdict(date) {
    const day = this.days.get(date);
    if (day && day.state !== 'open') return day.state;
    if (date === this.today && this.due().length > 0) return 'P';
    if (date < this.start) return '-';
    if (date === this.today) return 'R';
    const asked = day ? day.list.length > 0 : this.hadTasks(date, dayBefore(date));
    return asked && this.hadTasks(date, date) ? 'M' : 'R';
  }

  streak() {
    let count = 0;
    for (let date = this.today; !'XM-'.includes(this.verdict(date)); date = dayBefore(date)) {
      if ('CV'.includes(this.verdict(date))) count++;
    }
    return count;
  }

  look() {
    let week = '';
    for (let date = this.today; week.length < 7; date = dayBefore(date)) {
      week = this.verdict(date) + week;
    }
    return { streak: this.streak(), best: this.best, coins: this.coins, week };
  }

  pay(day) {
    if (!day.isPaid) this.coins += day.worth;
    day.isPaid = true;
  }

  open() {
    if (!this.days.has(this.today)) this.days.set(this.today, { state: 'open', ticks: [] });
    const day = this.days.get(this.today);
    if (day.state !== 'open') return day;
    day.list = this.due();
    day.ticks = day.ticks.filter((title) => day.list.includes(title));
    if (day.list.length > 0 && day.list.every((title) => day.ticks.includes(title))) {
      Object.assign(day, { state: 'C', worth: this.rate });
      if (!this.requireVerification) this.pay(day);
    }
    return day;
  }

  tick(change) {
    const day = this.open();
    if (day.state === 'open') day.ticks = change(day);
    this.open();
  }

  edited() {
    this.edits.push({ date: this.today, tasks: new Map(this.tasks) });
    if (this.days.has(this.today)) this.open();
  }

  decide({ do: decision, date }) {
    const day = this.days.get(date);
    if (day?.state !== 'C') return;
    day.state = decision === 'verify' ? 'V' : 'X';
    if (decision === 'verify') return this.pay(day);
    if (day.isPaid) this.coins = Math.max(0, this.coins - day.worth);
    if (date > this.today) this.days.delete(date);
  }

  perform(step) {
    const { task } = step;
    if (step.do === 'saveTask' && step.weekdays.length > 0) {
      this.tasks.set(task, step.weekdays);
      this.edited();
    }
    if (step.do === 'deleteTask' && this.tasks.delete(task)) this.edited();
    if (step.do === 'open') this.open();
    if (step.do === 'finish') this.tick(({ list }) => list);
    if (step.do === 'toggle') {
      this.tick(({ ticks }) =>
        ticks.includes(task) ? ticks.filter((title) => title !== task) : [...ticks, task],
      );
    }
    if (step.do === 'verify' || step.do === 'reject') this.decide(step);
    if (step.do === 'adjust' && this.coins + step.amount >= 0) this.coins += step.amount;
    if (step.do === 'set') {
      this.rate = step.coinsPerDay;
      this.requireVerification = step.requireVerification;
    }
  }

  moveTo(date) {
    this.today = date;
    this.best = Math.max(this.best, this.streak());
  }

  play(step) {
    if (!step.savesFail) this.perform(step);
    this.moveTo(this.today);
  }
}
