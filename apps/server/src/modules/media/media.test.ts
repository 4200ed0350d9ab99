import { readdir } from 'node:fs/promises';
import {
  getThumbnailUrl,
  removePlayerPhotoEndpoint,
  removeTeamCrestEndpoint,
  uploadPlayerPhotoEndpoint,
  uploadTeamCrestEndpoint,
} from '@league/api';
import { LIMITS } from '@league/domain';
import { buildImage, createImageFile } from '@league/test-support/image-fixtures';
import { createLeagueFixture, createTeamFixture } from '@league/test-support/league-fixtures';
import { createTestApp } from '@league/test-support/test-app';
import { createUserFixture } from '@league/test-support/user-fixtures';
import sharp from 'sharp';
import { expect, test, vi } from 'vitest';
import { encodeImage } from './encode-image';
import { storeImage } from './stored-images';

const app = await createTestApp();

async function createUploadFixture() {
  const league = await createLeagueFixture(app);
  const team = await createTeamFixture(league, 'Atlético Ribera', { 9: 'Diego Salas' });
  const { organizer } = league;
  const playerParams = { id: team.playerIds[9] };
  const teamParams = { id: team.id };
  return {
    organizer,
    playerParams,
    teamParams,
    uploadPhoto: (file, user = organizer) =>
      user.api.request(uploadPlayerPhotoEndpoint, { params: playerParams, file }),
    uploadCrest: (file) =>
      organizer.api.request(uploadTeamCrestEndpoint, { params: teamParams, file }),
  };
}

async function downloadImage(url) {
  return sharp(await (await fetch(app.baseUrl + url)).arrayBuffer());
}

async function getStatuses(url) {
  const responses = [
    await fetch(app.baseUrl + url),
    await fetch(app.baseUrl + getThumbnailUrl(url)),
  ];
  return responses.map((response) => response.status);
}

test('serves a photo with immutable caching to any origin', async () => {
  const { uploadPhoto } = await createUploadFixture();
  const { photoUrl } = await uploadPhoto(await createImageFile());

  const response = await fetch(app.baseUrl + photoUrl);

  expect(Object.fromEntries(response.headers)).toMatchObject({
    'content-type': 'image/jpeg',
    'cache-control': expect.stringContaining('immutable'),
    'cross-origin-resource-policy': 'cross-origin',
  });
});

test('applies the EXIF orientation', async () => {
  const { uploadPhoto } = await createUploadFixture();
  const image = buildImage({ width: 80, height: 40 }).withMetadata({ orientation: 6 }).jpeg();

  const { photoUrl } = await uploadPhoto(await createImageFile(image));

  const stored = await downloadImage(photoUrl);
  expect(await stored.metadata()).toMatchObject({ width: 40, height: 80 });
});

test('strips GPS metadata', async () => {
  const { uploadPhoto } = await createUploadFixture();
  const image = buildImage().withExif({ IFD3: { GPSLatitude: '37/1 23/1 0/1' } });

  const { photoUrl } = await uploadPhoto(await createImageFile(image.jpeg()));

  const stored = await downloadImage(photoUrl);
  expect((await stored.metadata()).exif).toBeUndefined();
});

test('makes a thumbnail with the same aspect ratio', async () => {
  const { uploadPhoto } = await createUploadFixture();
  const image = buildImage({ width: 1200, height: 600 }).jpeg();

  const { photoUrl } = await uploadPhoto(await createImageFile(image));

  const thumbnail = await downloadImage(getThumbnailUrl(photoUrl));
  expect(await thumbnail.metadata()).toMatchObject({ width: 256, height: 128 });
});

test('keeps the transparency of a crest', async () => {
  const { uploadCrest } = await createUploadFixture();
  const image = buildImage({ background: '#00000000' }).png();

  const { crestUrl } = await uploadCrest(await createImageFile(image));

  const thumbnail = await downloadImage(getThumbnailUrl(crestUrl));
  expect((await thumbnail.stats()).isOpaque).toBe(false);
});

