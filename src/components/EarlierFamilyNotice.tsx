import { useAppState } from '@/hooks/useAppStore';
import { Txt } from './Txt';

/** Shown before an erase that would not lead to the welcome page. */
export function EarlierFamilyNotice() {
  const isThere = useAppState((state) => state.earlierFamily !== null);
  return (
    isThere && (
      <Txt kind="bold">
        The earlier family in the spare copy stays, and is offered next. Restoring a backup then
        takes its PIN.
      </Txt>
    )
  );
}
