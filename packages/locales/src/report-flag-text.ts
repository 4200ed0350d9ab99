import type { MatchSummary } from '@league/api';
import type { ReportFlag } from '@league/domain';
import type { i18n } from 'i18next';
import { formatPlayerName } from './match-text';

/** For example "Number 23 isn’t in the El Faro squad". */
export function formatReportFlag(
  translator: i18n,
  flag: ReportFlag,
  match: Pick<MatchSummary, 'homeTeam' | 'awayTeam'>,
): string {
  if (flag.type === 'conflict') return translator.t('match:conflict');
  return translator.t(`reportFlags:${flag.type}`, {
    shirtNumber: flag.shirtNumber,
    player: formatPlayerName(translator, flag.displayName, flag.shirtNumber),
    team: match[`${flag.side}Team`].name,
  });
}
