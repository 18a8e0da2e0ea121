import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { DATE } from '@/components/labels';
import { Notice } from '@/components/Notice';
import { Fill, Row } from '@/components/Row';
import { coinsText } from '@/components/Totals';
import { Txt } from '@/components/Txt';
import { formatDate } from '@/rules/dates';
import { listedTasks } from '@/rules/days';
import { findDay } from '@/rules/history';
import { childOf } from '@/rules/lookup';
import type { DayRef, Suspicion, WaitingDay } from '@/rules/review';
import { colour, space } from '@/theme/tokens';
import type { Family } from '@/types/family';

const SUSPICIONS: Record<Suspicion, string> = {
  future: "Dated after today. Check the device's clock.",
  outOfOrder: "Completed after a later date. Check the device's clock.",
};

interface ReviewCardProps {
  family: Family;
  waiting: WaitingDay;
  canVerify: boolean;
  onVerify: (ref: DayRef) => void;
  onReject: (ref: DayRef) => void;
}

export const ReviewCard = memo(function ReviewCard(props: ReviewCardProps) {
  const { family, waiting, canVerify, onVerify, onReject } = props;
  const child = childOf(family, waiting.childId);
  const day = findDay(family, waiting.childId, waiting.date);
  if (!day) return null;
  const date = formatDate(day.date, DATE.withYear);
  return (
    <Card>
      <Row>
        <Avatar child={child} diameter={44} />
        <Fill>
          <Txt kind="largeBold">{child.name}</Txt>
          <Txt kind="small" color={colour.softInk}>
            {`${date} · ${coinsText(day.reward)} ${day.paid ? 'paid' : 'to pay'}`}
          </Txt>
        </Fill>
      </Row>
      {waiting.suspicion && <Notice text={SUSPICIONS[waiting.suspicion]} />}
      <View style={styles.ticks}>
        {listedTasks(family, day).map(({ task, tickedAt }) => (
          <Row key={task.id}>
            <Txt style={styles.task}>{`${task.icon} ${task.title}`}</Txt>
            <Txt kind="small" color={colour.softInk}>
              {tickedAt && formatDate(tickedAt, DATE.time)}
            </Txt>
          </Row>
        ))}
      </View>
      <Row gap="sm" wraps>
        <Button
          label="Reject"
          aria-label={`Reject ${child.name}, ${date}`}
          look="warning"
          onPress={() => onReject(waiting)}
          style={styles.button}
        />
        <Button
          label="Verify"
          aria-label={`Verify ${child.name}, ${date}`}
          look="confirming"
          disabled={!canVerify}
          onPress={() => onVerify(waiting)}
          style={styles.button}
        />
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  ticks: { gap: space.xs },
  task: { flex: 1 },
  button: { flexGrow: 1 },
});
