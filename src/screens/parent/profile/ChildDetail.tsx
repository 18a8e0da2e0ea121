import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, RoundButton } from '@/components/Button';
import { Header } from '@/components/Header';
import { CalendarDays, Coins, Pencil, Trash, TreePalm } from '@/components/icons';
import { Screen } from '@/components/Screen';
import { useFamily } from '@/hooks/useAppStore';
import { useHasPainted } from '@/hooks/useAfterPaint';
import { useLayout } from '@/hooks/useLayout';
import type { RouteProps } from '@/navigation/routes';
import { findChild } from '@/rules/family/children';
import { ActionRow, Group } from '@/screens/parent/components/Group';
import { RecentDays } from '@/screens/parent/days/RecentDays';
import { TaskList } from '@/screens/parent/tasks/TaskList';
import { space } from '@/theme/tokens';
import type { DateKey } from '@/types/family';
import { ChildSummary } from './ChildSummary';
import { DeleteChildDialog } from './DeleteChildDialog';
import { TodayCard } from './TodayCard';

export function ChildDetail({ navigation, route }: RouteProps<'ChildDetail'>) {
  const { childId } = route.params;
  const child = findChild(useFamily(), childId);
  const { hasTwoColumns } = useLayout();
  const hasPainted = useHasPainted();
  const [isDeleting, setIsDeleting] = useState(false);
  // The screen outlives a deleted child while it slides away.
  if (!child) return null;

  const open = (name: 'ChildEditor' | 'CoinAdjust' | 'History' | 'DaysOff') => () =>
    navigation.navigate(name, { childId });
  const openDay = (date: DateKey) => navigation.navigate('Day', { childId, date });
  const tasks = (
    <TaskList
      child={child}
      onEdit={(taskId) => navigation.navigate('TaskEditor', { childId, taskId })}
      onAddFrom={(source) => navigation.navigate('AddTasks', { childId, source })}
    />
  );
  // A new child's first need is tasks.
  const areTasksFirst = child.tasks.length === 0 && !hasTwoColumns;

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
          {areTasksFirst ? tasks : <TodayCard child={child} onOpen={openDay} />}
          <ChildSummary child={child} />
          <Group>
            <ActionRow label="Adjust coins" icon={Coins} onPress={open('CoinAdjust')} />
            <ActionRow label="History" icon={CalendarDays} onPress={open('History')} />
            <ActionRow label="Days off" icon={TreePalm} onPress={open('DaysOff')} />
          </Group>
        </View>
        <View style={[styles.column, hasTwoColumns && styles.half]}>
          {hasPainted && (
            <>
              {!areTasksFirst && tasks}
              <RecentDays child={child} onOpen={openDay} />
              <Button
                label="Delete child"
                look="warning"
                icon={Trash}
                onPress={() => setIsDeleting(true)}
              />
            </>
          )}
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
});
