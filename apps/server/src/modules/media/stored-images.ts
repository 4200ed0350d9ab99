import { randomBytes } from 'node:crypto';
import path from 'node:path';
import { getThumbnailUrl } from '@league/api';
import type { Context } from '../../context';
import type { Transaction } from '../../database/database';
import { RequestError } from '../../http/request-error';
import { enqueueJob, type Job } from '../../jobs/job';
import { encodeImage, type EncodedImage, type ImageKind } from './encode-image';

const RANDOM_NAME_BYTES = 16;

function createImageUrl(extension: string): string {
  return `/media/${randomBytes(RANDOM_NAME_BYTES).toString('hex')}.${extension}`;
}

async function saveImageFiles(
  context: Context,
  url: string,
  encoded: Omit<EncodedImage, 'extension'>,
): Promise<void> {
  try {
    await context.mediaStore.saveFile(path.basename(url), encoded.image);
    await context.mediaStore.saveFile(path.basename(getThumbnailUrl(url)), encoded.thumbnail);
  } catch (error) {
    context.logger.warn({ err: error }, 'image was not written to MEDIA_DIRECTORY');
    throw new RequestError('media_unavailable', 'MEDIA_DIRECTORY is full or not writable');
  }
}

async function deleteImageFiles({ mediaStore }: Context, url: string): Promise<void> {
  await mediaStore.deleteFile(path.basename(url));
  await mediaStore.deleteFile(path.basename(getThumbnailUrl(url)));
}

function deleteUnusedImage(context: Context, url: string): Promise<void> {
  return deleteImageFiles(context, url).catch((error: unknown) =>
    context.logger.warn({ err: error }, 'unused image was not deleted'),
  );
}

/**
 * Writes an upload and its thumbnail, then calls `saveUrl`, which stores the URL in the database.
 * The files are deleted again if either step fails.
 */
export async function storeImage<Result>(
  context: Context,
  bytes: Buffer,
  kind: ImageKind,
  saveUrl: (url: string) => Promise<Result>,
): Promise<Result> {
  const encoded = await encodeImage(bytes, kind);
  const url = createImageUrl(encoded.extension);
  try {
    await saveImageFiles(context, url, encoded);
    return await saveUrl(url);
  } catch (error) {
    await deleteUnusedImage(context, url);
    throw error;
  }
}

/** Returns the URL of a new copy, or null when `url` is null or its files are missing. */
export type CopyImage = (url: string | null) => Promise<string | null>;

/**
 * Two rows never share a file, because deleting either would delete it. The copies that `saveUrls`
 * makes are deleted again if it fails.
 */
export async function runWithImageCopies<Result>(
  context: Context,
  saveUrls: (copyImage: CopyImage) => Promise<Result>,
): Promise<Result> {
  const copyUrls: string[] = [];
  const copyImage: CopyImage = async (url) => {
    if (url === null) return null;
    const image = await context.mediaStore.readFile(path.basename(url));
    const thumbnail = await context.mediaStore.readFile(path.basename(getThumbnailUrl(url)));
    if (!image || !thumbnail) return null;
    const copyUrl = createImageUrl(path.extname(url).slice(1));
    copyUrls.push(copyUrl);
    await saveImageFiles(context, copyUrl, { image, thumbnail });
    return copyUrl;
  };
  try {
    return await saveUrls(copyImage);
  } catch (error) {
    for (const url of copyUrls) await deleteUnusedImage(context, url);
    throw error;
  }
}

export const deleteImagesJob: Job<{ urls: string[] }> = {
  name: 'delete_images',
  async run(context, { urls }) {
    for (const url of urls) await deleteImageFiles(context, url);
  },
};

/** Deletes the images and their thumbnails after `transaction` commits. Nulls are skipped. */
export async function enqueueImageDeletion(
  transaction: Transaction,
  imageUrls: readonly (string | null)[],
): Promise<void> {
  const urls = imageUrls.filter((url) => url !== null);
  if (urls.length > 0) await enqueueJob(transaction, deleteImagesJob, { urls });
}
