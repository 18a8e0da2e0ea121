import { StyleSheet } from 'react-native';
import { useField, type FormField } from '@/hooks/useForm';
import { Chip } from './Chip';
import { Options } from './Options';

interface ChoiceProps<Value extends string> {
  field: FormField<Value>;
  /** In place of setting the field. */
  onChoose?: (value: Value) => void;
  label: string;
  options: { value: Value; label: string }[];
}

/** One of a few values, as chips that share a line. */
export function Choice<Value extends string>({ field, onChoose, ...props }: ChoiceProps<Value>) {
  const chosen = useField(field);
  return (
    <Options label={props.label} {...chosen}>
      {props.options.map(({ value, label }) => (
        <Chip
          key={value}
          role="radio"
          label={label}
          isOn={value === chosen.value}
          onPress={() => (onChoose ?? chosen.onChange)(value)}
          style={styles.share}
        />
      ))}
    </Options>
  );
}

const styles = StyleSheet.create({
  share: { flexGrow: 1 },
});
