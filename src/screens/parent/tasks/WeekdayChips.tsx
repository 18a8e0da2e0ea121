import { Chip, Options } from '@/components/Chip';
import type { FieldBinding } from '@/hooks/useForm';
import { WEEKDAYS } from './weekdays';

export function WeekdayChips({ value, onChange, ...field }: FieldBinding<number[]>) {
  return (
    <Options label="Days" role="group" {...field}>
      {WEEKDAYS.map(({ day, label }) => {
        const isOn = value.includes(day);
        return (
          <Chip
            key={day}
            role="checkbox"
            label={label}
            isOn={isOn}
            onPress={() =>
              onChange(isOn ? value.filter((other) => other !== day) : [...value, day])
            }
          />
        );
      })}
    </Options>
  );
}
