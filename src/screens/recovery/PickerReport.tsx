import { Dialog } from '@/components/Dialog';
import { Problem } from '@/components/Notice';
import { Txt } from '@/components/Txt';
import { useActions } from '@/hooks/useAppStore';
import type { PickerResult } from '@/store/state';

const TITLES = {
  saved: 'Backup saved',
  notSaved: 'No backup was saved',
  notOpened: 'Nothing was restored',
};

export function PickerReport({ result }: { result: Exclude<PickerResult, { kind: 'opened' }> }) {
  const { dismissPickerResult } = useActions();
  return (
    <Dialog title={TITLES[result.kind]} closeLabel="OK" onClose={dismissPickerResult}>
      {result.kind === 'saved' ? (
        <Txt>{`The file is ${result.name}. Keep a copy away from this device.`}</Txt>
      ) : (
        <Problem message={result.message} />
      )}
    </Dialog>
  );
}
