import * as fc from 'fast-check';
import { cancelBreaks } from '@/rules/breaks/breaks';
import { datesIn, shiftDate } from '@/rules/calendar/dates';
import { coinsHeld } from '@/rules/coins/coins';
import { ifAllowed } from '@/rules/days/applyDayEvent';
import { toggleTask } from '@/rules/days/checklist';
import { dayOf, tasksOf, untickedIds } from '@/rules/days/day';
import { datesWhere, isClosed } from '@/rules/days/history';
import { findChild } from '@/rules/family/children';
import { findInconsistency } from '@/rules/recovery/consistency';
import { ROOT_KEY } from '@/store/format/keys';
import { knownFamily } from '@/store/state';
import { launch, PARENT_PIN, restoreDraftFor } from '@tools/fakes/launch';
import { CHILD, CHILD_ID } from '@tools/replay/player';
import { addAva, finishOn, march, playerAfter } from '../histories';
import { failWhen, faultOf, finishAt, keyOfMonth } from './devices';
import { holdsFor } from './randomHistories';

const MONTHS = ['2027-03', '2027-04'];
const isRead = (operation) => operation === 'load' || operation === 'keys';

function failOnce(storage, isFailing) {
  let hasFailed = false;
  failWhen(storage, (...call) => !hasFailed && (hasFailed = isFailing(...call)));
}

const MAIN_FAULTS = {
  gone: ({ values }) => values.clear(),
  'without its root': ({ values }) => values.delete(ROOT_KEY),
  'damaged in its root': ({ values }) => values.set(ROOT_KEY, '{'),
  unreadable: (device) => failWhen(device, isRead),
  'without a page': (device, month) => device.values.delete(keyOfMonth(device, month)),
  'damaged in a page': (device, month) => device.values.set(keyOfMonth(device, month), '{'),
  'unreadable in a page'(device, month) {
    const page = keyOfMonth(device, month);
    failWhen(device, (operation, key) => isRead(operation) && key === page);
  },
};

const SPARE_FAULTS = {
  behind() {},
  'unreadable once': (spare) => failOnce(spare, isRead),
  'unreadable once in a page': (spare, month) => failOnce(spare, (_, key) => key.includes(month)),
  'always unreadable': (spare) => failWhen(spare, isRead),
  'missing a page': (spare, month) => spare.values.delete(keyOfMonth(spare, month)),
  full: (spare) => (spare.capacity = 0),
};

const ERASE_NEW = { currentPin: '9999', word: 'ERASE' };

/** Whether the screen offers one is the store's to say, so all are tried. */
const CHOICES = {
  'use the spare copy': (actions, guard) => actions.takeSpareCopy(guard),
  continue: (actions, guard) => actions.continueWithoutLostPages(guard),
  async restore(actions, guard) {
    await actions.openBackup();
    await actions.restoreBackup({ ...restoreDraftFor([{ id: CHILD_ID }]), ...guard });
  },
  async 'erase and set up'(actions, guard) {
    await actions.eraseBrokenData(guard);
    await actions.finishOnboarding(
      { pin: '9999', repeatedPin: '9999' },
      { ...CHILD, name: 'Zed' },
      false,
    );
  },
  async 'set up, and erase with the new PIN'(actions, guard, { settle }) {
    await CHOICES['erase and set up'](actions, guard);
    await settle();
    await actions.signInParent('9999');
    await actions.dropEarlierFamily(ERASE_NEW);
    await actions.eraseAll(ERASE_NEW);
  },
};

const action = fc.oneof(
  { weight: 3, arbitrary: fc.constant({ do: 'finish' }) },
  fc.record({
    do: fc.constantFrom('verify', 'reject', 'undo', 'credit'),
    date: fc.constantFrom(march(28), march(29), march(30), '2027-04-01', '2027-04-02'),
  }),
  fc.record({ do: fc.constant('adjust'), amount: fc.constantFrom(-4, 3) }),
);
const history = fc.record({
  requireVerification: fc.boolean(),
  sinceCopy: fc.array(action, { maxLength: 8 }),
  verifiesAll: fc.boolean(),
  months: fc.tuple(fc.constantFrom(...MONTHS), fc.constantFrom(...MONTHS)),
  retries: fc.nat(2),
});

