import { PIN_IN_USE } from '@/rules/access/pins';
import { ownersNeedingPins, pinFieldOf } from '@/rules/recovery/restore';
import { ROOT_KEY } from '@/store/format/keys';
import { FULL_ERROR } from '@/store/saving';
import { generateFamily } from '@tools/fakes/generateFamily';
import { launch, restoreDraftFor } from '@tools/fakes/launch';
import { MemoryDevice } from '@tools/fakes/storage';
import { CHILD, CHILD_ID } from '@tools/replay/player';
import { addAva, finishOn, march, playerAfter, unpacked } from '../histories';
import {
  asNewer,
  BROWSER_BYTES,
  clockAt,
  ERASE,
  expectSame,
  failWhen,
  familyOf,
  finishAt,
  keyOfMonth,
  launchAsParent,
  rewrite,
  textIn,
  watchWrites,
  withoutSecrets,
} from './devices';

describe('with a backup of two children', () => {
  const DRAFT = restoreDraftFor([{ id: CHILD_ID }, { id: 'ben' }]);
  let player;
  let device;
  let clock;
  let actions;
  let saved;
  beforeEach(async () => {
    player = await playerAfter([
      ...addAva(),
      ...finishOn(30, 31),
      { do: 'look', at: '2027-04-01T07:00' },
    ]);
    ({ device, clock } = player);
    actions = await player.asParent();
    await actions.saveChild('ben', { ...CHILD, name: 'Ben', pin: '1112' });
    await actions.saveBackup();
    saved = unpacked(player.family);
    await player.play(finishAt('2027-04-01'));
    await player.asParent();
    actions.dismissPickerResult();
  });

  const current = () => player.store.state.getState();

  async function openedOn(target) {
    const store = await launch(target, clock);
    if (familyOf(store)) await store.actions.signInParent('1234');
    await store.actions.openBackup();
    return store;
  }

  test('restoring keeps the PINs of this device, and drops whoever is not in the file', async () => {
    await actions.changeParentPin({ ...ERASE, pin: '4321', repeatedPin: '4321' });
    await actions.saveChild('cy', { ...CHILD, name: 'Cyrus', pin: '3333' });
    await actions.openBackup();
    expect(ownersNeedingPins(current().pickerResult.backup, player.family)).toEqual([]);
    expect((await actions.restoreBackup({ ...ERASE, currentPin: '4321' })).ok).toBe(true);
    expect(unpacked(player.family).children).toEqual(saved.children);
    expect((await actions.signInParent('4321')).ok).toBe(true);
    await player.store.settle();
    expect(textIn(device) + textIn(device.spare)).not.toContain('Cyrus');
  });

  test('a deleted child needs a new PIN that nobody else has', async () => {
    await actions.deleteChild('ben', 'Ben');
    await actions.openBackup();
    expect(ownersNeedingPins(current().pickerResult.backup, player.family)).toEqual(['ben']);
    const field = pinFieldOf('ben');
    const restoreWith = (pin) => actions.restoreBackup({ ...ERASE, [field]: pin });
    expect((await restoreWith('12')).fields).toEqual({ [field]: 'Enter exactly 4 digits' });
    expect((await restoreWith('1234')).fields).toEqual({ [field]: PIN_IN_USE });
    expect((await restoreWith('1111')).fields).toEqual({ [field]: PIN_IN_USE });
    expect(player.family.children).toHaveLength(1);
    await restoreWith('7777');
    expect((await actions.signInChild('ben', '7777')).ok).toBe(true);
  });

  test('on an empty device everyone needs a new PIN, and no two may be alike', async () => {
    const fresh = Object.assign(new MemoryDevice(), { file: device.file });
    const store = await openedOn(fresh);
    const refusedFields = async (change) =>
      Object.keys((await store.actions.restoreBackup({ ...DRAFT, ...change })).fields);
    expect(await refusedFields({ pin: '' })).toEqual(['pin']);
    expect(await refusedFields({ repeatedPin: '9999' })).toEqual(['repeatedPin']);
    expect(await refusedFields({ 'pin:ben': '1111' })).toEqual(['pin:ben']);
    expect(await refusedFields({ 'pin:child': '1234' })).toEqual(['pin:child']);
    expect([fresh.values.size, fresh.salt]).toEqual([0, null]);

    await store.actions.restoreBackup({ ...DRAFT, pin: '9999', repeatedPin: '9999' });
    expect(fresh.salt).toBe(familyOf(store).household.pinSalt);
    expect((await store.actions.signInParent('1234')).ok).toBe(false);
    expect((await store.actions.signInParent('9999')).ok).toBe(true);
    expect((await store.actions.signInChild('ben', '1112')).ok).toBe(true);
  });

  const NO_PIN = { currentPin: '1111' };
  const NO_WORD = { word: 'erase' };
  test.each([
    ['a family', () => {}, [NO_PIN, NO_WORD]],
    ['a lost page', () => device.values.delete(keyOfMonth(device, '2027-03')), [NO_PIN, NO_WORD]],
    ['a damaged root', () => device.values.set(ROOT_KEY, '{'), [NO_WORD]],
    ['a missing root', () => device.values.delete(ROOT_KEY), [NO_WORD]],
  ])('replacing %s is guarded as erasing is', async (_name, harm, lapses) => {
    harm();
    const store = await openedOn(device);
    const writes = watchWrites(device);
    for (const lapse of lapses) {
      const { fields } = await store.actions.restoreBackup({ ...DRAFT, ...lapse });
      expect(Object.keys(fields)).toEqual(Object.keys(lapse));
    }
    expect(writes).toEqual([]);
    await store.actions.restoreBackup(DRAFT);
    expect(withoutSecrets(familyOf(await launch(device, clock)))).toEqual(withoutSecrets(saved));
  });

  test.each([
    ['is newer', () => rewrite(device, ROOT_KEY, asNewer)],
    ['cannot be read', () => failWhen(device, (operation) => operation === 'load')],
  ])('data that %s can be neither erased nor replaced', async (_name, harm) => {
    harm();
    const before = new Map(device.values);
    const store = await openedOn(device);
    expect((await store.actions.eraseBrokenData(ERASE)).ok).toBe(false);
    expect((await store.actions.restoreBackup(DRAFT)).ok).toBe(false);
    expect(device.values).toEqual(before);
  });

  test('wrong PINs in the restore form lock the parent PIN', async () => {
    await actions.openBackup();
    for (let n = 0; n < 5; n++) await actions.restoreBackup({ ...DRAFT, ...NO_PIN });
    expect((await actions.restoreBackup(DRAFT)).message).toBe('Too many tries');
  });

  test.each([
    ['a child', () => player.asChild()],
    ['somebody at Home', () => actions.signOut()],
  ])('%s can neither save nor open one', async (_name, become) => {
    await become();
    const pickers = [jest.spyOn(device.files, 'save'), jest.spyOn(device.files, 'pick')];
    for (const act of [actions.saveBackup, actions.saveBackupAfterWait, actions.openBackup]) {
      expect((await act()).ok).toBe(false);
    }
    expect((await actions.restoreBackup(DRAFT)).ok).toBe(false);
    expect(pickers.flatMap(({ mock }) => mock.calls)).toEqual([]);
  });

  test('a cancelled picker changes nothing', async () => {
    const writes = watchWrites(device);
    jest.spyOn(device.files, 'save').mockResolvedValue(false);
    device.file = null;
    await actions.saveBackup();
    await actions.openBackup();
    expect(current().pickerResult).toBeNull();
    expect(writes).toEqual([]);
  });

  test('a file that could not be written is reported, and not counted as a backup', async () => {
    jest.spyOn(device.files, 'save').mockRejectedValue(new Error('Read-only'));
    await actions.saveBackup();
    expect(current().pickerResult.kind).toBe('notSaved');
    expect(player.family.household.lastBackupAt).toBe(saved.household.lastBackupAt);
  });

  describe.each(['before', 'after'])("when Android's picker answers %s the app is back", (when) => {
    async function throughBackground(picker, act) {
      const answer = device.files[picker];
      jest.spyOn(device.files, picker).mockImplementation((...given) => {
        actions.enterBackground();
        clock.ms += 600_000;
        if (when === 'after') actions.enterForeground();
        return answer(...given);
      });
      await act();
      actions.enterForeground();
      expect(current().session.role).toBe('nobody');
    }

    test('the panel is locked, and the backup is saved', async () => {
      device.file = null;
      await throughBackground('save', actions.saveBackup);
      expect(current().pickerResult.kind).toBe('saved');
      expect(JSON.parse(device.file).saved.instant).toBe(player.family.household.lastBackupAt);
    });

    test('the panel is locked, and the restore goes on with the PIN', async () => {
      await throughBackground('pick', actions.openBackup);
      expect((await actions.restoreBackup({ ...DRAFT, ...NO_PIN })).ok).toBe(false);
      expect((await actions.restoreBackup(DRAFT)).ok).toBe(true);
      expect(unpacked(player.family)).toEqual(saved);
      expect(current().session.role).toBe('nobody');
    });
  });
});

