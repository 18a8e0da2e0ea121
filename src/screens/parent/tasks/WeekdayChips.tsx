import { StyleSheet } from 'react-native';
import { Chip } from '@/components/Chip';
import { Field } from '@/components/Field';
import { Row } from '@/components/Row';
import { useField, type FormField } from '@/hooks/useForm';
import { toggled } from '@/screens/parent/components/toggled';
import { shortcutOf, SHORTCUTS, WEEKDAYS } from '@/screens/parent/components/weekdays';
import { space } from '@/theme/tokens';

export function WeekdayChips({ field }: { field: FormField<number[]> }) {
  const { value, onChange, ...faults } = useField(field);
  return (
    <Field label="Days" {...faults}>
      <Row gap="xs" wraps role="radiogroup" aria-label="Shortcuts">
        {SHORTCUTS.map((shortcut) => (
          <Chip
            key={shortcut.label}
            role="radio"
            label={shortcut.label}
            isOn={shortcut === shortcutOf(value)}
            onPress={() => onChange(shortcut.days)}
            style={styles.shortcut}
          />
        ))}
      </Row>
      <Row gap="sm" wraps role="group" aria-label="Days">
        {WEEKDAYS.map(({ day, label }) => (
          <Chip
            key={day}
            role="checkbox"
            label={label}
            isOn={value.includes(day)}
            onPress={() => onChange(toggled(value, day))}
          />
        ))}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  // Three to a line on an ordinary phone.
  shortcut: { flexGrow: 1, paddingHorizontal: space.xs },
});
