import isEqual from 'fast-deep-equal';
import { createContext, use, useMemo } from 'react';
import { useStore } from 'zustand';
import { useStoreWithEqualityFn } from 'zustand/traditional';
import { childOf } from '@/rules/family/children';
import { streakOf, type Streak } from '@/rules/streak/streak';
import type { AppStore } from '@/store/createAppStore';
import type { AppState } from '@/store/state';
import type { Child, DateKey, Family, Moment } from '@/types/family';

export const AppStoreContext = createContext<AppStore | null>(null);

export function useAppStore(): AppStore {
  const store = use(AppStoreContext);
  if (!store) throw new Error('AppStoreContext is missing');
  return store;
}

export const useActions = () => useAppStore().actions;

export const useAppState = <Value>(select: (state: AppState) => Value): Value =>
  useStore(useAppStore().state, select);

export const useToday = (): DateKey => useAppState((state) => state.now.today);

function familyIn({ family }: AppState): Family {
  if (!family) throw new Error('This screen needs a family');
  return family;
}

/** For screens that exist only after onboarding. It redraws at any change, so prefer the next three. */
export const useFamily = (): Family => useAppState(familyIn);

export const useChild = (childId: string): Child =>
  useAppState((state) => childOf(familyIn(state), childId));

/** Plain data worked out from the family. It redraws only when the result reads differently. */
export const useFromFamily = <Value>(select: (family: Family, now: Moment) => Value): Value =>
  useStoreWithEqualityFn(
    useAppStore().state,
    (state) => select(familyIn(state), state.now),
    isEqual,
  );

export function useFromChild<Value>(
  childId: string,
  select: (child: Child, today: DateKey) => Value,
): Value {
  const { state } = useAppStore();
  const today = useToday();
  // With the child as the state, `select` runs only when that child has changed.
  const source = useMemo(() => {
    const getState = () => childOf(familyIn(state.getState()), childId);
    const subscribe = (listener: (child: Child, last: Child) => void) =>
      state.subscribe(listener as () => void);
    return { getState, getInitialState: getState, subscribe };
  }, [state, childId]);
  return useStoreWithEqualityFn(source, (child) => select(child, today), isEqual);
}

// Shared by every screen, so opening one walks no history that another has walked.
const streaks = new WeakMap<Child, { today: DateKey; streak: Streak }>();

export function knownStreak(child: Child, today: DateKey): Streak {
  const known = streaks.get(child);
  if (known?.today === today) return known.streak;
  const streak = streakOf(child, today);
  streaks.set(child, { today, streak });
  return streak;
}

export const useStreak = (child: Child): Streak => knownStreak(child, useToday());
