import { StyleSheet, View } from 'react-native';
import type { ScrollWatch } from '@/components/scrollWatch';
import { useLayout } from '@/hooks/useLayout';
import type { Child } from '@/types/family';
import { ChildTile } from './ChildTile';
import { GAP, layOutTiles } from './tileLayout';

interface TileGridProps {
  profiles: Child[];
  watch: ScrollWatch;
  onPick: (childId: string) => void;
}

export function TileGrid({ profiles, watch, onPick }: TileGridProps) {
  return (
    <View style={styles.grid}>
      {layOutTiles(profiles, useLayout()).map(({ row, shape }, index) => (
        <View key={index} style={styles.row}>
          {row.map((child) => (
            <ChildTile
              key={child.id}
              ref={watch.refFor(child.id)}
              child={child}
              shape={shape}
              onPress={() => onPick(child.id)}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: GAP },
  row: { flexDirection: 'row', gap: GAP },
});
