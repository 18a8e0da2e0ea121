import { useState } from 'react';
import type { FieldBinding } from '@/hooks/useForm';
import { useLockMessage } from '@/hooks/useLockMessage';
import { PARENT } from '@/rules/access/pins';
import { TextField } from './Field';

/** Asks for the parent PIN in a form, and counts down the lock that it shares with the keypad. */
export function ParentPinField(props: FieldBinding<string> & { label: string }) {
  const lockMessage = useLockMessage(PARENT);
  // A refusal that came with the lock, or during it, is old news by the time that it ends.
  const [spent, setSpent] = useState(props.revealOn);
  if (lockMessage && spent !== props.revealOn) setSpent(props.revealOn);
  const error = spent && spent === props.revealOn ? undefined : props.error;
  return <TextField {...props} input="pin" error={lockMessage ?? error} />;
}
