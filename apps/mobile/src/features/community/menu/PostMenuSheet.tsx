import type { Post } from '@league/api';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet, useToast } from '../../../ui';
import { EditPostForm } from './EditPostForm';
import { PostActions } from './PostActions';
import { ReportForm } from './ReportForm';

interface PostMenuSheetProps {
  post: Post;
  onClose(): void;
  /** Called when the user can no longer see the post: they deleted it, reported it or blocked its author. */
  onRemoved?(): void;
}

/** Everything that can be done to a post or comment. */
export function PostMenuSheet({ post, onClose, onRemoved }: PostMenuSheetProps): ReactNode {
  const { t } = useTranslation(['community', 'common']);
  const { showToast } = useToast();
  const [step, setStep] = useState<'actions' | 'edit' | 'report'>('actions');
  const [body, setBody] = useState(post.body);
  const titles = {
    actions: t(post.parentId ? 'comment' : 'post'),
    edit: t('common:edit'),
    report: t('menu.report'),
  };

  function finishRemoval(message: string): void {
    showToast(message);
    onClose();
    onRemoved?.();
  }

  return (
    <Sheet title={titles[step]} hasUnsavedInput={body !== post.body} onClose={onClose}>
      {step === 'actions' && (
        <PostActions
          post={post}
          onSelectStep={setStep}
          onRemoved={finishRemoval}
          onClose={onClose}
        />
      )}
      {step === 'edit' && (
        <EditPostForm post={post} body={body} onChange={setBody} onSaved={onClose} />
      )}
      {step === 'report' && (
        <ReportForm postId={post.id} onReported={() => finishRemoval(t('menu.reported'))} />
      )}
    </Sheet>
  );
}
