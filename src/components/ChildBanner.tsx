import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { palettes } from '@/theme/palettes';
import { radius, raised, space } from '@/theme/tokens';
import type { Child } from '@/types/family';
import { Avatar } from './Avatar';
import { Fill, Row } from './Row';
import { CoinTotal } from './Totals';
import { Txt } from './Txt';

interface ChildBannerProps {
  child: Child;
  button: ReactNode;
  /** Shown on the translucent badge. */
  children: ReactNode;
  /** Puts the badge beside the name instead of below it. */
  isWide?: boolean;
}

/** The large card in a child's colour. */
export function ChildBanner({ child, button, children, isWide }: ChildBannerProps) {
  const theme = palettes[child.theme];
  const badge = (
    <View style={[styles.badge, { backgroundColor: theme.badge }, isWide && styles.beside]}>
      {children}
    </View>
  );
  return (
    <View style={[styles.banner, { backgroundColor: theme.solid }]}>
      <Row>
        <Avatar child={child} onTheme diameter={isWide ? 88 : 56} />
        <Fill style={styles.identity}>
          <Txt kind="title" role="heading" color={theme.onSolid}>
            {child.name}
          </Txt>
          <CoinTotal coins={child.coinBalance} color={theme.onSolid} />
        </Fill>
        {isWide && badge}
        <View style={styles.corner}>{button}</View>
      </Row>
      {!isWide && badge}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { ...raised, gap: space.md, padding: space.md, borderRadius: radius.lg },
  identity: { gap: 0 },
  corner: { alignSelf: 'flex-start' },
  badge: { gap: space.sm, padding: space.md, borderRadius: radius.md },
  beside: { flex: 1.2 },
});
