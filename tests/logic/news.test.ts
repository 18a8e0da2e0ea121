import { addAva, finishOn, march, playerAfter } from '../histories';

const decide =
  (day, type, fields = {}) =>
  (player) =>
    player.decide(march(day), { type, ...fields });
const play = (step) => (player) => player.play(step);
const range = (name, from, to) => play({ do: name, from: march(from), to: march(to) });
const read = async (player) => (await player.asChild()).dismissNews(player.child.news[0]);
const sendBack = (player) =>
  decide(3, 'sendBack', { taskIds: [player.taskIdOf('Bed')], note: 'Pillow too' })(player);

const news = (kind, day, coins, note = null) => ({ kind, date: march(day), coins, note });

/** On 3 March, with the 1st and 3rd finished, the 2nd missed and the 9th done ahead of time. */
async function playerAfterActs(acts) {
  const player = await playerAfter([...addAva(), ...finishOn(1, 9, 3)]);
  for (const act of acts) await act(player);
  return player;
}

test.each([
  [news('day', 1, -5, 'Not made'), [decide(1, 'reject', { note: ' Not made ' })]],
  [news('day', 9, -5, 'Wrong date'), [decide(9, 'reject', { note: 'Wrong date' })]],
  [news('day', 3, -5, 'Pillow too'), [sendBack]],
  [
    news('day', 3, -5),
    [decide(3, 'reject'), read, decide(3, 'undo'), play({ do: 'sendBack', task: 'Bed' })],
  ],
  [news('day', 2, 5), [decide(2, 'count')]],
  [news('day', 1, 5), [decide(1, 'reject', { note: 'No' }), read, decide(1, 'undo')]],

  [news('day', 2, -5), [decide(2, 'count'), read, decide(2, 'undo')]],

  [news('coins', 3, -2, 'Replay'), [play({ do: 'adjust', amount: -2 })]],
])('%j is kept until the child dismisses it', async (expected, acts) => {
  const player = await playerAfterActs(acts);
  await player.play({ do: 'relaunch', at: '2027-04-20T07:00' });
  await player.play({ do: 'open' });
  expect(player.child.news).toEqual([expected]);
  await read(player);
  await player.play({ do: 'relaunch' });
  expect(player.child.news).toEqual([]);
});

test('a rejection that was read, undone and made again ends as a rejection', async () => {
  const player = await playerAfterActs([
    decide(1, 'reject'),
    read,
    decide(1, 'undo'),
    decide(1, 'reject', { note: 'Again' }),
  ]);
  expect(player.child.news).toEqual([news('day', 1, 0, 'Again')]);
});

test.each([
  ['a verification', [decide(1, 'verify')]],
  ['a verification undone', [decide(1, 'verify'), decide(1, 'undo')]],
  ['an unread rejection that is undone', [decide(1, 'reject', { note: 'No' }), decide(1, 'undo')]],
  ['an unread counting that is undone', [decide(2, 'count'), decide(2, 'undo')]],
  ['a day sent back and finished again', [sendBack, play({ do: 'finish' })]],
  [
    'an adjustment that is undone',
    [play({ do: 'adjust', amount: 9 }), (player) => player.apply({ kind: 'undoAdjustment' })],
  ],
  ['a break, given or cancelled', [range('dayOff', 4, 6), range('cancelDayOff', 5, 6)]],
  [
    'a rejection that could not be saved',
    [play({ do: 'reject', date: march(1), savesFail: true })],
  ],
])('%s is no news', async (_name, acts) => {
  expect((await playerAfterActs(acts)).child.news).toEqual([]);
});

test('each adjustment is told by itself, and only the latest 30 are kept', async () => {
  const amounts = Array.from({ length: 32 }, (_, index) => index + 1);
  const player = await playerAfterActs(amounts.map((amount) => play({ do: 'adjust', amount })));
  expect(player.child.news.map(({ coins }) => coins)).toEqual(amounts.slice(2));
});
