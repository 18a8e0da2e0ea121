import { useCallback, useEffect, useRef, useState } from 'react';
import { useWindowDimensions, type ScrollView } from 'react-native';
import { Card, EmptyCard } from '@/components/Card';
import { COINS_WAIT } from '@/components/labels';
import { Screen } from '@/components/Screen';
import { Txt } from '@/components/Txt';
import { useActions, useFamily, useToday } from '@/hooks/useAppStore';
import type { RouteProps } from '@/navigation/routes';
import { awaitsCelebration, coinsOf, currentDay, listedTasks } from '@/rules/days';
import { childOf } from '@/rules/lookup';
import { problemOf } from '@/store/state';
import { palettes } from '@/theme/palettes';
import { colour, size } from '@/theme/tokens';
import { ChecklistHeader } from './components/ChecklistHeader';
import { Progress } from './components/Progress';
import { TaskSections } from './components/TaskSections';

export function Checklist({ navigation, route }: RouteProps<'Checklist'>) {
  const { childId } = route.params;
  const { openToday, toggleTask } = useActions();
  const family = useFamily();
  const today = useToday();
  const { width, height } = useWindowDimensions();
  const [problem, setProblem] = useState<string>();
  const scroller = useRef<ScrollView>(null);

  const child = childOf(family, childId);
  const theme = palettes[child.theme];
  const day = currentDay(family, childId, today);
  const listed = listedTasks(family, day);
  const isSideBySide = width > height && width >= size.tablet;
  const shouldCelebrate = awaitsCelebration(day);

  const toggle = useCallback(
    (taskId: string) => void toggleTask(taskId, today).then(problemOf).then(setProblem),
    [toggleTask, today],
  );

  useEffect(() => {
    void openToday().then(problemOf).then(setProblem);
  }, [openToday, today]);

  useEffect(() => {
    if (!shouldCelebrate) return;
    // Afterwards the child comes back to the coins, the lit flame and Exit.
    scroller.current?.scrollTo({ y: 0, animated: false });
    navigation.navigate('Celebration', { childId, date: today });
  }, [shouldCelebrate, navigation, childId, today]);

  return (
    <Screen
      wide={isSideBySide}
      problem={problem}
      scrollRef={scroller}
      footer={
        listed.length > 0 && (
          <Progress done={day.ticks.length} total={listed.length} color={theme.solid} />
        )
      }
    >
      <ChecklistHeader child={child} isWide={isSideBySide} />
      {day.state === 'rejected' && (
        <Card>
          <Txt kind="largeBold">Today was not counted.</Txt>
          {day.rejectNote && <Txt kind="large">{`Your parent says: ${day.rejectNote}`}</Txt>}
        </Card>
      )}
      {coinsOf(day).waiting > 0 && (
        <Txt kind="large" color={colour.softInk} centred>
          {COINS_WAIT}
        </Txt>
      )}
      {listed.length === 0 ? (
        <EmptyCard emoji="🎈" text="Nothing to do today — enjoy!" />
      ) : (
        <TaskSections
          listed={listed}
          isLocked={day.state !== 'open'}
          isSideBySide={isSideBySide}
          theme={theme}
          onToggle={toggle}
        />
      )}
    </Screen>
  );
}
