import { useCallback, useEffect, useMemo, useRef } from 'react';
import type { ScrollView } from 'react-native';
import { EmptyCard } from '@/components/EmptyCard';
import { Screen } from '@/components/Screen';
import { Txt } from '@/components/Txt';
import { useActions, useChild, useToday } from '@/hooks/useAppStore';
import { useFailure } from '@/hooks/useFailure';
import { useLayout } from '@/hooks/useLayout';
import type { RouteProps } from '@/navigation/routes';
import { awaitsCelebration, dayOf, isBetweenRoutines, progressOf, tasksOf } from '@/rules/days/day';
import { allows } from '@/rules/days/dayEvents';
import { palettes } from '@/theme/palettes';
import { ChecklistHeader } from './components/ChecklistHeader';
import { MorningPraise } from './components/MorningPraise';
import { NewsCard } from './components/NewsCard';
import { Progress } from './components/Progress';
import { SentBackCard } from './components/SentBackCard';
import { StreakPanel } from './components/StreakPanel';
import { TaskSections } from './components/TaskSections';

export function Checklist({ navigation, route }: RouteProps<'Checklist'>) {
  const { childId } = route.params;
  const { openToday, toggleTask } = useActions();
  const child = useChild(childId);
  const today = useToday();
  const { hasTwoColumns } = useLayout();
  const { failure, report } = useFailure();
  const scroller = useRef<ScrollView>(null);

  const day = useMemo(() => dayOf(child, today, today), [child, today]);
  const tasks = tasksOf(day);
  const palette = palettes[child.colour];
  const isRejected = day.record?.state === 'rejected';
  const shouldCelebrate = awaitsCelebration(day);

  const toggle = useCallback(
    (taskId: string) => void toggleTask(taskId, today).then(report),
    [toggleTask, today, report],
  );

  useEffect(() => {
    void openToday().then(report);
  }, [openToday, today, report]);

  useEffect(() => {
    if (!shouldCelebrate) return;
    // Afterwards the child comes back to the lit flame and the week.
    scroller.current?.scrollTo({ y: 0, animated: false });
    navigation.navigate('Celebration', { childId, date: today });
  }, [shouldCelebrate, navigation, childId, today]);

  const progress = tasks.length > 0 && (
    <>
      <MorningPraise key={today} isDue={isBetweenRoutines(tasks)} palette={palette} />
      <Progress {...progressOf(tasks)} color={palette.solid} />
    </>
  );

  return (
    <Screen
      wide={hasTwoColumns}
      problem={failure?.message}
      scrollRef={scroller}
      header={<ChecklistHeader name={child.name} colour={child.colour} coins={child.coinBalance} />}
      footer={
        isRejected ? (
          <Txt kind="largeBold" centred>
            Today was not counted.
          </Txt>
        ) : (
          progress
        )
      }
    >
      <NewsCard news={child.news} />
      {day.record?.sentBack && allows(day, 'tick') && <SentBackCard note={day.record.note} />}
      <StreakPanel child={child} />
      {tasks.length === 0 ? (
        <EmptyCard emoji="🎈" text="Nothing to do today — enjoy!" />
      ) : (
        <TaskSections
          key={today}
          tasks={tasks}
          isLocked={!allows(day, 'tick')}
          isRejected={isRejected}
          palette={palette}
          onToggle={toggle}
        />
      )}
    </Screen>
  );
}
