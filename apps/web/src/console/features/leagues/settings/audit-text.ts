import {
  LEAGUE_SETTING_NAMES,
  type AuditLogEntry,
  type League,
  type LeagueSettings,
} from '@league/api';
import {
  convertInstantToLocalTime,
  hasMatchStarted,
  LEAGUE_ROLES,
  LEDGER_ENTRY_TYPES,
  MATCH_STATUSES,
  type TieBreaker,
} from '@league/domain';
import { formatDate, formatMoney, formatSignedNumber, joinDetails } from '@league/locales';
import type { ExportTable } from '@league/spreadsheet';
import type { i18n } from 'i18next';

type Details = AuditLogEntry['details'];

function formatSettingValue(
  { t, language }: i18n,
  { timeZone }: League,
  setting: keyof LeagueSettings,
  value: Details[string] = null,
): string {
  if (value === null || value === '') return t('audit:noValue');
  switch (setting) {
    case 'isPublic':
      return t(value ? 'leagueRules:visibility.public' : 'leagueRules:visibility.private');
    case 'rosterDeadlineAt':
      return formatDate(String(value), 'dayMonthYear', { language, timeZone });
    case 'tieBreakers': {
      const tieBreakers = String(value).split(',') as TieBreaker[];
      return tieBreakers.map((name) => t(`leagueRules:tieBreakers.${name}`)).join(', ');
    }
    default:
      return String(value);
  }
}

function formatSettingChange(translator: i18n, league: League, details: Details): string | null {
  const setting = LEAGUE_SETTING_NAMES.find((name) => name === details.setting);
  if (!setting) return null;
  const values = [details.previousValue, details.value].map((value) =>
    formatSettingValue(translator, league, setting, value),
  );
  return `${translator.t(`leagueRules:settings.${setting}`)}: ${values.join(' → ')}`;
}

/** The teams, with the score that the change left. */
function formatMatch(
  { t }: i18n,
  { homeTeamName: home, awayTeamName: away, details }: AuditLogEntry,
): string | null {
  if (!home || !away) return null;
  const status = MATCH_STATUSES.find((name) => name === details.status);
  return status && hasMatchStarted(status)
    ? `${home} ${details.homeScore}–${details.awayScore} ${away}`
    : t('match:versus', { home, away });
}

/** What an entry is about. Each action fills only some of the names and details. */
export function formatAuditSubject(translator: i18n, league: League, entry: AuditLogEntry): string {
  const { t, language } = translator;
  const { details } = entry;
  const { round, points, matchCount, amountMinorUnits } = details;
  const role = LEAGUE_ROLES.find((name) => name === details.role);
  const ledgerType = LEDGER_ENTRY_TYPES.find((name) => name === details.type);
  return joinDetails(
    formatSettingChange(translator, league, details),
    formatMatch(translator, entry),
    entry.subjectUserName,
    entry.playerName,
    [entry.teamName, details.replacementName].filter(Boolean).join(' → '),
    role && t(`audit:roles.${role}`),
    ledgerType && t(`finances:types.${ledgerType}`),
    typeof amountMinorUnits === 'number' &&
      formatMoney(amountMinorUnits, { language, currency: league.currency }),
    typeof round === 'number' && t('audit:round', { round }),
    typeof points === 'number' &&
      t('audit:points', { count: Math.abs(points), points: formatSignedNumber(points) }),
    typeof matchCount === 'number' &&
      matchCount > 0 &&
      t('audit:matchCount', { count: matchCount }),
    details.type === 'lift' && t('audit:lifted'),
  );
}

export function buildAuditExport(
  translator: i18n,
  league: League,
  entries: AuditLogEntry[],
): ExportTable {
  const { t } = translator;
  const columns = ['date', 'time', 'user', 'action', 'subject', 'reason'] as const;
  return {
    header: columns.map((name) => t(`audit:columns.${name}`)),
    rows: entries.map((entry) => {
      const { date, time } = convertInstantToLocalTime(entry.createdAt, league.timeZone);
      const userName = entry.userName ?? t('audit:deletedUser');
      const subject = formatAuditSubject(translator, league, entry);
      return [date, time, userName, t(`audit:actions.${entry.action}`), subject, entry.reason];
    }),
  };
}
