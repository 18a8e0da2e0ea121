import { ROOT_KEY } from '@/store/format/keys';
import { generateFamily } from '@tools/fakes/generateFamily';
import { launch, pinOfChild } from '@tools/fakes/launch';
import { march } from '../histories';
import { BROWSER_BYTES, clockAt, familyOf, launchAsParent } from './devices';

const TODAY = march(20);
const clock = clockAt(`${TODAY}T19:00`);

const familyAfter = (years, shape) =>
  generateFamily({ ...shape, days: Math.round(years * 365.25), today: TODAY });

/** Every child opens the list, ticks all of it and sees the celebration. */
async function liveToday({ device, family }) {
  const store = await launch(device, clock);
  const { actions } = store;
  device.bytesWritten = 0;
  for (const [index, { id, tasks }] of family.children.entries()) {
    await actions.signInChild(id, pinOfChild(index));
    await actions.openToday();
    for (const task of tasks) await actions.toggleTask(task.id, TODAY);
    await actions.markCelebrated(TODAY);
  }
  expect(familyOf(store).children.filter((child) => child.justFinishedOn !== TODAY)).toEqual([]);
  return device.bytesWritten;
}

test.each([
  { children: 1, tasks: 3, replacedWeekly: 1 },
  { children: 8, tasks: 12, replacedWeekly: 1 },
])('a whole day writes at most a fifth more after ten years than after one: %j', async (shape) => {
  const first = await liveToday(await familyAfter(1, shape));
  expect(await liveToday(await familyAfter(10, shape))).toBeLessThanOrEqual(1.2 * first);
});

test('three children who each replace eight tasks a week still save after seven years', async () => {
  const { device, family } = await familyAfter(7, { children: 3, tasks: 8, replacedWeekly: 8 });
  device.capacity = BROWSER_BYTES;
  await liveToday({ device, family });
  const [{ id, tasks }] = family.children;
  const { actions } = await launchAsParent(device, clock);
  expect((await actions.apply([id], { kind: 'deleteTask', taskId: tasks[0].id })).ok).toBe(true);
  expect(device.values.get(ROOT_KEY).length).toBeLessThan(5000);
  expect(device.bytesUsed).toBeLessThan(BROWSER_BYTES);
});