describe('a backup of eight children, 12 tasks and seven years, in 5 MB', () => {
  const shape = { children: 8, tasks: 12, days: 7 * 365 + 2, today: march(20) };
  const clock = clockAt(`${shape.today}T07:00`);
  let large;
  beforeAll(async () => {
    large = await generateFamily(shape);
    large.device.capacity = BROWSER_BYTES;
    await (await launchAsParent(large.device, clock)).actions.saveBackup();
  });

  test.each([
    ['the same family', () => {}],
    ['its damaged root', (device) => device.values.set(ROOT_KEY, '{')],
  ])('restores over %s', async (_name, harm) => {
    const device = large.device.copy();
    const { children } = large.family;
    const draft = { direction: 'add', amount: '9', reason: 'Since the backup' };
    const ids = children.map(({ id }) => id);
    await (await launchAsParent(device, clock)).actions.apply(ids, { kind: 'adjustCoins', draft });
    harm(device);
    const { actions } = await launchAsParent(device, clock);
    await actions.openBackup();
    expect((await actions.restoreBackup(restoreDraftFor(children))).ok).toBe(true);
    const restored = familyOf(await launch(device, clock));
    expectSame(withoutSecrets(restored), withoutSecrets(unpacked(large.family)));
  });

  test('is refused whole where there is no room beside another family', async () => {
    const { device } = await generateFamily({ ...shape, days: 30 });
    Object.assign(device, { file: large.device.file, capacity: 1_000_000 });
    const before = new Map(device.values);
    const { actions } = await launchAsParent(device, clock);
    await actions.openBackup();
    const { message } = await actions.restoreBackup(restoreDraftFor(large.family.children));
    expect(message).toBe(FULL_ERROR);
    expect(device.values).toEqual(before);
  });
});
