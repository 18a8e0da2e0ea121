import type { ReactNode } from 'react';
import type { ButtonProps } from '@/components/Button';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { useActions } from '@/hooks/useAppStore';
import { usePreview } from '@/hooks/usePreview';
import type { Change } from '@/rules/family/changes';
import { ChangePreview } from './ChangePreview';

interface ChangeDialogProps {
  title: string;
  confirmLabel: string;
  closeLabel?: string;
  look?: ButtonProps['look'];
  childIds: string[];
  change: Change;
  onDone?: () => void;
  onClose: () => void;
  children: ReactNode;
}

/** Shows what a change will do to streaks and coins, and makes it if the parent agrees. */
export function ChangeDialog({ childIds, change, children, ...dialog }: ChangeDialogProps) {
  const { apply } = useActions();
  const { previews } = usePreview(childIds, change);
  return (
    <ConfirmDialog {...dialog} onConfirm={() => apply(childIds, change)}>
      <ChangePreview previews={previews} />
      {children}
    </ConfirmDialog>
  );
}
