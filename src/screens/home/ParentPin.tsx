import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Emblem } from '@/components/Emblem';
import { Header } from '@/components/Header';
import { Lock } from '@/components/icons';
import { PinPad } from '@/components/PinPad';
import { Screen } from '@/components/Screen';
import { Tappable } from '@/components/Tappable';
import { Txt } from '@/components/Txt';
import { useActions } from '@/hooks/useAppStore';
import { useLockMessage } from '@/hooks/useLockMessage';
import type { RouteProps } from '@/navigation/routes';
import { PARENT } from '@/rules/access/pins';
import { ForgotPinDialog } from '@/screens/recovery/ForgotPinDialog';
import { useEraseWait } from '@/screens/recovery/useEraseWait';
import { WaitIsOver } from '@/screens/recovery/WaitIsOver';
import { colour } from '@/theme/tokens';

export function ParentPin({ navigation }: RouteProps<'ParentPin'>) {
  const { signInParent } = useActions();
  const lockMessage = useLockMessage(PARENT);
  const [hasForgotten, setHasForgotten] = useState(false);
  const wait = useEraseWait();
  const close = () => setHasForgotten(false);

  if (hasForgotten && wait?.isOver) return <WaitIsOver onBack={close} />;
  return (
    <Screen header={<Header title="Parents only" onBack={navigation.goBack} />}>
      <PinPad
        emblem={<Emblem icon={Lock} />}
        lockMessage={lockMessage}
        onEnter={signInParent}
        corner={
          <Tappable onPress={() => setHasForgotten(true)} style={styles.link}>
            <Txt kind="bold" color={colour.accent} centred>
              Forgot PIN?
            </Txt>
          </Tappable>
        }
        prompt="Enter the parent PIN"
      />
      {hasForgotten && <ForgotPinDialog onClose={close} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'stretch', justifyContent: 'center' },
});
