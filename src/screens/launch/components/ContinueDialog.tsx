import { Dialog } from '@/components/Dialog';
import { ParentPinField } from '@/components/ParentPinField';
import { Txt } from '@/components/Txt';
import { useActions } from '@/hooks/useAppStore';
import { useForm } from '@/hooks/useForm';

export function ContinueDialog({ onClose }: { onClose: () => void }) {
  const { continueWithoutLostPages } = useActions();
  const form = useForm({ currentPin: '' });
  return (
    <Dialog
      title="Continue without it?"
      onClose={onClose}
      problem={form.problem}
      confirm={{
        label: 'Continue',
        onPress: () => form.submit(() => continueWithoutLostPages(form.draft)),
      }}
    >
      <Txt>
        Those days become rest days, so they add nothing to a streak and do not end one. Coins,
        tasks and all other history are kept.
      </Txt>
      <ParentPinField label="Parent PIN" {...form.field('currentPin')} />
    </Dialog>
  );
}
