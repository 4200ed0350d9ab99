import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Button, Card, Column, IconButton, Row, Text, useConfirmDiscard } from '../../../ui';
import type { DraftEditor } from '../use-post-draft';
import { DraftError, PublishButton } from './DraftFields';
import { DraftThumbnail } from './DraftImageField';

export function DraftCard({ editor, onEdit }: { editor: DraftEditor; onEdit(): void }): ReactNode {
  const { t } = useTranslation(['community', 'common']);
  const confirmDiscard = useConfirmDiscard();
  const { body, imageUri, errorCode } = editor.draft;

  async function requestDiscard(): Promise<void> {
    if (await confirmDiscard()) await editor.discardDraft();
  }

  return (
    <Card>
      <Row gap={8} wrap>
        <Badge
          tone={errorCode ? 'danger' : 'neutral'}
          label={t(errorCode ? 'composer.failed' : 'composer.draft')}
        />
        <Text variant="caption" color="textMuted">
          {t('composer.saved')}
        </Text>
      </Row>
      <Row gap={12} align="flex-start">
        <Column grow>
          <Text numberOfLines={3}>{body}</Text>
        </Column>
        {imageUri && <DraftThumbnail uri={imageUri} size={60} />}
      </Row>
      <DraftError editor={editor} />
      <Row gap={8} wrap justify="flex-end">
        <IconButton
          icon={Trash}
          color="textMuted"
          label={t('common:discard')}
          disabled={editor.isPublishing}
          onPress={requestDiscard}
        />
        <Button
          variant="outline"
          size="small"
          label={t('common:edit')}
          disabled={editor.isPublishing}
          onPress={onEdit}
        />
        <PublishButton editor={editor} size="small" />
      </Row>
    </Card>
  );
}
