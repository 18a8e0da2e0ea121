import { StyleSheet } from 'react-native';
import { TextField } from '@/components/Field';
import { Options } from '@/components/Options';
import { Tappable } from '@/components/Tappable';
import { TaskIcon } from '@/components/TaskIcon';
import { Txt } from '@/components/Txt';
import type { FieldBinding } from '@/hooks/useForm';
import { colour, radius, space } from '@/theme/tokens';

export const DEFAULT_ICON = '⭐';

// Android 9 can draw them all but the toothbrush, which needs Android 11.
const ICONS = {
  Star: DEFAULT_ICON,
  Toothbrush: '🪥',
  Teeth: '🦷',
  Bed: '🛏️',
  Clothes: '👕',
  Pyjamas: '👘',
  Socks: '🧦',
  Shoes: '👟',
  Breakfast: '🥣',
  Lunch: '🥪',
  Dishes: '🍽️',
  Fruit: '🍎',
  'School bag': '🎒',
  Reading: '📖',
  Homework: '✏️',
  Music: '🎹',
  Soap: '🧼',
  Shower: '🚿',
  Bath: '🛁',
  Toilet: '🚽',
  Hair: '💇',
  Toys: '🧸',
  Laundry: '🧺',
  Cleaning: '🧹',
  Pet: '🐶',
  Plants: '🌱',
  Sport: '⚽',
  Medicine: '💊',
  Water: '💧',
  Prayer: '🙏',
  Alarm: '⏰',
  Sleep: '😴',
  Bin: '🗑️',
  Kindness: '💛',
};

export function IconPicker({ value, onChange, ...faults }: FieldBinding<string>) {
  return (
    <>
      <Options label="Icon">
        {Object.entries(ICONS).map(([name, icon]) => (
          <Tappable
            key={name}
            role="radio"
            aria-label={name}
            aria-checked={icon === value}
            onPress={() => onChange(icon)}
            style={[styles.option, icon === value && styles.chosen]}
          >
            <TaskIcon icon={icon} side={44} />
            <Txt kind="caption" centred>
              {name}
            </Txt>
          </Tappable>
        ))}
      </Options>
      <TextField
        label="Or any one emoji"
        value={Object.values(ICONS).includes(value) ? '' : value}
        onChange={(typed) => onChange(typed || DEFAULT_ICON)}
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
