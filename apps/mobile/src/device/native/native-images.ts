import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import type { Images } from '../device';

const MAX_EDGE_PIXELS = 1600;
const JPEG_QUALITY = 0.8;

/** Re-encoding converts HEIC and drops metadata. The system may clear the cache, so it moves. */
async function saveShrunkenJpeg(asset: ImagePicker.ImagePickerAsset): Promise<string> {
  const manipulation = ImageManipulator.manipulate(asset.uri);
  if (Math.max(asset.width, asset.height) > MAX_EDGE_PIXELS) {
    manipulation.resize(
      asset.width >= asset.height ? { width: MAX_EDGE_PIXELS } : { height: MAX_EDGE_PIXELS },
    );
  }
  const image = await manipulation.renderAsync();
  const cached = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  const destination = new File(Paths.document, `${randomUUID()}.jpg`);
  await new File(cached.uri).move(destination);
  // The picker's full-size copy still has the metadata.
  if (asset.uri.startsWith(Paths.cache.uri)) new File(asset.uri).delete();
  return destination.uri;
}

// On iOS the document directory's path changes with each app update; the file name does not.
function getStoredFile(uri: string): File {
  return new File(Paths.document, Paths.basename(uri));
}

export function createNativeImages(): Images {
  return {
    async pickImage(source, { isSquare }) {
      // The system gallery picker needs no permission.
      if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
        return { status: 'denied' };
      }
      const launchPicker =
        source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
      const result = await launchPicker({
        mediaTypes: 'images',
        allowsEditing: isSquare,
        aspect: [1, 1],
      });
      const asset = result.assets?.[0];
      return asset
        ? { status: 'picked', uri: await saveShrunkenJpeg(asset) }
        : { status: 'cancelled' };
    },
    async takeInterruptedImage() {
      const result = await ImagePicker.getPendingResultAsync();
      const asset = result && 'assets' in result ? result.assets?.[0] : undefined;
      return asset ? saveShrunkenJpeg(asset) : null;
    },
    getCurrentUri: (uri) => getStoredFile(uri).uri,
    readImage: async (uri) => getStoredFile(uri),
    async deleteImage(uri) {
      const file = getStoredFile(uri);
      if (file.exists) file.delete();
    },
    async prefetchImages(urls) {
      if (urls.length > 0) await Image.prefetch(urls, 'disk');
    },
    async clearCache() {
      await Image.clearDiskCache();
    },
  };
}
