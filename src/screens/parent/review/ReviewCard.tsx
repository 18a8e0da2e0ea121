import { memo } from 'react';
import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { ChevronRight } from '@/components/icons';
import { DATE } from '@/components/labels';
import { Notice } from '@/components/Notice';
import { Fill, Row } from '@/components/Row';
import { Tappable } from '@/components/Tappable';
import { Txt } from '@/components/Txt';
import { useChild, useToday } from '@/hooks/useAppStore';
import { usePreview } from '@/hooks/usePreview';
import { formatDate } from '@/rules/calendar/dates';
import { coinsOwed } from '@/rules/coins/coins';
import { dayOf, tasksOf } from '@/rules/days/day';
import { allows } from '@/rules/days/dayEvents';
import { suspicionOf } from '@/rules/days/review';
import { CardName } from '@/screens/parent/components/CardName';
import { DayTasks } from '@/screens/parent/days/DayTasks';
import { dayCoinsText, SUSPICIONS } from '@/screens/parent/days/dayWords';
import { DecisionButtons } from '@/screens/parent/days/DecisionButtons';
import type { AskedDecision } from '@/screens/parent/days/DecisionDialog';
import { colour } from '@/theme/tokens';
import type { DayRef } from '@/types/family';

const OFFERED = ['reject', 'sendBack', 'verify'] as const;

interface ReviewCardProps extends DayRef {
  onDecide: (asked: AskedDecision) => void;
  onOpen: (day: DayRef) => void;
}

export const ReviewCard = memo(function ReviewCard(props: ReviewCardProps) {
  const { childId, date, onDecide, onOpen } = props;
  const child = useChild(childId);
  const today = useToday();
  const day = dayOf(child, date, today);
  const suspicion = suspicionOf(day, today);
  const dateText = formatDate(date, DATE.withYear);
  const pays = coinsOwed(child, day.record) > 0;
  const [payment] = usePreview(
    [childId],
    pays ? { kind: 'decide', date, decision: { type: 'verify' } } : null,
  ).previews;
  return (
    <Card>
      <Tappable
        aria-label={`Open ${child.name}, ${dateText}`}
        onPress={() => onOpen({ childId, date })}
      >
        <Row>
          <Avatar child={child} diameter={44} />
          <Fill>
            <CardName name={child.name} />
            <Txt kind="small" color={colour.softInk}>
              {`${dateText} · ${dayCoinsText(child, day)}${pays ? '' : ' paid'}`}
            </Txt>
          </Fill>
          <ChevronRight size={20} color={colour.outline} />
        </Row>
      </Tappable>
      {suspicion && <Notice text={SUSPICIONS[suspicion]} />}
      <DayTasks tasks={tasksOf(day)} />
      {payment && (
        <Txt kind="bold">
          {`Verify pays: coins ${payment.before.coinBalance} → ${payment.after.coinBalance}`}
        </Txt>
      )}
      <DecisionButtons
        types={OFFERED.filter((type) => allows(day, type))}
        subject={`${child.name}, ${dateText}`}
        onPress={(type) => onDecide({ childId, date, type })}
      />
    </Card>
  );
});
