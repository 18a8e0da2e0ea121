import { useState } from 'react';
import { Button } from '@/components/Button';
import { EraseDialog } from '@/components/EraseDialog';
import { TriangleAlert } from '@/components/icons';
import { Intro } from '@/components/Intro';
import { Screen } from '@/components/Screen';
import { useActions } from '@/hooks/useAppStore';
import { isBeyondRepair, type Fault } from '@/store/reading';
import { ContinueDialog } from './components/ContinueDialog';
import { explainFault } from './components/explainFault';

export function LoadFault({ fault }: { fault: Fault }) {
  const actions = useActions();
  const [dialog, setDialog] = useState<'continue' | 'erase' | null>(null);
  const close = () => setDialog(null);
  return (
    <Screen
      footer={
        <>
          <Button label="Retry" onPress={() => actions.load()} />
          {fault.cause === 'lostPages' && (
            <Button
              label="Continue without it"
              look="secondary"
              onPress={() => setDialog('continue')}
            />
          )}
          {isBeyondRepair(fault) && (
            <Button
              label="Erase and start again"
              look="warning"
              onPress={() => setDialog('erase')}
            />
          )}
        </>
      }
    >
      <Intro icon={TriangleAlert} {...explainFault(fault)} />
      {dialog === 'continue' && <ContinueDialog onClose={close} />}
      {dialog === 'erase' && <EraseDialog onErase={actions.eraseBrokenData} onClose={close} />}
    </Screen>
  );
}
