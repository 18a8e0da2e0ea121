import { useState } from 'react';
import { RoundButton } from '@/components/Button';
import { EmptyCard } from '@/components/EmptyCard';
import { Lock } from '@/components/icons';
import { DATE } from '@/components/labels';
import { MoreCue } from '@/components/MoreCue';
import { Fill, Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { createScrollWatch } from '@/components/scrollWatch';
import { Txt } from '@/components/Txt';
import { useFamily, useToday } from '@/hooks/useAppStore';
import type { RouteProps } from '@/navigation/routes';
import { formatDate } from '@/rules/calendar/dates';
import { EraseWaitNotice } from '@/screens/recovery/EraseWaitNotice';
import { useEraseWait } from '@/screens/recovery/useEraseWait';
import { colour } from '@/theme/tokens';
import { TileGrid } from './components/TileGrid';
import { VerseCard } from './components/VerseCard';

export function Home({ navigation }: RouteProps<'Home'>) {
  const { household, children } = useFamily();
  const today = useToday();
  const wait = useEraseWait();
  const [watch] = useState(() => createScrollWatch());
  return (
    <Screen
      wide
      watch={watch}
      cue={children.length > 1 && <MoreCue watch={watch} ids={children.map(({ id }) => id)} />}
      header={
        <Row>
          <Fill>
            <Txt kind="large" color={colour.softInk}>
              {formatDate(today, DATE.long)}
            </Txt>
            <Txt kind="title" role="heading">
              Who are you?
            </Txt>
          </Fill>
          <RoundButton
            label="Parent panel"
            icon={Lock}
            onPress={() => navigation.navigate('ParentPin')}
          />
        </Row>
      }
    >
      {wait && <EraseWaitNotice wait={wait} path='the lock and then "Forgot PIN?"' />}
      {children.length === 0 ? (
        <EmptyCard emoji="👋" text="No children yet — ask a parent to add one" />
      ) : (
        <TileGrid
          profiles={children}
          watch={watch}
          onPick={(childId) => navigation.navigate('ChildPin', { childId })}
        />
      )}
      {children.length > 0 && children.every(({ tasks }) => tasks.length === 0) && (
        <Txt kind="large" color={colour.softInk} centred>
          Parents: tap the lock to add tasks.
        </Txt>
      )}
      {household.verseEnabled && <VerseCard today={today} />}
    </Screen>
  );
}
