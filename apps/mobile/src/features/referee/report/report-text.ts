import { isPlayerEventType } from '@league/domain';
import { formatDate, formatMatchContext, formatOutcome, joinDetails } from '@league/locales';
import type { i18n } from 'i18next';
import type { LocalMatch } from '../../../sync/local-match';
import { formatEventSummary, formatScoreLine } from '../event-text';

/** "Atlético Ribera 1–1 Unión Norte · 4–3 on penalties". */
export function formatReportResult(translator: i18n, match: LocalMatch): string {
  const { outcome, homeShootoutScore: home, awayShootoutScore: away } = match;
  return joinDetails(
    formatScoreLine(match),
    outcome !== 'played' && formatOutcome(translator, outcome, match),
    home !== null && translator.t('match:shootout', { home, away }),
  );
}

/** The whole report as a message, unsent and refused events included. */
export function formatReportText(translator: i18n, match: LocalMatch): string {
  const { t, language } = translator;
  const locale = { language, timeZone: match.league.timeZone };
  const heading = [
    joinDetails(t('matchReport:title'), formatMatchContext(translator, match)),
    joinDetails(formatDate(match.kickoffAt, 'dayMonthYear', locale), match.venue?.name),
    formatReportResult(translator, match),
  ];
  const eventLines = match.events
    .filter((event) => isPlayerEventType(event.type))
    .map((event) => {
      const team = event.teamId === match.homeTeam.id ? match.homeTeam : match.awayTeam;
      return `${formatEventSummary(translator, event)} (${team.name})`;
    });
  const { notes } = match.report;
  const refereeName = match.referee?.displayName;
  return [
    heading.join('\n'),
    eventLines.join('\n'),
    notes && `${t('matchReport:notes')}: ${notes}`,
    refereeName && `${t('match:referee')}: ${refereeName}`,
  ]
    .filter(Boolean)
    .join('\n\n');
}
