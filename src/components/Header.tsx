import type { ReactNode } from 'react';
import { View } from 'react-native';
import { colour } from '@/theme/tokens';
import { RoundButton } from './Button';
import { ArrowLeft } from './icons';
import { Fill, Row } from './Row';
import { Txt } from './Txt';

interface HeaderProps {
  title: string;
  /** A small line above the title. */
  overline?: string;
  onBack?: () => void;
  /** Buttons at the far end. */
  children?: ReactNode;
}

export function Header({ title, overline, onBack, children }: HeaderProps) {
  return (
    <Row>
      {onBack && <RoundButton label="Back" icon={ArrowLeft} onPress={onBack} />}
      <Fill>
        <View>
          {overline && (
            <Txt kind="small" role="heading" color={colour.softInk}>
              {overline}
            </Txt>
          )}
          <Txt kind={onBack ? 'heading' : 'title'} role="heading">
            {title}
          </Txt>
        </View>
      </Fill>
      {children}
    </Row>
  );
}
