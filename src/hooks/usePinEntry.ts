import { useCallback, useEffect, useRef, useState } from 'react';
import { PIN_LENGTH } from '@/rules/input/inputs';
import type { Failure, Outcome } from '@/rules/input/refusal';
import { useAnnouncement } from './useAnnouncement';

// Digits that were still on their way would otherwise shift the next try by one.
const REST_MS = 1000;

/** Gathers a PIN digit by digit. A wrong one stays for a moment, and its message until the next. */
export function usePinEntry(onEnter: (pin: string) => Promise<Outcome>, isLocked: boolean) {
  // A ref, because quick fingers can land two digits between renders.
  const digits = useRef('');
  const [filled, setFilled] = useState(0);
  const [failure, setFailure] = useState<Failure | null>(null);
  const [isWrong, setIsWrong] = useState(false);
  useAnnouncement(failure?.message, failure);

  // The wrong try that started a lock is old news by the time that it ends.
  if (isLocked && failure) setFailure(null);

  const show = useCallback((next: string) => {
    digits.current = next;
    setFilled(next.length);
  }, []);

  useEffect(() => {
    if (!isWrong) return;
    const timer = setTimeout(() => {
      setIsWrong(false);
      show('');
    }, REST_MS);
    return () => clearTimeout(timer);
  }, [isWrong, show]);

  const addDigit = useCallback(
    async (digit: string) => {
      if (digits.current.length === PIN_LENGTH) return;
      show(digits.current + digit);
      if (digits.current.length < PIN_LENGTH) return;
      const outcome = await onEnter(digits.current);
      setFailure(outcome.ok ? null : outcome);
      if (outcome.ok) show('');
      else setIsWrong(true);
    },
    [onEnter, show],
  );

  const removeDigit = useCallback(() => {
    if (digits.current.length < PIN_LENGTH) show(digits.current.slice(0, -1));
  }, [show]);

  const typed = useCallback(() => digits.current, []);

  return { typed, filled, failure, isWrong, addDigit, removeDigit };
}
