import { suggestedSpending } from '@/rules/coins/adjustments';
import { bringsGoalInReach } from '@/rules/coins/goal';
import { coinsAddUp } from '@/rules/recovery/consistency';
import { addAva, finishOn, march, playerAfter } from '../histories';

let player;
beforeEach(async () => {
  player = await playerAfter([...addAva(), ...finishOn(1, 2)]);
  await setGoal({});
});

const setGoal = (fields) =>
  player.apply({
    kind: 'setGoal',
    draft: { title: ' Cerf-volant é ', icon: '🪁', price: '12', ...fields },
  });
const suggestion = () => suggestedSpending(player.child, []);
const spend = (fields) =>
  player.apply({ kind: 'adjustCoins', draft: { ...suggestion(), ...fields } });
const undo = () => player.apply({ kind: 'undoAdjustment' });
const KITE = { title: 'Cerf-volant é', icon: '🪁', price: 12 };

test.each([
  { price: '0' },
  { price: '1001' },
  { title: ' ' },
  { title: 'x'.repeat(41) },
  { icon: 'ab' },
])('a goal with %j is refused', async (fields) => {
  expect(Object.keys((await setGoal(fields)).fields)).toEqual(Object.keys(fields));
  expect(player.child.goal).toEqual(KITE);
});

test.each([false, true])(
  'it comes in reach on one day (verification %s)',
  async (requireVerification) => {
    await setGoal({ price: '20' });
    await player.play({ do: 'set', requireVerification });
    const marked = [];
    for (const step of finishOn(3, 4, 5)) {
      await player.play(step);
      marked.push(bringsGoalInReach(player.child, player.today));
    }
    expect(marked).toEqual([false, true, false]);
  },
);

test('buying it clears it, and Undo brings it back, across a restart and a backup', async () => {
  for (const step of [...finishOn(3), { do: 'moveDevice' }]) await player.play(step);
  await spend();
  for (const name of ['relaunch', 'moveDevice']) await player.play({ do: name });
  expect(player.child).toMatchObject({
    goal: null,
    coinBalance: 3,
    news: [{ kind: 'spent', coins: -12, note: KITE.title }],
  });
  await undo();
  expect((await undo()).ok).toBe(false);
  expect(player.child).toMatchObject({ goal: KITE, coinBalance: 15, news: [] });
  expect(coinsAddUp(player.child)).toBe(true);
});

test('short of the goal, Spend offers the balance and the last reason, and keeps the goal', async () => {
  await spend({ amount: '4', reason: 'Sweets' });
  expect(suggestion()).toEqual({ direction: 'spend', amount: '6', reason: 'Sweets' });
  expect(player.child.goal).toEqual(KITE);
  expect(suggestedSpending({ ...player.child, goal: null, coinBalance: 1500 }, []).amount).toBe(
    '1000',
  );
});

test('an addition cannot be undone below 0', async () => {
  for (const amount of [-10, 7]) await player.play({ do: 'adjust', amount });
  await player.play({ do: 'reject', date: march(1) });
  expect((await undo()).message).toBe("Ava has 2 coins. The balance can't go below 0");
});

test('less than its price does not buy it', async () => {
  await spend({ amount: '3', reason: KITE.title });
  expect(player.child).toMatchObject({ goal: KITE, coinBalance: 7 });
});
