import type { DisciplinePlayer } from '@league/api';

function countCards(player: DisciplinePlayer): number {
  return player.yellowCardCount + player.redCardCount;
}

/** Most cards first. */
export function listPlayersWithCards(players: DisciplinePlayer[]): DisciplinePlayer[] {
  return players
    .filter((player) => countCards(player) > 0)
    .sort((first, second) => countCards(second) - countCards(first));
}

export function listPlayersOneCardAway(players: DisciplinePlayer[]): DisciplinePlayer[] {
  return players.filter((player) => player.isOneCardAway);
}
