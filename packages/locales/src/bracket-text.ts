import type { Bracket, BracketLeg, BracketSide, BracketTie } from '@league/api';
import type { i18n } from 'i18next';
import { formatDate } from './format-date';
import { formatKnockoutRoundName } from './match-text';

export function formatBracketRoundName(translator: i18n, round: Bracket['rounds'][number]): string {
  const name = formatKnockoutRoundName(translator, round.teamCount);
  return round.isReseeded ? translator.t('bracket:reseeded', { name }) : name;
}

export function formatSideName(translator: i18n, { team, isBye }: BracketSide): string {
  return team?.name ?? translator.t(isBye ? 'bracket:bye' : 'bracket:pendingTeam');
}

export function formatLegName(translator: i18n, leg: number): string {
  return translator.t(leg === 1 ? 'bracket:firstLeg' : 'bracket:secondLeg');
}

/** The kickoff of a leg to come, the date of a confirmed one, else its status. */
export function formatLegStatus(
  translator: i18n,
  { match, kickoffAt }: BracketLeg,
  timeZone: string,
): string {
  const locale = { language: translator.language, timeZone };
  const date = formatDate(kickoffAt, 'dayMonth', locale);
  const status = match?.status ?? 'scheduled';
  if (status === 'scheduled') return `${date} · ${formatDate(kickoffAt, 'time', locale)}`;
  if (status === 'finished' || status === 'reported') return translator.t('bracket:unconfirmed');
  return status === 'confirmed' ? date : translator.t(`match:status.${status}`);
}

/** How a tie was decided, or null where its score says it all. */
export function formatTieDecision(
  { t }: i18n,
  { sides, legs, decidedBy }: BracketTie,
): string | null {
  const winner = sides.find((side) => side.isWinner);
  const loser = sides.find((side) => !side.isWinner);
  switch (decidedBy) {
    case 'score':
      if (legs.length === 1) return null;
      return t('bracket:decision.aggregate', {
        winner: winner?.aggregateScore,
        loser: loser?.aggregateScore,
      });
    case 'shootout':
      return t('match:shootout', { home: winner?.shootoutScore, away: loser?.shootoutScore });
    case 'higher_seed':
      return t('bracket:decision.higherSeed');
    case 'walkover':
      return t('match:outcome.home_walkover');
    case 'double_forfeit':
      return t('match:outcome.double_forfeit');
    case 'withdrawal':
      return t('bracket:decision.withdrawal', { team: loser?.team?.name });
    case 'bye':
    case null:
      return null;
  }
}
