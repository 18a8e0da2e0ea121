import * as v from 'valibot';
import { isRealDate } from '@/rules/calendar/dates';
import { SLOTS } from '@/types/family';

function isZone(timeZone: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat('en-US', { timeZone }));
  } catch {
    return false;
  }
}

const zone = v.pipe(v.string(), v.check(isZone, 'Expected an IANA time zone'));
const localTime = v.pipe(
  v.string(),
  v.regex(
    /^\d{4}-\d\d-\d\d([T ]([01]\d|2[0-3]):[0-5]\d(:[0-5]\d(\.\d+)?)?)?$/,
    'Expected a local time such as 2027-03-01T06:00',
  ),
  v.check((text) => isRealDate(text.slice(0, 10)), 'No such date'),
);
const date = v.pipe(v.string(), v.isoDate());
const realDate = v.pipe(date, v.check(isRealDate, 'No such date'));

const stepOf = <const Name extends string, Fields extends v.ObjectEntries>(
  names: Name[],
  fields: Fields,
) =>
  v.object({
    do: v.picklist(names),
    at: v.optional(localTime),
    zone: v.optional(zone),
    savesFail: v.optional(v.boolean()),
    ...fields,
  });

const lookSchema = v.object({
  streak: v.number(),
  best: v.number(),
  coins: v.number(),
  week: v.string(),
});

const stepSchema = v.variant('do', [
  stepOf(
    [
      'addChild',
      'open',
      'finish',
      'relaunch',
      'moveDevice',
      'saveBackup',
      'restore',
      'stopRepeats',
    ],
    {},
  ),
  stepOf(['saveTask'], {
    task: v.string(),
    weekdays: v.array(v.number()),
    slot: v.optional(v.picklist(SLOTS)),
  }),
  stepOf(['deleteTask', 'toggle', 'sendBack'], { task: v.string() }),
  stepOf(['verify', 'reject'], { date }),
  stepOf(['credit', 'undo'], { date: realDate }),
  stepOf(['dayOff'], {
    from: realDate,
    to: realDate,
    leaves: v.optional(v.literal('evening')),
    returns: v.optional(v.literal('evening')),
    everyWeeks: v.optional(v.picklist([1, 2])),
    tasks: v.optional(v.array(v.string())),
  }),
  stepOf(['cancelDayOff'], { from: realDate, to: realDate }),
  stepOf(['adjust'], { amount: v.number() }),
  stepOf(['set'], {
    coinsPerDay: v.optional(v.number()),
    requireVerification: v.optional(v.boolean()),
  }),
  stepOf(['look'], { expect: v.optional(v.partial(lookSchema)) }),
]);

const caseSchema = v.object({ name: v.string(), zone, steps: v.array(stepSchema) });

export type Look = v.InferOutput<typeof lookSchema>;
export type Step = v.InferOutput<typeof stepSchema>;
export type Case = v.InferOutput<typeof caseSchema>;

export function parseCases(json: unknown): Case[] {
  const result = v.safeParse(v.array(caseSchema), json);
  if (!result.success) throw new Error(v.summarize(result.issues));
  return result.output;
}
