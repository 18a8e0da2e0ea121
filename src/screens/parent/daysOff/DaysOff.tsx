import { useState } from 'react';
import { Button } from '@/components/Button';
import { Header } from '@/components/Header';
import { capitalised, DATE, rangeText } from '@/components/labels';
import { Screen } from '@/components/Screen';
import { Txt } from '@/components/Txt';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useActions, useFamily, useToday } from '@/hooks/useAppStore';
import { useForm } from '@/hooks/useForm';
import { usePreview } from '@/hooks/usePreview';
import type { RouteProps } from '@/navigation/routes';
import { hasDaysOffIn } from '@/rules/breaks/daysOff';
import { ChangePreview } from '@/screens/parent/components/ChangePreview';
import { ChildChips } from '@/screens/parent/components/ChildChips';
import { colour } from '@/theme/tokens';
import type { DateKey } from '@/types/family';
import { CancelDialog, type Cancellation } from './CancelDialog';
import { PlannedDaysOff } from './PlannedDaysOff';
import { RangePicker, rangeOf } from './RangePicker';

// Beyond this, the result of each child would push the grid off a phone.
const MOST_PREVIEWS_PINNED = 3;

export function DaysOff({ navigation, route }: RouteProps<'DaysOff'>) {
  const { apply } = useActions();
  const { children } = useFamily();
  const today = useToday();
  const firstId = route.params.childId ?? (children.length === 1 ? children[0]?.id : undefined);
  const form = useForm({ childIds: firstId ? [firstId] : [], ends: [] as DateKey[] });
  const [cancelling, setCancelling] = useState<Cancellation | null>(null);
  const [saved, setSaved] = useState<string>();
  useAnnouncement(saved);

  const { childIds, ends } = form.draft;
  const chosen = children.filter(({ id }) => childIds.includes(id));
  const range = rangeOf(ends);
  const change = range && ({ kind: 'giveDaysOff', range } as const);
  const preview = <ChangePreview previews={usePreview(childIds, change)} />;
  const isPinned = childIds.length <= MOST_PREVIEWS_PINNED;
  const dates = range && capitalised(rangeText(range, today, DATE.short));
  const clear = () => form.startAgain({ childIds, ends: [] });

  const footer = change ? (
    <>
      {isPinned && preview}
      <Button
        label={ends.length === 1 ? 'Give this day off' : 'Give these days off'}
        onPress={() =>
          form.submit(
            () => apply(childIds, change),
            () => {
              setSaved(`Saved. Off: ${rangeText(change.range, today, DATE.short)}.`);
              clear();
            },
          )
        }
      />
    </>
  ) : (
    saved && (
      <Txt kind="bold" color={colour.good} centred>
        {saved}
      </Txt>
    )
  );

  return (
    <Screen
      header={<Header title="Days off" onBack={navigation.goBack} />}
      problem={form.problem}
      footer={footer}
    >
      <ChildChips
        picks="any"
        profiles={children}
        chosenIds={childIds}
        onChange={form.field('childIds').onChange}
      />
      <RangePicker
        profiles={chosen.length > 0 ? chosen : children}
        ends={ends}
        onChange={form.field('ends').onChange}
      />
      <Txt kind={dates ? 'bold' : 'body'}>
        {dates ??
          'Tap the first day and then the last. A day off neither counts nor breaks a streak.'}
      </Txt>
      {!isPinned && preview}
      {range && chosen.some((child) => hasDaysOffIn(child, range)) && (
        <Button
          label="Cancel days off in these dates"
          look="warning"
          onPress={() => setCancelling({ childIds, range })}
        />
      )}
      <PlannedDaysOff profiles={children} onCancel={setCancelling} />
      {cancelling && (
        <CancelDialog
          {...cancelling}
          onClose={() => {
            setCancelling(null);
            setSaved(undefined);
          }}
        />
      )}
    </Screen>
  );
}
