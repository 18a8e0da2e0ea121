import { SMALLEST_NAME, widestWord } from '@/components/FittedName';
import { size, space } from '@/theme/tokens';

export const GAP = space.md;
export const TILE_PADDING = space.md;

const NARROWEST_TILE = 138;
const FULL_HEIGHT = 160;
// The header, and a glimpse of the verse below.
const OTHER_HEIGHT = 200;

interface Window {
  width: number;
  height: number;
  fontScale: number;
  isTablet: boolean;
  hasTwoColumns: boolean;
}

export interface TileShape {
  width: number;
  /** The least. A tile grows for its contents. */
  height: number;
  /** The avatar stands beside the rest, not above it. */
  isWide: boolean;
  isLarge: boolean;
  /** Wide and low: the avatar stands beside the name, and the two bars share a line. */
  isSlim: boolean;
}

function wantedColumns(count: number, { isTablet, hasTwoColumns }: Window): number {
  if (hasTwoColumns) return count <= 3 ? count : count === 4 ? 2 : count <= 6 ? 3 : 4;
  return count <= 3 ? 1 : count <= 6 || !isTablet ? 2 : 3;
}

/** Rows of tiles that fill the window. A short last row is shared out, so it leaves no hole. */
export function layOutTiles<Item extends { name: string }>(items: Item[], window: Window) {
  const room = Math.min(window.width, size.wideColumn) - 2 * space.lg;
  const nameWidth = SMALLEST_NAME * Math.max(...items.map(({ name }) => widestWord(name)));
  const narrowest = Math.max(NARROWEST_TILE, nameWidth + 2 * TILE_PADDING) * window.fontScale;
  const fitting = Math.max(1, Math.floor((room + GAP) / (narrowest + GAP)));
  const columns = Math.min(fitting, wantedColumns(items.length, window));
  const rowCount = Math.ceil(items.length / columns);
  const tallest = window.isTablet ? 560 : 340;
  const height = Math.min(tallest, (window.height - OTHER_HEIGHT) / rowCount - GAP);

  return Array.from({ length: rowCount }, (_, index) => {
    const row = items.slice(index * columns, (index + 1) * columns);
    const width = (room + GAP) / row.length - GAP;
    const isWide = width >= narrowest + 140 && width > 1.3 * height;
    const isLarge = window.isTablet && height >= (isWide ? 250 : 420) && width >= 300;
    const isSlim = columns === 1 && height < FULL_HEIGHT;
    return { row, shape: { width, height, isWide, isLarge, isSlim } satisfies TileShape };
  });
}
