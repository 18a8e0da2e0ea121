import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Speaks a message when it appears, since a phone has no live regions for text. A new `occasion`
 * speaks the same words again.
 */
export function useAnnouncement(message: string | undefined, occasion?: unknown): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message, occasion]);
}
