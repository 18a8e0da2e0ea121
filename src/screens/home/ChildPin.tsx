import { Avatar } from '@/components/Avatar';
import { PinPad } from '@/components/PinPad';
import { Header, Screen } from '@/components/Screen';
import { Txt } from '@/components/Txt';
import { useActions, useFamily } from '@/hooks/useAppStore';
import { useLockMessage } from '@/hooks/useLockMessage';
import type { RouteProps } from '@/navigation/routes';
import { childOf } from '@/rules/lookup';
import { palettes } from '@/theme/palettes';

export function ChildPin({ navigation, route }: RouteProps<'ChildPin'>) {
  const { signInChild } = useActions();
  const child = childOf(useFamily(), route.params.childId);
  const lockMessage = useLockMessage(child.id);
  return (
    <Screen header={<Header title={`Hi, ${child.name}!`} onBack={navigation.goBack} />}>
      <PinPad
        emblem={<Avatar child={child} diameter={96} />}
        color={palettes[child.theme].deep}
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
