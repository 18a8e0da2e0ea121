import { childLimitProblem } from '@/rules/family/children';
import { taskLimitProblem } from '@/rules/tasks/tasks';
import { initialOf, isolate, MOST_TYPED_UNITS } from '@/rules/input/text';
import { CHILD, CHILD_ID } from '@tools/replay/player';
import { addAva, DAILY, finishOn, march, playerAfter } from '../histories';

const FAMILY_EMOJI = '👨‍👩‍👧‍👦';
const BEN = { ...CHILD, name: 'Ben', pin: '2222' };
const TASK = { title: 'Read', icon: '📖', slot: 'evening', weekdays: DAILY };
const ADJUSTMENT = { direction: 'add', amount: '3', reason: 'Helped' };
const PIN_CHANGE = { currentPin: '1234', pin: '4321', repeatedPin: '4321' };

let player;
let actions;
beforeEach(async () => {
  player = await playerAfter([...addAva(), ...finishOn(1)]);
  actions = await player.asParent();
});

const FORMS = {
  child: (fields) => actions.saveChild('ben', { ...BEN, ...fields }),
  task: ({ order, ...fields }, id = 'new') =>
    player.apply({ kind: 'saveTasks', tasks: [{ id, ...TASK, ...fields }], order }),
  coins: (fields) => player.apply({ kind: 'adjustCoins', draft: { ...ADJUSTMENT, ...fields } }),
  spending: (fields) => FORMS.coins({ direction: 'deduct', ...fields }),
  rejection: (fields) => player.decide(march(1), { type: 'reject', ...fields }),
  sendBack: (fields) =>
    player.decide(march(1), { type: 'sendBack', taskIds: [player.taskIdOf('Bed')], ...fields }),
  pinChange: (fields) => actions.changeParentPin({ ...PIN_CHANGE, ...fields }),
  erase: (fields) => actions.eraseAll({ currentPin: '1234', word: 'ERASE', ...fields }),
  deletion: ({ name }) => actions.deleteChild(CHILD_ID, name),
};

const each = (form, field, values, message) => values.map((value) => [form, field, value, message]);

test.each([
  ...each(
    'child',
    'name',
    ['', '   ', '\u200b\u00a0', '\u202e', '\u2800', '\0', '\u3164', '\u0301'],
    'Enter a name',
  ),
  ...each('child', 'name', ['a'.repeat(21), FAMILY_EMOJI.repeat(21)], 'Use 20 characters or fewer'),
  ['child', 'name', `a${'\u0301'.repeat(400)}`, 'Use 20 characters or fewer'],
  ['child', 'colour', '', 'Choose a colour'],
  ...each('child', 'pin', ['', '123', '12345', '12a4', '1 23'], 'Enter exactly 4 digits'),
  ...each('child', 'pin', ['1111', '1234'], 'PIN already in use'),
  ...each('child', 'coinsPerDay', ['', '101', '-1', '1.5'], 'Enter a whole number from 0 to 100'),
  ['task', 'title', ' ', 'Enter a title'],
  ['task', 'title', 'a'.repeat(41), 'Use 40 characters or fewer'],
  ...each('task', 'icon', ['', 'a', 'é', '7', '李', '🦷🦷', 'a🦷'], 'Choose one emoji'),
  ['task', 'weekdays', [], 'Choose at least one day'],
  ...each(
    'coins',
    'amount',
    ['1.5', '1e3', 'abc', '', '0', '1001', '-3', '0x10', '1,000'],
    'Enter a whole number from 1 to 1000',
  ),
  ['coins', 'reason', '\n', 'Enter a reason'],
  ['coins', 'reason', 'a'.repeat(61), 'Use 60 characters or fewer'],
  ['spending', 'amount', '6', "Ava has 5 coins. The balance can't go below 0"],
  ['rejection', 'note', 'a'.repeat(201), 'Use 200 characters or fewer'],
  ['sendBack', 'note', 'a'.repeat(201), 'Use 200 characters or fewer'],
  ['pinChange', 'currentPin', '9999', 'Try again'],
  ['pinChange', 'repeatedPin', '4322', "The PINs don't match"],
  ['erase', 'currentPin', '1111', 'Try again'],
  ...each('erase', 'word', ['', 'erase'], 'Type ERASE in capitals'),
  ...each('deletion', 'name', ['', 'Av'], 'Type Ava to confirm'),
])('%s refuses %s %j beside the field, and saves nothing', async (form, field, value, message) => {
  const before = new Map(player.device.values);
  expect(await FORMS[form]({ [field]: value })).toEqual({
    ok: false,
    message,
    fields: { [field]: message },
  });
  expect(player.device.values).toEqual(before);
});

