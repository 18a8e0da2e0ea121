import { useState } from 'react';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Dialog } from '@/components/Dialog';
import { DATE, rangeText } from '@/components/labels';
import { Row } from '@/components/Row';
import { Txt } from '@/components/Txt';
import { useFromFamily, useToday } from '@/hooks/useAppStore';
import { formatDate } from '@/rules/calendar/dates';
import { datesWhere, isClosed } from '@/rules/days/history';
import { isolate, plural } from '@/rules/input/text';
import { hasDayFarAhead } from '@/rules/streak/schedule';
import { ChangeDialog } from '@/screens/parent/components/ChangeDialog';

/** Asked while a day is finished well after today, since only a parent can tell which date is true. */
export function DateQuestion() {
  const today = useToday();
  const [answer, setAnswer] = useState<'yes' | 'no' | null>(null);
  const ahead = useFromFamily(({ children }) =>
    children.some((child) => hasDayFarAhead(child, today))
      ? children
          .map((child) => ({
            id: child.id,
            name: child.name,
            dates: datesWhere(child, isClosed, today),
          }))
          .filter(({ dates }) => dates.length > 0)
      : [],
  );
  if (ahead.length === 0) return null;
  const close = () => setAnswer(null);
  const list = ahead.map(({ id, name, dates }) => {
    const when = rangeText(
      { from: dates[0] ?? today, to: dates.at(-1) ?? today },
      today,
      DATE.short,
    );
    return (
      <Txt
        key={id}
      >{`${isolate(name)} has finished ${plural(dates.length, 'later day')}: ${when}.`}</Txt>
    );
  });
  return (
    <Card>
      <Txt
        kind="largeBold"
        role="heading"
      >{`Is today ${formatDate(today, `${DATE.long} yyyy`)}?`}</Txt>
      {list}
      <Row gap="sm" wraps>
        <Button isCompact look="secondary" label="No" onPress={() => setAnswer('no')} />
        <Button isCompact look="secondary" label="Yes" onPress={() => setAnswer('yes')} />
      </Row>
      {answer === 'no' && (
        <Dialog title="Set the date" closeLabel="OK" onClose={close}>
          <Txt>Set the right date in the device&apos;s settings. No day or coin is lost.</Txt>
        </Dialog>
      )}
      {answer === 'yes' && (
        <ChangeDialog
          title="Clear the later days?"
          confirmLabel="Clear them"
          look="destructive"
          childIds={ahead.map(({ id }) => id)}
          change={{ kind: 'clearDaysAhead' }}
          onClose={close}
        >
          {list}
          <Txt>
            Their ticks and coins are taken back, so that they can be done when they come. This
            cannot be undone.
          </Txt>
        </ChangeDialog>
      )}
    </Card>
  );
}
