import { RADII } from '@league/theme';
import { Image } from 'expo-image';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../../services/services-context';
import { Button, Row } from '../../../ui';
import { PickFailureBanner } from '../../images/PickFailureBanner';
import { useImagePicker } from '../../images/use-image-picker';
import type { DraftEditor } from '../use-post-draft';

const SOURCES = [
  { source: 'camera', icon: Camera },
  { source: 'gallery', icon: Images },
] as const;

export function DraftThumbnail({ uri, size }: { uri: string; size: number }): ReactNode {
  const { t } = useTranslation('community');
  const { images } = useDevice();
  return (
    <Image
      source={{ uri: images.getCurrentUri(uri) }}
      accessibilityLabel={t('composer.photo')}
      style={{ width: size, height: size, borderRadius: RADII.control }}
    />
  );
}

export function DraftImageField({ editor }: { editor: DraftEditor }): ReactNode {
  const { t } = useTranslation('community');
  const { leagueId, draft, isPublishing, updateDraft } = editor;
  const pickImage = useImagePicker({ type: 'post', leagueId }, (imageUri) =>
    updateDraft({ imageUri }),
  );

  if (draft.imageUri) {
    return (
      <Row gap={12} wrap>
        <DraftThumbnail uri={draft.imageUri} size={88} />
        <Button
          variant="outline"
          size="small"
          icon={X}
          label={t('composer.removePhoto')}
          disabled={isPublishing}
          onPress={() => updateDraft({ imageUri: null })}
        />
      </Row>
    );
  }
  return (
    <>
      <Row gap={8} wrap>
        {SOURCES.map(({ source, icon }) => (
          <Button
            key={source}
            variant="subtle"
            size="small"
            icon={icon}
            label={t(`composer.${source}`)}
            disabled={isPublishing}
            isLoading={pickImage.isPending && pickImage.variables === source}
            onPress={() => pickImage.mutate(source)}
          />
        ))}
      </Row>
      <PickFailureBanner picker={pickImage} />
    </>
  );
}
