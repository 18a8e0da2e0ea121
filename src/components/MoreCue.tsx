import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { colour, radius, size, space } from '@/theme/tokens';
import { Button, RoundButton } from './Button';
import { ChevronDown, ChevronUp } from './icons';
import { outOfView, type ScrollWatch } from './scrollWatch';

interface MoreCueProps {
  watch: ScrollWatch;
  ids: string[];
  label?: string;
  /** An arrow alone, where words have no room. */
  isBare?: boolean | undefined;
}

/** Says how many of these items are out of view, and brings the next one when it is tapped. */
export function MoreCue({ watch, ids, label, isBare }: MoreCueProps) {
  const { nextId, ...cue } = useStore(
    watch.sight,
    useShallow((sight) => {
      const { above, below } = outOfView(sight, ids);
      return {
        label: label ?? `${above.length + below.length} more`,
        nextId: below[0] ?? above[0],
        isBelow: below.length > 0,
      };
    }),
  );
  return nextId ? <Cue {...cue} nextId={nextId} watch={watch} isBare={isBare} /> : null;
}

interface CueProps extends Pick<MoreCueProps, 'watch' | 'isBare'> {
  label: string;
  nextId: string;
  isBelow: boolean;
}

const Cue = memo(function Cue({ watch, label, nextId, isBelow, isBare }: CueProps) {
  const Control = isBare ? RoundButton : Button;
  return (
    <Control
      label={label}
      icon={isBelow ? ChevronDown : ChevronUp}
      guards="control"
      onPress={() => watch.bring(nextId)}
      style={styles.cue}
    />
  );
});

const styles = StyleSheet.create({
  cue: {
    gap: space.xs,
    minHeight: size.control,
    paddingHorizontal: space.md,
    paddingVertical: 0,
    // It can float over a tile of much the same colour.
    borderWidth: 2,
    borderColor: colour.canvas,
    borderRadius: radius.full,
  },
});
