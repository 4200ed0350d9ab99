import sharp from 'sharp';

/** A sharp pipeline of one colour. Choose its format, then pass it to `createImageFile`. */
export function buildImage({ width = 64, height = 64, background = '#C8202F' } = {}) {
  return sharp({ create: { width, height, channels: 4, background } });
}

export async function createImageFile(image = buildImage().jpeg()) {
  return new Blob([await image.toBuffer()]);
}
