import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChevronRight, type LucideIcon } from '@/components/icons';
import { Fill, Row } from '@/components/Row';
import { Tappable } from '@/components/Tappable';
import { Txt } from '@/components/Txt';
import { colour, radius, raised, space } from '@/theme/tokens';

/** One card of rows with a line between them. */
export function Group({ children }: { children: ReactNode }) {
  if (Children.count(children) === 0) return null;
  return (
    <View style={styles.group}>
      {Children.toArray(children).map((row, index) => (
        <View key={isValidElement(row) ? row.key : index} style={index > 0 && styles.divided}>
          {row}
        </View>
      ))}
    </View>
  );
}

export function GroupRow({ children }: { children: ReactNode }) {
  return <Row style={styles.row}>{children}</Row>;
}

interface ActionRowProps {
  label: string;
  icon: LucideIcon;
  onPress: () => void;
  color?: string;
  /** Shown before the arrow. */
  children?: ReactNode;
}

export function ActionRow(props: ActionRowProps) {
  const { label, icon: Icon, onPress, color, children } = props;
  return (
    <Tappable onPress={onPress}>
      <GroupRow>
        <Icon size={22} color={color ?? colour.accent} />
        <Row gap="xs" wraps style={styles.words}>
          <Txt kind="bold" color={color}>
            {label}
          </Txt>
          {children}
        </Row>
        <ChevronRight size={20} color={colour.outline} />
      </GroupRow>
    </Tappable>
  );
}

interface SwitchRowProps {
  label: string;
  icon: LucideIcon;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, since the platform's own is smaller than a thumb. */
export function SwitchRow({ label, icon: Icon, isOn, onChange }: SwitchRowProps) {
  return (
    <Tappable role="switch" aria-label={label} aria-checked={isOn} onPress={() => onChange(!isOn)}>
      <GroupRow>
        <Icon size={22} color={colour.accent} />
        <Fill>
          <Txt kind="bold">{label}</Txt>
        </Fill>
        <View style={[styles.track, isOn && styles.trackOn]}>
          <View style={styles.thumb} />
        </View>
      </GroupRow>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  group: { ...raised, borderRadius: radius.lg },
  words: { flex: 1, justifyContent: 'space-between' },
  divided: { borderTopWidth: 1, borderTopColor: colour.hairline },
  row: { minHeight: 56, paddingHorizontal: space.lg, paddingVertical: space.md },
  track: { width: 52, padding: 3, borderRadius: radius.full, backgroundColor: colour.outline },
  trackOn: { alignItems: 'flex-end', backgroundColor: colour.accent },
  thumb: { width: 26, height: 26, borderRadius: radius.full, backgroundColor: colour.card },
});
