import {
  createVenueEndpoint,
  deleteVenueEndpoint,
  listVenuesEndpoint,
  updateVenueEndpoint,
} from '@league/api';
import { createMatchFixture, getMatch } from '@league/test-support/match-fixtures';
import { requestAsOrganizer } from '@league/test-support/schedule-fixtures';
import { createTestApp } from '@league/test-support/test-app';
import { expect, test } from 'vitest';

const app = await createTestApp();

async function createVenueFixture() {
  const match = await createMatchFixture(app, {}, { venue: 'La Estación' });
  const { venue } = await getMatch(match);
  return { match, league: match.league, params: { id: venue.id } };
}

test('lists venues by name with their match counts', async () => {
  const { league } = await createVenueFixture();
  await requestAsOrganizer(league, createVenueEndpoint, { body: { name: 'El Soto' } });

  const { venues } = await requestAsOrganizer(league, listVenuesEndpoint);

  expect(venues).toMatchObject([
    { name: 'El Soto', matchCount: 0 },
    { name: 'La Estación', matchCount: 1 },
  ]);
});

test('returns 409 for a name that differs only in case and accents', async () => {
  const { league } = await createVenueFixture();

  await expect(
    requestAsOrganizer(league, createVenueEndpoint, { body: { name: 'LA ESTACION' } }),
  ).rejects.toMatchObject({ status: 409, code: 'venue_name_taken' });
});

test('shows a new address on a match with a higher version', async () => {
  const { match, league, params } = await createVenueFixture();
  const body = { name: 'La Estación', address: 'Calle Feria 12' };

  await league.organizer.api.request(updateVenueEndpoint, { params, body });

  expect(await getMatch(match)).toMatchObject({ venue: body, version: 1 });
});

test('keeps the matches of a deleted venue', async () => {
  const { match, league, params } = await createVenueFixture();

  await league.organizer.api.request(deleteVenueEndpoint, { params });

  expect((await getMatch(match)).venue).toBeNull();
});

test('returns 403 when a referee deletes a venue', async () => {
  const { league, params } = await createVenueFixture();

  await expect(league.referee.api.request(deleteVenueEndpoint, { params })).rejects.toMatchObject({
    status: 403,
  });
});
