import { updateNotificationSettingsEndpoint } from '@league/api';
import { createPost, createPostFixture, reportPost } from '@league/test-support/community-fixtures';
import { addLeagueRole } from '@league/test-support/league-fixtures';
import { registerDevice } from '@league/test-support/notification-fixtures';
import { createTestApp } from '@league/test-support/test-app';
import { createUserFixture } from '@league/test-support/user-fixtures';
import dayjs from 'dayjs';
import { expect, test } from 'vitest';

const app = await createTestApp();

async function listReportMails({ email }) {
  await app.runDueJobs();
  return app.mailer.messages.filter(({ to, subject }) => to === email && /reported/.test(subject));
}

test("mails the console's Community page to an organizer without a phone", async () => {
  const { league, reader, post } = await createPostFixture(app);

  await reportPost(reader, post);

  expect(await listReportMails(league.organizer)).toMatchObject([
    { text: expect.stringContaining(`http://league.test/console/leagues/${league.id}/community`) },
  ]);
});

test.each([
  { elapsedDayCount: 0, expectedCount: 1 },
  { elapsedDayCount: 1, expectedCount: 2 },
])(
  'sends $expectedCount for two reports $elapsedDayCount days apart',
  async ({ elapsedDayCount, expectedCount }) => {
    const { league, author, reader, post } = await createPostFixture(app);
    const secondPost = await createPost(author, league);
    await reportPost(reader, post);
    await app.database
      .updateTable('notificationCauses')
      .set({
        createdAt: dayjs()
          .subtract(24 * elapsedDayCount, 'hour')
          .toISOString(),
      })
      .where('leagueId', '=', league.id)
      .execute();

    await reportPost(reader, secondPost);

    expect(await listReportMails(league.organizer)).toHaveLength(expectedCount);
  },
);

test('sends no mail to an organizer who gets pushes', async () => {
  const { league, reader, post } = await createPostFixture(app);
  await registerDevice(league.organizer);

  await reportPost(reader, post);

  expect(await listReportMails(league.organizer)).toEqual([]);
});

test('sends no mail to an organizer who muted the category', async () => {
  const { league, reader, post } = await createPostFixture(app);
  const body = { category: 'organizer', isEnabled: false };
  await league.organizer.api.request(updateNotificationSettingsEndpoint, { body });

  await reportPost(reader, post);

  expect(await listReportMails(league.organizer)).toEqual([]);
});

test('sends no mail to an organizer who has not acted in the league', async () => {
  const { league, reader, post } = await createPostFixture(app);
  const addedOrganizer = await createUserFixture(app);
  await addLeagueRole(league, addedOrganizer, 'organizer');

  await reportPost(reader, post);

  expect(await listReportMails(addedOrganizer)).toEqual([]);
});
