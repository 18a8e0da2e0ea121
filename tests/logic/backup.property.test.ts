import * as fc from 'fast-check';
import { shiftDate } from '@/rules/calendar/dates';
import { launch, restoreDraftFor } from '@tools/fakes/launch';
import { MemoryDevice } from '@tools/fakes/storage';
import { CHILD, CHILD_ID } from '@tools/replay/player';
import { addAva, DAILY, march, playerAfter, unpacked } from '../histories';
import { familyInSpare, familyOf, withoutSecrets } from './devices';

const text = fc.string({
  unit: fc.oneof(
    fc.constantFrom(...'"\\é李😀a'),
    fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
  ),
  maxLength: 8,
});
const task = fc.constantFrom('Teeth', 'Bed', 'Read');
const step = (fields) => fc.record(fields).map((chosen) => (player) => player.play(chosen));
const dateOf = (player, offset) => shiftDate(player.today, offset);
const offset = fc.integer({ min: -3, max: 1 });

const decision = fc
  .record({
    type: fc.constantFrom(
      'verify',
      'reject',
      'sendBack',
      'count',
      'undo',
      'dayOff',
      'cancelDayOff',
    ),
    note: text,
    days: offset,
  })
  .map(
    ({ days, ...chosen }) =>
      (player) =>
        player.decide(dateOf(player, days), { ...chosen, taskIds: [player.taskIdOf('Teeth')] }),
  );

// Backwards too, as a wrong clock goes.
const nextDay = fc
  .constantFrom(1, 1, 1, 1, 2, 30, 400, -1, -40)
  .chain((days) =>
    fc
      .constantFrom('finish', 'finish', 'open', 'look')
      .map((name) => (player) => player.play({ at: `${dateOf(player, days)}T19:00`, do: name })),
  );

const move = fc.oneof(
  { weight: 4, arbitrary: nextDay },
  { weight: 4, arbitrary: decision },
  step({ do: fc.constantFrom('toggle', 'deleteTask', 'finish'), task }),
  step({ do: fc.constant('saveTask'), task, weekdays: fc.subarray(DAILY) }),
  step({ do: fc.constant('set'), requireVerification: fc.boolean(), coinsPerDay: fc.nat(9) }),
  text.map(
    (title) => (player) =>
      player.apply({
        kind: 'saveTasks',
        tasks: player.child.tasks.slice(-1).map((last) => ({ ...last, title })),
      }),
  ),
  fc
    .record({
      direction: fc.constantFrom('add', 'deduct'),
      amount: fc.nat(9).map(String),
      reason: text,
    })
    .map((draft) => (player) => player.apply({ kind: 'adjustCoins', draft })),
  text.map(
    (name) => async (player) =>
      (await player.asParent()).saveChild('second', { ...CHILD, name, pin: '1112' }),
  ),
  fc.constant((player) => player.store.settle()),
  fc.constant(async (player) => (await player.asChild()).markCelebrated(player.today)),
);

test('a backup restored on another device, and the spare copy, keep everything', async () => {
  const keepsEverything = fc.asyncProperty(
    fc.array(move, { maxLength: 40, size: 'max' }),
    async (moves) => {
      const player = await playerAfter([...addAva(), { at: `${march(28)}T19:00`, do: 'finish' }]);
      for (const play of moves) await play(player);
      await (await player.asParent()).saveBackup();
      await player.store.settle();
      const family = unpacked(player.family);
      expect(await familyInSpare(player.device, player.clock)).toEqual(family);

      const device = Object.assign(new MemoryDevice(), { file: player.device.file });
      const { actions, state } = await launch(device, player.clock);
      await actions.openBackup();
      expect(state.getState().pickerResult.message).toBeUndefined();
      await actions.restoreBackup(restoreDraftFor(family.children));
      const store = await launch(device, player.clock);
      expect(withoutSecrets(familyOf(store))).toEqual(withoutSecrets(family));
      expect((await store.actions.signInChild(CHILD_ID, CHILD.pin)).ok).toBe(true);
    },
  );
  await fc.assert(keepsEverything, {
    seed: Number(process.env.SEED ?? 1),
    numRuns: Number(process.env.RUNS ?? 100),
  });
});
