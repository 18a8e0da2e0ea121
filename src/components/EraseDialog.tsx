import type { EraseAllDraft } from '@/rules/input/inputs';
import type { Outcome } from '@/rules/input/refusal';
import { Button } from './Button';
import { ConfirmDialog } from './ConfirmDialog';
import { EarlierFamilyNotice } from './EarlierFamilyNotice';
import { BLANK_GUARD, EraseGuardFields } from './EraseGuardFields';
import { Download } from './icons';
import { Txt } from './Txt';

interface EraseDialogProps {
  /** Not where the PIN is forgotten, or lost with the data. */
  asksForPin?: boolean;
  onErase: (draft: EraseAllDraft) => Promise<Outcome>;
  onSaveBackup?: () => void;
  onClose: () => void;
}

export function EraseDialog({
  asksForPin = false,
  onErase,
  onSaveBackup,
  onClose,
}: EraseDialogProps) {
  return (
    <ConfirmDialog
      title="Erase all data?"
      confirmLabel="Erase"
      look="destructive"
      fields={BLANK_GUARD}
      onConfirm={onErase}
      onClose={onClose}
    >
      {({ field }) => (
        <>
          <Txt>
            All data will be lost: every child, task, coin and streak, and their spare copy. This
            cannot be undone.
          </Txt>
          <EarlierFamilyNotice />
          {onSaveBackup && (
            <Button
              label="Save a backup first"
              look="secondary"
              icon={Download}
              onPress={onSaveBackup}
            />
          )}
          <EraseGuardFields pin={asksForPin ? field('currentPin') : null} word={field('word')} />
        </>
      )}
    </ConfirmDialog>
  );
}
