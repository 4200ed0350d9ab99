import type { Invite, InviteWithUses, TeamMember } from '@league/api';
import { formatPlayerName } from '@league/locales';
import type { i18n } from 'i18next';

export function formatCaptainNames(translator: i18n, roster: TeamMember[]): string {
  return roster
    .filter((member) => member.isCaptain)
    .map((captain) => formatPlayerName(translator, captain.displayName, captain.shirtNumber))
    .join(', ');
}

export function formatInviteKind({ t }: i18n, { isForCaptain }: Invite): string {
  return t(isForCaptain ? 'roster:captainInvite' : 'consoleTeams:playerInvite');
}

export function formatInviteUserNames(translator: i18n, { uses }: InviteWithUses): string {
  return uses.map((use) => formatPlayerName(translator, use.displayName, null)).join(', ');
}
