import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, RoundButton } from '@/components/Button';
import { Header } from '@/components/Header';
import { CalendarDays, Coins, Gift, Pencil, Trash, TreePalm } from '@/components/icons';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { useFromFamily, useToday } from '@/hooks/useAppStore';
import { useLayout } from '@/hooks/useLayout';
import type { RouteProps, Routes } from '@/navigation/routes';
import { findChild } from '@/rules/family/children';
import { Group } from '@/screens/parent/components/Group';
import { DayRow, RecentDays } from '@/screens/parent/days/RecentDays';
import { TaskList } from '@/screens/parent/tasks/TaskList';
import { space } from '@/theme/tokens';
import type { DateKey } from '@/types/family';
import { ChildSummary } from './ChildSummary';
import { DeleteChildDialog } from './DeleteChildDialog';

const LINKS = [
  { screen: 'CoinAdjust', label: 'Adjust coins', icon: Coins },
  { screen: 'History', label: 'History', icon: CalendarDays },
  { screen: 'GoalEditor', label: 'Savings goal', icon: Gift },
  { screen: 'DaysOff', label: 'Days off', icon: TreePalm },
] as const;

export function ChildDetail({ navigation, route }: RouteProps<'ChildDetail'>) {
  const { childId } = route.params;
  const child = useFromFamily((family) => {
    const found = findChild(family, childId);
    return found && { id: childId, name: found.name, hasTasks: found.tasks.length > 0 };
  });
  const openDay = useCallback(
    (date: DateKey) => navigation.navigate('Day', { childId, date }),
    [navigation, childId],
  );
  const editTask = useCallback(
    (taskId: string) => navigation.navigate('TaskEditor', { childId, taskId }),
    [navigation, childId],
  );
  const addTasks = useCallback(
    (source: Routes['AddTasks']['source']) => navigation.navigate('AddTasks', { childId, source }),
    [navigation, childId],
  );
  const today = useToday();
  const { hasTwoColumns } = useLayout();
  const [isDeleting, setIsDeleting] = useState(false);
  // The screen outlives a deleted child while it slides away.
  if (!child) return null;

  const open = (name: 'ChildEditor' | (typeof LINKS)[number]['screen']) => () =>
    navigation.navigate(name, { childId });
  const tasks = <TaskList childId={childId} onEdit={editTask} onAddFrom={addTasks} />;
  // A new child's first need is tasks.
  const areTasksFirst = !child.hasTasks && !hasTwoColumns;

  return (
    <Screen
      wide={hasTwoColumns}
      header={
        <Header overline="Child details" title={child.name} onBack={navigation.goBack}>
          <RoundButton label="Edit profile" icon={Pencil} onPress={open('ChildEditor')} />
        </Header>
      }
    >
      <View style={[styles.column, hasTwoColumns && styles.columns]}>
        <View style={[styles.column, hasTwoColumns && styles.half]}>
          {areTasksFirst ? (
            tasks
          ) : (
            <Group>
              <DayRow childId={childId} date={today} title="Today" onOpen={openDay} />
            </Group>
          )}
          <ChildSummary childId={childId} />
          <Row gap="sm" wraps>
            {LINKS.map(({ screen, ...link }) => (
              <Button
                key={screen}
                {...link}
                isCompact
                look="secondary"
                onPress={open(screen)}
                style={styles.link}
              />
            ))}
          </Row>
        </View>
        <View style={[styles.column, hasTwoColumns && styles.half]}>
          {!areTasksFirst && tasks}
          <RecentDays childId={childId} onOpen={openDay} />
          <Button
            label="Delete child"
            look="warning"
            icon={Trash}
            onPress={() => setIsDeleting(true)}
          />
        </View>
      </View>
      {isDeleting && (
        <DeleteChildDialog
          child={child}
          onDeleted={navigation.goBack}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { gap: space.lg },
  columns: { flexDirection: 'row', alignItems: 'flex-start', gap: space.xl },
  half: { flex: 1 },
  // Two to a line, so that the tasks begin in view.
  link: { minWidth: '40%' },
});
