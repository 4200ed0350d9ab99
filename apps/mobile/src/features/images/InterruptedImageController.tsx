import { uploadPlayerPhotoEndpoint } from '@league/api';
import { useApiMutation } from '@league/api/react';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useServices, useSession } from '../../services/services-context';
import { useToast } from '../../ui';

/** Android can destroy the app behind the camera. The next launch finishes what the photo was for. */
export function InterruptedImageController(): ReactNode {
  const { device, preferences, postDrafts } = useServices();
  const { user } = useSession();
  const { navigate } = useNavigation();
  const { showErrorToast } = useToast();
  const uploadPhoto = useApiMutation(uploadPlayerPhotoEndpoint);

  async function savePlayerPhoto(playerId: string, imageUri: string): Promise<void> {
    try {
      const file = await device.images.readImage(imageUri);
      await uploadPhoto.mutateAsync({ params: { id: playerId }, file });
    } finally {
      await device.images.deleteImage(imageUri);
    }
  }

  async function resumeInterruptedPick(): Promise<void> {
    const target = preferences.getState().imageTarget;
    if (!user || !target) return;
    const imageUri = await device.images.takeInterruptedImage();
    if (!imageUri) return;
    if (target.type === 'player') {
      navigate('Player', { playerId: target.playerId });
      await savePlayerPhoto(target.playerId, imageUri);
    } else {
      navigate('Tabs', { screen: 'Community', params: { leagueId: target.leagueId } });
      await postDrafts.updateDraft(user.id, target.leagueId, { imageUri });
    }
  }

  const handleLaunch = useEffectEvent(() => void resumeInterruptedPick().catch(showErrorToast));
  useEffect(() => handleLaunch(), []);

  return null;
}
