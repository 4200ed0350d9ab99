import type { Images } from '@league/mobile/src/device/device';
import type { StoreApi } from 'zustand';
import type { Switches } from './protocol';

const MAX_EDGE_PIXELS = 1200;

function chooseFile(): Promise<File | undefined> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept: 'image/*' });
  return new Promise((resolve) => {
    input.onchange = () => resolve(input.files?.[0]);
    input.oncancel = () => resolve(undefined);
    input.click();
  });
}

async function convertToJpegDataUrl(file: File): Promise<string> {
  const bitmap = await createImageBitmap(file);
  const scale = Math.min(1, MAX_EDGE_PIXELS / Math.max(bitmap.width, bitmap.height));
  const canvas = Object.assign(document.createElement('canvas'), {
    width: bitmap.width * scale,
    height: bitmap.height * scale,
  });
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL('image/jpeg', 0.8);
}

/** Camera and gallery are both a file chooser. A picked image is a data URL, so it needs no storage. */
export function createPreviewImages(switches: StoreApi<Switches>): Images {
  return {
    async pickImage(source) {
      if (source === 'camera' && !switches.getState().isCameraAllowed) return { status: 'denied' };
      const file = await chooseFile();
      return file
        ? { status: 'picked', uri: await convertToJpegDataUrl(file) }
        : { status: 'cancelled' };
    },
    takeInterruptedImage: async () => null,
    getCurrentUri: (uri) => uri,
    readImage: async (uri) => (await fetch(uri)).blob(),
    deleteImage: () => Promise.resolve(),
    clearCache: () => Promise.resolve(),
    async prefetchImages(urls) {
      for (const url of urls) new Image().src = url;
    },
  };
}
