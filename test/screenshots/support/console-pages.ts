/** Describes a console page of the demo league `leagueKey`, as its organizer sees it. */
export function describeDemoPage(path, { leagueKey = 'elevenASide', ...options } = {}) {
  return ({ demo }) => ({
    user: demo.users.organizer,
    path: `/console/leagues/${demo[leagueKey].id}/${path}`,
    ...options,
  });
}

/** Replaces `:leagueId`, `:teamId` and `:matchId` with the ids of a league in the demo's shape. */
export function resolvePath(path, { id, teams, featuredMatch }) {
  return path
    .replace(':leagueId', id)
    .replace(':teamId', teams[0].id)
    .replace(':matchId', featuredMatch.id);
}
