import type { Invite } from '@league/api';
import { getInviteStatus } from '@league/domain';
import type { Selectable } from 'kysely';
import type { Context } from '../../context';
import type { Invites } from '../../database/generated-types';
import { RequestError } from '../../http/request-error';

export type InviteRow = Selectable<Invites>;

export function describeInvite({ settings, clock }: Context, row: InviteRow): Invite {
  const url = new URL(`/join/${row.code}`, settings.publicUrl).href;
  return { ...row, url, status: getInviteStatus(row, clock.now()) };
}

export function requireActiveInvite(invite: InviteRow, now: Date): void {
  const status = getInviteStatus(invite, now);
  if (status !== 'active') {
    throw new RequestError(`invite_${status}`, `the status of invite ${invite.id} is ${status}`);
  }
}
