import { removePlayerPhotoEndpoint, uploadPlayerPhotoEndpoint, type PlayerCard } from '@league/api';
import { useApiMutation } from '@league/api/react';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../services/services-context';
import { AlertBanner, Button, Column, ErrorBanner, Sheet, Text, useConfirm } from '../../ui';
import { PickFailureBanner } from '../images/PickFailureBanner';
import { useImagePicker } from '../images/use-image-picker';

const SOURCE_BUTTONS = [
  { source: 'camera', labelKey: 'takePhoto', icon: Camera, variant: 'primary' },
  { source: 'gallery', labelKey: 'choosePhoto', icon: Images, variant: 'subtle' },
] as const;

interface PhotoSheetProps {
  player: PlayerCard;
  onClose(): void;
}

export function PhotoSheet({ player, onClose }: PhotoSheetProps): ReactNode {
  const { t } = useTranslation(['player', 'roster', 'common', 'errors']);
  const { images } = useDevice();
  const confirm = useConfirm();
  const params = { id: player.playerId };
  const [imageUri, setImageUri] = useState<string>();
  const uploadPhoto = useApiMutation(uploadPlayerPhotoEndpoint, { onSuccess: onClose });
  const removePhoto = useApiMutation(removePlayerPhotoEndpoint, { onSuccess: onClose });
  const pickPhoto = useImagePicker({ type: 'player', playerId: player.playerId }, async (uri) => {
    setImageUri(uri);
    uploadPhoto.mutate({ params, file: await images.readImage(uri) });
  });
  const isSaving = pickPhoto.isPending || uploadPhoto.isPending;

  // The picked file stays on the phone for Retry, until it is replaced or the sheet closes.
  useEffect(() => {
    if (imageUri) return () => void images.deleteImage(imageUri);
  }, [images, imageUri]);

  async function confirmRemoval(): Promise<void> {
    const question = { title: t('removePhotoTitle'), confirmLabel: t('common:remove') };
    if (await confirm({ ...question, isDestructive: true })) removePhoto.mutate({ params });
  }

  return (
    <Sheet title={t('photo')} onClose={onClose}>
      <Text color="textMuted">{t('photoMessage')}</Text>
      <PickFailureBanner picker={pickPhoto} />
      {uploadPhoto.isError && (
        <AlertBanner
          message={t(`errors:${uploadPhoto.error.code}`)}
          action={{
            label: t('common:retry'),
            onPress: () => uploadPhoto.mutate(uploadPhoto.variables),
          }}
        />
      )}
      <ErrorBanner error={removePhoto.error} />
      <Column gap={8}>
        {SOURCE_BUTTONS.map(({ source, labelKey, ...appearance }) => (
          <Button
            key={source}
            {...appearance}
            label={t(labelKey)}
            isLoading={isSaving && pickPhoto.variables === source}
            disabled={isSaving && pickPhoto.variables !== source}
            onPress={() => pickPhoto.mutate(source)}
          />
        ))}
        {player.photoUrl !== null && (
          <Button
            variant="danger"
            label={t('roster:removePhoto')}
            isLoading={removePhoto.isPending}
            disabled={isSaving}
            onPress={confirmRemoval}
          />
        )}
      </Column>
    </Sheet>
  );
}
