import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colour, radius, raised, space } from '@/theme/tokens';
import { Tappable, type TappableProps } from './Tappable';
import { Txt } from './Txt';

export function Card({ style, ...props }: ViewProps) {
  return <View {...props} style={[styles.card, style]} />;
}

/** A card that is one control, with its contents in a row. */
export function CardButton({ style, ...props }: TappableProps) {
  return <Tappable {...props} style={[styles.card, styles.row, style]} />;
}

interface EmptyCardProps {
  emoji: string;
  text: string;
}

export function EmptyCard({ emoji, text }: EmptyCardProps) {
  return (
    <Card style={styles.empty}>
      <Txt kind="giantEmoji" aria-hidden>
        {emoji}
      </Txt>
      <Txt kind="large" color={colour.softInk} centred>
        {text}
      </Txt>
    </Card>
  );
}

interface SectionProps {
  title: string;
  children: ReactNode;
}

export function Section({ title, children }: SectionProps) {
  return (
    <View style={styles.section}>
      <Txt kind="heading" role="heading">
        {title}
      </Txt>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...raised, gap: space.md, padding: space.lg, borderRadius: radius.lg },
  row: { flexDirection: 'row', alignItems: 'center' },
  empty: { alignItems: 'center', padding: space.xl },
  section: { gap: space.md, marginTop: space.sm },
});
