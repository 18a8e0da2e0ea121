import { goalInput, parseInput, type GoalDraft } from '@/rules/input/inputs';
import type { Child, DateKey, Goal } from '@/types/family';
import { coinsFromFinishing } from './earnings';

export const setGoal = (child: Child, draft: GoalDraft | null): Child => ({
  ...child,
  goal: draft && parseInput(goalInput, draft),
});

export const coinsToGo = ({ price }: Goal, balance: number): number => Math.max(0, price - balance);

export interface Saving extends Goal {
  /** Coins that wait for verification count as earned. */
  toEarn: number;
  /** Of the price, from 0 to 1. */
  heldShare: number;
  waitingShare: number;
}

export function savingOf({ goal, coinBalance, coinsWaiting }: Child): Saving | null {
  if (!goal) return null;
  const [toHold, toEarn] = [
    coinsToGo(goal, coinBalance),
    coinsToGo(goal, coinBalance + coinsWaiting),
  ];
  return {
    ...goal,
    toEarn,
    heldShare: 1 - toHold / goal.price,
    waitingShare: (toHold - toEarn) / goal.price,
  };
}

/** Whether finishing this date earned the last of the goal's coins, counting those that wait. */
export function bringsGoalInReach(child: Child, date: DateKey): boolean {
  const { goal, coinBalance, coinsWaiting } = child;
  const { coins } = coinsFromFinishing(child, date);
  const earned = coinBalance + coinsWaiting;
  return goal !== null && coinsToGo(goal, earned) === 0 && coinsToGo(goal, earned - coins) > 0;
}
