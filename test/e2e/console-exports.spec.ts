import {
  addPointAdjustmentEndpoint,
  removePlayerEndpoint,
  updateLeagueEndpoint,
} from '@league/api';
import { expect, test } from '../support/browser/browser-test';
import { openLeaguePage } from '../support/browser/console-page';
import { readCsvExport } from '../support/browser/export-menu';
import {
  barUser,
  createPost,
  createPostFixture,
  moderatePost,
  reportPost,
} from '../support/community-fixtures';
import { createPricedMatchFixture, recordEntry } from '../support/finance-fixtures';
import { createInvite } from '../support/invite-fixtures';
import { createCupFixture, listRoundMatches } from '../support/knockout-fixtures';
import {
  buildPlayerEvent,
  createMatchFixture,
  enterAndConfirmResult,
  playAndConfirmMatch,
  scheduleMatch,
} from '../support/match-fixtures';
import { requestAsOrganizer } from '../support/schedule-fixtures';

/** A confirmed 1–0 with cards and charges, a return match, a deduction and a payment. */
async function createSeasonFixture(app) {
  const match = await createPricedMatchFixture(app, { yellowsForSuspension: 2 });
  const { league, home, away } = match;
  const events = [
    buildPlayerEvent('goal', home, 9),
    buildPlayerEvent('yellow', home, 7),
    buildPlayerEvent('red', away, 4),
  ];
  await playAndConfirmMatch(match, events, { presentPlayerIds: [home.playerIds[9]] });
  await scheduleMatch(league, away, home, { round: 2, kickoffAt: '2047-03-03T09:00:00Z' });
  await requestAsOrganizer(league, addPointAdjustmentEndpoint, {
    body: { teamId: away.id, points: -3, reason: '=SUM(A1)' },
  });
  await recordEntry(league, 'team_payment', 1250, { teamId: home.id, date: '2026-10-01' });
  return match;
}

/** The captain's invite is on the second page of invites. */
async function createRosterFixture(app) {
  const match = await createMatchFixture(app);
  const { league, home } = match;
  await league.organizer.api.request(removePlayerEndpoint, { params: { id: home.playerIds[4] } });
  await createInvite(league, home, { isForCaptain: true });
  await Promise.all(Array.from({ length: 20 }, () => createInvite(league, home)));
  return match;
}

/** The change of city is on the second page of the audit log. */
async function createAuditFixture(app) {
  const { league } = await createMatchFixture(app);
  const updateLeague = (body) => requestAsOrganizer(league, updateLeagueEndpoint, { body });
  await updateLeague({ city: 'Cádiz' });
  for (let index = 0; index < 25; index++) {
    await updateLeague({ name: `Liga ${index}`, season: `Season ${index}` });
  }
  return { league };
}

async function createModerationFixture(app) {
  const { league, author, reader, post } = await createPostFixture(app);
  await reportPost(reader, post);
  const advert = await createPost(author, league, { body: 'Cheap boots' });
  await moderatePost(league.organizer, advert, { isHidden: true });
  await barUser(league, author);
  return { league };
}

async function createDecidedCupFixture(app) {
  const { league } = await createCupFixture(app, ['Ribera', 'Norte']);
  const [final] = await listRoundMatches(league, 1);
  await enterAndConfirmResult(final, 3, 0, { outcome: 'home_walkover' });
  return { league };
}

const RETURN_MATCH_LINE =
  '2,2047-03-03,10:00,Campo Municipal 1,Unión Norte,Atlético Ribera,,,Scheduled,Marta Gil';

