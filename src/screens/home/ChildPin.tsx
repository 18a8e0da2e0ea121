import { Avatar } from '../../components/Avatar';
import { PinPad } from '../../components/PinPad';
import { Header, Screen } from '../../components/Screen';
import { Txt } from '../../components/Txt';
import { useActions, useFamily } from '../../hooks/useAppStore';
import { useLockMessage } from '../../hooks/useLockMessage';
import type { ScreenProps } from '../../navigation/routes';
import { childOf } from '../../rules/lookup';
import { childThemes } from '../../theme/childThemes';

export function ChildPin({ navigation, route }: ScreenProps<'ChildPin'>) {
  const { signInChild } = useActions();
  const child = childOf(useFamily(), route.params.childId);
  const lockMessage = useLockMessage(child.id);
  return (
    <Screen header={<Header title={`Hi, ${child.name}!`} onBack={navigation.goBack} />}>
      <PinPad
        emblem={<Avatar child={child} diameter={96} />}
        color={childThemes[child.theme].deep}
        lockMessage={lockMessage}
        onEnter={(pin) => signInChild(child.id, pin)}
      >
        <Txt kind="title" centred>
          Enter your PIN
        </Txt>
      </PinPad>
    </Screen>
  );
}
