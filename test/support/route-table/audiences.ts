const OUTSIDERS = ['anonymous', 'stranger', 'follower', 'otherOrganizer'];
const INSIDERS = ['player', 'captain', 'referee', 'organizer'];

/** Each name but `anonymous` is a user in the result of `createRouteFixture`. */
export const CALLER_NAMES = [...OUTSIDERS, ...INSIDERS];
const SIGNED_IN_NAMES = CALLER_NAMES.filter((name) => name !== 'anonymous');

/** The audience of a route that belongs to one league, which hides it while it is private. */
export function allowCallers(...callerNames) {
  return { callerNames, isLeagueScoped: true };
}

export const ANYONE = { callerNames: CALLER_NAMES, isLeagueScoped: false };
export const ANY_USER = { callerNames: SIGNED_IN_NAMES, isLeagueScoped: false };
export const READERS = allowCallers(...CALLER_NAMES);
export const SIGNED_IN_READERS = allowCallers(...SIGNED_IN_NAMES);
export const TEAM_MANAGERS = allowCallers('captain', 'organizer');
export const REFEREE = allowCallers('referee');
export const ORGANIZER = allowCallers('organizer');

export function getExpectedStatus(audience, callerName, isPublic) {
  const isAllowed = audience.callerNames.includes(callerName);
  if (callerName === 'anonymous' && !isAllowed) return 401;
  if (audience.isLeagueScoped && !isPublic && OUTSIDERS.includes(callerName)) return 404;
  return isAllowed ? 200 : 403;
}
