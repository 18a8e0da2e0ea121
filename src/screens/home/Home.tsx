import { RoundButton } from '@/components/Button';
import { EmptyCard } from '@/components/EmptyCard';
import { Lock } from '@/components/icons';
import { DATE } from '@/components/labels';
import { Fill, Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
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
  return (
    <Screen
      wide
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
      {wait && <EraseWaitNotice wait={wait} />}
      {children.length === 0 ? (
        <EmptyCard emoji="👋" text="No children yet — ask a parent to add one" />
      ) : (
        <TileGrid
          profiles={children}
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
