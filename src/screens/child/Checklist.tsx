import { useCallback, useEffect, useRef, useState } from 'react';
import type { ScrollView } from 'react-native';
import { EmptyCard } from '@/components/EmptyCard';
import { Screen } from '@/components/Screen';
import { createScrollWatch } from '@/components/scrollWatch';
import { CappedText } from '@/components/Txt';
import { useAppStore, useFromChild, useToday } from '@/hooks/useAppStore';
import { useFailure } from '@/hooks/useFailure';
import { useLayout } from '@/hooks/useLayout';
import type { RouteProps } from '@/navigation/routes';
import { awaitsCelebration, dayOf, tasksOf, untickedIds } from '@/rules/days/day';
import { allows } from '@/rules/days/dayEvents';
import { childOf } from '@/rules/family/children';
import { milestoneToCelebrate } from '@/rules/streak/streak';
import { palettes } from '@/theme/palettes';
import type { DateKey } from '@/types/family';
import { ChecklistFooter } from './components/ChecklistFooter';
import { ChecklistHeader } from './components/ChecklistHeader';
import { NewsCard } from './components/NewsCard';
import { StreakPanel } from './components/StreakPanel';
import { TaskSections } from './components/TaskSections';
import { useFromToday } from './components/useFromToday';

interface DayListProps {
  childId: string;
  today: DateKey;
  isNewDay: boolean;
  onCelebrate: () => void;
}

function DayList({ childId, today, isNewDay, onCelebrate }: DayListProps) {
  const { actions, state } = useAppStore();
  const { hasTwoColumns, isShort } = useLayout();
  const { failure, report } = useFailure();
  const scroller = useRef<ScrollView>(null);
  const palette = palettes[useFromChild(childId, ({ colour }) => colour)];
  const hasMilestone = useFromChild(childId, milestoneToCelebrate) !== null;
  const { isJustDone, hasTasksLeft, hasTasks } = useFromToday(childId, (tasks, day) => ({
    isJustDone: awaitsCelebration(day),
    hasTasks: tasks.length > 0,
    hasTasksLeft: tasks.length > 0 && allows(day, 'tick'),
  }));
  const [watch] = useState(() => {
    const { family } = state.getState();
    const tasks = family ? tasksOf(dayOf(childOf(family, childId), today, today)) : [];
    return createScrollWatch(untickedIds(tasks)[0]);
  });
  const toggle = useCallback(
    async (taskId: string) => {
      const outcome = await actions.toggleTask(taskId, today);
      watch.keepInView(outcome.ok ? undefined : taskId);
      report(outcome);
    },
    [actions, today, watch, report],
  );

  useEffect(() => {
    void actions.openToday().then(report);
  }, [actions, report]);

  const shouldCelebrate = isJustDone || hasMilestone;
  useEffect(() => {
    if (!shouldCelebrate) return;
    // Afterwards the child comes back to the lit flame and the week.
    if (isJustDone) scroller.current?.scrollTo({ y: 0, animated: false });
    onCelebrate();
  }, [shouldCelebrate, isJustDone, onCelebrate]);

  const panel = <StreakPanel childId={childId} palette={palette} />;
  const areTasksFirst = isShort && hasTasksLeft;
  return (
    <Screen
      wide={hasTwoColumns}
      problem={failure?.message}
      scrollRef={scroller}
      watch={watch}
      header={
        <CappedText>
          <ChecklistHeader childId={childId} />
          <NewsCard
            childId={childId}
            isNewDay={isNewDay}
            givesWay={hasTasksLeft}
            onOutcome={report}
          />
        </CappedText>
      }
      footer={
        hasTasks && (
          <CappedText>
            <ChecklistFooter childId={childId} palette={palette} watch={watch} />
          </CappedText>
        )
      }
    >
      {!areTasksFirst && panel}
      {hasTasks ? (
        <TaskSections
          childId={childId}
          palette={palette}
          watch={watch}
          mayShift={failure !== null}
          onToggle={toggle}
        />
      ) : (
        <EmptyCard emoji="🎈" text="Nothing to do today — enjoy!" />
      )}
      {areTasksFirst && panel}
    </Screen>
  );
}

export function Checklist({ navigation, route }: RouteProps<'Checklist'>) {
  const { childId } = route.params;
  const today = useToday();
  const [openedOn] = useState(today);
  const celebrate = useCallback(
    () => navigation.navigate('Celebration', { childId, date: today }),
    [navigation, childId, today],
  );
  // Each date has a list of its own, so a new day starts at the top.
  return (
    <DayList
      key={today}
      childId={childId}
      today={today}
      isNewDay={today > openedOn}
      onCelebrate={celebrate}
    />
  );
}
