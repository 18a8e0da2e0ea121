import { useEffect } from 'react';
import { CalendarDays } from '@/components/icons';
import { Intro } from '@/components/Intro';
import { Screen } from '@/components/Screen';
import { useActions, useToday } from '@/hooks/useAppStore';
import { formatDate } from '@/rules/calendar/dates';

const CHECK_MS = 2000;

export function WrongDate() {
  const { refresh } = useActions();
  const today = useToday();
  useEffect(() => {
    const timer = setInterval(refresh, CHECK_MS);
    return () => clearInterval(timer);
  }, [refresh]);
  return (
    <Screen>
      <Intro
        icon={CalendarDays}
        title="This device's date is wrong"
        text={`It says ${formatDate(today, 'd MMMM yyyy')}. Ask a parent to set the date in the device's settings. The app then goes on by itself.`}
      />
    </Screen>
  );
}
