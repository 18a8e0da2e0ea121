import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { FittedName } from '@/components/FittedName';
import { LogOut } from '@/components/icons';
import { Row } from '@/components/Row';
import { CoinTotal } from '@/components/Totals';
import { useActions } from '@/hooks/useAppStore';
import { useLayout } from '@/hooks/useLayout';
import { palettes } from '@/theme/palettes';
import { radius, raised, space } from '@/theme/tokens';
import type { Child } from '@/types/family';

const AVATAR = 48;
const ROOM_FOR_AVATAR = 380;
// The screen's margins, the bar's padding, and Exit with its gap.
const TAKEN = 2 * space.lg + 2 * space.md + 108;

type ChecklistHeaderProps = Pick<Child, 'name' | 'colour'> & { coins: number };

/** Stays in view above the list. */
export const ChecklistHeader = memo(function ChecklistHeader(props: ChecklistHeaderProps) {
  const { signOut } = useActions();
  const { width, isTablet } = useLayout();
  const { solid, onSolid } = palettes[props.colour];
  const hasAvatar = width >= ROOM_FOR_AVATAR;
  const room = width - TAKEN - (hasAvatar ? AVATAR + space.sm : 0);
  return (
    <Row gap="sm" style={[styles.bar, { backgroundColor: solid }]}>
      {hasAvatar && <Avatar child={props} isOnSolid diameter={AVATAR} />}
      <View style={styles.identity}>
        <FittedName
          name={props.name}
          room={room}
          largest={isTablet ? 32 : 24}
          color={onSolid}
          role="heading"
        />
        <CoinTotal coins={props.coins} color={onSolid} />
      </View>
      <Button label="Exit" look="plain" icon={LogOut} onPress={signOut} />
    </Row>
  );
});

const styles = StyleSheet.create({
  bar: {
    ...raised,
    // The list's own padding follows, and five tasks must fit below.
    marginBottom: -space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.lg,
  },
  identity: { flex: 1 },
});
