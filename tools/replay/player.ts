import { currentDay, listedTasks } from '@/rules/days';
import { DEFAULT_COINS_PER_DAY } from '@/rules/inputs';
import { findChild, liveTasks } from '@/rules/lookup';
import { streakOf } from '@/rules/streak';
import { tidyText } from '@/rules/text';
import { recentVerdicts, type Verdict } from '@/rules/verdict';
import type { AppStore } from '@/store/createAppStore';
import type { Family } from '@/types/family';
import type { SetClock } from '../fakes/clock';
import { launch, PARENT_PIN } from '../fakes/launch';
import { MemoryDevice } from '../fakes/storage';
import type { Look, Step } from './cases';

export const CHILD_ID = 'child';
export const CHILD = {
  name: 'Ava',
  theme: 'teal',
  pin: '1111',
  coinsPerDay: String(DEFAULT_COINS_PER_DAY),
};

const LETTERS: Record<Verdict, string> = {
  completed: 'C',
  verified: 'V',
  rejected: 'X',
  missed: 'M',
  pending: 'P',
  rest: 'R',
  beforeStart: '-',
};

/** Performs steps on the real store, as the screens would. It holds no rules of its own. */
export class Player {
  constructor(
    readonly device: MemoryDevice,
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
    const { current, best } = streakOf(this.family, CHILD_ID, this.today);
    const days = recentVerdicts(this.family, CHILD_ID, this.today, 7);
    const week = days.map(({ verdict }) => LETTERS[verdict]).join('');
    return { streak: current, best, coins: child.coinBalance, week };
  }

  async play(step: Step): Promise<void> {
    if (step.savesFail) this.device.failSaves(true);
    if (step.zone) this.clock.zone = step.zone;
    if (step.at) this.clock.set(step.at);
    if (step.zone || step.at) await this.store.actions.refresh();
    await this.perform(step);
    if (step.savesFail) this.device.failSaves(false);
  }

  taskIdOf(title: string): string | undefined {
    return liveTasks(this.family, CHILD_ID).find((task) => task.title === tidyText(title))?.id;
  }

  private async perform(step: Step): Promise<unknown> {
    const childId = CHILD_ID;
    const child = findChild(this.family, childId);
    switch (step.do) {
      case 'look':
        return;
      case 'relaunch':
        return (this.store = await launch(this.device, this.clock));
      case 'addChild':
        return child ?? (await this.asParent()).saveChild(childId, CHILD);
      case 'saveTask': {
        const taskId = this.taskIdOf(step.task) ?? this.store.actions.newId();
        return (await this.asParent()).saveTask(
          { childId, taskId },
          { title: step.task, icon: '⭐', slot: 'morning', weekdays: step.weekdays, order: [] },
        );
      }
      case 'deleteTask': {
        const taskId = this.taskIdOf(step.task);
        return taskId && (await this.asParent()).deleteTask({ childId, taskId });
      }
      case 'open':
        return (await this.asChild()).openToday();
      case 'toggle': {
        await this.perform({ do: 'open' });
        const taskId = this.taskIdOf(step.task);
        return taskId && this.store.actions.toggleTask(taskId, this.today);
      }
      case 'finish': {
        await this.perform({ do: 'open' });
        const listed = listedTasks(this.family, currentDay(this.family, childId, this.today));
        for (const { task, tickedAt } of listed) {
          if (!tickedAt) await this.store.actions.toggleTask(task.id, this.today);
        }
        return;
      }
      case 'verify':
        return (await this.asParent()).verifyDay({ childId, date: step.date });
      case 'reject':
        return (await this.asParent()).rejectDay({ childId, date: step.date }, { note: '' });
      case 'adjust':
        return (await this.asParent()).adjustCoins(childId, {
          direction: step.amount < 0 ? 'deduct' : 'add',
          amount: String(Math.abs(step.amount)),
          reason: 'Replay',
        });
      case 'set': {
        const actions = await this.asParent();
        if (child && step.coinsPerDay !== undefined) {
          await actions.saveChild(childId, { ...CHILD, coinsPerDay: String(step.coinsPerDay) });
        }
        if (step.requireVerification !== undefined) {
          await actions.setSwitch('requireVerification', step.requireVerification);
        }
      }
    }
  }
}
