import { commentBodySchema, createCommentEndpoint, type Post } from '@league/api';
import { useApiMutation } from '@league/api/react';
import { LIMITS } from '@league/domain';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useDevice } from '../../../services/services-context';
import {
  Column,
  ErrorBanner,
  IconButton,
  Row,
  Sheet,
  TextField,
  useConfirmDiscard,
} from '../../../ui';
import { TermsForm } from '../composer/TermsForm';
import { useHasAcceptedTerms } from '../use-communities';

export interface CommentFormProps {
  post: Post;
  onSent(comment: Post): void;
}

export function CommentForm({ post, onSent }: CommentFormProps): ReactNode {
  const { t } = useTranslation('community');
  const device = useDevice();
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const hasAcceptedTerms = useHasAcceptedTerms();
  const [isShowingTerms, setIsShowingTerms] = useState(false);
  // The id changes only after a success, so that a retry never comments twice.
  const [draft, setDraft] = useState(() => ({ id: device.createUuid(), body: '' }));
  const isValid = commentBodySchema.safeParse(draft.body).success;
  const createComment = useApiMutation(createCommentEndpoint, {
    onSuccess(comment) {
      setDraft({ id: device.createUuid(), body: '' });
      onSent(comment);
    },
  });

  usePreventRemove(isValid, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });

  function sendComment(): void {
    setIsShowingTerms(false);
    createComment.mutate({ params: { id: post.id }, body: draft });
  }

  return (
    <>
      <ErrorBanner error={createComment.error} />
      <Row gap={8} align="flex-end">
        <Column grow>
          <TextField
            label={t('commentLabel')}
            multiline
            maxLength={LIMITS.commentLength}
            value={draft.body}
            readOnly={createComment.isPending}
            style={styles.input}
            onChangeText={(body) => setDraft({ ...draft, body })}
          />
        </Column>
        {createComment.isPending ? (
          <ActivityIndicator aria-label={t('sendComment')} style={styles.progress} />
        ) : (
          <IconButton
            icon={SendHorizontal}
            label={t('sendComment')}
            color="onPrimary"
            disabled={!isValid}
            style={styles.sendButton(isValid)}
            onPress={hasAcceptedTerms ? sendComment : () => setIsShowingTerms(true)}
          />
        )}
      </Row>
      {isShowingTerms && (
        <Sheet title={t('terms.title')} onClose={() => setIsShowingTerms(false)}>
          <TermsForm onAccepted={sendComment} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  input: { minHeight: theme.touchTarget, maxHeight: 120 },
  progress: { width: theme.touchTarget, height: theme.touchTarget },
  sendButton: (isEnabled: boolean) => ({
    backgroundColor: isEnabled ? theme.colors.primary : theme.colors.surfaceMuted,
    borderWidth: theme.outlineWidth,
    borderColor: theme.colors.border,
  }),
}));
