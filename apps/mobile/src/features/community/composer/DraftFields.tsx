import { postBodySchema } from '@league/api';
import { LIMITS } from '@league/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AlertBanner, Button, type ButtonProps } from '../../../ui';
import type { DraftEditor } from '../use-post-draft';
import { BodyField } from './BodyField';
import { DraftImageField } from './DraftImageField';

interface EditorProps {
  editor: DraftEditor;
}

export function DraftFields({ editor }: EditorProps): ReactNode {
  const { t } = useTranslation('community');
  return (
    <>
      <BodyField
        value={editor.draft.body}
        maxLength={LIMITS.postLength}
        placeholder={t('composer.placeholder')}
        readOnly={editor.isPublishing}
        onChangeText={(body) => editor.updateDraft({ body })}
      />
      <DraftImageField editor={editor} />
    </>
  );
}

export function DraftError({ editor }: EditorProps): ReactNode {
  const { t } = useTranslation('errors');
  const { errorCode } = editor.draft;
  if (!errorCode || editor.isPublishing) return null;
  return <AlertBanner message={t(errorCode)} />;
}

export function PublishButton({
  editor,
  size,
}: EditorProps & Pick<ButtonProps, 'size'>): ReactNode {
  const { t } = useTranslation(['community', 'common']);
  return (
    <Button
      size={size}
      label={t(editor.draft.errorCode ? 'common:retry' : 'composer.submit')}
      disabled={!postBodySchema.safeParse(editor.draft.body).success}
      isLoading={editor.isPublishing}
      onPress={editor.publishDraft}
    />
  );
}
