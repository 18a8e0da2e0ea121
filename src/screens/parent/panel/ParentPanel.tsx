import { useCallback } from 'react';
import { RoundButton } from '@/components/Button';
import { EmptyCard } from '@/components/EmptyCard';
import { Header } from '@/components/Header';
import { ClipboardCheck, Lock, Settings, TreePalm, UserPlus } from '@/components/icons';
import { Screen } from '@/components/Screen';
import { useActions, useFamily } from '@/hooks/useAppStore';
import type { RouteProps } from '@/navigation/routes';
import { waitingCount } from '@/rules/days/review';
import { childLimitProblem } from '@/rules/family/children';
import { ActionRow, Group } from '@/screens/parent/components/Group';
import { Tag } from '@/screens/parent/components/Tag';
import { useLimit } from '@/screens/parent/components/useLimit';
import { useDecisions } from '@/screens/parent/days/useDecisions';
import { SAVE_ERROR } from '@/store/saving';
import { BackupReminder } from './BackupReminder';
import { ChildCard } from './ChildCard';
import { DateQuestion } from './DateQuestion';

export function ParentPanel({ navigation }: RouteProps<'ParentPanel'>) {
  const { signOut, newId } = useActions();
  const family = useFamily();
  const { ask, dialog, undoBar } = useDecisions();
  const { unlessFull, limitDialog } = useLimit(childLimitProblem(family));
  const waiting = waitingCount(family.children);
  const doCoinsWait = family.children.some(({ coinsWaiting }) => coinsWaiting > 0);
  const openTask = useCallback(
    (childId: string, taskId: string) => navigation.navigate('TaskEditor', { childId, taskId }),
    [navigation],
  );
  const open = useCallback(
    (childId: string) => navigation.navigate('ChildDetail', { childId }),
    [navigation],
  );
  return (
    <Screen
      header={
        <Header title="Parent Panel">
          <RoundButton label="Lock" icon={Lock} onPress={signOut} />
        </Header>
      }
      footer={undoBar}
      // Signing in cancels the wait, so one that is still here could not be saved.
      problem={
        family.household.eraseRequestedAt
          ? `${SAVE_ERROR}\nThe erase wait is not cancelled yet: lock and enter the PIN once more.`
          : undefined
      }
    >
      <DateQuestion />
      {family.children.length === 0 && <EmptyCard emoji="👋" text="Add a child to get started." />}
      {family.children.map((child) => (
        <ChildCard key={child.id} child={child} onOpen={open} onOpenTask={openTask} onAsk={ask} />
      ))}
      <Group>
        <ActionRow
          label="Review"
          icon={ClipboardCheck}
          onPress={() => navigation.navigate('Review')}
        >
          <Tag label={`${waiting} waiting`} tone={doCoinsWait ? 'caution' : 'quiet'} />
        </ActionRow>
        {family.children.length > 0 && (
          <ActionRow
            label="Days off"
            icon={TreePalm}
            onPress={() => navigation.navigate('DaysOff', {})}
          />
        )}
        <ActionRow
          label="Add child"
          icon={UserPlus}
          onPress={unlessFull(() => navigation.navigate('ChildEditor', { childId: newId() }))}
        />
        <ActionRow
          label="Settings"
          icon={Settings}
          onPress={() => navigation.navigate('Settings')}
        />
      </Group>
      <BackupReminder />
      {dialog}
      {limitDialog}
    </Screen>
  );
}
