import { StyleSheet } from 'react-native';
import type { FieldBinding } from '@/hooks/useForm';
import { Chip } from './Chip';
import { Options } from './Options';

interface ChoiceProps<Value extends string> extends FieldBinding<Value> {
  label: string;
  options: { value: Value; label: string }[];
}

/** One of a few values, as chips that share a line. */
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
  share: { flexGrow: 1, flexBasis: 130 },
});
