import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useHasSettled } from '@/hooks/useHasSettled';
import { colour, radius, space } from '@/theme/tokens';
import { Button, type ButtonProps } from './Button';
import { Problem } from './Notice';
import { Row } from './Row';
import { ScrollArea } from './ScrollArea';
import { Txt } from './Txt';

interface DialogProps {
  title: string;
  children: ReactNode;
  onClose: () => void;
  closeLabel?: string;
  confirm?: ButtonProps;
  problem?: string | undefined;
}

/** Open while it is rendered. `Alert.alert` does nothing on the web, and cannot hold fields. */
export function Dialog(props: DialogProps) {
  const { title, children, onClose, closeLabel = 'Cancel', confirm, problem } = props;
  const insets = useSafeAreaInsets();
  const hasSettled = useHasSettled();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View
          style={[
            styles.sheet,
            { marginTop: insets.top + space.lg, marginBottom: insets.bottom + space.lg },
          ]}
        >
          <ScrollArea contentStyle={styles.content}>
            <Txt kind="heading" role="heading">
              {title}
            </Txt>
            {children}
          </ScrollArea>
          <View style={styles.footer}>
            <Problem message={problem} />
            <Row gap="sm" wraps>
              <Button label={closeLabel} look="secondary" onPress={onClose} style={styles.button} />
              {confirm && (
                <Button
                  {...confirm}
                  disabled={!hasSettled || confirm.disabled}
                  style={styles.button}
                />
              )}
            </Row>
          </View>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    backgroundColor: colour.scrim,
  },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 440,
    overflow: 'hidden',
    borderRadius: radius.lg,
    backgroundColor: colour.card,
  },
  content: { gap: space.md, padding: space.lg, paddingTop: space.xl },
  footer: { gap: space.sm, padding: space.lg, paddingTop: 0 },
  button: { flexGrow: 1, maxWidth: '100%' },
});
