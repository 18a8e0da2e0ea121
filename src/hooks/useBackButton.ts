import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Gives Android's Back to a step that is not in the navigation stack. */
export function useBackButton(onBack: (() => void) | undefined): void {
  useEffect(() => {
    // On the web, listening logs an error.
    if (!onBack || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}
