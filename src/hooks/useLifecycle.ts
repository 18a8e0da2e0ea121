import { useEffect } from 'react';
import { AccessibilityInfo, AppState, Platform, type AppStateStatus } from 'react-native';
import type { AppStore } from '@/store/createAppStore';

const MINUTE_MS = 60_000;
const IDLE_CHECK_MS = 1000;

/** Keeps the store told of the date, of time with no touch and of trips to the background. */
export function useLifecycle({ actions, state }: AppStore): void {
  useEffect(() => {
    // A browser cannot tell, and always answers yes.
    if (Platform.OS === 'web') return;
    AccessibilityInfo.isScreenReaderEnabled().then(actions.noteScreenReader, console.warn);
    const subscription = AccessibilityInfo.addEventListener(
      'screenReaderChanged',
      actions.noteScreenReader,
    );
    return () => subscription.remove();
  }, [actions]);

  useEffect(() => {
    let minute: ReturnType<typeof setTimeout> | undefined;
    let idle: ReturnType<typeof setInterval> | undefined;

    // Midnight falls on a whole minute in every zone, and this also notices a changed clock.
    function refreshAtNextMinute() {
      minute = setTimeout(
        () => {
          // First, or a list that was left open hours ago would open the next day by itself.
          actions.lockIfIdle();
          void actions.refresh();
          refreshAtNextMinute();
        },
        MINUTE_MS - (Date.now() % MINUTE_MS),
      );
    }

    function stopTimers() {
      clearTimeout(minute);
      clearInterval(idle);
    }

    function startTimers() {
      stopTimers();
      refreshAtNextMinute();
      idle = setInterval(actions.lockIfIdle, IDLE_CHECK_MS);
    }

    function follow(status: AppStateStatus) {
      if (status === 'background') {
        // A hidden checklist must not open tomorrow's list by itself.
        stopTimers();
        actions.enterBackground();
      }
      if (status === 'active') {
        actions.enterForeground();
        void actions.refresh();
        startTimers();
      }
    }

    startTimers();
    // When Android recreates the activity, the store lives on and `active` can fire unheard.
    if (state.getState().isInBackground && AppState.currentState !== 'background') follow('active');
    const subscription = AppState.addEventListener('change', follow);
    return () => {
      stopTimers();
      subscription.remove();
    };
  }, [actions, state]);
}