test.each([
  ['an empty file', async () => ''],
  ['an SVG', async () => '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
  ['a WebP', () => buildImage().webp().toBuffer()],
  ['a truncated JPEG', async () => (await buildImage().jpeg().toBuffer()).subarray(0, -12)],
  ['a truncated PNG', async () => (await buildImage().png().toBuffer()).subarray(0, 100)],
])('returns 400 for %s declared as image/jpeg', async (_, createBytes) => {
  const { uploadPhoto } = await createUploadFixture();
  const file = new Blob([await createBytes()], { type: 'image/jpeg' });

  await expect(uploadPhoto(file)).rejects.toMatchObject({ status: 400, code: 'image_invalid' });
});

test.each([1, 1_000_000])('returns 413 for a file %i bytes over the limit', async (excessBytes) => {
  const { uploadPhoto } = await createUploadFixture();
  const file = new Blob([new Uint8Array(LIMITS.imageBytes + excessBytes)]);

  await expect(uploadPhoto(file)).rejects.toMatchObject({ status: 413, code: 'image_too_large' });
});

test('returns 413 for a header that declares more than 50 megapixels', async () => {
  const { uploadPhoto } = await createUploadFixture();
  const bytes = await buildImage().jpeg().toBuffer();
  const frameHeaderIndex = bytes.indexOf(Buffer.from([0xff, 0xc0]));
  bytes.writeUInt16BE(8000, frameHeaderIndex + 5);
  bytes.writeUInt16BE(8000, frameHeaderIndex + 7);

  await expect(uploadPhoto(new Blob([bytes]))).rejects.toMatchObject({ code: 'image_too_large' });
});

test.each(['application/json', 'multipart/form-data', 'multipart/form-data; boundary=x'])(
  'returns 400 for a %s body without a file',
  async (contentType) => {
    const { organizer, playerParams } = await createUploadFixture();
    const authorization = `Bearer ${organizer.tokens.accessToken}`;

    const response = await fetch(`${app.baseUrl}/api/players/${playerParams.id}/photo`, {
      method: 'PUT',
      headers: { authorization, 'content-type': contentType },
      body: '{}',
    });

    expect(response.status).toBe(400);
  },
);

test('returns 403 when the caller cannot edit the player', async () => {
  const { uploadPhoto } = await createUploadFixture();
  const fan = await createUserFixture(app);

  await expect(uploadPhoto(await createImageFile(), fan)).rejects.toMatchObject({ status: 403 });
});

test('deletes the files of a replaced photo', async () => {
  const { uploadPhoto } = await createUploadFixture();
  const first = await uploadPhoto(await createImageFile());

  const second = await uploadPhoto(await createImageFile());
  await app.runDueJobs();

  expect(await getStatuses(first.photoUrl)).toEqual([404, 404]);
  expect(await getStatuses(second.photoUrl)).toEqual([200, 200]);
});

test('deletes the files of a removed photo', async () => {
  const { organizer, playerParams, uploadPhoto } = await createUploadFixture();
  const { photoUrl } = await uploadPhoto(await createImageFile());

  await organizer.api.request(removePlayerPhotoEndpoint, { params: playerParams });
  await app.runDueJobs();

  expect(await getStatuses(photoUrl)).toEqual([404, 404]);
});

test('deletes the files of a removed crest', async () => {
  const { organizer, teamParams, uploadCrest } = await createUploadFixture();
  const { crestUrl } = await uploadCrest(await createImageFile());

  await organizer.api.request(removeTeamCrestEndpoint, { params: teamParams });
  await app.runDueJobs();

  expect(await getStatuses(crestUrl)).toEqual([404, 404]);
});

test('leaves no file when the transaction fails', async () => {
  const expectedFileNames = await readdir(app.mediaDirectory);
  const bytes = await buildImage().jpeg().toBuffer();
  const failToSave = () => Promise.reject(new Error('rolled back'));

  await expect(storeImage(app.context, bytes, 'crest', failToSave)).rejects.toThrow('rolled back');

  expect(await readdir(app.mediaDirectory)).toEqual(expectedFileNames);
});

test('returns 503 when the media directory is not writable', async () => {
  const { uploadPhoto } = await createUploadFixture();
  vi.spyOn(app.context.mediaStore, 'saveFile').mockRejectedValueOnce(new Error('EROFS'));

  await expect(uploadPhoto(await createImageFile())).rejects.toMatchObject({
    status: 503,
    code: 'media_unavailable',
  });
});

test('returns 404 for a name that the server did not generate', async () => {
  const response = await fetch(`${app.baseUrl}/media/..%2Fphoto%00.jpg`);

  expect(response.status).toBe(404);
});

test('refuses an image while the encoding queue is full', async () => {
  const bytes = await buildImage().jpeg().toBuffer();

  const results = await Promise.allSettled(
    Array.from({ length: 60 }, () => encodeImage(bytes, 'crest')),
  );

  expect(results.map((result) => result.reason?.code)).toContain('media_unavailable');
});
