import { LIMITS } from '@league/domain';
import fastq from 'fastq';
import sharp from 'sharp';
import { RequestError } from '../../http/request-error';

/** Sizes are the longest side in pixels. PNG keeps a crest's transparency. */
const IMAGE_FORMATS = {
  crest: { extension: 'png', size: 512, thumbnailSize: 144 },
  player_photo: { extension: 'jpg', size: 1024, thumbnailSize: 256 },
  post_image: { extension: 'jpg', size: 2048, thumbnailSize: 1024 },
} as const;
export type ImageKind = keyof typeof IMAGE_FORMATS;

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);
const PNG_SIGNATURE = Buffer.from([0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a]);
const JPEG_QUALITY = 82;
const MAX_QUEUED_UPLOAD_COUNT = 30;

interface Upload {
  bytes: Buffer;
  kind: ImageKind;
}

export interface EncodedImage {
  extension: 'jpg' | 'png';
  image: Buffer;
  thumbnail: Buffer;
}

function throwInvalidImage(): never {
  throw new RequestError('image_invalid', 'file must be a complete JPEG or PNG image');
}

/** Reads only the header, so that an oversized image is refused before it is decoded. */
async function requireSupportedImage(bytes: Buffer): Promise<void> {
  // Checked first, so that sharp's SVG, TIFF and other decoders never receive an upload.
  const hasSignature = [JPEG_SIGNATURE, PNG_SIGNATURE].some((signature) =>
    signature.equals(bytes.subarray(0, signature.length)),
  );
  if (!hasSignature) throwInvalidImage();
  const { width, height } = await sharp(bytes, { limitInputPixels: false })
    .metadata()
    .catch(throwInvalidImage);
  if (width * height > LIMITS.imagePixels) {
    const message = `file must have at most ${LIMITS.imagePixels} pixels, received ${width}x${height}`;
    throw new RequestError('image_too_large', message);
  }
}

// sharp writes no EXIF, GPS or other metadata unless it is asked to.
function resizeImage(bytes: Buffer, size: number, extension: 'jpg' | 'png'): Promise<Buffer> {
  // Some phone cameras write JPEGs that decode with warnings, which sharp refuses by default.
  const resized = sharp(bytes, { autoOrient: true, failOn: 'error' }).resize(size, size, {
    fit: 'inside',
    withoutEnlargement: true,
  });
  if (extension === 'png') return resized.png().toBuffer();
  return resized.flatten({ background: 'white' }).jpeg({ quality: JPEG_QUALITY }).toBuffer();
}

async function encodeUpload({ bytes, kind }: Upload): Promise<EncodedImage> {
  const { extension, size, thumbnailSize } = IMAGE_FORMATS[kind];
  const image = await resizeImage(bytes, size, extension).catch(throwInvalidImage);
  return { extension, image, thumbnail: await resizeImage(image, thumbnailSize, extension) };
}

// One at a time: a progressive image is decoded whole, and a small file can hold 50 megapixels.
const encodingQueue = fastq.promise(encodeUpload, 1);

/** Validates an upload by its content, and re-encodes it upright and without metadata. */
export async function encodeImage(bytes: Buffer, kind: ImageKind): Promise<EncodedImage> {
  await requireSupportedImage(bytes);
  if (encodingQueue.length() >= MAX_QUEUED_UPLOAD_COUNT) {
    throw new RequestError(
      'media_unavailable',
      `${MAX_QUEUED_UPLOAD_COUNT} uploads are already queued`,
    );
  }
  return encodingQueue.push({ bytes, kind });
}
