import { createPostEndpoint, getErrorCode, uploadPostImageEndpoint } from '@league/api';
import { refreshQueries } from '@league/api/react';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { EMPTY_DRAFT_CONTENT, type DraftContent, type PostDraft } from '../../services/post-drafts';
import { useServices, useSession } from '../../services/services-context';
import { useToast } from '../../ui';

export interface DraftEditor {
  leagueId: string;
  draft: DraftContent;
  isPublishing: boolean;
  updateDraft(changes: Partial<DraftContent>): void;
  discardDraft(): Promise<void>;
  publishDraft(): void;
}

/** A user's one draft in a league. Each change is saved on the phone. */
export function usePostDraft(
  userId: string,
  leagueId: string,
  onPublished: () => void,
): DraftEditor {
  const { device, postDrafts } = useServices();
  const { api } = useSession();
  const { showErrorToast } = useToast();
  const queryClient = useQueryClient();
  const isOwnDraft = (draft: PostDraft): boolean =>
    draft.userId === userId && draft.leagueId === leagueId;
  const savedDraft = useStore(postDrafts.store, (drafts) => drafts.find(isOwnDraft));
  const discardDraft = (): Promise<void> => postDrafts.deleteDrafts(isOwnDraft);

  const publication = useMutation({
    async mutationFn({ id, body, imageUri }: PostDraft) {
      const params = { id: leagueId };
      const file = imageUri ? await device.images.readImage(imageUri) : undefined;
      const image = file && (await api.request(uploadPostImageEndpoint, { params, file }));
      await api.request(createPostEndpoint, { params, body: { id, body, imageId: image?.id } });
    },
    async onSuccess() {
      onPublished();
      void refreshQueries(queryClient);
      await discardDraft();
    },
    async onError(error) {
      // The account, and the draft with it, can be deleted during an upload.
      if (!postDrafts.store.getState().some(isOwnDraft)) return;
      await postDrafts.updateDraft(userId, leagueId, { errorCode: getErrorCode(error) });
    },
  });

  return {
    leagueId,
    draft: savedDraft ?? EMPTY_DRAFT_CONTENT,
    isPublishing: publication.isPending,
    updateDraft(changes) {
      postDrafts.updateDraft(userId, leagueId, changes).catch(showErrorToast);
    },
    discardDraft,
    publishDraft: () => savedDraft && publication.mutate(savedDraft),
  };
}
