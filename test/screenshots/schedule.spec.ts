import { removeLeagueRoleEndpoint } from '@league/api';
import { scheduleMatch } from '../support/match-fixtures';
import { createLeagueWithTeams, requestAsOrganizer } from '../support/schedule-fixtures';
import { captureWeb } from './support/capture-screen';
import { describeDemoPage } from './support/console-pages';

const WITH_VARIANTS = { hasVariants: true };

function describeNewLeaguePage(path, teamCount, { prepareLeague, ...options } = {}) {
  return async ({ app }) => {
    const league = await createLeagueWithTeams(app, teamCount);
    await prepareLeague?.(league);
    return { user: league.organizer, path: `/console/leagues/${league.id}/${path}`, ...options };
  };
}

function clickButton(name) {
  return (page) => page.getByRole('button', { name }).first().click();
}

function chooseMatchAction(name) {
  return async (page) => {
    await clickButton(/^Actions for .* v /)(page);
    await page.getByRole('menuitem', { name }).click();
  };
}

async function scheduleClashingMatches(league) {
  const [first, second, third, fourth] = league.teams;
  await scheduleMatch(league, first, second, { kickoffAt: '2047-03-03T09:00:00Z' });
  await scheduleMatch(league, third, fourth, { kickoffAt: '2047-03-03T09:30:00Z' });
  await scheduleMatch(league, third, first, {
    kickoffAt: '2047-03-03T11:00:00Z',
    venue: 'El Soto',
  });
}

function removeReferee(league) {
  const params = { role: 'referee', userId: league.referee.id };
  return requestAsOrganizer(league, removeLeagueRoleEndpoint, { params });
}

const ROUND_DIALOGS = {
  'row menu': clickButton(/^Actions for .* v /),
  'referee menu': clickButton(/^Assign$/),
  'add match': clickButton('Add match'),
  'move match': chooseMatchAction('Change date or pitch'),
  'swap slots': chooseMatchAction('Swap with another match'),
  'shift round': clickButton('Move this round'),
  'assign referees': clickButton('Assign referees'),
};

captureWeb('schedule', 'next round', describeDemoPage('fixtures?round=13'), WITH_VARIANTS);
captureWeb('schedule', 'current round', describeDemoPage('fixtures'));
captureWeb(
  'schedule',
  'long names',
  describeDemoPage('fixtures', { leagueKey: 'sevenASide' }),
  WITH_VARIANTS,
);
captureWeb(
  'schedule',
  'clashes',
  describeNewLeaguePage('fixtures', 5, { prepareLeague: scheduleClashingMatches }),
);
captureWeb('schedule', 'empty', describeNewLeaguePage('fixtures', 0));
for (const [state, act] of Object.entries(ROUND_DIALOGS)) {
  captureWeb('schedule-dialogs', state, describeDemoPage('fixtures?round=13', { act }));
}

captureWeb(
  'schedule-generator',
  'default plan',
  describeNewLeaguePage('fixtures/generate', 11),
  WITH_VARIANTS,
);
captureWeb(
  'schedule-generator',
  'by team',
  describeNewLeaguePage('fixtures/generate', 12, {
    act: (page) => page.getByText('By team').click(),
  }),
);
captureWeb(
  'schedule-generator',
  'missing slots',
  describeNewLeaguePage('fixtures/generate', 12, {
    async act(page) {
      await clickButton('Remove Pitch 2')(page);
      await page.getByLabel('Dates off').click();
      await page.getByText('3 more slots').waitFor();
    },
  }),
);
captureWeb('schedule-generator', 'no teams', describeNewLeaguePage('fixtures/generate', 0));
captureWeb(
  'schedule-generator',
  'regenerate',
  describeDemoPage('fixtures/generate', { act: clickButton('Publish fixtures') }),
);

captureWeb('venues', 'list', describeDemoPage('fixtures/pitches'), WITH_VARIANTS);
captureWeb('venues', 'empty', describeNewLeaguePage('fixtures/pitches', 0));

captureWeb('referees', 'list', describeDemoPage('referees'), WITH_VARIANTS);
captureWeb('referees', 'add', describeDemoPage('referees', { act: clickButton('Add referees') }));
captureWeb(
  'referees',
  'empty',
  describeNewLeaguePage('referees', 0, { prepareLeague: removeReferee }),
);
