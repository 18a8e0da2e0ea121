import { useForm } from '@/hooks/useForm';
import { ERASE_WORD, type EraseAllDraft } from '@/rules/inputs';
import type { Outcome } from '@/store/state';
import { Dialog } from './Dialog';
import { TextField } from './Field';
import { ParentPinField } from './ParentPinField';
import { Txt } from './Txt';

interface EraseDialogProps {
  /** Not where the PIN is forgotten, or lost with the data. */
  asksForPin?: boolean;
  onErase: (draft: EraseAllDraft) => Promise<Outcome>;
  onClose: () => void;
}

export function EraseDialog({ asksForPin, onErase, onClose }: EraseDialogProps) {
  const form = useForm({ currentPin: '', word: '' });
  return (
    <Dialog
      title="Erase all data?"
      onClose={onClose}
      problem={form.problem}
      confirm={{
        label: 'Erase',
        look: 'destructive',
        onPress: () => form.submit(() => onErase(form.draft)),
      }}
    >
      <Txt>All data will be lost: every child, task, coin and streak. This cannot be undone.</Txt>
      {asksForPin && <ParentPinField label="Parent PIN" {...form.field('currentPin')} />}
      <TextField label={`Type ${ERASE_WORD} to confirm`} input="capitals" {...form.field('word')} />
    </Dialog>
  );
}
