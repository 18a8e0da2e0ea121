import { use, useEffect, useRef, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useField, type FieldBinding, type FormField } from '@/hooks/useForm';
import { MOST_TYPED_UNITS } from '@/rules/input/text';
import { colour, radius, size, space, textStyles } from '@/theme/tokens';
import { KeyboardRoomContext } from './keyboardRoom';
import { RevealContext } from './ScrollArea';
import { Txt } from './Txt';

interface FieldProps extends Pick<FieldBinding<unknown>, 'error' | 'revealOn'> {
  label: string;
  hint?: string | undefined;
  hasFocus?: boolean;
  children: ReactNode;
}

/** A label above a control, and its error or hint below. */
export function Field({ label, hint, error, revealOn, hasFocus, children }: FieldProps) {
  const frame = useRef<View>(null);
  const reveal = use(RevealContext);
  const room = use(KeyboardRoomContext);
  useAnnouncement(revealOn?.message, revealOn);

  useEffect(() => {
    if (revealOn) reveal(frame.current);
  }, [reveal, revealOn]);

  useEffect(() => {
    if (!hasFocus) return;
    room?.make();
    if (room?.isMade || Keyboard.isVisible()) reveal(frame.current);
    const subscription = Keyboard.addListener('keyboardDidShow', () => reveal(frame.current));
    return () => subscription.remove();
  }, [reveal, room, hasFocus]);

  return (
    <View ref={frame} collapsable={false} style={styles.field}>
      <Txt kind="bold">{label}</Txt>
      {children}
      {(error ?? hint) && (
        <Txt
          kind="small"
          color={error ? colour.danger : colour.softInk}
          role={error ? 'alert' : undefined}
        >
          {error ?? hint}
        </Txt>
      )}
    </View>
  );
}

const INPUTS = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  note: { multiline: true, numberOfLines: 2, textAlignVertical: 'top' },
  number: { inputMode: 'numeric' },
  pin: { inputMode: 'numeric', secureTextEntry: true },
  capitals: { autoCapitalize: 'characters', autoCorrect: false },
} satisfies Record<string, TextInputProps>;

interface TextBoxProps {
  label: string;
  hint?: string | undefined;
  input?: keyof typeof INPUTS;
}

export function TextField({ field, ...props }: TextBoxProps & { field: FormField<string> }) {
  return <TextBox {...props} {...useField(field)} />;
}

export function TextBox({
  value,
  onChange,
  input = 'text',
  ...field
}: TextBoxProps & FieldBinding<string>) {
  const [hasFocus, setHasFocus] = useState(false);
  return (
    <Field {...field} hasFocus={hasFocus}>
      <TextInput
        {...INPUTS[input]}
        aria-label={field.label}
        autoComplete="off"
        maxLength={MOST_TYPED_UNITS}
        value={value}
        onChangeText={onChange}
        onFocus={() => setHasFocus(true)}
        onBlur={() => setHasFocus(false)}
        style={[styles.input, field.error !== undefined && styles.faulty]}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.sm },
  input: {
    fontFamily: textStyles.large.fontFamily,
    fontSize: textStyles.large.fontSize,
    minHeight: size.control,
    padding: space.md,
    borderWidth: 1,
    borderColor: colour.outline,
    borderRadius: radius.sm,
    backgroundColor: colour.card,
    color: colour.ink,
  },
  faulty: { borderColor: colour.danger, backgroundColor: colour.dangerTint },
});
