import { readFileSync } from 'node:fs';
import { streakOf } from '@/rules/streak/streak';
import { STATES } from '@/store/format/rows';
import { NEWS_KINDS } from '@/types/family';
import { launch, restoreDraftFor } from '@tools/fakes/launch';
import { MemoryDevice } from '@tools/fakes/storage';
import format1 from '../fixtures/format-1.json';
import format2 from '../fixtures/format-2.json';
import { clockAt, deviceHolding, familyOf, withoutSecrets } from './devices';
import { FORMAT_1_FAMILY } from './format1Fixture';

// What families have stored. Never regenerate a fixture: add one for each new format.

const clock = clockAt('2027-04-02T08:00');
const formatsIn = ({ values }) => new Set(Array.from(values.values(), (t) => JSON.parse(t).format));

// It has every day state and entry kind, an archived task, an erase wait and an owed page.
test('format 1 opens whole, and again after it has been rewritten', async () => {
  const device = deviceHolding(format1);
  expect(familyOf(await launch(device, clock))).toEqual(FORMAT_1_FAMILY);
  expect(formatsIn(device)).toEqual(new Set([2]));

  const store = await launch(device, clock);
  expect(familyOf(store)).toEqual(FORMAT_1_FAMILY);
  const [ava] = store.state.getState().family.children;
  expect(streakOf(ava, '2027-04-02')).toMatchObject({ current: 5, best: 5 });
  expect((await store.actions.signInChild('second', '0000')).ok).toBe(true);
  expect((await store.actions.signInParent('1234')).ok).toBe(true);
});

test('format 2 opens whole, and its PINs work', async () => {
  const device = deviceHolding(format2);
  const store = await launch(device, clock);
  expect(familyOf(store)).toEqual(format2.family);
  expect(Object.fromEntries(device.values)).toEqual(format2.values);
  expect((await store.actions.signInChild('child', '1111')).ok).toBe(true);
  expect((await store.actions.signInParent('1234')).ok).toBe(true);
});

test("a format 2 root over format 1's pages opens whole, and the upgrade finishes", async () => {
  const device = deviceHolding({ values: format2.partlyUpgradedValues, salt: format1.salt });
  expect(formatsIn(device)).toEqual(new Set([1, 2]));
  expect(familyOf(await launch(device, clock))).toEqual(FORMAT_1_FAMILY);
  expect(formatsIn(device)).toEqual(new Set([2]));
});

test("a format 2 backup restores the format 2 fixture's family", async () => {
  const device = new MemoryDevice();
  device.file = readFileSync(`${__dirname}/../fixtures/backup-2.json`);
  const { actions } = await launch(device, clock);
  await actions.openBackup();
  await actions.restoreBackup(restoreDraftFor(format2.family.children));
  const restored = familyOf(await launch(device, clock));
  expect(withoutSecrets(restored)).toEqual(withoutSecrets(format2.family));
});

test('the format 2 fixture uses every state, kind and field', () => {
  const { household, children } = format2.family;
  const months = children.flatMap(({ history }) => history);
  const days = months.flatMap((month) => month.days);
  const entries = months.flatMap((month) => month.entries);
  const news = children.flatMap((child) => child.news);
  expect(new Set(days.map(({ state }) => state))).toEqual(new Set(STATES));
  expect(new Set(news.map(({ kind }) => kind))).toEqual(new Set(NEWS_KINDS));
  expect(new Set(entries.map(({ kind }) => kind)).size).toBe(3);

  const isSet = (value) => (Array.isArray(value) ? value.length > 0 : Boolean(value));
  const unused = [[household], children, days, entries, news].flatMap((items) =>
    Object.keys(items[0]).filter((field) => !items.some((item) => isSet(item[field]))),
  );
  expect(unused).toEqual([]);
});
