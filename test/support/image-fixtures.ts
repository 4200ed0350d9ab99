import sharp from 'sharp';

/** A sharp pipeline of one colour. Choose its format, then pass it to `createImageFile`. */
export function buildImage({ width = 64, height = 64, background = '#C8202F' } = {}) {
  return sharp({ create: { width, height, channels: 4, background } });
}

export async function createImageFile(image = buildImage().jpeg()) {
  return new Blob([await image.toBuffer()]);
}

/** A sharp pipeline of noise, which compresses as poorly as a detailed photograph. */
export function buildNoiseImage(width, height) {
  const noise = { type: 'gaussian', mean: 128, sigma: 30 };
  return sharp({ create: { width, height, channels: 3, noise } });
}
