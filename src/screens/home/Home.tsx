import { RoundButton } from '@/components/Button';
import { EmptyCard } from '@/components/Card';
import { Lock } from '@/components/icons';
import { DATE } from '@/components/labels';
import { Notice } from '@/components/Notice';
import { Fill, Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { Txt } from '@/components/Txt';
import { useAppState, useFamily } from '@/hooks/useAppStore';
import type { RouteProps } from '@/navigation/routes';
import { formatDate } from '@/rules/dates';
import { eraseWaitOf } from '@/rules/household';
import { colour } from '@/theme/tokens';
import { eraseWaitText } from './components/eraseWaitText';
import { TileGrid } from './components/TileGrid';
import { VerseCard } from './components/VerseCard';

export function Home({ navigation }: RouteProps<'Home'>) {
  const { household, children, tasks } = useFamily();
  const now = useAppState((state) => state.now);
  const wait = eraseWaitOf(household, now);
  return (
    <Screen
      wide
      header={
        <Row>
          <Fill>
            <Txt kind="large" color={colour.softInk}>
              {formatDate(now.today, DATE.long)}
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
      {wait && <Notice text={eraseWaitText(wait)} />}
      {children.length === 0 ? (
        <EmptyCard emoji="👋" text="No children yet — ask a parent to add one" />
      ) : (
        <TileGrid
          profiles={children}
          onPick={(childId) => navigation.navigate('ChildPin', { childId })}
        />
      )}
      {children.length > 0 && tasks.length === 0 && (
        <Txt kind="large" color={colour.softInk} centred>
          Parents: tap the lock to add tasks.
        </Txt>
      )}
      {household.verseEnabled && <VerseCard today={now.today} />}
    </Screen>
  );
}
