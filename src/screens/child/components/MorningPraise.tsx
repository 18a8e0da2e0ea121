import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Motion } from '@/components/Motion';
import { Txt } from '@/components/Txt';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useHasWaited } from '@/hooks/useHasWaited';
import type { Palette } from '@/theme/palettes';
import { radius, raised, space } from '@/theme/tokens';

const PRAISE = 'Great morning!';
const SHOWN_MS = 2500;

function Bubble({ palette }: { palette: Palette }) {
  useAnnouncement(PRAISE);
  if (useHasWaited(SHOWN_MS)) return null;
  return (
    <View style={styles.float}>
      <Motion
        kind="pop"
        testID="praise"
        style={[styles.bubble, { backgroundColor: palette.solid }]}
      >
        <Txt kind="emoji" aria-hidden>
          🌟
        </Txt>
        <Txt kind="heading" color={palette.onSolid}>
          {PRAISE}
        </Txt>
      </Motion>
    </View>
  );
}

/** Floats over the list when the morning is finished on this visit. It moves and blocks nothing. */
export function MorningPraise({ isDue, palette }: { isDue: boolean; palette: Palette }) {
  const [wasUnfinished, setWasUnfinished] = useState(!isDue);
  if (!isDue && !wasUnfinished) setWasUnfinished(true);
  return isDue && wasUnfinished ? <Bubble palette={palette} /> : null;
}

const styles = StyleSheet.create({
  float: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: '100%',
    alignItems: 'center',
    pointerEvents: 'none',
  },
  bubble: {
    ...raised,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.xl,
    paddingVertical: space.md,
    borderRadius: radius.full,
  },
});
