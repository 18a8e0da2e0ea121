import { StyleSheet } from 'react-native';
import { useField, type Form } from '@/hooks/useForm';
import { DEFAULT_COINS_PER_DAY, type ChildDraft } from '@/rules/input/inputs';
import { palettes } from '@/theme/palettes';
import { colour, radius } from '@/theme/tokens';
import { CHILD_COLOURS } from '@/types/family';
import { TextField } from './Field';
import { Check } from './icons';
import { Options } from './Options';
import { Tappable } from './Tappable';

export const BLANK_PROFILE: ChildDraft = {
  name: '',
  colour: '',
  pin: '',
  coinsPerDay: String(DEFAULT_COINS_PER_DAY),
};

interface ProfileFieldsProps {
  form: Form<ChildDraft>;
  hasPin?: boolean;
}

/** Name, colour and PIN, as both Onboarding and the Child Editor ask for them. */
export function ProfileFields({ form, hasPin }: ProfileFieldsProps) {
  const chosen = useField(form.field('colour'));
  return (
    <>
      <TextField label="Name" input="name" field={form.field('name')} />
      <Options label="Colour" {...chosen}>
        {CHILD_COLOURS.map((name) => {
          const { label, solid, onSolid } = palettes[name];
          const isOn = name === chosen.value;
          return (
            <Tappable
              key={name}
              role="radio"
              aria-label={label}
              aria-checked={isOn}
              onPress={() => chosen.onChange(name)}
              style={[styles.swatch, { backgroundColor: solid }, isOn && styles.chosen]}
            >
              {isOn && <Check size={24} strokeWidth={3} color={onSolid} />}
            </Tappable>
          );
        })}
      </Options>
      <TextField
        label="PIN"
        input="pin"
        hint={hasPin ? 'Leave blank to keep the current PIN' : '4 digits, for this child only'}
        field={form.field('pin')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // Four to a line at any width.
  swatch: {
    flexBasis: '20%',
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  chosen: { borderWidth: 3, borderColor: colour.ink },
});
