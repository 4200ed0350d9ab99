import type { MatchSummary } from '@league/api';
import { hasMatchStarted, type Score } from '@league/domain';
import type { i18n } from 'i18next';

interface RoundIdentity {
  round: number;
  knockout: { teamCount: number; leg: number; legCount: number; isThirdPlace?: boolean } | null;
}

export function formatKnockoutRoundName(translator: i18n, teamCount: number): string {
  if (teamCount === 2) return translator.t('match:round.final');
  if (teamCount === 4) return translator.t('match:round.semiFinals');
  if (teamCount === 8) return translator.t('match:round.quarterFinals');
  if (teamCount === 16) return translator.t('match:round.roundOf16');
  return translator.t('match:round.roundOf', { teamCount });
}

/** For example "Round 12" or "Semi-finals · 2nd leg". */
export function formatRoundName(translator: i18n, { round, knockout }: RoundIdentity): string {
  if (!knockout) return translator.t('match:round.numbered', { round });
  if (knockout.isThirdPlace) return translator.t('match:round.thirdPlace');
  const name = formatKnockoutRoundName(translator, knockout.teamCount);
  if (knockout.legCount === 1) return name;
  return translator.t(knockout.leg === 1 ? 'match:round.firstLeg' : 'match:round.secondLeg', {
    name,
  });
}

/** For example "Liga del Barrio · Round 12". */
export function formatMatchContext(translator: i18n, match: MatchSummary): string {
  return `${match.league.name} · ${formatRoundName(translator, match)}`;
}

/** "El Faro v Unión Norte". */
export function formatMatchName({ t }: i18n, { homeTeam, awayTeam }: MatchSummary): string {
  return t('match:versus', { home: homeTeam.name, away: awayTeam.name });
}

/** "2–1". */
export function formatScore({ homeScore, awayScore }: Score): string {
  return `${homeScore}–${awayScore}`;
}

/** "2–1", or "–" before kickoff. */
export function formatMatchScore(match: Score & Pick<MatchSummary, 'status'>): string {
  return hasMatchStarted(match.status) ? formatScore(match) : '–';
}

/** `displayName` is null, or "Player #N", for a number outside the roster or a deleted account. */
export function formatPlayerName(
  translator: i18n,
  displayName: string | null,
  shirtNumber: number | null,
): string {
  if (displayName !== null && displayName !== `Player #${shirtNumber}`) return displayName;
  if (shirtNumber === null) return translator.t('match:unknownPlayer');
  return translator.t('match:numberedPlayer', { shirtNumber });
}

/** The name on a shirt: "Diego Salas" gives "Salas", and a single word stays whole. */
export function getShortName(displayName: string): string {
  return displayName.replace(/^\S+\s+/, '');
}
