import { useState } from 'react';
import { useField, type FormField } from '@/hooks/useForm';
import { useLockMessage } from '@/hooks/useLockMessage';
import { PARENT } from '@/rules/access/pins';
import { TextBox } from './Field';

/** Asks for the parent PIN in a form, and counts down the lock that it shares with the keypad. */
export function ParentPinField({ field, label }: { field: FormField<string>; label: string }) {
  const binding = useField(field);
  const lockMessage = useLockMessage(PARENT);
  // A refusal that came with the lock, or during it, is old news by the time that it ends.
  const [spent, setSpent] = useState(binding.revealOn);
  if (lockMessage && spent !== binding.revealOn) setSpent(binding.revealOn);
  const error = spent && spent === binding.revealOn ? undefined : binding.error;
  return <TextBox {...binding} label={label} input="pin" error={lockMessage ?? error} />;
}
