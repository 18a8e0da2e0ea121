import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Row } from '@/components/Row';
import type { DecisionType } from '@/rules/days/dayEvents';
import { DECISION_WORDS } from './decisionWords';

interface DecisionButtonsProps<Type> {
  types: Type[];
  /** Ends each button's spoken name, where a screen has several of these rows. */
  subject?: string;
  onPress: (type: Type) => void;
  children?: ReactNode;
}

export function DecisionButtons<Type extends DecisionType>({
  types,
  subject,
  onPress,
  children,
}: DecisionButtonsProps<Type>) {
  return (
    <Row gap="sm" wraps>
      {types.map((type) => {
        const { label, look } = DECISION_WORDS[type];
        return (
          <Button
            key={type}
            isCompact
            label={label}
            aria-label={subject && `${label} ${subject}`}
            look={look}
            onPress={() => onPress(type)}
          />
        );
      })}
      {children}
    </Row>
  );
}
