import { useEffect } from 'react';
import { Button } from '@/components/Button';
import { BLANK_GUARD, EraseGuardFields } from '@/components/EraseGuardFields';
import { TextField } from '@/components/Field';
import { Header } from '@/components/Header';
import { DATE } from '@/components/labels';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { Txt } from '@/components/Txt';
import { useActions, useAppState, useToday } from '@/hooks/useAppStore';
import { useBackButton } from '@/hooks/useBackButton';
import { useForm, useIsBusy, useProblem } from '@/hooks/useForm';
import { useTimeText } from '@/hooks/useTimeText';
import { PARENT } from '@/rules/access/pins';
import { isolate } from '@/rules/input/text';
import { ownersNeedingPins, pinFieldOf, type Backup } from '@/rules/recovery/restore';
import type { RestoreDraft } from '@/store/actions/backup';
import { knownFamily } from '@/store/state';
import { DaysSince } from './DaysSince';
import { FamilySummary } from './FamilySummary';

/** Stands in place of every other screen, since Android's picker has locked the Parent Panel. */
export function Restore({ backup }: { backup: Backup }) {
  const { restoreBackup, dismissPickerResult, noteTouch } = useActions();
  const current = useAppState(knownFamily);
  const replacesData = useAppState((state) => Boolean(state.family ?? state.fault));
  const today = useToday();
  const { momentText } = useTimeText();
  const owners = ownersNeedingPins(backup, current);
  const form = useForm<RestoreDraft>({
    ...BLANK_GUARD,
    repeatedPin: '',
    ...Object.fromEntries(owners.map((owner) => [pinFieldOf(owner), ''])),
  });
  const [isBusy, problem] = [useIsBusy(form), useProblem(form)];
  useBackButton(dismissPickerResult);
  // Picking the file was a touch, however long the search for it took.
  useEffect(noteTouch, [noteTouch]);

  const pinField = (label: string, name: string) => (
    <TextField key={name} label={label} input="pin" field={form.field(name)} />
  );

  return (
    <Screen
      header={<Header title="Restore from a backup" onBack={dismissPickerResult} />}
      problem={problem}
      footer={
        <Button
          label="Restore"
          look={replacesData ? 'destructive' : 'primary'}
          disabled={isBusy}
          onPress={() => form.submit(restoreBackup)}
        />
      }
    >
      <FamilySummary
        title={`Saved on ${momentText(backup.saved.instant, DATE.withYear)}`}
        profiles={backup.children}
        asOf={backup.saved.today}
      />
      <DaysSince profiles={backup.children} savedOn={backup.saved.today} />
      {replacesData ? (
        <Notice text="This replaces everything on this device: every child, task, coin, streak and setting." />
      ) : (
        <Txt>This device has no data yet, so nothing is replaced.</Txt>
      )}
      {current && <FamilySummary title="To be replaced" profiles={current.children} asOf={today} />}
      {owners.length > 0 && <Txt>A backup holds no PINs. Choose 4 digits for each person.</Txt>}
      {owners.includes(PARENT) && [
        pinField('New parent PIN', pinFieldOf(PARENT)),
        pinField('Repeat new parent PIN', 'repeatedPin'),
      ]}
      {backup.children
        .filter(({ id }) => owners.includes(id))
        .map(({ id, name }) => pinField(`New PIN for ${isolate(name)}`, pinFieldOf(id)))}
      {replacesData && (
        <EraseGuardFields pin={current && form.field('currentPin')} word={form.field('word')} />
      )}
    </Screen>
  );
}
