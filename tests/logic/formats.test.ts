import { readFileSync } from 'node:fs';
import { streakOf } from '@/rules/streak/streak';
import { DAY_STATES, NEWS_KINDS } from '@/types/family';
import { launch, restoreDraftFor } from '@tools/fakes/launch';
import { MemoryDevice } from '@tools/fakes/storage';
import format1 from '../fixtures/format-1.json';
import format2 from '../fixtures/format-2.json';
import format3 from '../fixtures/format-3.json';
import { clockAt, deviceHolding, familyOf, withoutSecrets } from './devices';
import { FORMAT_1_FAMILY } from './format1Fixture';
import { FORMAT_2_FAMILY } from './format2Fixture';

// What families have stored. Never regenerate a fixture: add one for each new format.

const clock = clockAt('2027-04-02T08:00');
const formatsIn = ({ values }) =>
  new Set(
    [...values.values()]
      .filter((text) => text.startsWith('{'))
      .map((text) => JSON.parse(text).format),
  );

// It has every day state and entry kind, an archived task, an erase wait and an owed page.
test('format 1 opens whole, and again after it has been rewritten', async () => {
  const device = deviceHolding(format1);
  expect(familyOf(await launch(device, clock))).toEqual(FORMAT_1_FAMILY);
  expect(formatsIn(device)).toEqual(new Set([3]));

  const store = await launch(device, clock);
  expect(familyOf(store)).toEqual(FORMAT_1_FAMILY);
  const [ava] = store.state.getState().family.children;
  expect(streakOf(ava, '2027-04-02')).toMatchObject({ current: 5, best: 5 });
  expect((await store.actions.signInChild('second', '0000')).ok).toBe(true);
  expect((await store.actions.signInParent('1234')).ok).toBe(true);
});

test.each([
  [2, format2, FORMAT_2_FAMILY],
  [3, format3, format3.family],
])('format %i opens whole, and its PINs work', async (_format, fixture, family) => {
  const device = deviceHolding(fixture);
  const store = await launch(device, clock);
  expect(familyOf(store)).toEqual(family);
  expect(formatsIn(device)).toEqual(new Set([3]));
  expect(familyOf(await launch(device, clock))).toEqual(family);
  expect((await store.actions.signInChild('child', '1111')).ok).toBe(true);
  expect((await store.actions.signInParent('1234')).ok).toBe(true);
});

test("a format 2 root over format 1's pages opens whole, and the upgrade finishes", async () => {
  const device = deviceHolding({ values: format2.partlyUpgradedValues, salt: format1.salt });
  expect(formatsIn(device)).toEqual(new Set([1, 2]));
  expect(familyOf(await launch(device, clock))).toEqual(FORMAT_1_FAMILY);
  expect(formatsIn(device)).toEqual(new Set([3]));
});

test.each([
  [2, FORMAT_2_FAMILY],
  [3, format3.family],
])("a format %i backup restores its fixture's family", async (format, family) => {
  const device = new MemoryDevice();
  device.file = readFileSync(`${__dirname}/../fixtures/backup-${format}.json`);
  const { actions } = await launch(device, clock);
  await actions.openBackup();
  await actions.restoreBackup(restoreDraftFor(family.children));
  const restored = familyOf(await launch(device, clock));
  expect(withoutSecrets(restored)).toEqual(withoutSecrets(family));
});

test('the format 3 fixture uses every state, kind and field', () => {
  const { household, children } = format3.family;
  const months = children.flatMap(({ history }) => history);
  const days = months.flatMap((month) => month.days);
  const entries = months.flatMap((month) => month.entries);
  const news = children.flatMap((child) => child.news);
  expect(new Set(days.map(({ state }) => state))).toEqual(new Set(DAY_STATES));
  expect(new Set(news.map(({ kind }) => kind))).toEqual(new Set(NEWS_KINDS));
  expect(new Set(entries.map(({ kind }) => kind)).size).toBe(3);

  const isSet = (value) => (Array.isArray(value) ? value.length > 0 : Boolean(value));
  const unused = [[household], children, days, entries, news].flatMap((items) =>
    Object.keys(items[0]).filter((field) => !items.some((item) => isSet(item[field]))),
  );
  expect(unused).toEqual([]);
});
