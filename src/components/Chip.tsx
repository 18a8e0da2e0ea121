import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { FieldBinding } from '@/hooks/useForm';
import { colour, radius, space } from '@/theme/tokens';
import { Field } from './Field';
import { Check } from './icons';
import { Row } from './Row';
import { Tappable, type TappableProps } from './Tappable';
import { Txt } from './Txt';

interface ChipProps extends TappableProps {
  label: string;
  isOn: boolean;
}

export function Chip({ label, isOn, style, ...props }: ChipProps) {
  return (
    <Tappable {...props} aria-checked={isOn} style={[styles.chip, isOn && styles.on, style]}>
      {isOn && <Check size={16} strokeWidth={3} color={colour.accent} />}
      <Txt kind="bold" color={isOn ? colour.accent : colour.softInk}>
        {label}
      </Txt>
    </Tappable>
  );
}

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

interface ChoiceProps<Value extends string> extends FieldBinding<Value> {
  label: string;
  options: { value: Value; label: string }[];
}

export function Choice<Value extends string>(props: ChoiceProps<Value>) {
  return (
    <Options {...props}>
      {props.options.map(({ value, label }) => (
        <Chip
          key={value}
          role="radio"
          label={label}
          isOn={value === props.value}
          onPress={() => props.onChange(value)}
          style={styles.share}
        />
      ))}
    </Options>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    // Room for the tick, so that chips keep their places when one is tapped.
    minWidth: 80,
    paddingHorizontal: space.sm,
    borderWidth: 2,
    borderColor: colour.hairline,
    borderRadius: radius.sm,
    backgroundColor: colour.card,
  },
  on: { borderColor: colour.accent, backgroundColor: colour.accentTint },
  share: { flexGrow: 1, flexBasis: 130 },
});