test.each([
  ['child', { name: FAMILY_EMOJI.repeat(20), pin: '0000', coinsPerDay: '0' }],
  ['child', { name: 'e\u0301'.repeat(20), coinsPerDay: ' 100 ' }],
  ['task', { title: 'a'.repeat(40) }],
  ...['🪥', '❤️', '👍🏽', '🇳🇿', '1️⃣', '👩🏽‍❤️‍💋‍👨🏿', FAMILY_EMOJI].map((icon) => ['task', { icon }]),
  ['coins', { amount: '1000', reason: 'a'.repeat(60) }],
  ['spending', { amount: '5' }],
  ['rejection', { note: 'a'.repeat(200) }],
  ['deletion', { name: '  aVA ' }],
])('%s accepts %j', async (form, fields) => {
  expect((await FORMS[form](fields)).ok).toBe(true);
});

test.each([
  ['  Zoe\u0308 ', 'Zoë', 'Z'],
  ['李明', '李明', '李'],
  ['e\u0301mile  jr', 'émile jr', 'É'],
  [`${FAMILY_EMOJI} Us`, `${FAMILY_EMOJI} Us`, FAMILY_EMOJI],
  ['🇳🇿Tui', '🇳🇿Tui', '🇳🇿'],
  ['007', '007', '0'],
  ['"},<b>\\', '"},<b>\\', '"'],
])('the name %j is kept as text, with a whole initial', async (typed, name, initial) => {
  await FORMS.child({ name: typed });
  await player.play({ do: 'relaunch' });
  expect(player.family.children[1].name).toBe(name);
  expect(initialOf(name)).toBe(initial);
});

test.each([
  ['child', 'name'],
  ['child', 'pin'],
  ['task', 'title'],
  ['task', 'icon'],
  ['coins', 'reason'],
  ['rejection', 'note'],
  ['deletion', 'name'],
])('%s refuses 80,000 combining marks as its %s, without sorting them', async (form, field) => {
  // Normalising is the step whose cost is quadratic in a pile of marks.
  const normalize = jest.spyOn(String.prototype, 'normalize');
  const { fields } = await FORMS[form]({ [field]: `a${'\u0301\u0316'.repeat(40_000)}` });
  const longest = Math.max(0, ...normalize.mock.contexts.map((text) => text.length));
  normalize.mockRestore();
  expect(Object.keys(fields)).toEqual([field]);
  expect(longest).toBeLessThanOrEqual(MOST_TYPED_UNITS);
});

describe('two children with one name and colour', () => {
  const fields = { name: 'Another child has this name and colour. Change one of them' };

  test('cannot be made by adding or by editing', async () => {
    expect((await FORMS.child({ name: ' aVA' })).fields).toEqual(fields);
    expect((await FORMS.child({ name: 'Ava', colour: 'red' })).ok).toBe(true);
    expect((await FORMS.child({ name: 'Ava' })).fields).toEqual(fields);
  });

  test('can still be edited and told apart if they were stored that way', async () => {
    await FORMS.child({});
    const children = player.family.children.map((child) => ({ ...child, name: 'Ava' }));
    player.store.state.setState({ family: { ...player.family, children } });
    expect((await FORMS.child({ name: 'Ava', coinsPerDay: '9' })).ok).toBe(true);
    expect((await FORMS.child({ name: 'Ava', colour: 'red' })).ok).toBe(true);
  });
});

