import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Check, Minus } from '@/components/icons';
import { Motion } from '@/components/Motion';
import { Tappable } from '@/components/Tappable';
import { TaskIcon } from '@/components/TaskIcon';
import { Txt } from '@/components/Txt';
import type { Palette } from '@/theme/palettes';
import { colour, radius, raised, size, space } from '@/theme/tokens';

export interface RowLook {
  isLocked: boolean;
  isRejected: boolean;
  isLarge: boolean;
  palette: Palette;
  onToggle: (taskId: string) => void;
}

interface TaskRowProps extends RowLook {
  id: string;
  title: string;
  icon: string;
  isTicked: boolean;
}

export const TaskRow = memo(function TaskRow(props: TaskRowProps) {
  const { id, title, icon, isTicked, isLocked, isRejected, isLarge, palette, onToggle } = props;
  // Only a tick made on this visit moves.
  const [wasTapped, setWasTapped] = useState(false);
  const isLit = isTicked && !isRejected;
  const side = isLarge ? 64 : 44;
  const box = [styles.box, { width: side, height: side }];
  const filled = [box, { backgroundColor: palette.solid, borderColor: palette.solid }];
  const tick = isLit && <Check size={side * 0.7} strokeWidth={3.5} color={palette.onSolid} />;

  return (
    <Tappable
      role="checkbox"
      aria-label={title}
      aria-checked={isTicked}
      disabled={isLocked}
      onPress={() => {
        setWasTapped(true);
        onToggle(id);
      }}
      style={[
        rowStyles.row,
        isLarge && rowStyles.large,
        isLit && { backgroundColor: palette.tint },
        isRejected && styles.rejected,
      ]}
    >
      <TaskIcon icon={icon} side={side + 8} ground={isRejected ? colour.slate : palette.picture} />
      <Txt
        kind={isLarge ? 'title' : 'heading'}
        color={isRejected ? colour.softInk : isLit ? palette.deep : colour.ink}
        style={rowStyles.title}
      >
        {title}
      </Txt>
      {isLit && wasTapped ? (
        <Motion kind="pop" testID="tick-motion" style={filled}>
          {tick}
        </Motion>
      ) : (
        <View style={isLit ? filled : box}>
          {isRejected ? <Minus size={side * 0.6} color={colour.outline} /> : tick}
        </View>
      )}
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
  box: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderColor: colour.outline,
    borderRadius: radius.sm,
  },
});
