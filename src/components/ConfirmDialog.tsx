import type { ReactNode } from 'react';
import { useForm, useIsBusy, useProblem, type Form } from '@/hooks/useForm';
import type { Outcome } from '@/rules/input/refusal';
import type { ButtonProps } from './Button';
import { Dialog } from './Dialog';

interface ConfirmDialogProps<Draft extends object> {
  title: string;
  confirmLabel: string;
  closeLabel?: string;
  look?: ButtonProps['look'];
  /** The starting values, for a dialog that has fields. */
  fields?: Draft;
  onConfirm: (draft: Draft) => Promise<Outcome>;
  /** After a success, in place of `onClose`. */
  onDone?: () => void;
  onClose: () => void;
  children: ReactNode | ((form: Form<Draft>) => ReactNode);
}

/** Asks, runs one action, and stays open with the reason if that fails. */
export function ConfirmDialog<Draft extends object>(props: ConfirmDialogProps<Draft>) {
  const { title, confirmLabel, closeLabel, look, fields, onConfirm, onDone, onClose, children } =
    props;
  const form = useForm(fields ?? ({} as Draft));
  const [isBusy, problem] = [useIsBusy(form), useProblem(form)];
  return (
    <Dialog
      title={title}
      closeLabel={closeLabel}
      onClose={onClose}
      problem={problem}
      hasFields={fields !== undefined}
      confirm={{
        label: confirmLabel,
        look,
        disabled: isBusy,
        onPress: () => form.submit(onConfirm, onDone ?? onClose),
      }}
    >
      {typeof children === 'function' ? children(form) : children}
    </Dialog>
  );
}
