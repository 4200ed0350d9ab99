import { KIT_PATTERNS } from '@league/domain';
import * as z from 'zod';

const colorSchema = z.string().regex(/^#[0-9A-Fa-f]{6}$/, 'must be a colour such as #C8202F');

export const kitSchema = z.object({
  primaryColor: colorSchema,
  secondaryColor: colorSchema,
  pattern: z.enum(KIT_PATTERNS),
});

/** Image URLs in responses are paths on the server, such as `/media/<name>.jpg`. */
export const teamSummarySchema = z.object({
  id: z.string(),
  name: z.string(),
  kit: kitSchema,
  crestUrl: z.string().nullable(),
});
export type TeamSummary = z.infer<typeof teamSummarySchema>;

export const rosterPlayerSchema = z.object({
  playerId: z.string(),
  /** Null after the player deleted their account; shown as "Player #N". */
  displayName: z.string().nullable(),
  shirtNumber: z.int(),
  photoUrl: z.string().nullable(),
  isCaptain: z.boolean(),
});
export type RosterPlayer = z.infer<typeof rosterPlayerSchema>;