// Each row: a page, its data, and by the title of each of its exports, text that the file holds.
const PAGES = [
  ['fixtures', createSeasonFixture, { 'Fixtures and results': RETURN_MATCH_LINE }],
  [
    'fixtures/generate',
    createMatchFixture,
    {
      'By round': '09:00,Campo Municipal 1,Unión Norte,Atlético Ribera',
      'By team': 'Unión Norte,1,1,2',
    },
  ],
  ['fixtures/pitches', createMatchFixture, { Pitches: 'Campo Municipal 1,,1' }],
  ['results', createDecidedCupFixture, { 'Fixtures and results': 'Ribera,Norte,3,0,Walkover' }],
  [
    'matches/:matchId',
    createSeasonFixture,
    {
      'Goals, cards and substitutions': 'Goal,Atlético Ribera,9,Diego Salas,1–0',
      'Who played': 'Atlético Ribera,9,Diego Salas',
    },
  ],
  [
    'standings',
    createSeasonFixture,
    {
      Standings: '1,Atlético Ribera,1,1,0,0,1,0,1,3\r\n2,Unión Norte,1,0,0,1,0,1,-1,-3',
      'Point adjustments': `Unión Norte,-3,"'=SUM(A1)"`,
      'Top scorers': '1,Atlético Ribera,9,Diego Salas,1',
    },
  ],
  ['playoffs', createDecidedCupFixture, { Bracket: 'Final,Ribera,3,Norte,0,Ribera,Walkover' }],
  ['teams', createMatchFixture, { Teams: 'Unión Norte,,3,0', Squads: 'Unión Norte,10,Sam Okafor' }],
  [
    'teams/:teamId',
    createRosterFixture,
    {
      Squad: 'Atlético Ribera,9,Diego Salas,0,0,0',
      Invites: 'Captain invite,Active',
      'Former players': 'Atlético Ribera,4,Pablo Rey',
    },
  ],
  [
    'referees',
    createSeasonFixture,
    { Referees: '@example.com,2,1', 'Upcoming matches': RETURN_MATCH_LINE },
  ],
  [
    'discipline',
    createSeasonFixture,
    {
      Suspensions: 'Unión Norte,4,Raúl Ortega,Red card',
      'One card away': 'Atlético Ribera,7,Hugo Nieto,1,0,1',
      'All cards': 'Unión Norte,4,Raúl Ortega,0,1',
    },
  ],
  ['finances', createSeasonFixture, { 'Team balances': 'Atlético Ribera,37,12.5,24.5' }],
  ['finances?tab=referees', createSeasonFixture, { 'Referee balances': 'Marta Gil,40,0,40' }],
  [
    'finances?tab=ledger',
    createSeasonFixture,
    { Ledger: '2026-10-01,Team payment,,Atlético Ribera,,,12.5,' },
  ],
  ['finances/:teamId', createSeasonFixture, { Statement: '2026-10-01,Team payment,,-12.5' }],
  [
    'community',
    createModerationFixture,
    {
      Reported: 'Lucía Navarro,Who is in for Sunday?,Spam or advertising',
      Recent: 'Lucía Navarro,Who is in for Sunday?',
      Hidden: 'Lucía Navarro,Cheap boots',
      Barred: 'Lucía Navarro,Repeated adverts',
    },
  ],
  [
    'settings',
    createAuditFixture,
    { Organizers: 'Olga Prado,user-', 'Audit log': 'City: Sevilla → Cádiz' },
  ],
];

function openPage(openWeb, { league, id, home }, path) {
  const subpath = path.replace(':matchId', id).replace(':teamId', home?.id);
  return openLeaguePage(openWeb, league, subpath);
}

for (const [path, createFixture, expectedTexts] of PAGES) {
  test(`exports every table of ${path}`, async ({ app, openWeb }) => {
    const page = await openPage(openWeb, await createFixture(app), path);
    const button = page.getByRole('button', { name: 'Export' });

    for (const [title, expectedText] of Object.entries(expectedTexts)) {
      expect.soft(await readCsvExport(button, title), title).toContain(expectedText);
    }
  });
}

test("exports the captains' invite links", async ({ app, openWeb }) => {
  const page = await openPage(openWeb, await createMatchFixture(app), 'teams');
  await page.getByRole('button', { name: 'Invite captains' }).click();

  const button = page.getByRole('dialog').getByRole('button', { name: 'Export' });

  expect(await readCsvExport(button, 'Invites')).toMatch(/Unión Norte,.+,http.+\/join\//);
});
