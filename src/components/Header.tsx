import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colour, size, space } from '@/theme/tokens';
import { RoundButton } from './Button';
import { RowName } from './FittedName';
import { ArrowLeft } from './icons';
import { Row } from './Row';
import { Txt } from './Txt';

const BUTTON = size.control + space.md;

interface HeaderProps {
  title: string;
  /** A small line above the title. */
  overline?: string;
  onBack?: () => void;
  /** Buttons at the far end. */
  children?: ReactNode;
  /** For a button with words, which goes below the title when large text leaves it no room. */
  wraps?: boolean;
}

export function Header({ title, overline, onBack, children, wraps }: HeaderProps) {
  return (
    <Row wraps={wraps}>
      {onBack && <RoundButton label="Back" icon={ArrowLeft} onPress={onBack} />}
      <View style={wraps ? styles.whole : styles.fitted}>
        {overline && (
          <Txt kind="small" role="heading" color={colour.softInk}>
            {overline}
          </Txt>
        )}
        <RowName
          name={title}
          kind={onBack ? 'heading' : 'title'}
          role="heading"
          beside={(onBack ? BUTTON : 0) + (children && !wraps ? BUTTON : 0)}
        />
      </View>

      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  whole: { flexGrow: 1 },
  fitted: { flex: 1 },
});
