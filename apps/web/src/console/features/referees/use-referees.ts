import {
  assignRefereesEndpoint,
  listStaffEndpoint,
  type ApiError,
  type StaffMember,
} from '@league/api';
import { getQueryOptions, useApi, useApiMutation } from '@league/api/react';
import { joinDetails } from '@league/locales';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useLeague } from '../../shell/league-context';
import { useToast } from '../../ui/use-toast';

/** Someone who was added by email alone has no name until they sign in. */
export function getRefereeName(referee: StaffMember): string {
  return referee.displayName ?? referee.email;
}

export function useRefereesQuery(): UseQueryResult<StaffMember[], ApiError> {
  return useQuery({
    ...getQueryOptions(useApi(), listStaffEndpoint, { params: { id: useLeague().id } }),
    select: ({ staff }) => staff.filter((member) => member.role === 'referee'),
  });
}

/** Names by user id. */
export function useRefereeNames(): Map<string, string> {
  const referees = useRefereesQuery().data ?? [];
  return new Map(referees.map((referee) => [referee.userId, getRefereeName(referee)]));
}

/** Reports the outcome in a toast. */
export function useAssignRefereesMutation(): ReturnType<
  typeof useApiMutation<typeof assignRefereesEndpoint>
> {
  const { t } = useTranslation('referees');
  const { showToast } = useToast();
  return useApiMutation(assignRefereesEndpoint, {
    onSuccess({ assignedCount, unassignedCount }) {
      const summary = joinDetails(
        assignedCount > 0 && t('automatic.assigned', { count: assignedCount }),
        unassignedCount > 0 && t('automatic.unassigned', { count: unassignedCount }),
      );
      showToast(summary || t('allAssigned'));
    },
  });
}
