/**
 * One row of the route table. `buildRequest(league)` creates whatever the request uses
 * up, so each call resolves with a request that succeeds for every caller in `audience`.
 * With `consumesLeague`, a successful request leaves the league unfit for other rows.
 * `typicalCallerName` sends the request where only one caller does.
 */
export function defineRoute(endpoint, audience, buildRequest = () => ({}), options = {}) {
  const name = `${endpoint.method} ${endpoint.path}`;
  const typicalCallerName = audience.callerNames.at(-1);
  return {
    name,
    endpoint,
    audience,
    buildRequest,
    typicalCallerName,
    consumesLeague: false,
    ...options,
  };
}

// Each of these returns a `buildRequest` for a resource of the fixture and constant `parts`.

export function targetLeague(parts) {
  return (league) => ({ params: { id: league.id }, ...parts });
}

export function targetTeam(parts) {
  return (league) => ({ params: { id: league.home.id }, ...parts });
}

export function targetPlayer(parts) {
  return (league) => ({ params: { id: league.player.playerId }, ...parts });
}

export function targetMatch(parts) {
  return (league) => ({ params: { id: league.confirmedMatch.id }, ...parts });
}
