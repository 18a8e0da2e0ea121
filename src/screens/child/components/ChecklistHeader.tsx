import { memo } from 'react';
import { RoundButton } from '@/components/Button';
import { ChildBanner } from '@/components/ChildBanner';
import { LogOut } from '@/components/icons';
import { useActions } from '@/hooks/useAppStore';
import { palettes } from '@/theme/palettes';
import type { Child } from '@/types/family';
import { StreakPanel } from './StreakPanel';

interface ChecklistHeaderProps {
  child: Child;
  isWide: boolean;
}

export const ChecklistHeader = memo(function ChecklistHeader(props: ChecklistHeaderProps) {
  const { signOut } = useActions();
  return (
    <ChildBanner {...props} button={<RoundButton label="Exit" icon={LogOut} onPress={signOut} />}>
      <StreakPanel childId={props.child.id} color={palettes[props.child.theme].onSolid} />
    </ChildBanner>
  );
});
