import type { InvitePreview } from '@league/api';
import type { Context } from '../../context';
import { selectTeamMembers } from '../teams/roster-queries';
import { getTeamWithLeague } from '../teams/team-queries';
import { getInviteByCode } from './invite-lookup';
import { requireActiveInvite } from './invite-rows';
import { findFormerPlayer, listClaimablePlayers } from './join-eligibility';

/** An active code is the access check, so this also describes a team of a private league. */
export async function previewInvite(
  context: Context,
  { userId, ipAddress }: { userId: string | null; ipAddress: string },
  codeText: string,
): Promise<InvitePreview> {
  const { database } = context;
  const now = context.clock.now();
  const invite = await getInviteByCode(context, userId ?? ipAddress, codeText);
  requireActiveInvite(invite, now);
  const { teamId, leagueId, isForCaptain } = invite;
  const formerPlayer = userId ? await findFormerPlayer(database, userId, leagueId) : undefined;
  const [{ team, league, isRosterClosed }, members, claimablePlayers] = await Promise.all([
    getTeamWithLeague(database, teamId, now),
    selectTeamMembers(database).where('teamId', '=', teamId).execute(),
    userId ? listClaimablePlayers(database, teamId, formerPlayer) : [],
  ]);
  return {
    team,
    league,
    isForCaptain,
    isRosterClosed: isRosterClosed && !isForCaptain,
    takenShirtNumbers: members.map((member) => member.shirtNumber),
    claimablePlayers,
  };
}
