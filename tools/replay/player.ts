import { afterToday } from '@/rules/breaks/planned';
import { dayOf, tasksOf } from '@/rules/days/day';
import type { Decision } from '@/rules/days/dayEvents';
import type { Change } from '@/rules/family/changes';
import { childOf, findChild } from '@/rules/family/children';
import { DEFAULT_COINS_PER_DAY } from '@/rules/input/inputs';
import { tidyText } from '@/rules/input/text';
import { streakOf } from '@/rules/streak/streak';
import { recentVerdicts, type Verdict } from '@/rules/streak/verdict';
import type { AppStore } from '@/store/createAppStore';
import type { Child, DateKey, Family } from '@/types/family';
import type { SetClock } from '@tools/fakes/clock';
import { launch, PARENT_PIN, pinOfChild, restoreDraftFor } from '@tools/fakes/launch';
import { MemoryDevice } from '@tools/fakes/storage';
import type { Look, Step } from './cases';

export const CHILD_ID = 'child';
export const CHILD = {
  name: 'Ava',
  colour: 'teal',
  pin: pinOfChild(0),
  coinsPerDay: String(DEFAULT_COINS_PER_DAY),
};

const LETTERS: Record<Verdict, string> = {
  completed: 'C',
  verified: 'V',
  counted: 'V',
  off: 'O',
  rejected: 'X',
  missed: 'M',
  pending: 'P',
  rest: 'R',
  beforeStart: '-',
  ahead: ' ',
};

/** Performs steps on the real store, as the screens would. It holds no rules of its own. */
export class Player {
  /** The file of the last `saveBackup` step. */
  private kept: MemoryDevice['file'] = null;

  constructor(
    public device: MemoryDevice,
    readonly clock: SetClock,
    public store: AppStore,
  ) {}

  /** An onboarded household with no child. Onboarding needs one, who is then deleted. */
  static async start(clock: SetClock): Promise<Player> {
    const device = new MemoryDevice();
    const player = new Player(device, clock, await launch(device, clock));
    const parent = { pin: PARENT_PIN, repeatedPin: PARENT_PIN };
    await player.store.actions.finishOnboarding(parent, CHILD, false);
    const actions = await player.asParent();
    for (const child of player.family.children) await actions.deleteChild(child.id, child.name);
    return player;
  }

  get family(): Family {
    const { family, fault } = this.store.state.getState();
    if (!family) throw new Error(`The store has no family (${fault?.cause ?? 'erased'})`);
    return family;
  }

  get child(): Child {
    return childOf(this.family, CHILD_ID);
  }

  get today(): string {
    return this.store.state.getState().now.today;
  }

  async asParent() {
    await this.store.actions.signInParent(PARENT_PIN);
    return this.store.actions;
  }

  async asChild() {
    this.store.actions.signOut();
    await this.store.actions.signInChild(CHILD_ID, CHILD.pin);
    return this.store.actions;
  }

  look(): Look {
    const child = findChild(this.family, CHILD_ID);
    if (!child) return { streak: 0, best: 0, coins: 0, week: LETTERS.beforeStart.repeat(7) };
    const { current, best } = streakOf(child, this.today);
    const week = recentVerdicts(child, this.today, 7).map(({ verdict }) => LETTERS[verdict]);
    return { streak: current, best, coins: child.coinBalance, week: week.join('') };
  }

  async play(step: Step): Promise<void> {
    const { device } = this;
    if (step.savesFail) device.failSaves(true);
    if (step.zone) this.clock.zone = step.zone;
    if (step.at) this.clock.set(step.at);
    if (step.zone || step.at) await this.store.actions.refresh();
    await this.perform(step);
    if (step.savesFail) device.failSaves(false);
  }

  taskIdOf(title: string): string | undefined {
    const tasks = findChild(this.family, CHILD_ID)?.tasks;
    return tasks?.find((task) => task.title === tidyText(title))?.id;
  }

