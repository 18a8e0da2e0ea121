import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { RoundButton } from '@/components/Button';
import { Coin } from '@/components/Coin';
import { X } from '@/components/icons';
import { coinsText, titlesText } from '@/components/labels';
import { Pinned } from '@/components/Pinned';
import { Fill, Row } from '@/components/Row';
import { TaskIcon } from '@/components/TaskIcon';
import { Txt } from '@/components/Txt';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useLayout } from '@/hooks/useLayout';
import { isolate } from '@/rules/input/text';
import { colour, radius, space } from '@/theme/tokens';
import type { TaskLabel } from '@/types/family';

export interface Words {
  emoji: string;
  text: string;
  /** How the balance moved, or with `tasks`, the coins that wait for them. */
  coins?: number;
  tasks?: TaskLabel[];
  note?: string | null;
}

// Beyond this, the tasks are shown by their pictures alone.
const MOST_TITLE_LETTERS = 40;

function coinsLine({ coins = 0, tasks }: Words): string {
  if (tasks) return `for ${coinsText(coins)}`;
  return coins > 0 ? `You got ${coinsText(coins)}!` : `${coinsText(-coins)} went back.`;
}

interface MessageProps extends Words {
  /** It leaves room for a task below it. */
  givesWay?: boolean;
  onDismiss: () => void;
}

/** One thing to tell the child, with the parent's own words. */
export function Message({ onDismiss, ...first }: MessageProps) {
  // It keeps its first words, since a change in its height would move the list under a finger.
  const [words] = useState(first);
  const { emoji, text, coins, tasks = [], note, givesWay } = words;
  const isTight = useLayout().isLow && givesWay;
  useAnnouncement(text);

  return (
    <Row gap="sm" testID="message" style={styles.card}>
      <Fill>
        <Pinned share={isTight ? 0.2 : givesWay ? 0.27 : 0.42}>
          <Txt kind="largeBold">
            <Txt aria-hidden kind="heading">{`${emoji} `}</Txt>
            <Txt kind="largeBold">{text}</Txt>
          </Txt>

          <Row gap="sm" wraps style={styles.details}>
            {tasks.map(({ id, icon, title }) => (
              <Row key={id} gap="xs" accessible role="img" aria-label={title}>
                <TaskIcon icon={icon} side={32} />
                {titlesText(tasks).length <= MOST_TITLE_LETTERS && <Txt kind="large">{title}</Txt>}
              </Row>
            ))}
            {Boolean(coins) && (
              <Row gap="xs">
                <Coin />
                <Txt kind="large">{coinsLine(words)}</Txt>
              </Row>
            )}
          </Row>
          {note && (
            <Txt kind="large">
              {isTight ? `“${isolate(note)}”` : `Your parent says: ${isolate(note)}`}
            </Txt>
          )}
        </Pinned>
      </Fill>
      <RoundButton label="OK" icon={X} onPress={onDismiss} />
    </Row>
  );
}

const styles = StyleSheet.create({
  // Tinted and outlined, so that it is not taken for a task.
  card: {
    alignItems: 'center',
    marginTop: space.sm,
    marginBottom: -space.sm,
    padding: space.sm,
    paddingLeft: space.md,
    borderWidth: 2,
    borderColor: colour.accent,
    borderRadius: radius.md,
    backgroundColor: colour.accentTint,
  },
  details: { rowGap: space.xs / 2 },
});
