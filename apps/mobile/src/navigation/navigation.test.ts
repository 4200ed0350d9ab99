import { getLinkAction } from './deep-links';
import { getStateAfterSignIn } from './sign-in-state';

const OPEN_ROUTE = { name: 'MatchConsole', params: { matchId: 'first' } };

test('opens a link to another match on top of the open one', () => {
  expect(getLinkAction('/matches/second/console', OPEN_ROUTE)).toEqual({
    type: 'PUSH',
    payload: { name: 'MatchConsole', params: { matchId: 'second' } },
  });
});

test('does not open a second copy of the open screen', () => {
  expect(getLinkAction('/matches/first/console', OPEN_ROUTE).type).toBe('NAVIGATE');
});

test('does not open a second copy of a league that shows another tab', () => {
  const openRoute = { name: 'League', params: { leagueId: 'first', tab: 'standings' } };

  expect(getLinkAction('/leagues/first', openRoute).type).toBe('NAVIGATE');
});

test.each([
  { names: ['SignIn', 'Join', 'SignIn'], expectedNames: ['Tabs', 'Join'] },
  { names: ['SignIn', 'League', 'Tabs', 'SignIn'], expectedNames: ['Tabs'] },
])(
  'a sign-in after a first launch by link turns $names into $expectedNames',
  ({ names, expectedNames }) => {
    const { routes } = getStateAfterSignIn({ routes: names.map((name) => ({ name })) });

    expect(routes.map(({ name }) => name)).toEqual(expectedNames);
  },
);
