import { Avatar } from '@/components/Avatar';
import { Header } from '@/components/Header';
import { PinPad } from '@/components/PinPad';
import { Screen } from '@/components/Screen';
import { useActions, useChild } from '@/hooks/useAppStore';
import { useLockMessage } from '@/hooks/useLockMessage';
import type { RouteProps } from '@/navigation/routes';
import { isolate } from '@/rules/input/text';
import { palettes } from '@/theme/palettes';

export function ChildPin({ navigation, route }: RouteProps<'ChildPin'>) {
  const { signInChild } = useActions();
  const child = useChild(route.params.childId);
  const lockMessage = useLockMessage(child.id);
  return (
    <Screen header={<Header title={`Hi, ${isolate(child.name)}!`} onBack={navigation.goBack} />}>
      <PinPad
        emblem={<Avatar child={child} diameter={96} />}
        color={palettes[child.colour].deep}
        lockMessage={lockMessage}
        onEnter={(pin) => signInChild(child.id, pin)}
        prompt="Enter your PIN"
        hint="Forgot it? Ask a parent."
      />
    </Screen>
  );
}
