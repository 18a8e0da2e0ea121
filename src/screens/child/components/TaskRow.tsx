import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { FittedName } from '@/components/FittedName';
import type { ScrollWatch } from '@/components/scrollWatch';
import { Tappable } from '@/components/Tappable';
import { TaskIcon } from '@/components/TaskIcon';
import type { Palette } from '@/theme/palettes';
import { colour, radius, raised, size, space } from '@/theme/tokens';
import { TickBox } from './TickBox';

export interface RowLook {
  isLocked: boolean;
  isRejected: boolean;
  isLarge: boolean;
  width: number;
  palette: Palette;
  watch: ScrollWatch;
  /** An error is showing, and a list that is scrolled to its end drops into the room that it leaves. */
  mayShift: boolean;
  onToggle: (taskId: string) => void;
}

interface TaskRowProps extends RowLook {
  id: string;
  title: string;
  icon: string;
  isTicked: boolean;
}

export const TaskRow = memo(function TaskRow(props: TaskRowProps) {
  const { id, title, icon, isTicked, isLocked, isRejected, isLarge, palette, watch, onToggle } =
    props;
  const isLit = isTicked && !isRejected;
  const side = isLarge ? 64 : 44;

  // Less the picture, the box, and the padding and gaps around them.
  const room = props.width - (2 * side + 10) - 4 * (isLarge ? space.lg : space.md);
  return (
    <Tappable
      ref={watch.refFor(id)}
      guards={props.mayShift ? 'spot' : 'control'}
      role="checkbox"
      aria-label={title}
      aria-checked={isTicked}
      disabled={isLocked}
      onPress={() => onToggle(id)}
      style={[
        rowStyles.row,
        isLarge && rowStyles.large,
        isLit && { backgroundColor: palette.tint },
        isRejected && styles.rejected,
      ]}
    >
      <TaskIcon icon={icon} side={side + 8} ground={isRejected ? colour.slate : palette.picture} />
      <View style={rowStyles.title}>
        <FittedName
          name={title}
          room={room}
          largest={isLarge ? 26 : 20}
          color={isRejected ? colour.softInk : isLit ? palette.deep : colour.ink}
        />
      </View>
      <TickBox isTicked={isLit} isRejected={isRejected} side={side} palette={palette} />
    </Tappable>
  );
});

export const rowStyles = StyleSheet.create({
  row: {
    ...raised,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.childControl,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.lg,
  },
  large: { gap: space.lg, minHeight: 104, paddingHorizontal: space.lg },
  title: { flex: 1 },
});

const styles = StyleSheet.create({
  rejected: { backgroundColor: colour.quietTint, boxShadow: 'none' },
});
