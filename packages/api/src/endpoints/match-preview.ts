import * as z from 'zod';
import { defineEndpoint } from '../endpoint';
import { idParamsSchema } from '../schemas/fields';
import { matchSummarySchema } from '../schemas/match';

/** Confirmed matches that kicked off before this one, newest first. */
const earlierMatchesSchema = z.array(matchSummarySchema);

const matchPreviewSchema = z.object({
  form: z.object({ home: earlierMatchesSchema, away: earlierMatchesSchema }),
  meetings: earlierMatchesSchema,
});
export type MatchPreview = z.infer<typeof matchPreviewSchema>;

export const getMatchPreviewEndpoint = defineEndpoint({
  method: 'GET',
  path: '/matches/:id/preview',
  summary: "Read both teams' latest results and their earlier meetings",
  authentication: 'optional',
  params: idParamsSchema,
  response: matchPreviewSchema,
});
