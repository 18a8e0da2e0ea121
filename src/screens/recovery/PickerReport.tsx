import { Platform } from 'react-native';
import { Dialog } from '@/components/Dialog';
import { Problem } from '@/components/Notice';
import { Txt } from '@/components/Txt';
import { useActions } from '@/hooks/useAppStore';
import type { PickerResult } from '@/store/state';

type Report = Exclude<PickerResult, { kind: 'opened' }>;

const COPY_IT = 'It is still on this device, so copy it somewhere else.';

function wordsFor(result: Report): { title: string; text?: string } {
  switch (result.kind) {
    case 'saved':
      // A browser does not say whether it allowed the download.
      return Platform.OS === 'web'
        ? { title: 'Check your downloads', text: `Look for ${result.name}. ${COPY_IT}` }
        : { title: 'Backup saved', text: `The file is ${result.name}. ${COPY_IT}` };
    case 'restored':
      return {
        title: 'Backup restored',
        text: 'Its children, tasks, coins and streaks are on this device now.',
      };
    case 'notSaved':
      return { title: 'No backup was saved' };
    case 'notOpened':
      return { title: 'Nothing was restored' };
  }
}

export function PickerReport({ result }: { result: Report }) {
  const { dismissPickerResult } = useActions();
  const { title, text } = wordsFor(result);
  return (
    <Dialog title={title} closeLabel="OK" onClose={dismissPickerResult}>
      {'message' in result ? <Problem message={result.message} /> : <Txt>{text}</Txt>}
    </Dialog>
  );
}
