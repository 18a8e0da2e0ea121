import { addAva, finishOn, march, playerAfter } from '../histories';

const decide =
  (day, type, fields = {}) =>
  (player) =>
    player.decide(march(day), { type, ...fields });
const play = (step) => (player) => player.play(step);
const range = (name, from, to) => play({ do: name, from: march(from), to: march(to) });
const read = async (player) => (await player.asChild()).markNewsRead();
const sendBack = (player) =>
  decide(3, 'sendBack', { taskIds: [player.taskIdOf('Bed')], note: 'Pillow too' })(player);

const news = (kind, day, coins = 0, note = null, lastDay = day) => ({
  kind,
  from: march(day),
  to: march(lastDay),
  coins,
  note,
});

/** On 3 March, with the 1st and 3rd finished, the 2nd missed and the 9th done ahead of time. */
async function playerAfterActs(acts) {
  const player = await playerAfter([...addAva(), ...finishOn(1, 9, 3)]);
  for (const act of acts) await act(player);
  return player;
}

test.each([
  [news('rejected', 1, -5, 'Not made'), [decide(1, 'reject', { note: ' Not made ' })]],
  [news('cleared', 9, -5, 'Wrong date'), [decide(9, 'reject', { note: 'Wrong date' })]],
  [news('sentBack', 3, -5, 'Pillow too'), [sendBack]],
  [news('counted', 2, 5), [decide(2, 'count')]],
  [news('rejectionUndone', 1, 5), [decide(1, 'reject', { note: 'No' }), read, decide(1, 'undo')]],
  [news('verificationUndone', 1), [decide(1, 'verify'), decide(1, 'undo')]],
  [news('countUndone', 2, -5), [decide(2, 'count'), read, decide(2, 'undo')]],
  [news('daysOff', 4, 0, null, 6), [range('dayOff', 4, 6)]],
  [
    news('daysOffCancelled', 5, 0, null, 6),
    [range('dayOff', 4, 6), read, range('cancelDayOff', 5, 20)],
  ],
  [news('coins', 3, -2, 'Replay'), [play({ do: 'adjust', amount: -2 })]],
])('$kind is kept until a later visit, and told once', async (expected, acts) => {
  const player = await playerAfterActs(acts);
  await player.play({ do: 'relaunch', at: '2027-04-20T07:00' });
  await player.play({ do: 'open' });
  expect(player.child.news).toEqual([expected]);
  await read(player);
  await player.play({ do: 'relaunch' });
  expect(player.child.news).toEqual([]);
});

test('of an unread rejection that is undone, only the undo is told, with no note or coins', async () => {
  const player = await playerAfterActs([decide(1, 'reject', { note: 'No' }), decide(1, 'undo')]);
  expect(player.child.news).toEqual([news('rejectionUndone', 1)]);
});

test('of an unread counting that is undone, only the undo is told', async () => {
  const player = await playerAfterActs([decide(2, 'count'), decide(2, 'undo')]);
  expect(player.child.news).toEqual([news('countUndone', 2)]);
});

test('a rejection that was read, undone and made again ends as a rejection', async () => {
  const player = await playerAfterActs([
    decide(1, 'reject'),
    read,
    decide(1, 'undo'),
    decide(1, 'reject', { note: 'Again' }),
  ]);
  expect(player.child.news).toEqual([news('rejected', 1, 0, 'Again')]);
});

test.each([
  ['a verification', [decide(1, 'verify')]],
  ['days that were off already', [range('dayOff', 4, 6), read, range('dayOff', 5, 6)]],
  ['cancelling days that were not off', [range('cancelDayOff', 4, 6)]],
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
