import { Card } from '@/components/Card';
import { coinsText, SLOT_LABELS } from '@/components/labels';
import { Fill, Row } from '@/components/Row';
import { TaskIcon } from '@/components/TaskIcon';
import { Txt } from '@/components/Txt';
import type { MonthReport } from '@/rules/days/monthReport';
import { plural } from '@/rules/input/text';
import { likenessOf } from '@/rules/tasks/tasks';
import { colour } from '@/theme/tokens';

export function MonthFigures({ report }: { report: MonthReport }) {
  const { done, asked, coins, leftUndone } = report;
  return (
    <Card>
      <Txt kind="largeBold">
        {asked === 0 ? 'No days to count in this month' : `${done} of ${plural(asked, 'day')} done`}
      </Txt>
      <Txt kind="largeBold">{`${coinsText(coins)} earned`}</Txt>
      <Txt kind="bold" role="heading" color={colour.softInk}>
        Most often left undone
      </Txt>
      {leftUndone.length === 0 && <Txt color={colour.softInk}>Nothing, on the days opened.</Txt>}
      {leftUndone.map(({ task, times }) => (
        <Row key={likenessOf(task)} accessible testID="left-undone">
          <TaskIcon icon={task.icon} />
          <Fill>
            <Txt>{task.title}</Txt>
            <Txt kind="small" color={colour.softInk}>
              {SLOT_LABELS[task.slot]}
            </Txt>
          </Fill>
          <Txt kind="bold">{plural(times, 'time')}</Txt>
        </Row>
      ))}
    </Card>
  );
}
