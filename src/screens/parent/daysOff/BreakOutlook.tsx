import { DATE, rangeText } from '@/components/labels';
import { Txt } from '@/components/Txt';
import { useToday } from '@/hooks/useAppStore';
import { hasPartDays, type BreakPlan } from '@/rules/breaks/breaks';
import { earlierOf, laterOf } from '@/rules/calendar/dates';
import type { Preview } from '@/rules/family/changes';
import { isolate } from '@/rules/input/text';
import { ChangePreview, changesTotals } from '@/screens/parent/components/ChangePreview';
import { describeEdit } from '@/screens/parent/tasks/useEditEffect';
import type { Child, DateKey } from '@/types/family';
import { choicesText, type BreakChoices } from './BreakOptions';

/** Says whom a break would leave as they are. */
function unchangedText(previews: Preview[], { to, everyWeeks, taskIds }: BreakPlan): string {
  const reasonFor = ({ addedOn, tasks }: Child) => {
    if (to < addedOn && !everyWeeks) return 'had not been added by then';
    return taskIds && !tasks.some(({ id }) => taskIds.includes(id))
      ? 'has none of these tasks'
      : 'has this off already';
  };
  return previews
    .filter(({ before, after }) => before === after)
    .map(({ before }) => `${isolate(before.name)} ${reasonFor(before)}.`)
    .join(' ');
}

export function savedText(
  previews: Preview[],
  plan: BreakPlan,
  choices: BreakChoices,
  today: DateKey,
): string {
  // Dates before any of the children was added are left out.
  const firstAdded = previews.map(({ before }) => before.addedOn).reduce(earlierOf, plan.to);
  const dates = rangeText({ from: laterOf(plan.from, firstAdded), to: plan.to }, today, DATE.short);
  return `Saved. Off: ${dates}${choicesText(choices)}. ${unchangedText(previews, plan)}`.trim();
}

export function BreakOutlook({ previews, plan }: { previews: Preview[]; plan: BreakPlan }) {
  const today = useToday();
  const effects = previews.flatMap((preview) => {
    const effect = describeEdit(preview, today);
    return effect?.changesToday ? `${isolate(preview.before.name)}: ${effect.text}` : [];
  });
  const past =
    hasPartDays(plan) && plan.from < today ? 'Dates that are past become whole days off.' : '';
  const remarks = [past, ...effects, unchangedText(previews, plan)].join(' ').trim();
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
