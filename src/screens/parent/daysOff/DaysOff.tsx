import { useCallback, useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Header } from '@/components/Header';
import { capitalised, DATE, rangeText } from '@/components/labels';
import { MoreCue } from '@/components/MoreCue';
import { Screen } from '@/components/Screen';
import { createScrollWatch } from '@/components/scrollWatch';
import { Txt } from '@/components/Txt';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useActions, useFamily, useToday } from '@/hooks/useAppStore';
import { useDraft, useForm, useProblem } from '@/hooks/useForm';
import { useLayout } from '@/hooks/useLayout';
import { usePreview } from '@/hooks/usePreview';
import type { RouteProps } from '@/navigation/routes';
import { cancelBreaks } from '@/rules/breaks/breaks';
import { idleReasonOf } from '@/rules/breaks/idle';
import { distinctTasks, likenessOf } from '@/rules/tasks/tasks';
import { ChangePreview, changesTotals } from '@/screens/parent/components/ChangePreview';
import { ChildChips } from '@/screens/parent/components/ChildChips';
import { colour } from '@/theme/tokens';
import type { DateKey } from '@/types/family';
import { BreakOptions, type BreakChoices } from './BreakOptions';
import { BreakOutlook, savedText } from './BreakOutlook';
import { CancelDialog, type Cancellation } from './CancelDialog';
import { PlannedDaysOff } from './PlannedDaysOff';
import { endsAfterTap, rangeOf, RangePicker } from './RangePicker';

export function DaysOff({ navigation, route }: RouteProps<'DaysOff'>) {
  const { apply } = useActions();
  const { children } = useFamily();
  const today = useToday();
  const { fontScale } = useLayout();
  const firstId = route.params.childId ?? (children.length === 1 ? children[0]?.id : undefined);
  const form = useForm({
    childIds: firstId ? [firstId] : [],
    ends: [] as DateKey[],
    choices: {} as BreakChoices,
  });
  const { childIds, ends, choices } = useDraft(form, (draft) => draft);
  const problem = useProblem(form);
  const [watch] = useState(() => createScrollWatch());
  const [cancelling, setCancelling] = useState<Cancellation | null>(null);
  const [saved, setSaved] = useState<string>();
  useAnnouncement(saved);

  const chosen = children.filter(({ id }) => childIds.includes(id));
  const range = rangeOf(ends);
  // Like tasks are chosen together, so the picker names each by its likeness.
  const tasks = chosen.flatMap((child) => child.tasks);
  const likeTasks = choices.taskIds
    ? distinctTasks(tasks).map((task) => ({ ...task, id: likenessOf(task) }))
    : [];
  const taskIds =
    choices.taskIds &&
    tasks.filter((task) => choices.taskIds?.includes(likenessOf(task))).map(({ id }) => id);
  const change = range && ({ kind: 'giveBreak', plan: { ...range, ...choices, taskIds } } as const);
  const { previews, refusal } = usePreview(childIds, change);
  const changesNothing =
    !refusal && previews.every((preview) => change && idleReasonOf(preview, change.plan, today));

  function finish(text?: string) {
    setSaved(text);
    setCancelling(null);
    form.startAgain({ childIds, ends: [], choices: {} });
  }

  const tapDate = useCallback(
    (date: DateKey) => form.edit({ ends: endsAfterTap(form.state.getState().draft.ends, date) }),
    [form],
  );
  const label = taskIds
    ? 'Give these tasks off'
    : ends.length === 1
      ? 'Give this day off'
      : 'Give these days off';
  const footer = !change ? (
    saved && (
      <Txt kind="bold" color={colour.good} centred>
        {saved}
      </Txt>
    )
  ) : changesNothing ? (
    <Txt kind="bold" centred>
      There is nothing to save.
    </Txt>
  ) : (
    <Button
      label={label}
      onPress={() =>
        form.submit(
          () => apply(childIds, change),
          () => finish(savedText(previews, change.plan, choices, today)),
        )
      }
    />
  );

  return (
    <Screen
      header={
        <Header title="Days off" onBack={navigation.goBack}>
          {range && (
            <MoreCue watch={watch} ids={['choices']} label="Options" isBare={fontScale > 1} />
          )}
        </Header>
      }
      problem={problem}
      outlook={
        change &&
        (refusal ? (
          <Txt kind="bold">{refusal}</Txt>
        ) : (
          <BreakOutlook previews={previews} plan={change.plan} />
        ))
      }
      footer={footer}
      watch={watch}
    >
      <ChildChips
        picks="any"
        profiles={children}
        chosenIds={childIds}
        onChange={(ids) => form.edit({ childIds: ids })}
      />
      <RangePicker profiles={chosen.length > 0 ? chosen : children} range={range} onTap={tapDate} />
      <Txt kind={range ? 'bold' : 'body'}>
        {range
          ? capitalised(rangeText(range, today, DATE.short))
          : 'Tap the first day and then the last. A day off neither counts nor breaks a streak.'}
      </Txt>
      {range && (
        <BreakOptions
          ref={watch.refFor('choices')}
          tasks={likeTasks}
          value={choices}
          onChange={(next) => form.edit({ choices: next })}
        />
      )}
      <View>
        <ChangePreview
          isNamed={previews.length > 1}
          previews={previews.filter((preview) => !changesTotals(preview, today))}
        />
      </View>
      {range && chosen.some((child) => cancelBreaks(child, range, today) !== child) && (
        <Button
          label="Cancel days off in these dates"
          look="warning"
          onPress={() => setCancelling({ childIds, range })}
        />
      )}
      <PlannedDaysOff onCancel={setCancelling} />
      {cancelling && (
        <CancelDialog {...cancelling} onDone={() => finish()} onClose={() => setCancelling(null)} />
      )}
    </Screen>
  );
}
