import { dismissNews, tell } from '@/rules/family/news';
import {
  adjustmentInput,
  MOST_COINS_AT_ONCE,
  parseInput,
  type AdjustmentDraft,
} from '@/rules/input/inputs';
import { fieldRefusal, Refusal } from '@/rules/input/refusal';
import { isolate, isSameName, plural } from '@/rules/input/text';
import type { Child, Moment, News } from '@/types/family';
import { post } from './coins';
import { coinsToGo } from './goal';

const USUAL_SPENDING = 'Pocket money';

const postManual = (child: Child, amount: number, reason: string, now: Moment) =>
  post(child, { amount, kind: 'manual', reason, date: now.today, createdAt: now.instant });

const belowZero = ({ name, coinBalance }: Child) =>
  `${isolate(name)} has ${plural(coinBalance, 'coin')}. The balance can't go below 0`;

/** Spending the goal's price on its title buys the goal. */
export function adjustCoins(child: Child, draft: AdjustmentDraft, now: Moment): Child {
  const { direction, amount: size, reason } = parseInput(adjustmentInput, draft);
  const coins = direction === 'add' ? size : -size;
  if (child.coinBalance + coins < 0) throw fieldRefusal('amount', belowZero(child));
  const isSpending = direction === 'spend';
  const named =
    isSpending && child.goal && isSameName(reason, child.goal.title) ? child.goal : null;
  const boughtGoal = named && size >= named.price ? named : null;
  const news: News = { kind: isSpending ? 'spent' : 'coins', date: now.today, coins, note: reason };
  return {
    ...tell(postManual(child, coins, reason, now), news),
    goal: boughtGoal ? null : child.goal,
    lastSpentOn: isSpending && !named ? reason : child.lastSpentOn,
    lastAdjustment: { news, boughtGoal },
  };
}

/** Reverses the latest adjustment in the ledger, and tells the child of neither. */
export function undoAdjustment(child: Child, now: Moment): Child {
  if (!child.lastAdjustment) throw new Refusal('That has been undone already');
  const { news, boughtGoal } = child.lastAdjustment;
  if (child.coinBalance < news.coins) throw new Refusal(belowZero(child));
  const reversed = postManual(child, -news.coins, `Undone: ${isolate(news.note ?? '')}`, now);
  return { ...dismissNews(reversed, news), goal: child.goal ?? boughtGoal, lastAdjustment: null };
}

/** The goal if it is in reach, or else the balance, for what this child or a sibling last spent on. */
export function suggestedSpending(child: Child, siblings: Child[]): AdjustmentDraft {
  const { goal, coinBalance } = child;
  if (goal && coinsToGo(goal, coinBalance) === 0) {
    return { direction: 'spend', amount: String(goal.price), reason: goal.title };
  }
  return {
    direction: 'spend',
    amount: coinBalance > 0 ? String(Math.min(coinBalance, MOST_COINS_AT_ONCE)) : '',
    reason:
      [child, ...siblings].find(({ lastSpentOn }) => lastSpentOn)?.lastSpentOn ?? USUAL_SPENDING,
  };
}
