import { useCallback, useMemo, useState } from 'react';
import { FlatList } from 'react-native';
import { Button } from '@/components/Button';
import { EmptyCard } from '@/components/EmptyCard';
import { Header } from '@/components/Header';
import { Screen, screenStyles } from '@/components/Screen';
import { useActions, useFamily, useToday } from '@/hooks/useAppStore';
import { useSubmit } from '@/hooks/useSubmit';
import type { RouteProps } from '@/navigation/routes';
import { waitingDays } from '@/rules/days/review';
import { ChildChips } from '@/screens/parent/components/ChildChips';
import type { AskedDecision } from '@/screens/parent/days/DecisionDialog';
import { useDecisions } from '@/screens/parent/days/useDecisions';
import type { DayRef } from '@/types/family';
import { ReviewCard } from './ReviewCard';
import { VerifyAllDialog } from './VerifyAllDialog';

const keyOf = ({ childId, date }: DayRef) => `${childId}:${date}`;

export function Review({ navigation }: RouteProps<'Review'>) {
  const { apply } = useActions();
  const { children } = useFamily();
  const today = useToday();
  const [chosenIds, setChosenIds] = useState(() => children.map(({ id }) => id));
  const [isVerifyingAll, setIsVerifyingAll] = useState(false);
  const { submit, failure } = useSubmit();
  const { ask, remember, dialog, undoBar } = useDecisions();
  const chosen = useMemo(
    () => children.filter(({ id }) => chosenIds.includes(id)),
    [children, chosenIds],
  );
  const waiting = useMemo(() => waitingDays(chosen), [chosen]);

  // Verify takes one tap, since its card shows the result and the bar can undo it.
  const decide = useCallback(
    (asked: AskedDecision) => {
      const { childId, date, type } = asked;
      if (type !== 'verify') return ask(asked);
      const verify = () => apply([childId], { kind: 'decide', date, decision: { type } });
      return submit(verify, () => remember(asked));
    },
    [apply, ask, remember, submit],
  );
  const open = useCallback((day: DayRef) => navigation.navigate('Day', day), [navigation]);

  return (
    <Screen
      hasOwnScroll
      problem={failure?.message}
      footer={undoBar}
      header={
        <Header title="Review" wraps onBack={navigation.goBack}>
          {waiting.some(({ date }) => date <= today) && (
            <Button label="Verify all" look="secondary" onPress={() => setIsVerifyingAll(true)} />
          )}
        </Header>
      }
    >
      <FlatList
        data={waiting}
        keyExtractor={keyOf}
        initialNumToRender={2}
        maxToRenderPerBatch={2}
        windowSize={3}
        contentContainerStyle={[screenStyles.column, screenStyles.content]}
        ListHeaderComponent={
          children.length > 1 ? (
            <ChildChips
              picks="oneOrAll"
              profiles={children}
              chosenIds={chosenIds}
              onChange={setChosenIds}
            />
          ) : null
        }
        ListEmptyComponent={
          <EmptyCard emoji="✅" text="Nothing to review. Completed days appear here." />
        }
        renderItem={({ item }) => <ReviewCard {...item} onDecide={decide} onOpen={open} />}
      />
      {dialog}
      {isVerifyingAll && (
        <VerifyAllDialog profiles={chosen} onClose={() => setIsVerifyingAll(false)} />
      )}
    </Screen>
  );
}
