import { useMemo, useState, type ReactNode } from 'react';
import { Modal, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colour, radius, space } from '@/theme/tokens';
import { Button, type ButtonProps } from './Button';
import { KeyboardRoomContext } from './keyboardRoom';
import { Problem } from './Notice';
import { Pinned } from './Pinned';
import { Row } from './Row';
import { ScrollArea } from './ScrollArea';
import { TouchLayer } from './TouchLayer';
import { Txt } from './Txt';

/** The share of the window, from the top, that a keyboard leaves free. */
const ABOVE_KEYBOARD = 0.52;

export interface DialogProps {
  title: string;
  children: ReactNode;
  onClose: () => void;
  closeLabel?: string;
  confirm?: ButtonProps;
  /** What confirming will do. It stays in view above the buttons. */
  outlook?: string | undefined;
  problem?: string | undefined;
  /** It stands at the top, and keeps above the keyboard's place once a field has had focus. */
  hasFields?: boolean;
}

/** Open while it is rendered. `Alert.alert` does nothing on the web, and cannot hold fields. */
export function Dialog(props: DialogProps) {
  const {
    title,
    children,
    onClose,
    closeLabel = 'Cancel',
    confirm,
    outlook,
    problem,
    hasFields,
  } = props;
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  // It stays made, because growing back on blur would move the buttons from under a finger.
  const [isMade, setIsMade] = useState(false);
  const room = useMemo(() => ({ isMade, make: () => setIsMade(true) }), [isMade]);
  const marginTop = insets.top + space.sm;
  const maxHeight = isMade ? height * ABOVE_KEYBOARD - marginTop : undefined;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <TouchLayer>
        <View style={[styles.scrim, !hasFields && styles.centred]}>
          <View
            testID="dialog-sheet"
            style={[styles.sheet, { marginTop, marginBottom: insets.bottom + space.sm, maxHeight }]}
          >
            <KeyboardRoomContext value={room}>
              <ScrollArea contentStyle={styles.content}>
                <Txt kind="heading" role="heading">
                  {title}
                </Txt>
                {children}
              </ScrollArea>
            </KeyboardRoomContext>
            <View style={styles.footer}>
              {(problem ?? outlook) && (
                <Pinned share={isMade ? 0.13 : 0.3}>
                  {problem ? (
                    <Problem message={problem} isBare={isMade} />
                  ) : (
                    <Txt kind="bold">{outlook}</Txt>
                  )}
                </Pinned>
              )}
              <Row gap="sm" wraps>
                <Button label={closeLabel} look="secondary" onPress={onClose} isCompact />
                {confirm && <Button {...confirm} isCompact />}
              </Row>
            </View>
          </View>
        </View>
      </TouchLayer>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    paddingHorizontal: space.lg,
    backgroundColor: colour.scrim,
  },
  centred: { justifyContent: 'center' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 440,
    overflow: 'hidden',
    borderRadius: radius.lg,
    backgroundColor: colour.card,
  },
  content: { gap: space.md, padding: space.lg, paddingBottom: space.xs },
  footer: { gap: space.sm, padding: space.lg, paddingTop: space.md },
});