  apply = async (change: Change) => (await this.asParent()).apply([CHILD_ID], change);

  decide = (date: DateKey, decision: Decision) => this.apply({ kind: 'decide', date, decision });

  private async saveBackup() {
    await (await this.asParent()).saveBackup();
    return this.device.file;
  }

  /** On an empty device. If the restore fails, the family stays on the one that it has. */
  private async restore(file: MemoryDevice['file'], savesFail = false) {
    const device = new MemoryDevice();
    device.file = file;
    device.failSaves(savesFail);
    const store = await launch(device, this.clock);
    await store.actions.openBackup();
    const { ok } = await store.actions.restoreBackup(restoreDraftFor([{ id: CHILD_ID }]));
    if (ok) Object.assign(this, { device, store });
  }

  private async perform(step: Step): Promise<unknown> {
    if (step.do === 'relaunch') return (this.store = await launch(this.device, this.clock));
    const child = findChild(this.family, CHILD_ID);
    const taskId = 'task' in step ? this.taskIdOf(step.task) : undefined;
    switch (step.do) {
      case 'look':
        return;

      case 'moveDevice':
        return this.restore(await this.saveBackup(), step.savesFail);
      case 'saveBackup':
        return (this.kept = await this.saveBackup());
      case 'restore':
        return this.restore(this.kept, step.savesFail);
      case 'addChild':
        return child ?? (await this.asParent()).saveChild(CHILD_ID, CHILD);
      case 'saveTask': {
        const id = taskId ?? this.store.actions.newId();
        const { task: title, weekdays, slot = 'morning' } = step;
        const task = { id, title, icon: '⭐', slot, weekdays };
        return this.apply({ kind: 'saveTasks', tasks: [task] });
      }
      case 'deleteTask':
        return taskId && this.apply({ kind: 'deleteTask', taskId });
      case 'open':
        return (await this.asChild()).openToday();
      case 'toggle':
        await this.perform({ do: 'open' });
        return taskId && this.store.actions.toggleTask(taskId, this.today);
      case 'finish':
        await this.perform({ do: 'open' });
        for (const task of child ? tasksOf(dayOf(this.child, this.today, this.today)) : []) {
          if (!task.tickedAt) await this.store.actions.toggleTask(task.id, this.today);
        }
        return;
      case 'verify':
      case 'reject':
      case 'undo':
        return this.decide(step.date, { type: step.do });
      case 'credit':
        return this.decide(step.date, { type: 'count' });
      case 'sendBack':
        return taskId && this.decide(this.today, { type: 'sendBack', taskIds: [taskId] });
      case 'dayOff': {
        const plan = {
          from: step.from,
          to: step.to,
          leavesInEvening: step.leaves === 'evening',
          returnsForEvening: step.returns === 'evening',
          everyWeeks: step.everyWeeks,
          taskIds: step.tasks?.flatMap((title) => this.taskIdOf(title) ?? []),
        };
        return this.apply({ kind: 'giveBreak', plan });
      }
      case 'cancelDayOff':
        return this.apply({ kind: 'cancelBreaks', range: { from: step.from, to: step.to } });
      case 'stopRepeats':
        for (const { shape } of child?.breaks ?? []) {
          if (shape.repeat) {
            await this.apply({ kind: 'cancelBreaks', range: afterToday(this.today), only: shape });
          }
        }
        return;
      case 'adjust': {
        const direction = step.amount < 0 ? 'deduct' : 'add';
        const amount = String(Math.abs(step.amount));
        return this.apply({ kind: 'adjustCoins', draft: { direction, amount, reason: 'Replay' } });
      }
      case 'set': {
        const actions = await this.asParent();
        if (child && step.coinsPerDay !== undefined) {
          await actions.saveChild(CHILD_ID, { ...CHILD, coinsPerDay: String(step.coinsPerDay) });
        }
        if (step.requireVerification !== undefined) {
          await actions.setSwitch('requireVerification', step.requireVerification);
        }
      }
    }
  }
}
