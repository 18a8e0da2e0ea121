import { Txt } from '@/components/Txt';
import { knownStreak, useToday } from '@/hooks/useAppStore';
import type { Preview } from '@/rules/family/changes';
import { isolate } from '@/rules/input/text';
import type { DateKey } from '@/types/family';

export const changesTotals = ({ before, after }: Preview, today: DateKey): boolean =>
  before.coinBalance !== after.coinBalance ||
  knownStreak(before, today).current !== knownStreak(after, today).current;

function describe({ before, after }: Preview, today: DateKey): string {
  const [was, will] = [knownStreak(before, today), knownStreak(after, today)];
  const coins = `coins ${before.coinBalance} → ${after.coinBalance}`;
  return `Streak ${was.current} → ${will.current}, ${coins}`;
}

/** The result of a change, before it is made. With several children, each line has a name. */
export function ChangePreview({
  previews,
  isNamed = previews.length > 1,
}: {
  previews: Preview[];
  isNamed?: boolean;
}) {
  const today = useToday();

  return previews.map((preview) => (
    <Txt key={preview.before.id} kind={isNamed ? 'bold' : 'largeBold'}>
      {(isNamed ? `${isolate(preview.before.name)}: ` : '') + describe(preview, today)}
    </Txt>
  ));
}
