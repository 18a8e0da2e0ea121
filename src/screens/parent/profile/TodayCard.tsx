import { Card } from '@/components/Card';
import { ChevronRight } from '@/components/icons';
import { Row } from '@/components/Row';
import { Tappable } from '@/components/Tappable';
import { useToday } from '@/hooks/useAppStore';
import { dayOf, tasksOf } from '@/rules/days/day';
import { DayHeading } from '@/screens/parent/days/DayHeading';
import { DayTasks } from '@/screens/parent/days/DayTasks';
import { colour } from '@/theme/tokens';
import type { Child, DateKey } from '@/types/family';

export function TodayCard({ child, onOpen }: { child: Child; onOpen: (date: DateKey) => void }) {
  const today = useToday();
  const day = dayOf(child, today, today);
  const tasks = tasksOf(day);
  return (
    <Card>
      <Tappable onPress={() => onOpen(today)} style={{ justifyContent: 'center' }}>
        <Row>
          <DayHeading child={child} day={day} title="Today" />
          <ChevronRight size={20} color={colour.outline} />
        </Row>
      </Tappable>
      {tasks.length > 0 && <DayTasks tasks={tasks} />}
    </Card>
  );
}
