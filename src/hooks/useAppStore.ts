import { createContext, use } from 'react';
import { useStore } from 'zustand';
import { childOf } from '@/rules/family/children';
import { streakOf, type Streak } from '@/rules/streak/streak';
import type { AppStore } from '@/store/createAppStore';
import type { AppState } from '@/store/state';
import type { Child, DateKey, Family } from '@/types/family';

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

/** For screens that exist only after onboarding. */
export function useFamily(): Family {
  const family = useAppState((state) => state.family);
  if (!family) throw new Error('This screen needs a family');
  return family;
}

export const useChild = (childId: string): Child => childOf(useFamily(), childId);

// Shared by every screen, so opening one walks no history that another has walked.
const streaks = new WeakMap<Child, { today: DateKey; streak: Streak }>();

function knownStreak(child: Child, today: DateKey): Streak {
  const known = streaks.get(child);
  if (known?.today === today) return known.streak;
  const streak = streakOf(child, today);
  streaks.set(child, { today, streak });
  return streak;
}

export const useStreak = (child: Child): Streak => knownStreak(child, useToday());
