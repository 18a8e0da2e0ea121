import { Avatar } from '@/components/Avatar';
import { CardButton } from '@/components/Card';
import { ChevronRight } from '@/components/icons';
import { Fill, Row } from '@/components/Row';
import { coinsText, CoinTotal, streakText, StreakTotal } from '@/components/Totals';
import { Txt } from '@/components/Txt';
import { useFamily, useStreak, useToday } from '@/hooks/useAppStore';
import { currentDay, statusOf, type DayStatus } from '@/rules/days';
import { colour } from '@/theme/tokens';
import type { Child } from '@/types/family';
import { FINISHED_TAGS, Tag, type TagProps } from '@/screens/parent/components/Tag';

const STATUSES: Record<DayStatus, TagProps> = {
  nothingScheduled: { label: 'Nothing scheduled', tone: 'quiet' },
  notStarted: { label: 'Not started', tone: 'quiet' },
  inProgress: { label: 'In progress', tone: 'accent' },
  ...FINISHED_TAGS,
};

interface ChildCardProps {
  child: Child;
  onPress: () => void;
}

export function ChildCard({ child, onPress }: ChildCardProps) {
  const streak = useStreak(child.id);
  const status = STATUSES[statusOf(currentDay(useFamily(), child.id, useToday()))];
  const spoken = [child.name, status.label, coinsText(child.coinBalance), streakText(streak)];
  return (
    <CardButton aria-label={spoken.join(', ')} onPress={onPress}>
      <Avatar child={child} />
      <Fill>
        <Row gap="sm" wraps>
          <Txt kind="largeBold">{child.name}</Txt>
          <Tag {...status} />
        </Row>
        <Row gap="sm" wraps>
          <CoinTotal coins={child.coinBalance} color={colour.softInk} kind="body" />
          <StreakTotal streak={streak} color={colour.softInk} kind="body" />
        </Row>
      </Fill>
      <ChevronRight size={20} color={colour.outline} />
    </CardButton>
  );
}
