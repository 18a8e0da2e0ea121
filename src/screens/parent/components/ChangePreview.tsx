import { Txt } from '@/components/Txt';
import { useToday } from '@/hooks/useAppStore';
import type { Preview } from '@/rules/family/changes';
import { streakOf } from '@/rules/streak/streak';
import { isolate } from '@/rules/input/text';
import type { DateKey } from '@/types/family';

function describe({ before, after }: Preview, today: DateKey): string {
  const [was, will] = [streakOf(before, today), streakOf(after, today)];
  const coins = `coins ${before.coinBalance} → ${after.coinBalance}`;
  return `Streak ${was.current} → ${will.current}, ${coins}`;
}

/** The result of a change, before it is made. With several children, each line has a name. */
export function ChangePreview({ previews }: { previews: Preview[] }) {
  const today = useToday();
  const isOne = previews.length === 1;
  return previews.map((preview) => (
    <Txt key={preview.before.id} kind={isOne ? 'largeBold' : 'bold'}>
      {(isOne ? '' : `${isolate(preview.before.name)}: `) + describe(preview, today)}
    </Txt>
  ));
}