async function live({ requireVerification, sinceCopy, verifiesAll }) {
  const player = await playerAfter([
    ...addAva().map((step) => ({ ...step, at: `${march(28)}T06:00` })),
    { do: 'set', requireVerification },
    ...finishOn(28),
    { do: 'saveBackup' },
    ...finishOn(30, 31),
    finishAt('2027-04-01'),
  ]);
  await player.store.settle();
  for (const step of sinceCopy) {
    await player.play({ ...step, at: `${shiftDate(player.today, 1)}T19:00` });
  }
  if (verifiesAll) await player.apply({ kind: 'verifyAll' });
  return player;
}

/** The child once every past day has paid all that it can, and today is done. */
function paidInFull(child, now) {
  const context = { ...now, requireVerification: false };
  let next = cancelBreaks(child, { from: child.addedOn, to: now.today }, now.today);
  for (const id of untickedIds(tasksOf(dayOf(next, now.today, now.today)))) {
    next = toggleTask(next, id, now.today, context);
  }
  for (const date of datesIn({ from: child.addedOn, to: now.today })) {
    for (const type of ['count', 'verify']) next = ifAllowed(next, date, { type }, context);
  }
  return next;
}

/** What a launch would open or offer if both storages answered from now on. */
async function recoverable(device, clock) {
  const store = await launch(device.copy(), clock);
  await store.settle();
  for (const currentPin of [ERASE_NEW.currentPin, PARENT_PIN]) {
    if (!store.state.getState().earlierFamily) break;
    await store.actions.signInParent(currentPin);
    await store.actions.eraseAll({ ...ERASE_NEW, currentPin });
    await store.settle();
  }
  const state = store.state.getState();
  const family = state.rescue?.family ?? knownFamily(state);
  return family && findChild(family, CHILD_ID);
}

const finishedDates = (child) => (child ? datesWhere(child, isClosed) : []);

describe.each(Object.entries(MAIN_FAULTS))('a main copy that is %s', (mainFault, harmMain) => {
  test.each(Object.entries(SPARE_FAULTS))('with a spare that is %s', async (_name, harmSpare) => {
    let recovered = 0;
    await holdsFor(history, async (drawn) => {
      const { device: whole, clock, child: truth } = await live(drawn);
      for (const choose of Object.values(CHOICES)) {
        for (const currentPin of ['', PARENT_PIN]) {
          const device = whole.copy();
          harmMain(device, drawn.months[0]);
          harmSpare(device.spare, drawn.months[1]);
          const wasRecoverable = await recoverable(device, clock);

          const store = await launch(device, clock);
          for (let count = 0; count < drawn.retries; count++) await store.actions.load();
          if (faultOf(store).cause === 'spareUnread') await store.actions.goOnWithoutSpare();
          await choose(store.actions, { currentPin, word: 'ERASE' }, store);
          await store.settle();

          if (!currentPin) {
            expect(finishedDates(await recoverable(device, clock))).toEqual(
              expect.arrayContaining(finishedDates(wasRecoverable)),
            );
          }
          const { family, now } = store.state.getState();
          const child = family && findChild(family, CHILD_ID);
          if (!child) continue;
          recovered++;
          expect(findInconsistency([child])).toBeUndefined();
          // Where the root is lost or replaced, the balance goes back together with the days.
          const keepsBalance = mainFault.endsWith('page') && choose !== CHOICES.restore;
          const paid = finishedDates(truth).filter(
            (date) => coinsHeld(keepsBalance ? truth : child, date) === 5,
          );
          const utmost = paidInFull(child, now);
          expect(paid.filter((date) => coinsHeld(utmost, date) > coinsHeld(child, date))).toEqual(
            [],
          );
          if (keepsBalance) {
            expect(child.coinBalance + child.coinsWaiting).toBe(
              truth.coinBalance + truth.coinsWaiting,
            );
          }
        }
      }
    });
    const isHopeless =
      mainFault === 'unreadable' && harmSpare === SPARE_FAULTS['always unreadable'];
    expect(recovered > 0).toBe(!isHopeless);
  });
});
