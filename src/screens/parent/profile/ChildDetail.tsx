import { useState } from 'react';
import { Button } from '@/components/Button';
import { Coins, Trash } from '@/components/icons';
import { Header, Screen } from '@/components/Screen';
import { useFamily } from '@/hooks/useAppStore';
import type { RouteProps } from '@/navigation/routes';
import { findChild } from '@/rules/lookup';
import { ChildSummary } from './ChildSummary';
import { DeleteChildDialog } from './DeleteChildDialog';
import { RecentDays } from '@/screens/parent/days/RecentDays';
import { TaskList } from '@/screens/parent/tasks/TaskList';

export function ChildDetail({ navigation, route }: RouteProps<'ChildDetail'>) {
  const { childId } = route.params;
  const child = findChild(useFamily(), childId);
  const [isDeleting, setIsDeleting] = useState(false);
  // The screen outlives a deleted child while it slides away.
  if (!child) return null;
  return (
    <Screen header={<Header title="Child details" onBack={navigation.goBack} />}>
      <ChildSummary child={child} onEdit={() => navigation.navigate('ChildEditor', { childId })} />
      <Button
        label="Adjust coins"
        look="secondary"
        icon={Coins}
        onPress={() => navigation.navigate('CoinAdjust', { childId })}
      />
      <TaskList
        childId={childId}
        onOpen={(taskId) => navigation.navigate('TaskEditor', { childId, taskId })}
      />
      <RecentDays childId={childId} />
      <Button
        label="Delete child"
        look="warning"
        icon={Trash}
        onPress={() => setIsDeleting(true)}
      />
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
