import { addFollowEndpoint } from '@league/api';

export function followLeague(user, league) {
  const body = { targetType: 'league', targetId: league.id };
  return user.api.request(addFollowEndpoint, { body });
}

export function followTeam(user, team) {
  return user.api.request(addFollowEndpoint, { body: { targetType: 'team', targetId: team.id } });
}

export function makeLeaguePrivate({ database }, league) {
  return database
    .updateTable('leagues')
    .set({ isPublic: false })
    .where('id', '=', league.id)
    .execute();
}
