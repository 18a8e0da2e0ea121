import { useMemo, useState } from 'react';
import { Header } from '@/components/Header';
import { DATE } from '@/components/labels';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { Tappable } from '@/components/Tappable';
import { MOST_GROWTH, Txt } from '@/components/Txt';
import { VerdictMark } from '@/components/VerdictMark';
import { useChild, useToday } from '@/hooks/useAppStore';
import type { RouteProps } from '@/navigation/routes';
import { dayOfMonth, formatDate, monthOf } from '@/rules/calendar/dates';
import { effortOn } from '@/rules/days/effort';
import { monthReport } from '@/rules/days/monthReport';
import type { Verdict } from '@/rules/streak/verdict';
import { dateCell, MonthGrid } from '@/screens/parent/components/MonthGrid';
import { VERDICT_TAGS } from '@/screens/parent/days/dayWords';
import { colour, tones } from '@/theme/tokens';
import type { DateKey } from '@/types/family';
import { MonthFigures } from './MonthFigures';

const isLived = (verdict: Verdict) => verdict !== 'beforeStart' && verdict !== 'ahead';

const Mark = ({ verdict, effort }: { verdict: Verdict; effort?: number }) => (
  <VerdictMark verdict={verdict} effort={effort} color={tones[VERDICT_TAGS[verdict].tone].text} />
);

export function History({ navigation, route }: RouteProps<'History'>) {
  const { childId } = route.params;
  const child = useChild(childId);
  const today = useToday();
  const [month, setMonth] = useState(monthOf(today));
  const report = useMemo(() => monthReport(child, month, today), [child, month, today]);
  const [first = month] = [monthOf(child.addedOn), ...Object.keys(child.history)].sort();
  const shown = Array.from(new Set(report.days.map(({ verdict }) => verdict))).filter(isLived);

  function renderDate(date: DateKey) {
    const verdict = report.days[dayOfMonth(date) - 1]?.verdict ?? 'ahead';
    return (
      <Tappable
        aria-label={`${formatDate(date, DATE.withYear)}, ${VERDICT_TAGS[verdict].label}`}
        disabled={!isLived(verdict)}
        onPress={() => navigation.navigate('Day', { childId, date })}
        style={dateCell}
      >
        <Txt kind={date === today ? 'bold' : 'body'} maxFontSizeMultiplier={MOST_GROWTH}>
          {dayOfMonth(date)}
        </Txt>
        <Mark verdict={verdict} effort={effortOn(child, { date, verdict })} />
      </Tappable>
    );
  }

  return (
    <Screen header={<Header overline={child.name} title="History" onBack={navigation.goBack} />}>
      <MonthGrid
        month={month}
        first={first}
        last={monthOf(today)}
        onMonth={setMonth}
        renderDate={renderDate}
      />
      <Row gap="sm" wraps aria-hidden>
        {shown.map((verdict) => (
          <Row key={verdict} gap="xs">
            <Mark verdict={verdict} />
            <Txt kind="small" color={colour.softInk}>
              {VERDICT_TAGS[verdict].label}
            </Txt>
          </Row>
        ))}
      </Row>
      <MonthFigures report={report} />
    </Screen>
  );
}
