import type { DevelopmentApi } from '../demo-sign-in';
import { createDemoLeague } from './create-demo-league';
import { createDemoUser } from './create-demo-user';
import { DEMO_ACCOUNTS, OTHER_REFEREES } from './demo-accounts';
import { ELEVEN_A_SIDE, PRIVATE_LEAGUE, SEVEN_A_SIDE, type LeagueDefinition } from './demo-leagues';
import { DemoRandom } from './demo-random';
import type { Demo, DemoLeague, DemoUser } from './demo-types';
import { playDemoSeason } from './play-demo-season';
import { seedCommunity } from './seed-community';
import { seedConflict } from './seed-conflict';
import { seedDiscipline } from './seed-discipline';
import { seedPayments, seedPrices } from './seed-finances';
import { seedFollows } from './seed-follows';
import { seedMembers } from './seed-members';
import { seedNotifications } from './seed-notifications';
import { seedCup, seedQualifiers } from './seed-playoffs';
import { seedSchedule } from './seed-schedule';

/** They run in order, after the leagues are played. */
const FEATURE_STEPS: ((demo: Demo) => Promise<void>)[] = [
  seedMembers,
  seedFollows,
  seedSchedule,
  seedQualifiers,
  seedDiscipline,
  seedConflict,
  seedPayments,
  seedCommunity,
  seedNotifications,
];

/** Creates the demo leagues through the HTTP API, dated from today. */
export async function seedDemoData(server: DevelopmentApi): Promise<Demo> {
  const userEntries = await Promise.all(
    Object.entries(DEMO_ACCOUNTS).map(async ([role, account]) => [
      role,
      await createDemoUser(server, account),
    ]),
  );
  const users = Object.fromEntries(userEntries) as Demo['users'];
  const otherReferees = await Promise.all(
    OTHER_REFEREES.map((account) => createDemoUser(server, account)),
  );

  async function seedLeague(
    definition: LeagueDefinition,
    referees: DemoUser[],
  ): Promise<DemoLeague> {
    const random = new DemoRandom(definition.teams.length);
    const league = await createDemoLeague(definition, users.organizer, referees, random);
    await seedPrices(league, users.organizer);
    await playDemoSeason(definition, league, users.organizer, random);
    return league;
  }

  // The console and the phone list the newest league first.
  const cup = await seedCup(users.organizer);
  const privateLeague = await seedLeague(PRIVATE_LEAGUE, otherReferees);
  const sevenASide = await seedLeague(SEVEN_A_SIDE, [users.referee, ...otherReferees]);
  const elevenASide = await seedLeague(ELEVEN_A_SIDE, [users.referee, ...otherReferees]);
  const demo = { server, users, elevenASide, sevenASide, privateLeague, cup };
  for (const runStep of FEATURE_STEPS) await runStep(demo);
  return demo;
}
