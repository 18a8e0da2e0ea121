import type { NavigationProp } from '@react-navigation/native';
import { useLayoutEffect, useState, type ReactNode } from 'react';
import { createStore } from 'zustand';
import { AppStoreContext, useAppStore } from '@/hooks/useAppStore';
import type { Routes } from './routes';

interface WhileOnTopProps {
  navigation: Pick<NavigationProp<Routes>, 'isFocused' | 'addListener'>;
  children: ReactNode;
}

/** A screen follows the store only while it is on top, and catches up as it comes back. */
export function WhileOnTop({ navigation, children }: WhileOnTopProps) {
  const store = useAppStore();
  const [view] = useState(() => ({ ...store, state: createStore(store.state.getState) }));
  useLayoutEffect(() => {
    function follow() {
      if (navigation.isFocused()) view.state.setState(store.state.getState(), true);
    }
    follow();
    const stops = [store.state.subscribe(follow), navigation.addListener('focus', follow)];
    return () => stops.forEach((stop) => stop());
  }, [navigation, store, view]);
  return <AppStoreContext value={view}>{children}</AppStoreContext>;
}
