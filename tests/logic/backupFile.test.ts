import { readFileSync } from 'node:fs';
import { attempt } from '@/rules/input/refusal';
import { BACKUP_PROBLEMS, decodeBackup, encodeBackup } from '@/store/format/backup';
import format1 from '../fixtures/format-1.json';
import format2 from '../fixtures/format-2.json';
import { unpacked } from '../histories';
import {
  clockAt,
  deviceHolding,
  familyOf,
  launchAsParent,
  watchWrites,
  withoutSecrets,
} from './devices';
import { FORMAT_2_FAMILY } from './format2Fixture';

const TEXT = readFileSync(`${__dirname}/../fixtures/backup-2.json`, 'utf8');
const { empty, cut, foreign, newer, tooLarge, inconsistent } = BACKUP_PROBLEMS;

const indented = JSON.stringify(JSON.parse(TEXT), null, 2);
const sortKeys = (_key, value) =>
  value?.constructor === Object ? Object.fromEntries(Object.entries(value).sort()) : value;
const escapeUnit = (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`;

function edited(edit) {
  const json = JSON.parse(TEXT);
  edit(json, json.children[0]);
  return JSON.stringify(json);
}

let device;
let store;
let writes;
beforeEach(async () => {
  device = deviceHolding(format2);
  store = await launchAsParent(device, clockAt('2027-04-02T08:00'));
  writes = watchWrites(device);
});

async function open(file) {
  device.file = file;
  await store.actions.openBackup();
  return store.state.getState().pickerResult;
}

test.each([
  ['re-indented', indented],
  ['with its keys sorted', JSON.stringify(JSON.parse(TEXT), sortKeys, '\t')],
  ['with its times in another form', TEXT.replaceAll('.000Z', '+00:00')],
  ['with CRLF', `${indented}\n`.replaceAll('\n', '\r\n')],
  ['with a byte-order mark', `\uFEFF${TEXT}`],
  ['in ASCII with escapes', TEXT.replace(/[^ -~\n]/g, escapeUnit)],
])('a backup saved again %s reads the same', async (_name, text) => {
  const { backup } = await open(text);
  expect(withoutSecrets(unpacked(backup))).toEqual(withoutSecrets(FORMAT_2_FAMILY));
});

test.each([
  ['an empty file', '', empty],
  ['a blank file', '\uFEFF \r\n', empty],
  ['half a backup', TEXT.slice(0, TEXT.length / 2), cut],
  ['plain text', 'Milk, eggs', foreign],
  ['a picture', Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 0, 0xff), foreign],
  ['null', 'null', foreign],
  ['nested brackets', TEXT.replace('[', '['.repeat(1e6)), foreign],
  ['endless empty lists', TEXT.replace('[', `[${'[],'.repeat(1e6)}`), foreign],
  ["another app's JSON", '{"app":"notes","format":2}', foreign],
  ['a stored value', format1.values['habits/family'], foreign],
  ['a newer backup', edited((json) => (json.format = 4)), newer],
  ['an unknown older format', edited((json) => (json.format = 1)), /inconsistent: its format/],
  ['a format that is no number', edited((json) => (json.format = '2')), /its format/],
  ['a missing field', edited((_, ava) => delete ava.name), /part of a child's profile is missing/],
  ['a raised balance', edited((_, ava) => ava.coinBalance++), /Ava's coins do not add up/],
  ['a dropped month', edited((_, ava) => ava.months.shift()), /coins do not add up/],
  ['a child twice', edited((json, ava) => json.children.push(ava)), /a child is in it twice/],
  ['a day twice', edited((_, { months: [{ days }] }) => days.push(days[0])), /days are repeated/],
  [
    'a 99th of the month',
    edited((_, ava) => (ava.months[0].days[1][0] = 99)),
    /2027-03 has a broken day/,
  ],
  [
    'a day with no such list',
    edited((_, ava) => (ava.months[0].days[0][1] = 99)),
    /2027-03 has a broken day/,
  ],
  [
    'a changed name',
    edited((_, ava) => (ava.name = 'Eva')),
    inconsistent('it has changed since it was saved'),
  ],
])('%s is refused with its cause, and nothing changes', async (_name, file, message) => {
  const before = familyOf(store);
  expect(await open(file)).toEqual({ kind: 'notOpened', message: expect.stringMatching(message) });
  expect((await store.actions.restoreBackup({ currentPin: '1234', word: 'ERASE' })).ok).toBe(false);
  expect(familyOf(store)).toEqual(before);
  expect(writes).toEqual([]);
});

test.each([
  ['as saved', TEXT.trimEnd()],
  ['re-indented', indented],
])('a backup %s and cut at any byte is called cut', (_name, text) => {
  const bytes = Buffer.from(text);
  const messages = new Set();
  for (let length = 1; length < bytes.length; length++) {
    messages.add(attempt(() => decodeBackup(bytes.subarray(0, length))).message);
  }
  expect(messages).toEqual(new Set([cut]));
});

test('a file whose checksum holds is still checked against the rules', () => {
  const { family, now } = store.state.getState();
  const children = family.children.map((child) => ({ ...child, coinsWaiting: 999 }));
  const text = encodeBackup({ ...family, children }, now);
  expect(() => decodeBackup(Buffer.from(text))).toThrow('coins do not add up');
});

test('a file over 32 MB is refused without being read', async () => {
  const bytes = jest.fn();
  jest.spyOn(device.files, 'pick').mockResolvedValue({ size: 32_000_001, bytes });
  expect(await open(null)).toEqual({ kind: 'notOpened', message: tooLarge });
  expect(bytes).not.toHaveBeenCalled();
});

test('a file that cannot be read says so', async () => {
  const bytes = () => Promise.reject(new Error('Gone'));
  jest.spyOn(device.files, 'pick').mockResolvedValue({ size: 10, bytes });
  expect((await open(null)).message).toMatch("couldn't be read");
});

test('a backup holds no PIN, hash or salt', async () => {
  await store.actions.saveBackup();
  const { household, children } = FORMAT_2_FAMILY;
  const secrets = [household.pinSalt, household.parentPinHash, ...children.map((c) => c.pinHash)];
  expect(device.file).toContain('Ava');
  expect(secrets.filter((secret) => device.file.includes(secret))).toEqual([]);
  expect(device.file).not.toMatch(/pin|hash|salt|\b(1234|1111|1112)\b/i);
});
