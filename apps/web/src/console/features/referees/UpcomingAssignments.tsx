import { listClashesEndpoint, listRefereeAssignmentsEndpoint, type StaffMember } from '@league/api';
import { useApiQuery } from '@league/api/react';
import { NativeSelect, Text } from '@mantine/core';
import { CircleCheck } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeague } from '../../shell/league-context';
import { Banner } from '../../ui/Banner';
import { SectionHeader } from '../../ui/PageHeader';
import { QueryView, SkeletonRows } from '../../ui/QueryView';
import { ScheduleTable } from '../schedule/ScheduleTable';
import { getRefereeName } from './use-referees';

interface UpcomingAssignmentsProps {
  referees: StaffMember[];
  /** Any value that is not in `referees` selects the matches without a referee. */
  selectedId: string;
  onSelect(refereeId: string): void;
}

export function UpcomingAssignments({
  referees,
  selectedId,
  onSelect,
}: UpcomingAssignmentsProps): ReactNode {
  const { t } = useTranslation(['referees', 'match']);
  const params = { id: useLeague().id };
  const refereeId = referees.find((referee) => referee.userId === selectedId)?.userId;
  const matchesQuery = useApiQuery(listRefereeAssignmentsEndpoint, {
    params,
    query: { refereeId },
  });
  const clashes = useApiQuery(listClashesEndpoint, { params }).data?.clashes ?? [];
  return (
    <>
      <SectionHeader title={t('upcoming')}>
        <NativeSelect
          aria-label={t('match:referee')}
          w={220}
          data={[
            { value: '', label: t('unassigned') },
            ...referees.map((referee) => ({
              value: referee.userId,
              label: getRefereeName(referee),
            })),
          ]}
          value={refereeId ?? ''}
          onChange={(event) => onSelect(event.currentTarget.value)}
        />
      </SectionHeader>
      <QueryView query={matchesQuery} skeleton={<SkeletonRows rowCount={3} />}>
        {({ matches, matchCount }) =>
          matchCount === 0 ? (
            <Banner color="green" icon={CircleCheck}>
              {t(refereeId ? 'noUpcoming' : 'allAssigned')}
            </Banner>
          ) : (
            <>
              <ScheduleTable label={t('upcoming')} matches={matches} clashes={clashes} />
              {matchCount > matches.length && (
                <Text size="sm" c="dimmed" ta="center">
                  {t('showing', { shownCount: matches.length, matchCount })}
                </Text>
              )}
            </>
          )
        }
      </QueryView>
    </>
  );
}
