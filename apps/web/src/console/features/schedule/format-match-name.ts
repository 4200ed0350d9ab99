import type { MatchSummary } from '@league/api';
import type { i18n } from 'i18next';

export function formatMatchName(translator: i18n, { homeTeam, awayTeam }: MatchSummary): string {
  return translator.t('match:versus', { home: homeTeam.name, away: awayTeam.name });
}
