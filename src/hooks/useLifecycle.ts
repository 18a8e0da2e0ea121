import { useEffect } from 'react';
import { AppState } from 'react-native';
import type { AppStore } from '@/store/createAppStore';

const MINUTE_MS = 60_000;

/** Keeps the store told of the date and of trips to the background. */
export function useLifecycle({ actions }: AppStore): void {
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    // Midnight falls on a whole minute in every zone, and this also notices a changed clock.
    function refreshAtNextMinute() {
      clearTimeout(timer);
      timer = setTimeout(refresh, MINUTE_MS - (Date.now() % MINUTE_MS));
    }
    function refresh() {
      void actions.refresh();
      refreshAtNextMinute();
    }

    refreshAtNextMinute();
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'background') {
        // A hidden checklist must not open tomorrow's list by itself.
        clearTimeout(timer);
        actions.enterBackground();
      }
      if (status === 'active') {
        actions.enterForeground();
        refresh();
      }
    });
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [actions]);
}
