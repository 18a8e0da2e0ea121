import type { ReactNode } from 'react';
import type { FieldBinding } from '@/hooks/useForm';
import { Field } from './Field';
import { Row } from './Row';

interface OptionsProps extends Pick<FieldBinding<unknown>, 'error' | 'revealOn'> {
  label: string;
  role?: 'radiogroup' | 'group';
  children: ReactNode;
}

/** A field whose options wrap onto as many lines as they need. */
export function Options({ label, error, revealOn, role = 'radiogroup', children }: OptionsProps) {
  return (
    <Field label={label} error={error} revealOn={revealOn}>
      <Row gap="sm" wraps role={role} aria-label={label}>
        {children}
      </Row>
    </Field>
  );
}
