import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Header } from '@/components/Header';
import { DATE } from '@/components/labels';
import { Notice } from '@/components/Notice';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { SlotOff } from '@/components/SlotBar';
import { Txt } from '@/components/Txt';
import { useChild, useToday } from '@/hooks/useAppStore';
import type { RouteProps } from '@/navigation/routes';
import { formatDate } from '@/rules/calendar/dates';
import { dayOf, tasksOf } from '@/rules/days/day';
import { allows, decisionsFor } from '@/rules/days/dayEvents';
import { suspicionOf } from '@/rules/days/review';
import { colour } from '@/theme/tokens';
import { DayHeading } from './DayHeading';
import { DayTasks } from './DayTasks';
import { headingOf, reasonFor, SUSPICIONS } from './dayWords';
import { DecisionButtons } from './DecisionButtons';
import { useDecisions } from './useDecisions';

export function DayDetail({ navigation, route }: RouteProps<'Day'>) {
  const { childId, date } = route.params;
  const child = useChild(childId);
  const today = useToday();
  const { ask, askTasksOff, dialog } = useDecisions();
  const day = dayOf(child, date, today);
  const tasks = tasksOf(day);
  const types = decisionsFor(day);
  const reason = reasonFor(child, day);
  const suspicion = suspicionOf(day, today);
  return (
    <Screen
      header={
        <Header
          overline={child.name}
          title={formatDate(date, DATE.withYear)}
          onBack={navigation.goBack}
        />
      }
      footer={
        types.length > 0 && (
          <DecisionButtons types={types} onPress={(type) => ask({ childId, date, type })}>
            {allows(day, 'ask') && (
              <Button
                isCompact
                label="Only some tasks"
                look="secondary"
                onPress={() => askTasksOff(childId)}
              />
            )}
          </DecisionButtons>
        )
      }
    >
      {suspicion && <Notice text={SUSPICIONS[suspicion]} />}
      <Card>
        <Row accessible>
          <DayHeading {...headingOf(child, day)} title={formatDate(date, 'EEEE')} />
        </Row>
        {tasks.length > 0 && <DayTasks tasks={tasks} />}
        {day.halvesOff.map((slot) => (
          <SlotOff key={slot} slot={slot} color={colour.accent} />
        ))}
      </Card>
      {reason && <Txt color={colour.softInk}>{reason}</Txt>}
      {dialog}
    </Screen>
  );
}
