import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { TextBox } from '@/components/Field';
import { Options } from '@/components/Options';
import { Tappable } from '@/components/Tappable';
import { TaskIcon } from '@/components/TaskIcon';
import { Txt } from '@/components/Txt';
import { useField, type FormField } from '@/hooks/useForm';
import { colour, radius, space } from '@/theme/tokens';

interface OptionProps {
  name: string;
  icon: string;
  isOn: boolean;
  onChange: (icon: string) => void;
}

const Option = memo(function Option({ name, icon, isOn, onChange }: OptionProps) {
  return (
    <Tappable
      role="radio"
      guards="control"
      aria-label={name}
      aria-checked={isOn}
      onPress={() => onChange(icon)}
      style={[styles.option, isOn && styles.chosen]}
    >
      <TaskIcon icon={icon} side={44} />
      <Txt kind="caption" centred>
        {name}
      </Txt>
    </Tappable>
  );
});

/** `icons` are by name. The first is what an emptied field goes back to. */
export function IconPicker({
  icons,
  field,
}: {
  icons: Record<string, string>;
  field: FormField<string>;
}) {
  const { value, onChange, ...faults } = useField(field);
  const offered = Object.values(icons);
  return (
    <>
      <Options label="Icon">
        {Object.entries(icons).map(([name, icon]) => (
          <Option key={name} name={name} icon={icon} isOn={icon === value} onChange={onChange} />
        ))}
      </Options>
      <TextBox
        label="Or any one emoji"
        value={offered.includes(value) ? '' : value}
        onChange={(typed) => onChange(typed || (offered[0] ?? ''))}
        {...faults}
      />
    </>
  );
}

const styles = StyleSheet.create({
  option: {
    minWidth: 80,
    alignItems: 'center',
    paddingVertical: space.xs,
    borderWidth: 3,
    borderColor: colour.canvas,
    borderRadius: radius.sm,
  },
  chosen: { borderColor: colour.accent, backgroundColor: colour.accentTint },
});
