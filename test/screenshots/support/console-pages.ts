/** Describes a console page of the demo league `leagueKey`, as its organizer sees it. */
export function describeDemoPage(path, { leagueKey = 'elevenASide', ...options } = {}) {
  return ({ demo }) => ({
    user: demo.users.organizer,
    path: `/console/leagues/${demo[leagueKey].id}/${path}`,
    ...options,
  });
}
