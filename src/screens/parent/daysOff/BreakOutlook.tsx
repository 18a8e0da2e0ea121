import { DATE, namesByText, rangeText } from '@/components/labels';
import { Txt } from '@/components/Txt';
import { useToday } from '@/hooks/useAppStore';
import { hasPartDays, type BreakPlan } from '@/rules/breaks/breaks';
import { type IdleReason, idleReasonOf } from '@/rules/breaks/idle';
import { earlierOf, laterOf } from '@/rules/calendar/dates';
import type { Preview } from '@/rules/family/changes';
import { isolate } from '@/rules/input/text';
import { ChangePreview, changesTotals } from '@/screens/parent/components/ChangePreview';
import { describeEdit } from '@/screens/parent/tasks/useEditEffect';
import type { DateKey } from '@/types/family';
import { choicesText, type BreakChoices } from './BreakOptions';

const IDLE_WORDS: Record<IdleReason, string> = {
  notAdded: 'had not been added by then',
  notDue: 'has none of these tasks on these dates',
  offAlready: 'has this off already',
  whollyOff: 'has these whole days off already. Cancel that first',
};

/** Says whom a break would leave as they are. */
const unchangedText = (previews: Preview[], plan: BreakPlan, today: DateKey): string =>
  previews
    .flatMap((preview) => {
      const reason = idleReasonOf(preview, plan, today);
      return reason ? `${isolate(preview.before.name)} ${IDLE_WORDS[reason]}.` : [];
    })
    .join(' ');

export function savedText(
  previews: Preview[],
  plan: BreakPlan,
  choices: BreakChoices,
  today: DateKey,
): string {
  // Dates before any of the children was added are left out.
  const firstAdded = previews.map(({ before }) => before.addedOn).reduce(earlierOf, plan.to);
  const dates = rangeText({ from: laterOf(plan.from, firstAdded), to: plan.to }, today, DATE.short);
  return `Saved. Off: ${dates}${choicesText(choices)}. ${unchangedText(previews, plan, today)}`.trim();
}

export function BreakOutlook({ previews, plan }: { previews: Preview[]; plan: BreakPlan }) {
  const today = useToday();
  const effects = namesByText(
    previews.map((preview) => {
      const effect = describeEdit(preview, today);
      return { name: preview.before.name, text: effect?.changesToday ? effect.text : '' };
    }),
  ).map(([text, names]) => `${names.join(', ')}: ${text}`);
  const past =
    hasPartDays(plan) && plan.from < today ? 'Dates that are past become whole days off.' : '';
  const remarks = [past, ...effects, unchangedText(previews, plan, today)].join(' ').trim();
  return (
    <>
      {remarks !== '' && <Txt>{remarks}</Txt>}
      <ChangePreview
        isNamed={previews.length > 1}
        previews={previews.filter((preview) => changesTotals(preview, today))}
      />
    </>
  );
}
