import * as z from 'zod';

export const FINANCE_TABS = ['teams', 'referees', 'ledger'] as const;

export const financesSearchSchema = z.object({
  tab: z.enum(FINANCE_TABS).optional().catch(undefined),
});
