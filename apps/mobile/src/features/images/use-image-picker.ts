import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { ImageSource, PickImageResult } from '../../device/device';
import type { ImageTarget } from '../../services/preferences';
import { useServices } from '../../services/services-context';

export type ImagePicker = UseMutationResult<PickImageResult, Error, ImageSource>;

/** If Android destroys the app meanwhile, InterruptedImageController gives the image to `target`. */
export function useImagePicker(
  target: ImageTarget,
  onPicked: (uri: string) => unknown,
): ImagePicker {
  const { device, preferences } = useServices();
  return useMutation({
    mutationFn(source) {
      preferences.setState({ imageTarget: target });
      return device.images.pickImage(source, { isSquare: target.type === 'player' });
    },
    onSuccess: (result) => result.status === 'picked' && onPicked(result.uri),
  });
}
