import { useState } from 'react';
import { Button, type ButtonProps } from '@/components/Button';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { EraseDialog } from '@/components/EraseDialog';
import { TriangleAlert } from '@/components/icons';
import { Intro } from '@/components/Intro';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { Txt } from '@/components/Txt';
import { useActions, useAppState } from '@/hooks/useAppStore';
import { useSubmit } from '@/hooks/useSubmit';
import { mustRetry } from '@/store/state';
import { isBeyondRepair } from '@/store/storage/opening';
import type { Fault } from '@/store/storage/reading';
import { needsPin } from '@/store/storage/rescue';
import { ContinueDialog } from './ContinueDialog';
import { EraseWaitNotice } from './EraseWaitNotice';
import { explainFault } from './explainFault';
import { ForgotPinDialog } from './ForgotPinDialog';
import { SpareButton, SpareSummary } from './SpareOffer';
import { useEraseWait } from './useEraseWait';
import { WaitIsOver } from './WaitIsOver';

const Other = (props: ButtonProps) => <Button look="secondary" {...props} />;

export function LoadFault({ fault }: { fault: Fault }) {
  const actions = useActions();
  const rescue = useAppState((state) => state.rescue);
  const hasOnlyRetry = useAppState(mustRetry);
  const isSpareUnread = useAppState((state) => state.isSpareUnread);
  const wait = useEraseWait();
  const { submit, failure } = useSubmit();
  const [asking, setAsking] = useState<'continue' | 'erase' | 'forgot' | 'skip' | null>(null);
  const close = () => setAsking(null);
  const hasLostPages = fault.cause === 'lostPages';

  if (asking === 'forgot' && wait?.isOver) return <WaitIsOver onBack={close} />;
  return (
    <Screen
      problem={failure?.message}
      footer={
        <>
          {rescue && <SpareButton rescue={rescue} onTake={() => submit(actions.takeSpareCopy)} />}
          <Button
            label="Retry"
            look={rescue ? 'secondary' : 'primary'}
            onPress={() => submit(actions.load)}
          />
        </>
      }
    >
      <Intro icon={rescue ? undefined : TriangleAlert} {...explainFault(fault, rescue?.copiedOn)} />
      {wait && <EraseWaitNotice wait={wait} />}
      {rescue && <SpareSummary rescue={rescue} isWholeFamily={!hasLostPages} />}
      {!rescue && !hasOnlyRetry && (
        <>
          {isSpareUnread && hasLostPages && (
            <Notice text="The spare copy did not answer, and may hold this history. Any choice but Retry replaces it." />
          )}
          {hasLostPages && (
            <Other label="Continue without it" onPress={() => setAsking('continue')} />
          )}
          {(hasLostPages || isBeyondRepair(fault)) && (
            <Other label="Restore from a backup" onPress={actions.openBackup} />
          )}
          {isBeyondRepair(fault) && (
            <Other
              label="Erase and start again"
              look="warning"
              onPress={() => setAsking('erase')}
            />
          )}
          {fault.cause === 'spareUnread' && (
            <Other label="Go on without the spare copy" onPress={() => setAsking('skip')} />
          )}
        </>
      )}
      {hasLostPages && !hasOnlyRetry && (!rescue || needsPin(rescue)) && (
        <Other label="Forgot PIN?" onPress={() => setAsking('forgot')} />
      )}
      {asking === 'skip' && (
        <ConfirmDialog
          title="Go on without it?"
          confirmLabel="Go on"
          onConfirm={actions.goOnWithoutSpare}
          onClose={close}
        >
          <Txt>
            If this device has been used before, ask a parent first. The spare copy is left as it
            is, and if it opens later with a family in it, Settings says how to go back to that
            family.
          </Txt>
        </ConfirmDialog>
      )}
      {asking === 'continue' && <ContinueDialog onClose={close} />}
      {asking === 'erase' && <EraseDialog onErase={actions.eraseBrokenData} onClose={close} />}
      {asking === 'forgot' && <ForgotPinDialog onClose={close} />}
    </Screen>
  );
}
