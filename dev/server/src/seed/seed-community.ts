import { fileURLToPath } from 'node:url';
import {
  acceptTermsEndpoint,
  addFollowEndpoint,
  createCommentEndpoint,
  createPostEndpoint,
  reportPostEndpoint,
  uploadPostImageEndpoint,
  type Post,
} from '@league/api';
import { MINUTE_MS } from '@league/domain';
import sharp from 'sharp';
import { createDemoUser } from './create-demo-user';
import type { DemoRole } from './demo-accounts';
import type { Demo, DemoUser } from './demo-types';

const PITCH_DRAWING_PATH = fileURLToPath(new URL('demo-pitch.svg', import.meta.url));
const COMMENT_INTERVAL_MINUTES = 7;

interface DemoPost {
  role: DemoRole;
  body: string;
}

/** Oldest first. */
const THREADS: (DemoPost & { ageMinutes: number; hasImage?: boolean; comments: DemoPost[] })[] = [
  {
    role: 'referee',
    ageMinutes: 3000,
    body: 'A reminder for captains: shin pads are compulsory, and shirt numbers must match the squad list. It saves us all ten minutes before kickoff.',
    comments: [],
  },
  {
    role: 'player',
    ageMinutes: 1300,
    body: 'Someone left a black training jacket in changing room 2. It’s with the groundskeeper.',
    comments: [{ role: 'captain', body: 'Mine, again. Thanks Álex!' }],
  },
  {
    role: 'organizer',
    ageMinutes: 190,
    hasImage: true,
    body: 'The new floodlights are on! We can offer evening kickoffs in the second half of the season.',
    comments: [
      { role: 'captain', body: 'Finally. Put us down for Fridays.' },
      {
        role: 'referee',
        body: 'Tried them on Thursday. You can even see the far corner flag now.',
      },
      { role: 'organizer', body: 'Noted, Diego. I’ll ask every captain next week.' },
    ],
  },
  {
    role: 'captain',
    ageMinutes: 35,
    body: 'Anyone up for a friendly on Wednesday at 20:30? The pitch is booked, we just need eleven brave opponents.',
    comments: [{ role: 'player', body: 'I’ll bring the bibs.' }],
  },
];

async function setPostAge({ server }: Demo, { id }: Post, ageMinutes: number): Promise<void> {
  const createdAt = new Date(Date.now() - ageMinutes * MINUTE_MS).toISOString();
  await server.context.database
    .updateTable('posts')
    .set({ createdAt })
    .where('id', '=', id)
    .execute();
}

async function uploadPitchImage({ api }: DemoUser, leagueId: string): Promise<string> {
  const file = new Blob([new Uint8Array(await sharp(PITCH_DRAWING_PATH).jpeg().toBuffer())]);
  return (await api.request(uploadPostImageEndpoint, { params: { id: leagueId }, file })).id;
}

async function seedReportedPost(demo: Demo): Promise<void> {
  const { id } = demo.elevenASide;
  const { api } = await createDemoUser(demo.server, {
    email: 'rafa.mora@demo.example',
    displayName: 'Rafa Mora',
  });
  await api.request(addFollowEndpoint, { body: { targetType: 'league', targetId: id } });
  const post = await api.request(createPostEndpoint, {
    params: { id },
    body: { body: 'REPLICA SHIRTS, 3 for 20 €! Every team, every size. Message me today.' },
  });
  await setPostAge(demo, post, 3200);
  for (const reporter of [demo.users.captain, demo.users.fan]) {
    await reporter.api.request(reportPostEndpoint, { params: post, body: { reason: 'spam' } });
  }
}

/** The fan has not posted, so they meet the terms. The organizer has a report to review. */
export async function seedCommunity(demo: Demo): Promise<void> {
  const { users, elevenASide } = demo;
  await seedReportedPost(demo);
  for (const { role, body, ageMinutes, hasImage, comments } of THREADS) {
    const author = users[role];
    await author.api.request(acceptTermsEndpoint, {});
    const imageId = hasImage ? await uploadPitchImage(author, elevenASide.id) : undefined;
    const post = await author.api.request(createPostEndpoint, {
      params: elevenASide,
      body: { body, imageId },
    });
    await setPostAge(demo, post, ageMinutes);
    for (const [index, comment] of comments.entries()) {
      const request = { params: post, body: { body: comment.body } };
      const stored = await users[comment.role].api.request(createCommentEndpoint, request);
      await setPostAge(demo, stored, ageMinutes - (index + 1) * COMMENT_INTERVAL_MINUTES);
    }
  }
}
