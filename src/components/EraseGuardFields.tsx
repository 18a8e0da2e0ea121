import type { FormField } from '@/hooks/useForm';
import { ERASE_WORD } from '@/rules/input/inputs';
import { TextField } from './Field';
import { ParentPinField } from './ParentPinField';

export const BLANK_GUARD = { currentPin: '', word: '' };

interface EraseGuardFieldsProps {
  pin: FormField<string> | null;
  word: FormField<string>;
}

/** What is asked before this device's data is dropped, by erasing or by restoring over it. */
export function EraseGuardFields({ pin, word }: EraseGuardFieldsProps) {
  return (
    <>
      {pin && <ParentPinField label="Parent PIN" field={pin} />}
      <TextField label={`Type ${ERASE_WORD} to confirm`} input="capitals" field={word} />
    </>
  );
}
