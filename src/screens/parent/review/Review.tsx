import { useCallback, useMemo, useState } from 'react';
import { FlatList } from 'react-native';
import { Button } from '@/components/Button';
import { EmptyCard } from '@/components/Card';
import { Header, Screen, screenStyles } from '@/components/Screen';
import { useActions, useFamily, useToday } from '@/hooks/useAppStore';
import { useHasSettled } from '@/hooks/useHasSettled';
import { useSubmit } from '@/hooks/useSubmit';
import type { RouteProps } from '@/navigation/routes';
import { waitingDays, type DayRef } from '@/rules/review';
import { RejectDialog } from '@/screens/parent/days/RejectDialog';
import { ReviewCard } from './ReviewCard';
import { VerifyAllDialog } from './VerifyAllDialog';

const keyOf = ({ childId, date }: DayRef) => `${childId}:${date}`;

export function Review({ navigation }: RouteProps<'Review'>) {
  const { verifyDay } = useActions();
  const family = useFamily();
  const today = useToday();
  const waiting = useMemo(() => waitingDays(family, today), [family, today]);
  const { submit, isBusy, failure } = useSubmit();
  const [chosen, setChosen] = useState<DayRef | null>(null);
  const [isVerifyingAll, setIsVerifyingAll] = useState(false);
  const rejecting = chosen && waiting.find((day) => keyOf(day) === keyOf(chosen));
  // Verify is final and takes one tap, so it is off whenever a card has just come under a finger.
  const hasSettled = useHasSettled({ isCovered: Boolean(rejecting) || isVerifyingAll });
  const verify = useCallback((ref: DayRef) => submit(() => verifyDay(ref)), [submit, verifyDay]);

  return (
    <Screen
      hasOwnScroll
      problem={failure?.message}
      header={
        <Header title="Review" onBack={navigation.goBack}>
          {waiting.length > 0 && (
            <Button label="Verify all" look="secondary" onPress={() => setIsVerifyingAll(true)} />
          )}
        </Header>
      }
    >
      <FlatList
        data={waiting}
        keyExtractor={keyOf}
        initialNumToRender={4}
        maxToRenderPerBatch={3}
        windowSize={7}
        contentContainerStyle={[screenStyles.column, screenStyles.content]}
        ListEmptyComponent={
          <EmptyCard emoji="✅" text="Nothing to review. Completed days appear here." />
        }
        renderItem={({ item }) => (
          <ReviewCard
            family={family}
            waiting={item}
            canVerify={hasSettled && !isBusy}
            onVerify={verify}
            onReject={setChosen}
          />
        )}
      />
      {rejecting && <RejectDialog day={rejecting} onClose={() => setChosen(null)} />}
      {isVerifyingAll && (
        <VerifyAllDialog waiting={waiting} onClose={() => setIsVerifyingAll(false)} />
      )}
    </Screen>
  );
}
