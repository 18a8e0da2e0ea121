import * as v from 'valibot';
import { PIN_IN_USE } from '@/rules/access/pins';
import { ALL_WEEKDAYS } from '@/rules/calendar/dates';
import { CHILD_COLOURS, SLOTS } from '@/types/family';
import { fieldRefusal, Refusal, type FieldErrors } from './refusal';
import { isOneEmoji, tidyText, toAsciiDigits, visibleLength } from './text';

export const PIN_LENGTH = 4;
export const DEFAULT_COINS_PER_DAY = 5;
export const ERASE_WORD = 'ERASE';
export const MOST_COINS_AT_ONCE = 1000;
export const CHOOSE_A_TASK = 'Choose at least one task';

const optionalText = (most: number) =>
  v.pipe(
    v.string(),
    v.transform(tidyText),
    v.check((text) => visibleLength(text) <= most, `Use ${most} characters or fewer`),
  );

const requiredText = (most: number, whenEmpty: string) =>
  v.pipe(optionalText(most), v.nonEmpty(whenEmpty));

const digits = v.pipe(v.string(), v.transform(tidyText), v.transform(toAsciiDigits));

function wholeNumber(least: number, most: number) {
  const message = `Enter a whole number from ${least} to ${most}`;
  return v.pipe(
    digits,
    v.digits(message),
    v.transform(Number),
    v.minValue(least, message),
    v.maxValue(most, message),
  );
}

const PIN_PATTERN = new RegExp(`^\\d{${PIN_LENGTH}}$`);
const PIN_MESSAGE = `Enter exactly ${PIN_LENGTH} digits`;
const pin = v.pipe(digits, v.regex(PIN_PATTERN, PIN_MESSAGE));

export const newChildInput = v.object({
  name: requiredText(20, 'Enter a name'),
  colour: v.pipe(v.string(), v.picklist(CHILD_COLOURS, 'Choose a colour')),
  pin,
  coinsPerDay: wholeNumber(0, 100),
});
export type ChildDraft = v.InferInput<typeof newChildInput>;

/** A blank PIN keeps the one that the child has. */
export const editedChildInput = v.object({
  ...newChildInput.entries,
  pin: v.pipe(
    digits,
    v.check((text) => text === '' || PIN_PATTERN.test(text), PIN_MESSAGE),
  ),
});

const title = requiredText(40, 'Enter a title');
const icon = v.pipe(v.string(), v.transform(tidyText), v.check(isOneEmoji, 'Choose one emoji'));

export const goalInput = v.object({ title, price: wholeNumber(1, MOST_COINS_AT_ONCE), icon });
export type GoalDraft = v.InferInput<typeof goalInput>;

export const taskInput = v.object({
  title,
  icon,
  slot: v.picklist(SLOTS),
  weekdays: v.pipe(
    v.array(v.number()),
    v.everyItem((day) => ALL_WEEKDAYS.includes(day), 'Weekdays run from 0 (Sunday) to 6'),
    v.nonEmpty('Choose at least one day'),
    v.transform((days) => ALL_WEEKDAYS.filter((day) => days.includes(day))),
  ),
});
export type TaskDraft = v.InferInput<typeof taskInput>;

export const adjustmentInput = v.object({
  direction: v.picklist(['add', 'deduct', 'spend']),
  amount: wholeNumber(1, MOST_COINS_AT_ONCE),
  reason: requiredText(60, 'Enter a reason'),
});
export type AdjustmentDraft = v.InferInput<typeof adjustmentInput>;

export const noteInput = v.object({ note: optionalText(200) });

/** PINs by the name of their field. */
export const pinsInput = v.record(v.string(), pin);

export const newPinInput = v.pipe(
  v.object({ pin, repeatedPin: digits }),
  v.forward(
    v.check((input) => input.pin === input.repeatedPin, "The PINs don't match"),
    ['repeatedPin'],
  ),
);
export type NewPinDraft = v.InferInput<typeof newPinInput>;

export const currentPinInput = v.object({ currentPin: pin });
export type CurrentPinDraft = v.InferInput<typeof currentPinInput>;

export const pinChangeInput = v.intersect([currentPinInput, newPinInput]);
export type PinChangeDraft = v.InferInput<typeof pinChangeInput>;

export const eraseInput = v.object({
  word: v.pipe(v.string(), v.trim(), v.value(ERASE_WORD, `Type ${ERASE_WORD} in capitals`)),
});
export type EraseDraft = v.InferInput<typeof eraseInput>;

export const eraseAllInput = v.object({ ...currentPinInput.entries, ...eraseInput.entries });
export type EraseAllDraft = v.InferInput<typeof eraseAllInput>;

/** Returns the cleaned values, or throws a refusal with the first fault of each field. */
export function parseInput<Schema extends v.GenericSchema>(
  schema: Schema,
  draft: v.InferInput<Schema>,
): v.InferOutput<Schema> {
  const result = v.safeParse(schema, draft);
  if (result.success) return result.output;
  const fields: FieldErrors = {};
  for (const issue of result.issues) fields[String(issue.path?.[0]?.key)] ??= issue.message;
  throw new Refusal(result.issues[0].message, fields);
}

/** Onboarding's check of its first child, made before anything is hashed or saved. */
export function checkFirstChild(parent: NewPinDraft, child: ChildDraft): void {
  if (parseInput(newChildInput, child).pin === parseInput(newPinInput, parent).pin) {
    throw fieldRefusal('pin', PIN_IN_USE);
  }
}
