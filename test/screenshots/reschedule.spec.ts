import { postponeMatchEndpoint } from '@league/api';
import { clickButton } from '../support/browser/match-console';
import { createTeamFixture } from '../support/league-fixtures';
import {
  changeMatch,
  createMatchFixture,
  enterAndConfirmResult,
  scheduleMatch,
} from '../support/match-fixtures';
import { capturePhone } from './support/capture-screen';

function getReviewOptions(match) {
  return { user: match.league.organizer, path: `/matches/${match.id}/review` };
}

function describePostponedMatch(act?) {
  return async ({ app }) => {
    const match = await createMatchFixture(app);
    await changeMatch(match, postponeMatchEndpoint);
    await scheduleMatch(match.league, match.away, match.home, { round: 2, venue: 'La Estación' });
    return { ...getReviewOptions(match), act };
  };
}

capturePhone('reschedule', 'postponed', describePostponedMatch());
capturePhone(
  'reschedule',
  'form',
  describePostponedMatch(async (page) => {
    await clickButton(page, /^(Set a new date|Poner nueva fecha)$/);
    await page.getByRole('radio').last().click();
  }),
  { hasVariants: true },
);
capturePhone('reschedule', 'clash', async ({ app }) => {
  const match = await createMatchFixture(app);
  await scheduleMatch(match.league, match.home, await createTeamFixture(match.league, 'El Faro'));
  return getReviewOptions(match);
});
capturePhone(
  'reschedule',
  'played in the future',
  async ({ app }) => {
    const match = await createMatchFixture(app, {}, { kickoffAt: '2047-03-03T10:00:00Z' });
    await enterAndConfirmResult(match, 1, 0);
    await scheduleMatch(match.league, match.away, match.home, { round: 2, venue: 'La Estación' });
    return {
      ...getReviewOptions(match),
      async act(page) {
        await clickButton(page, /^(Change date or pitch|Cambiar fecha o campo)$/);
        await page.getByRole('radio', { name: 'La Estación' }).click();
        await page
          .getByRole('button', { name: /10:00|11:00/ })
          .last()
          .click();
        await page.getByText(/must be in the past|debe ser pasada/).waitFor();
      },
    };
  },
  { hasVariants: true },
);
