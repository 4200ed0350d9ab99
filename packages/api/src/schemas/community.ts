import { LEAGUE_ROLES, LIMITS } from '@league/domain';
import * as z from 'zod';
import { createTextSchema } from './fields';
import { leagueSummarySchema } from './league';

export const REPORT_REASONS = ['abuse', 'hate', 'explicit', 'spam', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export const MODERATION_FILTERS = ['reported', 'recent', 'hidden'] as const;
export type ModerationFilter = (typeof MODERATION_FILTERS)[number];

export const postBodySchema = createTextSchema(1, LIMITS.postLength);
export const commentBodySchema = createTextSchema(1, LIMITS.commentLength);

/** The photo, role and team are those that the author has in the post's league. */
const postAuthorSchema = z.object({
  id: z.string(),
  displayName: z.string().nullable(),
  photoUrl: z.string().nullable(),
  role: z.enum(LEAGUE_ROLES).nullable(),
  teamName: z.string().nullable(),
});
export type PostAuthor = z.infer<typeof postAuthorSchema>;

/** A comment is a post with a `parentId`, so one set of routes changes and moderates both. */
export const postSchema = z.object({
  id: z.string(),
  leagueId: z.string(),
  parentId: z.string().nullable(),
  author: postAuthorSchema,
  body: z.string(),
  imageUrl: z.string().nullable(),
  isHidden: z.boolean(),
  /** Counts the comments that the caller can see. */
  commentCount: z.number(),
  createdAt: z.string(),
  editedAt: z.string().nullable(),
});
export type Post = z.infer<typeof postSchema>;

export const moderatedPostSchema = postSchema.extend({
  /** One entry per open report. Reporters are never named. */
  reportReasons: z.array(z.enum(REPORT_REASONS)),
  parentBody: z.string().nullable(),
  isAuthorBarred: z.boolean(),
});
export type ModeratedPost = z.infer<typeof moderatedPostSchema>;

export const communitySchema = leagueSummarySchema.extend({
  isOrganizer: z.boolean(),
  isBarred: z.boolean(),
  /** Posts and comments with an open report; 0 unless the caller is an organizer. */
  reportedCount: z.number(),
});
export type Community = z.infer<typeof communitySchema>;

export const blockedUserSchema = z.object({ id: z.string(), displayName: z.string().nullable() });
export type BlockedUser = z.infer<typeof blockedUserSchema>;

export const barredUserSchema = blockedUserSchema.extend({
  reason: z.string(),
  barredAt: z.string(),
});
export type BarredUser = z.infer<typeof barredUserSchema>;
