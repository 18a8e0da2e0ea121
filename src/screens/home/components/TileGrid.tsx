import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { size, space } from '@/theme/tokens';
import type { Child } from '@/types/family';
import { ChildTile } from './ChildTile';

const NARROWEST_TILE = 156;
const MOST_COLUMNS = 4;
const GAP = space.md;

interface TileGridProps {
  profiles: Child[];
  onPick: (childId: string) => void;
}

export function TileGrid({ profiles, onPick }: TileGridProps) {
  const { width, fontScale } = useWindowDimensions();
  const room = Math.min(width, size.wideColumn) - 2 * space.lg;
  const fitting = Math.floor((room + GAP) / (NARROWEST_TILE * fontScale + GAP));
  const columns = Math.max(1, Math.min(fitting, MOST_COLUMNS, profiles.length));
  return (
    <View style={styles.grid}>
      {profiles.map((child) => (
        <View
          key={child.id}
          style={[styles.cell, { width: `${Math.floor(1e4 / columns) / 100}%` }]}
        >
          <ChildTile child={child} onPress={() => onPick(child.id)} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -GAP / 2 },
  cell: { padding: GAP / 2 },
});
