import type { FinanceSummary, TeamSummary } from '@league/api';
import type { AccountKind, Balance, ManualEntryType } from '@league/domain';

export interface Account extends Balance {
  kind: AccountKind;
  id: string;
  name: string;
  team: TeamSummary | null;
}

/** What the entry form opens with. An id is empty until it is chosen. */
export interface EntryDraft {
  type: ManualEntryType;
  teamId: string;
  refereeId: string;
}

export function listAccounts(summary: FinanceSummary, kind: AccountKind): Account[] {
  return kind === 'team'
    ? summary.teams.map((team) => ({ ...team, kind, team }))
    : summary.referees.map((referee) => ({ ...referee, kind, team: null }));
}

export function findAccount(summary: FinanceSummary, accountId: string): Account | undefined {
  const accounts = [...listAccounts(summary, 'team'), ...listAccounts(summary, 'referee')];
  return accounts.find((account) => account.id === accountId);
}

export function createDraft(type: ManualEntryType): EntryDraft {
  return { type, teamId: '', refereeId: '' };
}

export function createPaymentDraft({ kind, id }: Account): EntryDraft {
  return { ...createDraft(`${kind}_payment`), [`${kind}Id`]: id };
}

/** The amount that most often settles `draft`, or 0 when there is none. */
export function getSuggestedAmount(summary: FinanceSummary, draft: EntryDraft): number {
  switch (draft.type) {
    case 'team_payment':
      return findAccount(summary, draft.teamId)?.amountDueMinorUnits ?? 0;
    case 'referee_payment':
      return findAccount(summary, draft.refereeId)?.amountDueMinorUnits ?? 0;
    case 'pitch_payment':
      return summary.prices.matchFeeMinorUnits;
    default:
      return 0;
  }
}
