import Constants from 'expo-constants';
import { useState } from 'react';
import { EraseDialog } from '@/components/EraseDialog';
import { Header } from '@/components/Header';
import { BookOpen, ClipboardCheck, Download, KeyRound, Trash, Upload } from '@/components/icons';
import { DATE } from '@/components/labels';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Txt } from '@/components/Txt';
import { useActions, useFamily } from '@/hooks/useAppStore';
import { useSubmit } from '@/hooks/useSubmit';
import { useTimeText } from '@/hooks/useTimeText';
import type { RouteProps } from '@/navigation/routes';
import { ActionRow, Group, SwitchRow } from '@/screens/parent/components/Group';
import { Tag } from '@/screens/parent/components/Tag';
import { colour } from '@/theme/tokens';
import { ChangePinDialog } from './ChangePinDialog';
import { SpareStatus } from './SpareStatus';

export function Settings({ navigation }: RouteProps<'Settings'>) {
  const { setSwitch, eraseAll, saveBackup, openBackup } = useActions();
  const { household } = useFamily();
  const { submit, failure } = useSubmit();
  const { momentText } = useTimeText();
  const { lastBackupAt } = household;
  const [dialog, setDialog] = useState<'pin' | 'erase' | null>(null);
  const [isPinChanged, setIsPinChanged] = useState(false);
  const close = () => setDialog(null);

  const switchFor = (name: Parameters<typeof setSwitch>[0]) => ({
    isOn: household[name],
    onChange: (isOn: boolean) => submit(() => setSwitch(name, isOn)),
  });

  return (
    <Screen
      header={<Header title="Settings" onBack={navigation.goBack} />}
      problem={failure?.message}
    >
      <Section title="Every day">
        <Group>
          <SwitchRow label="Daily verse" icon={BookOpen} {...switchFor('verseEnabled')} />
          <SwitchRow
            label="Require parent verification before coins count"
            icon={ClipboardCheck}
            {...switchFor('requireVerification')}
          />
        </Group>
      </Section>
      <Section title="Backup">
        <Group>
          <ActionRow label="Save a backup" icon={Download} onPress={() => submit(saveBackup)} />
          <ActionRow label="Restore from a backup" icon={Upload} onPress={openBackup} />
        </Group>
        <Txt kind="small" color={colour.softInk}>
          {lastBackupAt
            ? `Last saved on ${momentText(lastBackupAt, DATE.withYear)}.`
            : 'No backup has been saved yet.'}
        </Txt>
        <SpareStatus />
      </Section>
      <Section title="This device">
        <Group>
          <ActionRow label="Change parent PIN" icon={KeyRound} onPress={() => setDialog('pin')}>
            {isPinChanged && <Tag label="Changed" tone="good" />}
          </ActionRow>
          <ActionRow
            label="Erase all data"
            icon={Trash}
            color={colour.danger}
            onPress={() => setDialog('erase')}
          />
        </Group>
      </Section>
      <Txt kind="small" color={colour.softInk} centred>
        {`Version ${Constants.expoConfig?.version}`}
      </Txt>
      {dialog === 'pin' && (
        <ChangePinDialog
          onClose={close}
          onDone={() => {
            setIsPinChanged(true);
            close();
          }}
        />
      )}
      {dialog === 'erase' && (
        <EraseDialog
          asksForPin
          onErase={eraseAll}
          onSaveBackup={() => {
            // iOS cannot close a dialog that has opened a picker.
            close();
            void submit(saveBackup);
          }}
          onClose={close}
        />
      )}
    </Screen>
  );
}
