import { Button } from '@/components/Button';
import { EarlierFamilyNotice } from '@/components/EarlierFamilyNotice';
import { EraseGuardFields } from '@/components/EraseGuardFields';
import { Header } from '@/components/Header';
import { Download } from '@/components/icons';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { Txt } from '@/components/Txt';
import { useActions, useAppState } from '@/hooks/useAppStore';
import { useBackButton } from '@/hooks/useBackButton';
import { useForm, useProblem } from '@/hooks/useForm';
import { isSavedAfterWait } from '@/store/state';

/** A screen and not a dialog, because iOS cannot close a dialog that has opened a picker. */
export function WaitIsOver({ onBack }: { onBack: () => void }) {
  const { saveBackupAfterWait, eraseAfterWait } = useActions();
  const form = useForm({ word: '' });
  const problem = useProblem(form);
  const isSaved = useAppState(isSavedAfterWait);
  useBackButton(onBack);
  const save = (
    <Button
      label="Save a backup"
      look={isSaved ? 'secondary' : 'primary'}
      icon={Download}
      onPress={() => form.submit(saveBackupAfterWait)}
    />
  );
  return (
    <Screen
      header={<Header title="Erase all data?" onBack={onBack} />}
      problem={problem}
      footer={
        isSaved ? (
          <Button label="Erase" look="destructive" onPress={() => form.submit(eraseAfterWait)} />
        ) : (
          save
        )
      }
    >
      <Txt>
        Save a backup first. After erasing, restore it from the welcome page with new PINs, and the
        coins, streaks and history come back.
      </Txt>
      <EarlierFamilyNotice />
      {isSaved && save}
      <Notice text="Without a backup, all data will be lost. This cannot be undone." />
      {isSaved && <EraseGuardFields pin={null} word={form.field('word')} />}
    </Screen>
  );
}
