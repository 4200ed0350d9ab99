import { useWindowDimensions } from 'react-native';

export const GRID_GAP = 8;
const SCREEN_MARGIN = 16;
const MIN_COLUMN_COUNT = 2;
/** The largest text size that a cell follows. */
const MAX_FONT_SCALE = 1.5;

/** The width at which cells fill a row between the screen margins. Larger text gives fewer columns. */
export function useGridCellWidth(minCellWidth: number): number {
  const { width, fontScale } = useWindowDimensions();
  const rowWidth = width - 2 * SCREEN_MARGIN + GRID_GAP;
  const scaledWidth = minCellWidth * Math.min(fontScale, MAX_FONT_SCALE);
  const columnCount = Math.floor(rowWidth / (scaledWidth + GRID_GAP));
  return Math.floor(rowWidth / Math.max(MIN_COLUMN_COUNT, columnCount)) - GRID_GAP;
}
