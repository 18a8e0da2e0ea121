import { TouchLayer } from '@/components/TouchLayer';
import { useAppState } from '@/hooks/useAppStore';
import { isSurelyWrong } from '@/rules/calendar/dates';
import { WrongDate } from '@/screens/launch/WrongDate';
import { FileWork } from '@/screens/recovery/FileWork';
import { LoadFault } from '@/screens/recovery/LoadFault';
import { PickerReport } from '@/screens/recovery/PickerReport';
import { Restore } from '@/screens/recovery/Restore';
import { Navigation } from './Navigation';

/** Shows the stack, unless the date, the data's state or a picked backup stands before it. */
export function Stage() {
  const fault = useAppState((state) => state.fault);
  const picked = useAppState((state) => state.pickerResult);
  if (useAppState((state) => isSurelyWrong(state.now.today))) return <WrongDate />;
  const usual = fault ? <LoadFault fault={fault} /> : <Navigation />;
  return (
    <TouchLayer>
      {picked?.kind === 'opened' ? <Restore backup={picked.backup} /> : usual}
      {picked && picked.kind !== 'opened' && <PickerReport result={picked} />}
      <FileWork />
    </TouchLayer>
  );
}
