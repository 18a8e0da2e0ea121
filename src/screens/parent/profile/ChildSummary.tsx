import { StyleSheet } from 'react-native';
import { Card } from '@/components/Card';
import { ChildBanner } from '@/components/ChildBanner';
import { RoundButton } from '@/components/Button';
import { Coins, Flame, Pencil, Trophy, type LucideIcon } from '@/components/icons';
import { DATE } from '@/components/labels';
import { Row } from '@/components/Row';
import { StreakTotal } from '@/components/Totals';
import { Txt } from '@/components/Txt';
import { useStreak } from '@/hooks/useAppStore';
import { formatDate } from '@/rules/dates';
import { palettes } from '@/theme/palettes';
import { colour, radius, space } from '@/theme/tokens';
import type { Child } from '@/types/family';

interface StatTileProps {
  icon: LucideIcon;
  label: string;
  value: number;
}

function StatTile({ icon: Icon, label, value }: StatTileProps) {
  return (
    <Card accessible role="img" aria-label={`${label}: ${value}`} style={styles.tile}>
      <Icon size={20} color={colour.accent} />
      <Txt kind="heading">{value}</Txt>
      <Txt kind="small" color={colour.softInk} centred>
        {label}
      </Txt>
    </Card>
  );
}

interface ChildSummaryProps {
  child: Child;
  onEdit: () => void;
}

export function ChildSummary({ child, onEdit }: ChildSummaryProps) {
  const streak = useStreak(child.id);
  const { began, previousEnd } = streak;
  const color = palettes[child.theme].onSolid;
  return (
    <>
      <ChildBanner
        child={child}
        button={<RoundButton label="Edit profile" icon={Pencil} onPress={onEdit} />}
      >
        <StreakTotal streak={streak} color={color} />
        <Txt color={color}>
          {began ? `Began on ${formatDate(began, DATE.withYear)}.` : 'No streak is running.'}
        </Txt>
        {previousEnd && (
          <Txt color={color}>
            {`The previous run ended on ${formatDate(previousEnd.date, DATE.withYear)}, which was ${previousEnd.verdict}.`}
          </Txt>
        )}
      </ChildBanner>
      <Row gap="sm" wraps style={styles.tiles}>
        <StatTile icon={Flame} label="Streak" value={streak.current} />
        <StatTile icon={Trophy} label="Best" value={streak.best} />
        <StatTile icon={Coins} label="Per day" value={child.coinsPerDay} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { alignItems: 'stretch' },
  tile: {
    flexGrow: 1,
    minWidth: 88,
    alignItems: 'center',
    gap: space.xs / 2,
    padding: space.md,
    borderRadius: radius.md,
  },
});
