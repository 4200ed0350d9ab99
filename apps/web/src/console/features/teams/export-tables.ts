import type { InviteWithUses, LeaguePlayer, TeamDetail, TeamRoster } from '@league/api';
import { formatInviteCode } from '@league/domain';
import { formatPlayerName, getCalendarDate } from '@league/locales';
import type { ExportCell, ExportTable } from '@league/spreadsheet';
import type { i18n } from 'i18next';
import { formatCaptainNames, formatInviteKind, formatInviteUserNames } from './team-text';

type ExportedPlayer = Pick<LeaguePlayer, 'team' | 'displayName' | 'shirtNumber'>;

/** The columns that the roster import reads. */
export function buildPlayerHeader({ t }: i18n): string[] {
  return [t('standings:team'), t('roster:shirtNumber'), t('standings:player')];
}

export function buildPlayerCells(translator: i18n, player: ExportedPlayer): ExportCell[] {
  const { team, displayName, shirtNumber } = player;
  return [team.name, shirtNumber, formatPlayerName(translator, displayName, shirtNumber)];
}

export function buildPlayersExport(translator: i18n, players: ExportedPlayer[]): ExportTable {
  return {
    header: buildPlayerHeader(translator),
    rows: players.map((player) => buildPlayerCells(translator, player)),
  };
}

export function buildRosterExport(translator: i18n, team: TeamDetail): ExportTable {
  const { t } = translator;
  return {
    header: [
      ...buildPlayerHeader(translator),
      t('standings:goals'),
      t('consoleTeams:yellowCards'),
      t('consoleTeams:redCards'),
    ],
    rows: team.roster.map((player) => [
      ...buildPlayerCells(translator, { ...player, team }),
      player.goalCount,
      player.yellowCardCount,
      player.redCardCount,
    ]),
  };
}

export function buildTeamsExport(translator: i18n, teams: TeamRoster[]): ExportTable {
  const { t } = translator;
  return {
    header: [
      t('standings:team'),
      t('roster:captain'),
      t('consoleTeams:players'),
      t('consoleTeams:withAccount'),
      t('consoleTeams:status'),
    ],
    rows: teams.map(({ name, roster, isWithdrawn }) => [
      name,
      formatCaptainNames(translator, roster),
      roster.length,
      roster.filter((member) => member.hasAccount).length,
      isWithdrawn ? t('standings:withdrawn') : null,
    ]),
  };
}

export function buildInvitesExport(
  translator: i18n,
  invites: InviteWithUses[],
  timeZone: string,
): ExportTable {
  const { t } = translator;
  const columns = ['inviteCode', 'inviteKind', 'status', 'usedBy', 'expires', 'link'] as const;
  return {
    header: columns.map((name) => t(`consoleTeams:${name}`)),
    rows: invites.map((invite) => [
      formatInviteCode(invite.code),
      formatInviteKind(translator, invite),
      t(`roster:inviteStatus.${invite.status}`),
      formatInviteUserNames(translator, invite),
      getCalendarDate(invite.expiresAt, timeZone),
      invite.url,
    ]),
  };
}
