import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ChevronRight, Pencil, TreePalm } from '@/components/icons';
import { coinsText, slotProgressText, waitingText } from '@/components/labels';
import { Fill, Row } from '@/components/Row';
import { SlotBar } from '@/components/SlotBar';
import { Tappable } from '@/components/Tappable';
import { TaskIcon } from '@/components/TaskIcon';
import { CoinTotal, streakText, StreakTotal } from '@/components/Totals';
import { Txt } from '@/components/Txt';
import { useStreak, useToday } from '@/hooks/useAppStore';
import { dayOf, progressBySlot, tasksOf } from '@/rules/days/day';
import { allows } from '@/rules/days/dayEvents';
import { stumblingTask } from '@/rules/days/effort';
import { isolate } from '@/rules/input/text';
import { CardName } from '@/screens/parent/components/CardName';
import { Tag } from '@/screens/parent/components/Tag';
import { tagOf } from '@/screens/parent/days/dayWords';
import type { AskedDecision } from '@/screens/parent/days/DecisionDialog';
import { palettes } from '@/theme/palettes';
import { colour, space } from '@/theme/tokens';
import type { Child } from '@/types/family';
import { GapOffer } from './GapOffer';

interface ChildCardProps {
  child: Child;
  onOpen: (childId: string) => void;
  onOpenTask: (childId: string, taskId: string) => void;
  onAsk: (asked: AskedDecision) => void;
}

export const ChildCard = memo(function ChildCard({
  child,
  onOpen,
  onOpenTask,
  onAsk,
}: ChildCardProps) {
  const today = useToday();
  const streak = useStreak(child);
  const day = dayOf(child, today, today);
  const status = tagOf(day);
  const slots = progressBySlot(tasksOf(day));
  const waiting = child.coinsWaiting > 0 ? [waitingText(child.coinsWaiting)] : [];
  const stumble = stumblingTask(child, today);
  const totals = [coinsText(child.coinBalance), streakText(streak), ...waiting];
  return (
    <Card>
      <Tappable
        aria-label={[child.name, status.label, ...totals, ...slots.map(slotProgressText)].join(
          ', ',
        )}
        onPress={() => onOpen(child.id)}
        style={styles.summary}
      >
        <Row>
          <Avatar child={child} diameter={48} />
          <Fill>
            <Row gap="sm" wraps>
              <CardName name={child.name} />
              <Tag {...status} />
            </Row>
            <Row gap="sm" wraps>
              <CoinTotal coins={child.coinBalance} color={colour.softInk} kind="body" />
              <StreakTotal streak={streak} color={colour.softInk} kind="body" />
              {waiting.map((label) => (
                <Tag key={label} label={label} tone="caution" />
              ))}
            </Row>
          </Fill>
          <ChevronRight size={20} color={colour.outline} />
        </Row>
        {slots.length > 0 && (
          <Row>
            {slots.map((progress) => (
              <View key={progress.slot} style={styles.slot}>
                <Txt kind="small" color={colour.softInk}>
                  {slotProgressText(progress)}
                </Txt>
                <SlotBar {...progress} color={palettes[child.colour].deep} iconSize={18} />
              </View>
            ))}
          </Row>
        )}
      </Tappable>
      {stumble && (
        <Tappable onPress={() => onOpenTask(child.id, stumble.task.id)} style={styles.stumble}>
          <TaskIcon icon={stumble.task.icon} />
          <Fill>
            <Txt kind="small">{`${isolate(stumble.task.title)} (${stumble.task.slot}) was the only task left on ${stumble.times} of the last 7 days.`}</Txt>
          </Fill>
          <Pencil size={20} color={colour.accent} />
        </Tappable>
      )}
      <GapOffer child={child} onAsk={onAsk} />
      {allows(day, 'dayOff') && (
        <Button
          isCompact
          label="Give today off"
          aria-label={`Give today off to ${child.name}`}
          look="secondary"
          icon={TreePalm}
          onPress={() => onAsk({ childId: child.id, date: today, type: 'dayOff' })}
        />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  summary: { gap: space.sm },
  stumble: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  slot: { flex: 1, gap: space.xs / 2 },
});
