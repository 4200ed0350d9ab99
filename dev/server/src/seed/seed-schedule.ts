import {
  listLeagueMatchesEndpoint,
  listVenuesEndpoint,
  setMatchRefereeEndpoint,
  updateVenueEndpoint,
} from '@league/api';
import { ELEVEN_A_SIDE } from './demo-leagues';
import type { Demo } from './demo-types';

const VENUE_ADDRESSES: Record<string, string> = {
  'Campo Municipal 1': 'Avenida del Deporte 4, Sevilla',
  'Campo Municipal 2': 'Avenida del Deporte 4, Sevilla',
};

/** Gives venues an address, and next week's round a referee clash and an unassigned match. */
export async function seedSchedule({ users, elevenASide }: Demo): Promise<void> {
  const { api } = users.organizer;
  const params = { id: elevenASide.id };
  const { venues } = await api.request(listVenuesEndpoint, { params });
  for (const { id, name } of venues) {
    await api.request(updateVenueEndpoint, {
      params: { id },
      body: { name, address: VENUE_ADDRESSES[name] },
    });
  }

  const query = { round: ELEVEN_A_SIDE.currentRound + 1 };
  const { items } = await api.request(listLeagueMatchesEndpoint, { params, query });
  const [first, simultaneous, later] = items.filter(
    (match) => match.referee?.id !== users.referee.id,
  );
  if (!first?.referee || !simultaneous || !later) return;
  for (const [{ id }, refereeId] of [
    [simultaneous, first.referee.id],
    [later, null],
  ] as const) {
    await api.request(setMatchRefereeEndpoint, { params: { id }, body: { refereeId } });
  }
}
