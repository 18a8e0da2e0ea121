import { Button, RoundButton } from '@/components/Button';
import { EmptyCard } from '@/components/Card';
import { ClipboardCheck, Lock, Settings, UserPlus } from '@/components/icons';
import { Header, Screen } from '@/components/Screen';
import { useActions, useFamily, useToday } from '@/hooks/useAppStore';
import type { RouteProps } from '@/navigation/routes';
import { waitingDays } from '@/rules/review';
import { SAVE_ERROR } from '@/store/state';
import { ChildCard } from './ChildCard';
import { ActionRow, Group } from '@/screens/parent/components/Group';
import { Tag } from '@/screens/parent/components/Tag';

export function ParentPanel({ navigation }: RouteProps<'ParentPanel'>) {
  const { signOut, newId } = useActions();
  const family = useFamily();
  const today = useToday();
  const { requireVerification, eraseRequestedAt } = family.household;
  const waiting = requireVerification ? waitingDays(family, today).length : 0;
  return (
    <Screen
      header={
        <Header title="Parent Panel">
          <RoundButton label="Lock" icon={Lock} onPress={signOut} />
        </Header>
      }
      // Signing in cancels the wait, so one that is still here could not be saved.
      problem={
        eraseRequestedAt
          ? `${SAVE_ERROR}. The erase wait is not cancelled yet: lock and enter the PIN once more.`
          : undefined
      }
    >
      {family.children.length === 0 && <EmptyCard emoji="👋" text="Add a child to get started." />}
      {family.children.map((child) => (
        <ChildCard
          key={child.id}
          child={child}
          onPress={() => navigation.navigate('ChildDetail', { childId: child.id })}
        />
      ))}
      <Button
        label="Add child"
        icon={UserPlus}
        onPress={() => navigation.navigate('ChildEditor', { childId: newId() })}
      />
      <Group>
        <ActionRow
          label="Review"
          icon={ClipboardCheck}
          onPress={() => navigation.navigate('Review')}
        >
          {waiting > 0 && <Tag label={`${waiting} waiting`} tone="caution" />}
        </ActionRow>
        <ActionRow
          label="Settings"
          icon={Settings}
          onPress={() => navigation.navigate('Settings')}
        />
      </Group>
    </Screen>
  );
}
