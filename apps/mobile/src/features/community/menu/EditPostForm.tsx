import { editPostEndpoint, postBodySchema, type Post } from '@league/api';
import { useApiMutation } from '@league/api/react';
import { LIMITS } from '@league/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ErrorBanner } from '../../../ui';
import { BodyField } from '../composer/BodyField';

interface EditPostFormProps {
  post: Post;
  body: string;
  onChange(body: string): void;
  onSaved(): void;
}

export function EditPostForm({ post, body, onChange, onSaved }: EditPostFormProps): ReactNode {
  const { t } = useTranslation();
  const editPost = useApiMutation(editPostEndpoint, { onSuccess: onSaved });
  const maxLength = post.parentId ? LIMITS.commentLength : LIMITS.postLength;
  return (
    <>
      <BodyField value={body} maxLength={maxLength} onChangeText={onChange} />
      <ErrorBanner error={editPost.error} />
      <Button
        label={t('save')}
        disabled={!postBodySchema.safeParse(body).success}
        isLoading={editPost.isPending}
        onPress={() => editPost.mutate({ params: { id: post.id }, body: { body } })}
      />
    </>
  );
}
