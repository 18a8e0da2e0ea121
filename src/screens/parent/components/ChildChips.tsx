import { Chip } from '@/components/Chip';
import { Row } from '@/components/Row';
import { palettes } from '@/theme/palettes';
import type { Child } from '@/types/family';
import { toggled } from './toggled';

interface ChildChipsProps {
  profiles: Pick<Child, 'id' | 'name' | 'colour'>[];
  chosenIds: string[];
  onChange: (childIds: string[]) => void;
  /** Any of them, one of them, or one or all. */
  picks: 'any' | 'one' | 'oneOrAll';
}

export function ChildChips({ profiles, chosenIds, onChange, picks }: ChildChipsProps) {
  const role = picks === 'any' ? 'checkbox' : 'radio';
  const hasEveryone = picks !== 'one' && profiles.length > 1;
  const isEveryone = hasEveryone && chosenIds.length === profiles.length;
  return (
    <Row gap="sm" wraps role={picks === 'any' ? 'group' : 'radiogroup'} aria-label="Children">
      {hasEveryone && (
        <Chip
          role={role}
          label="Everyone"
          isOn={isEveryone}
          onPress={() =>
            onChange(isEveryone && picks === 'any' ? [] : profiles.map(({ id }) => id))
          }
        />
      )}
      {profiles.map(({ id, name, colour }) => (
        <Chip
          key={id}
          role={role}
          label={name}
          palette={palettes[colour]}
          isOn={chosenIds.includes(id) && (picks === 'any' || !isEveryone)}
          onPress={() => onChange(picks === 'any' ? toggled(chosenIds, id) : [id])}
        />
      ))}
    </Row>
  );
}
