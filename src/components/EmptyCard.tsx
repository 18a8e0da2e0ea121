import { StyleSheet } from 'react-native';
import { colour, space } from '@/theme/tokens';
import { Card } from './Card';
import { Txt } from './Txt';

export function EmptyCard({ emoji, text }: { emoji: string; text: string }) {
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

const styles = StyleSheet.create({
  empty: { alignItems: 'center', padding: space.xl },
});
