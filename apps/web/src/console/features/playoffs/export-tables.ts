import type { Bracket, BracketTie } from '@league/api';
import { formatBracketRoundName, formatSideName, formatTieDecision } from '@league/locales';
import type { ExportCell, ExportTable } from '@league/spreadsheet';
import type { i18n } from 'i18next';

function buildTieRow(translator: i18n, roundName: string, tie: BracketTie): ExportCell[] {
  return [
    roundName,
    ...tie.sides.flatMap((side) => [formatSideName(translator, side), side.aggregateScore]),
    tie.sides.find((side) => side.isWinner)?.team?.name ?? null,
    formatTieDecision(translator, tie),
  ];
}

export function buildBracketExport(translator: i18n, { rounds, thirdPlace }: Bracket): ExportTable {
  const { t } = translator;
  const sideHeader = [t('standings:team'), t('standings:goals')];
  const rows = rounds.flatMap((round) =>
    round.ties.map((tie) =>
      buildTieRow(translator, formatBracketRoundName(translator, round), tie),
    ),
  );
  if (thirdPlace) rows.push(buildTieRow(translator, t('match:round.thirdPlace'), thirdPlace));
  return {
    header: [
      t('playoffs:columns.round'),
      ...sideHeader,
      ...sideHeader,
      t('playoffs:columns.winner'),
      t('playoffs:columns.decision'),
    ],
    rows,
  };
}
