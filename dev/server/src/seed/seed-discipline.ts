import { addPointAdjustmentEndpoint, addSanctionEndpoint } from '@league/api';
import type { Demo } from './demo-types';

/** A point deduction and a committee's sanction for the last team of the 11-a-side league. */
export async function seedDiscipline({ users, elevenASide }: Demo): Promise<void> {
  const team = elevenASide.teams.at(-1);
  const playerId = team?.playerIds[4];
  if (!team || !playerId) throw new Error('the last team of elevenASide has no shirt number 4');
  await users.organizer.api.request(addPointAdjustmentEndpoint, {
    params: { id: elevenASide.id },
    body: { teamId: team.id, points: -3, reason: 'Alineación indebida en la jornada 6' },
  });
  await users.organizer.api.request(addSanctionEndpoint, {
    params: { id: playerId },
    body: { matchCount: 3, reason: 'Insultos al árbitro tras el partido' },
  });
}
