import type { FieldBinding } from '@/hooks/useForm';
import { useLockMessage } from '@/hooks/useLockMessage';
import { PARENT } from '@/rules/pins';
import { TextField } from './Field';

/** Asks for the parent PIN in a form, and counts down the lock that it shares with the keypad. */
export function ParentPinField(props: FieldBinding<string> & { label: string }) {
  const lockMessage = useLockMessage(PARENT);
  return <TextField {...props} input="pin" error={lockMessage ?? props.error} />;
}
