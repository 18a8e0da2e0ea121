import { useAppState } from '@/hooks/useAppStore';
import { eraseWaitOf, type EraseWait } from '@/rules/access/eraseWait';
import { knownFamily } from '@/store/state';

export function useEraseWait(): EraseWait | null {
  const household = useAppState((state) => knownFamily(state)?.household);
  // Without a request, the passing minutes render nothing.
  const now = useAppState((state) => (household?.eraseRequestedAt ? state.now : null));
  return household && now ? eraseWaitOf(household, now) : null;
}
