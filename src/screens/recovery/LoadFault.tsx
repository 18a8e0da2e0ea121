import { useState } from 'react';
import { Button, type ButtonProps } from '@/components/Button';
import { EraseDialog } from '@/components/EraseDialog';
import { TriangleAlert } from '@/components/icons';
import { Intro } from '@/components/Intro';
import { Screen } from '@/components/Screen';
import { useActions, useAppState, useToday } from '@/hooks/useAppStore';
import { useSubmit } from '@/hooks/useSubmit';
import { isBeyondRepair } from '@/store/storage/opening';
import type { Fault } from '@/store/storage/reading';
import { ContinueDialog } from './ContinueDialog';
import { EraseWaitNotice } from './EraseWaitNotice';
import { explainFault } from './explainFault';
import { FamilySummary } from './FamilySummary';
import { ForgotPinDialog } from './ForgotPinDialog';
import { useEraseWait } from './useEraseWait';
import { WaitIsOver } from './WaitIsOver';

const Other = (props: ButtonProps) => <Button look="secondary" {...props} />;

export function LoadFault({ fault }: { fault: Fault }) {
  const actions = useActions();
  const spare = useAppState((state) => state.spare);
  const today = useToday();
  const wait = useEraseWait();
  const { submit, failure } = useSubmit();
  const [asking, setAsking] = useState<'continue' | 'erase' | 'forgot' | null>(null);
  const close = () => setAsking(null);
  const hasLostPages = fault.cause === 'lostPages';

  if (asking === 'forgot' && wait?.isOver) return <WaitIsOver onBack={close} />;
  return (
    <Screen
      problem={failure?.message}
      footer={
        <>
          {spare && (
            <Button label="Use the spare copy" onPress={() => submit(actions.takeSpareCopy)} />
          )}
          <Button
            label="Retry"
            look={spare ? 'secondary' : 'primary'}
            onPress={() => submit(actions.load)}
          />
        </>
      }
    >
      <Intro icon={TriangleAlert} {...explainFault(fault, spare !== null)} />
      {wait && <EraseWaitNotice wait={wait} />}
      {spare && <FamilySummary title="In the spare copy" profiles={spare.children} asOf={today} />}
      {hasLostPages && <Other label="Continue without it" onPress={() => setAsking('continue')} />}
      {(hasLostPages || isBeyondRepair(fault)) && (
        <Other label="Restore from a backup" onPress={actions.openBackup} />
      )}
      {hasLostPages && <Other label="Forgot PIN?" onPress={() => setAsking('forgot')} />}
      {isBeyondRepair(fault) && (
        <Other label="Erase and start again" look="warning" onPress={() => setAsking('erase')} />
      )}
      {asking === 'continue' && <ContinueDialog onClose={close} />}
      {asking === 'erase' && <EraseDialog onErase={actions.eraseBrokenData} onClose={close} />}
      {asking === 'forgot' && <ForgotPinDialog onClose={close} />}
    </Screen>
  );
}
