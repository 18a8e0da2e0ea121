import { StyleSheet } from 'react-native';
import { Options } from '@/components/Chip';
import { Tappable } from '@/components/Tappable';
import { Txt } from '@/components/Txt';
import type { FieldBinding } from '@/hooks/useForm';
import { colour, radius } from '@/theme/tokens';

export const DEFAULT_ICON = '⭐';

// Nothing newer than Unicode 11, which Android 9 can draw.
const ICONS = {
  Star: DEFAULT_ICON,
  Teeth: '🦷',
  Bed: '🛏️',
  Clothes: '👕',
  Shoes: '👟',
  Breakfast: '🥣',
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

export function IconPicker(field: FieldBinding<string>) {
  return (
    <Options label="Icon" {...field}>
      {Object.entries(ICONS).map(([name, icon]) => (
        <Tappable
          key={name}
          role="radio"
          aria-label={name}
          aria-checked={icon === field.value}
          onPress={() => field.onChange(icon)}
          style={[styles.option, icon === field.value && styles.chosen]}
        >
          <Txt kind="emoji" allowFontScaling={false} style={styles.emoji}>
            {icon}
          </Txt>
        </Tappable>
      ))}
    </Options>
  );
}

const styles = StyleSheet.create({
  option: {
    width: 51,
    height: 51,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm,
    backgroundColor: colour.card,
  },
  chosen: { borderWidth: 3, borderColor: colour.accent, backgroundColor: colour.accentTint },
  emoji: { fontSize: 28 },
});
