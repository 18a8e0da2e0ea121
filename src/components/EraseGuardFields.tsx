import type { FieldBinding } from '@/hooks/useForm';
import { ERASE_WORD } from '@/rules/input/inputs';
import { TextField } from './Field';
import { ParentPinField } from './ParentPinField';

export const BLANK_GUARD = { currentPin: '', word: '' };

interface EraseGuardFieldsProps {
  pin: FieldBinding<string> | null;
  word: FieldBinding<string>;
}

/** What is asked before this device's data is dropped, by erasing or by restoring over it. */
export function EraseGuardFields({ pin, word }: EraseGuardFieldsProps) {
  return (
    <>
      {pin && <ParentPinField label="Parent PIN" {...pin} />}
      <TextField label={`Type ${ERASE_WORD} to confirm`} input="capitals" {...word} />
    </>
  );
}