test.each([
  ['D’Arcy 🦄', "D'Arcy", true],
  ['D’Arcy 🦄', 'darcy', true],
  ['Zoë', 'Zoe', true],
  ['🦄', '🦄', true],
  ['D’Arcy 🦄', '🦄', false],
  ['🦄', '', false],
])('deleting %s by typing %j is accepted: %s', async (name, typed, isAccepted) => {
  await FORMS.child({ name });
  expect((await actions.deleteChild('ben', typed)).ok).toBe(isAccepted);
  expect(player.family.children).toHaveLength(isAccepted ? 1 : 2);
});

test('a right-to-left name cannot turn a sentence around', async () => {
  await actions.saveChild(CHILD_ID, { ...CHILD, name: 'שרה' });
  expect((await FORMS.spending({ amount: '6' })).message).toMatch(
    /^\u200e\u2068שרה\u2069 has 5 coins/,
  );
  expect(['ليلى', 'Zoë'].map(isolate)).toEqual(['\u200e\u2068ليلى\u2069', 'Zoë']);
});

test('digits from another script are the same number and the same PIN', async () => {
  await FORMS.child({ pin: '٢٠٢٧', coinsPerDay: '１２' });
  expect(player.family.children[1].coinsPerDay).toBe(12);
  expect((await actions.signInChild('ben', '2027')).ok).toBe(true);
});

test("a child's PIN is kept when left blank, and may be typed again", async () => {
  expect((await actions.saveChild(CHILD_ID, CHILD)).ok).toBe(true);
  await actions.saveChild(CHILD_ID, { ...CHILD, name: 'Eva', pin: '' });
  expect(player.family.children[0]).toMatchObject({ name: 'Eva', coinBalance: 5 });
  expect((await actions.signInChild(CHILD_ID, CHILD.pin)).ok).toBe(true);
});

test("the parent PIN changes, but not to itself or to a child's", async () => {
  const same = await FORMS.pinChange({ pin: '1234', repeatedPin: '1234' });
  expect(same.fields).toEqual({ pin: 'That is the same as the current PIN' });
  const taken = await FORMS.pinChange({ pin: '1111', repeatedPin: '1111' });
  expect(taken.fields).toEqual({ pin: 'PIN already in use' });
  await FORMS.pinChange({});
  expect((await actions.signInParent('1234')).ok).toBe(false);
  expect((await actions.signInParent('4321')).ok).toBe(true);
});

test('tasks are sorted by slot, then by the order given', async () => {
  const titles = () => player.child.tasks.map((task) => task.title);
  await FORMS.task({ order: ['new'] });
  expect(titles()).toEqual(['Teeth', 'Bed', 'Read']);
  await FORMS.task({ slot: 'morning', order: [player.taskIdOf('Bed'), 'new'] });
  expect(titles()).toEqual(['Bed', 'Read', 'Teeth']);
});

test('the 21st child and the 101st live task are refused, and a screen can ask first', async () => {
  const problems = () => [childLimitProblem(player.family), taskLimitProblem(player.child)];
  expect(problems()).toEqual([undefined, undefined]);
  expect(taskLimitProblem(player.child, 98)).toBeUndefined();
  expect(taskLimitProblem(player.child, 99)).toMatch(/up to 100 tasks/);
  for (let n = 2; n <= 20; n++) {
    await actions.saveChild(`c${n}`, { ...BEN, name: `Ben ${n}`, pin: `${5000 + n}` });
  }
  for (let n = 3; n <= 100; n++) await FORMS.task({}, `t${n}`);
  expect(player.family.children).toHaveLength(20);
  expect(player.child.tasks).toHaveLength(100);
  expect((await FORMS.child({})).message).toMatch(/up to 20 children/);
  expect((await FORMS.task({})).message).toMatch(/up to 100 tasks/);
  expect(problems()).toEqual([(await FORMS.child({})).message, (await FORMS.task({})).message]);
  expect((await FORMS.task({ title: 'Edited' }, 't3')).ok).toBe(true);
  await player.apply({ kind: 'deleteTask', taskId: 't3' });
  expect((await FORMS.task({})).ok).toBe(true);
});
