import { useState } from 'react';
import { Dialog } from '@/components/Dialog';
import { Txt } from '@/components/Txt';

/** Says that a limit is reached in place of opening a form that could not be saved. */
export function useLimit(problem: string | undefined) {
  const [isShown, setIsShown] = useState(false);
  return {
    unlessFull: (open: () => void) => () => (problem ? setIsShown(true) : open()),
    limitDialog: isShown && (
      <Dialog title="That is the limit" closeLabel="OK" onClose={() => setIsShown(false)}>
        <Txt>{problem}</Txt>
      </Dialog>
    ),
  };
}
