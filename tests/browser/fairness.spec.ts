import { CHILD } from '@tools/replay/player';
import release2 from '../fixtures/four-days-2.json';
import { addAva, finishOn, march, playerAfter } from '../histories';
import { expect, test } from './fixtures';

const at = (day, time) => `${march(day)}T${time}`;

// Both have Teeth and Bed every day, finished from Monday 1 to Thursday 4 March.
const DEVICES = {
  'new data': async () =>
    (await playerAfter([...addAva(), ...finishOn(1, 2, 3, 4), { do: 'saveBackup' }])).device,
  "release 2's data": () => ({ ...release2, values: new Map(Object.entries(release2.values)) }),
};

async function finishAt(app, time) {
  await app.relaunch(time);
  await app.signInChild();
  await app.finishDay('Teeth', 'Bed');
}

for (const [name, deviceOf] of Object.entries(DEVICES)) {
  test.describe(name, () => {
    test('a backup restored three days later keeps the streak', async ({ app }) => {
      await app.open(at(7, '21:30'));
      await app.pickBackup((await deviceOf()).file);
      await app.see('20 coins, Streak 4', /become days off: Fri 5 Mar to yesterday\.$/);
      await app.fill({
        'New parent PIN': '1234',
        'Repeat new parent PIN': '1234',
        'New PIN for Ava': '1111',
      });
      await app.tap('Restore', 'OK');
      await app.relaunch(at(8, '07:00'));
      await app.see('Streak 4');
    });

    test('a day sent back after bedtime is passed over, and can be counted', async ({ app }) => {
      await app.open(at(4, '21:30'), await deviceOf());
      await app.signInParent();
      await app.tap(/^Review/, /^Send back Ava/);
      await app.tick(/^Bed/);
      await app.fill({ 'Note (optional)': 'Do it now' });
      await app.tap('Send them back', 'Back');
      await app.relaunch(at(5, '07:00'));
      await app.signInChild();
      await app.see('Streak 3', 'Yesterday was not finished after all.');
      await expect(app.text(/Do it now/)).toHaveCount(0);
      await app.tap('Exit');
      await app.openChildDetail();
      await app.tap(/^Thu 4 Mar/);
      await app.see(/^A task was sent back, and the checklist was not opened afterwards/);
      await app.tap('Count it');
      await app.see('Streak 3 → 4, coins 15 → 20');
    });

    test('a break cancelled after bedtime costs nothing', async ({ app }) => {
      await app.open(at(4, '20:00'), await deviceOf());
      await app.signInParent();
      await app.tap('Days off');
      await app.tick('Fri 5 Mar 2027', 'Tue 9 Mar 2027');
      await app.tap('Give these days off', 'Back');
      await app.relaunch(at(6, '21:30'));
      await app.signInParent();
      await app.tap('Days off', /^Cancel days off for/, 'Cancel days off');
      await app.see('No days off are planned.');
      await app.relaunch(at(7, '07:00'));
      await app.see('Streak 4');
    });

    test('weekends dropped while a stray day lies ahead stay rest days, and it is cleared', async ({
      app,
    }) => {
      await app.open(at(5, '19:00'), await deviceOf());
      await finishAt(app, at(5, '19:00'));
      await finishAt(app, at(12, '19:00'));
      await app.relaunch(at(5, '20:00'));
      await app.openChildDetail();
      for (const task of [/^Edit Teeth/, /^Edit Bed/]) {
        await app.tap(task);
        await app.choose('School days');
        await app.tap('Save');
      }
      await app.tap('Back', 'No');
      await app.see('Set the date');
      await finishAt(app, at(8, '19:00'));
      await app.see('Streak 6');
      await app.tap('Exit');
      await app.signInParent();
      await app.see('Is today Monday 8 March 2027?');
      await app.tap('Yes');
      await app.see('Streak 6 → 6, coins 35 → 30');
      await app.tap('Clear them');
      await expect(app.text(/^Is today/)).toHaveCount(0);
    });

    test('a clock reset to 2001 is put right before the list is done', async ({ app }) => {
      await app.open('2001-01-01T07:00', await deviceOf());
      await app.see("This device's date is wrong", /1 January 2001/);
      await expect(app.page.getByRole('button')).toHaveCount(0);
      await app.setClock(at(5, '07:00'));
      await app.signInChild();
      await app.finishDay('Teeth', 'Bed');
      await app.see('Streak 5', '25 coins');
    });
  });
}

test('ten days away are mended in 2 taps', async ({ app }) => {
  await app.openAfter([...addAva(), ...finishOn(1, 2, 13)], at(14, '07:00'));
  await app.signInParent();
  await app.see(
    /^10 days were missed, Wed 3 Mar to Fri 12 Mar/,
    'Mended, the streak is 3, or 13 if counted.',
  );
  await app.tap(/^Day off for Ava/);
  await app.see('Streak 1 → 3, coins 15 → 15');
  await app.tap('Give the days off');
  await app.see('Streak 3');
});

test('a day off on a rejected today promises no coins and no safe streak', async ({ app }) => {
  await app.openAfter([...addAva(), ...finishOn(1), { do: 'reject', date: march(1) }]);
  await app.signInParent();
  await app.tap('Give today off to Ava');
  await app.see(/It stays rejected, and pays nothing\.$/);
  await app.tap('Give the day off', 'Lock');
  await app.signInChild();
  await app.see('Today is a day off.');
});

test('dates before a child was added are not called saved', async ({ app }) => {
  const player = await playerAfter([...addAva(), ...finishOn(9)]);
  await (await player.asParent()).saveChild('ben', { ...CHILD, name: 'Ben', pin: '2222' });
  await app.open(at(9, '20:00'), player.device);
  await app.signInParent();
  await app.tap('Days off');
  await app.tick('Tue 2 Mar 2027', 'Ben');
  await app.see('Ben had not been added by then.', 'There is nothing to save.');
});

test('a backup dated after today questions the date, and follows once it is set', async ({
  app,
  page,
}) => {
  await app.open('2026-06-01T08:00');
  await app.pickBackup(release2.file);
  await app.see('Is today Mon 1 Jun 2026?');
  await app.relaunch(at(7, '08:00'));
  await app.pickBackup(release2.file);
  await app.see(/become days off/);
  await expect(page.getByText(/^Is today/)).toHaveCount(0);
});
