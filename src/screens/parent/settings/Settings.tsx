import Constants from 'expo-constants';
import { useState } from 'react';
import { Section } from '@/components/Card';
import { EraseDialog } from '@/components/EraseDialog';
import { BookOpen, ClipboardCheck, KeyRound, Trash } from '@/components/icons';
import { Header, Screen } from '@/components/Screen';
import { Txt } from '@/components/Txt';
import { useActions, useFamily } from '@/hooks/useAppStore';
import type { RouteProps } from '@/navigation/routes';
import { problemOf } from '@/store/state';
import { colour } from '@/theme/tokens';
import { ChangePinDialog } from './ChangePinDialog';
import { ActionRow, Group, SwitchRow } from '@/screens/parent/components/Group';
import { Tag } from '@/screens/parent/components/Tag';

export function Settings({ navigation }: RouteProps<'Settings'>) {
  const { setSwitch, eraseAll } = useActions();
  const { household } = useFamily();
  const [problem, setProblem] = useState<string>();
  const [dialog, setDialog] = useState<'pin' | 'erase' | null>(null);
  const [isPinChanged, setIsPinChanged] = useState(false);
  const close = () => setDialog(null);

  const switchFor = (name: Parameters<typeof setSwitch>[0]) => ({
    isOn: household[name],
    onChange: async (isOn: boolean) => setProblem(problemOf(await setSwitch(name, isOn))),
  });

  return (
    <Screen header={<Header title="Settings" onBack={navigation.goBack} />} problem={problem}>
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
          onChanged={() => {
            setIsPinChanged(true);
            close();
          }}
        />
      )}
      {dialog === 'erase' && <EraseDialog asksForPin onErase={eraseAll} onClose={close} />}
    </Screen>
  );
}
