import { createContext, use, useMemo } from 'react';
import { useStore } from 'zustand';
import { childOf } from '@/rules/children';
import { streakOf, type Streak } from '@/rules/streak';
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

export function useStreak(child: Child): Streak {
  const today = useToday();
  return useMemo(() => streakOf(child, today), [child, today]);
}
