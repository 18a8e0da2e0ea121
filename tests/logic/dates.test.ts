import { execFileSync } from 'node:child_process';
import { clockText } from '@/components/labels';
import { rangeOfMonth, shiftDate, shiftMonth, weekdayOf } from '@/rules/calendar/dates';
import { verseFor } from '@/rules/calendar/verse';
import verses from '@assets/verses.json';

// Jest cannot change its own time zone, so each of these runs in a process of its own.
function runScript(script, settings) {
  const env = { ...process.env, ...settings };
  return JSON.parse(execFileSync('node', ['--require', 'tsx/cjs', '-e', script], { env }));
}

function readDeviceAt(zone, instants) {
  const script = `
    const { offsetReader } = require('./src/services/zone');
    const { formatDate, onTheWall } = require('./src/rules/calendar/dates');
    const { verseFor } = require('./src/rules/calendar/verse');
    const numbers = [...Array(100000).keys()];
    console.log(JSON.stringify(${JSON.stringify(instants)}.map((instant) => {
      const today = onTheWall(instant, offsetReader()(Date.parse(instant))).date;
      return [today, formatDate(today, 'EEE d'), verseFor(numbers, today)];
    })));`;
  return runScript(script, { TZ: zone });
}

const daysSince2000 = (date) => (Date.parse(date) - Date.parse('2000-01-01')) / 86_400_000;

test.each([
  ['a 23-hour day', 'America/New_York', '2027-03-14', 'Sun 14', '2027-03-14T05:00Z', 23],
  ['a 25-hour day', 'America/New_York', '2027-11-07', 'Sun 7', '2027-11-07T04:00Z', 25],
  ['a day with no midnight', 'America/Santiago', '2027-09-05', 'Sun 5', '2027-09-05T04:00Z', 23],
  ['UTC+14', 'Pacific/Kiritimati', '2027-01-01', 'Fri 1', '2026-12-31T10:00Z', 24],
])('%s has one date, label and verse from end to end', (_name, zone, date, label, start, hours) => {
  const length = hours * 3_600_000;
  const instants = [-1, 0, length - 1, length].map((ms) => new Date(Date.parse(start) + ms));
  const [before, first, last, after] = readDeviceAt(zone, instants);
  expect(first).toEqual([date, label, daysSince2000(date)]);
  expect(last).toEqual(first);
  expect([before[0], after[0]]).toEqual([shiftDate(date, -1), shiftDate(date, 1)]);
});

test('dates step over month ends, leap days and 1970', () => {
  expect(shiftDate('2028-03-01', -1)).toBe('2028-02-29');
  expect(['2027-02', '2028-02', '2027-12'].map((month) => rangeOfMonth(month).to)).toEqual([
    '2027-02-28',
    '2028-02-29',
    '2027-12-31',
  ]);
  expect([1, -1, -685].map((by) => shiftMonth('2027-01', by))).toEqual([
    '2027-02',
    '2026-12',
    '1969-12',
  ]);
  expect(['1969-12-20', '2027-03-01'].map(weekdayOf)).toEqual([6, 1]);
});

test.each([
  [true, ['19:05', '00:05', '07:05', '12:00']],
  [false, ['7:05 pm', '12:05 am', '7:05 am', '12:00 pm']],
])('times are written for a 24-hour switch that is %s', (is24Hours, expected) => {
  const times = ['19:05:00', '00:05:59', '07:05:00', '12:00:00'];
  expect(times.map((time) => clockText(time, is24Hours))).toEqual(expected);
});

test("times and dates follow a change of the device's zone while the app runs", () => {
  const script = `
    const { offsetReader } = require('./src/services/zone');
    const { onTheWall } = require('./src/rules/calendar/dates');
    const instant = '2027-03-01T18:05Z';
    console.log(JSON.stringify(['Europe/Berlin', 'Asia/Tokyo'].map((zone) => {
      process.env.TZ = zone;
      return Object.values(onTheWall(instant, offsetReader()(Date.parse(instant))));
    })));`;
  expect(runScript(script, { LC_ALL: 'de_DE.UTF-8' })).toEqual([
    ['2027-03-01', '19:05:00'],
    ['2027-03-02', '03:05:00'],
  ]);
});

test('the verse list wraps around, also before 2000', () => {
  expect(verseFor(verses, '2000-01-01')).toBe(verses[0]);
  expect(verseFor(verses, shiftDate('2000-01-02', verses.length))).toBe(verses[1]);
  expect(verseFor(verses, '1999-12-31')).toBe(verses.at(-1));
});

test('there are at least 100 different short verses', () => {
  expect(new Set(verses.map((verse) => verse.text)).size).toBe(verses.length);
  expect(verses.length).toBeGreaterThanOrEqual(100);
  expect(verses.filter(({ ref, text }) => !/\d:\d+$/.test(ref) || text.length > 140)).toEqual([]);
});
