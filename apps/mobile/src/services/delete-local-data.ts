import { deleteUserMatches } from '../sync/match-tables';
import type { Services } from './create-services';

/** Deletes what outlives a sign-out. The query cache needs nothing: a change of user discards it. */
export async function deleteLocalData(
  { device, postDrafts }: Services,
  userId: string,
): Promise<void> {
  await device.database.runTransaction((execute) => deleteUserMatches(execute, userId));
  await postDrafts.deleteDrafts((draft) => draft.userId === userId);
  await device.images.clearCache();
}
