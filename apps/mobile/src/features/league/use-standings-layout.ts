import { STANDINGS_COLUMNS, type StandingsColumn } from '@league/locales';
import { sumBy } from '@league/domain';
import { useWindowDimensions } from 'react-native';
import { useUnistyles } from 'react-native-unistyles';

export const STANDINGS_VIEWS = ['summary', 'full', 'form'] as const;
export type StandingsView = (typeof STANDINGS_VIEWS)[number];

/** The largest system text size that the numeric cells follow. */
export const MAX_CELL_FONT_SCALE = 1.2;
export const MAX_NAME_FONT_SCALE = 1.5;

const VIEW_CONTENTS = {
  summary: { columnNames: ['matchCount', 'goalDifference', 'points'], formLength: 3 },
  full: { columnNames: STANDINGS_COLUMNS, formLength: 0 },
  form: { columnNames: [], formLength: 5 },
} as const;

const COLUMN_WIDTHS: Record<StandingsColumn, number> = {
  matchCount: 24,
  winCount: 21,
  drawCount: 21,
  lossCount: 21,
  goalsFor: 27,
  goalsAgainst: 27,
  goalDifference: 37,
  points: 31,
};
const FORM_RESULT_WIDTH = 21;
// Screen margins, row padding, position and crest.
const RESERVED_WIDTH = 100;
const MIN_NAME_WIDTH = 78;

export interface StandingsLayout {
  columns: { name: StandingsColumn; width: number }[];
  formLength: number;
  formWidth: number;
  textVariant: 'body' | 'caption';
  /** The cells leave too little width for the name, so they go on a line below it. */
  isStacked: boolean;
}

/** Fits `view` to the screen's width and text size. `hasForm` is false before the first result. */
export function useStandingsLayout(view: StandingsView, hasForm: boolean): StandingsLayout {
  const { width, fontScale } = useWindowDimensions();
  const { textScale } = useUnistyles().theme;
  const content = VIEW_CONTENTS[view];
  const cellScale = textScale * Math.min(fontScale, MAX_CELL_FONT_SCALE);
  const columns = content.columnNames.map((name) => ({
    name,
    width: COLUMN_WIDTHS[name] * cellScale,
  }));
  const nameWidth = MIN_NAME_WIDTH * textScale * Math.min(fontScale, MAX_NAME_FONT_SCALE);
  const freeWidth = width - RESERVED_WIDTH - nameWidth - sumBy(columns, (column) => column.width);
  const isFormOmitted =
    view === 'summary' && (!hasForm || freeWidth < content.formLength * FORM_RESULT_WIDTH);
  const formLength = isFormOmitted ? 0 : content.formLength;
  const formWidth = formLength * FORM_RESULT_WIDTH;
  return {
    columns,
    formLength,
    formWidth,
    textVariant: view === 'full' ? 'caption' : 'body',
    isStacked: freeWidth < formWidth,
  };
}
