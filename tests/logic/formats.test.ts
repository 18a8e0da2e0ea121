import { streakOf } from '@/rules/streak';
import { SetClock } from '@tools/fakes/clock';
import { launch } from '@tools/fakes/launch';
import { MemoryDevice } from '@tools/fakes/storage';
import format1 from '../fixtures/format-1.json';
import { unpacked, ZONE } from '../histories';

// What families have stored. Never regenerate a fixture: add one for each new format.
// This one has every day state and entry kind, an archived task, an erase wait and an owed page.
test('format 1 opens whole, and again after it has been rewritten', async () => {
  const device = new MemoryDevice();
  device.values = new Map(Object.entries(format1.values));
  device.salt = format1.salt;
  const clock = new SetClock(ZONE);
  clock.set('2027-04-02T08:00');

  const first = await launch(device, clock);
  expect(unpacked(first.state.getState().family)).toMatchObject(format1.family);

  const { state, actions } = await launch(device, clock);
  const { family } = state.getState();
  expect(unpacked(family)).toMatchObject(format1.family);
  expect(family.children.map(({ name, coinBalance }) => [name, coinBalance])).toEqual([
    ['Ava', 15],
    ['李明 👨‍👩‍👧', 0],
  ]);
  expect(streakOf(family, 'child', '2027-04-02')).toMatchObject({ current: 5, best: 5 });
  expect((await actions.signInChild('second', '0000')).ok).toBe(true);
  expect((await actions.signInParent('1234')).ok).toBe(true);
});
