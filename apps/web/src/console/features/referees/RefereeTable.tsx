import { removeLeagueRoleEndpoint, type StaffMember } from '@league/api';
import { useApiMutation } from '@league/api/react';
import { Avatar, Box, Group, Menu, Progress, Text } from '@mantine/core';
import { CalendarDays, UserX } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeague } from '../../shell/league-context';
import { DataTable } from '../../ui/DataTable';
import { FormModal } from '../../ui/FormModal';
import { defineMenuColumn, RowMenu } from '../../ui/RowMenu';
import { getRefereeName } from './use-referees';

function RefereeLabel({ referee }: { referee: StaffMember }): ReactNode {
  return (
    <Group gap="sm" wrap="nowrap" py={4}>
      <Avatar aria-hidden name={getRefereeName(referee)} color="green" visibleFrom="xs" />
      <Box display="grid" style={{ overflowWrap: 'anywhere' }}>
        <Text size="sm" fw={600}>
          {getRefereeName(referee)}
        </Text>
        {referee.displayName && (
          <Text size="xs" c="dimmed" title={referee.email} truncate>
            {referee.email}
          </Text>
        )}
      </Box>
    </Group>
  );
}

function RemoveRefereeModal({
  referee,
  onClose,
}: {
  referee: StaffMember;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation('referees');
  const { id } = useLeague();
  const mutation = useApiMutation(removeLeagueRoleEndpoint, { onSuccess: onClose });
  return (
    <FormModal
      title={t('remove')}
      description={t('removeDescription', {
        name: getRefereeName(referee),
        count: referee.unplayedMatchCount,
      })}
      submitLabel={t('remove')}
      isDestructive
      mutation={mutation}
      onSubmit={() => mutation.mutate({ params: { id, role: 'referee', userId: referee.userId } })}
      onClose={onClose}
    />
  );
}

interface RefereeTableProps {
  referees: StaffMember[];
  onShowMatches?(refereeId: string): void;
}

export function RefereeTable({ referees, onShowMatches }: RefereeTableProps): ReactNode {
  const { t, i18n } = useTranslation(['referees', 'match']);
  const [refereeToRemove, setRefereeToRemove] = useState<StaffMember | null>(null);
  const maxMatchCount = Math.max(1, ...referees.map((referee) => referee.matchCount));
  return (
    <>
      <DataTable
        label={t('title')}
        rows={referees}
        getRowKey={(referee) => referee.userId}
        columns={[
          {
            header: t('match:referee'),
            renderCell: (referee) => <RefereeLabel referee={referee} />,
          },
          {
            header: t('load'),
            renderCell: ({ matchCount }) => (
              <Group gap="xs" wrap="nowrap">
                <Text className="numeral" fz={20} miw={24}>
                  {matchCount}
                </Text>
                <Progress
                  aria-hidden
                  w={200}
                  visibleFrom="sm"
                  value={(100 * matchCount) / maxMatchCount}
                />
              </Group>
            ),
          },
          {
            header: t('unplayed'),
            align: 'center',
            width: '18%',
            visibleFrom: 'xs',
            renderCell: (referee) => referee.unplayedMatchCount,
          },
          defineMenuColumn<StaffMember>(i18n, (referee) => (
            <RowMenu name={getRefereeName(referee)}>
              {onShowMatches && (
                <Menu.Item
                  leftSection={<CalendarDays size={16} />}
                  onClick={() => onShowMatches(referee.userId)}
                >
                  {t('showMatches')}
                </Menu.Item>
              )}
              <Menu.Item
                color="red"
                leftSection={<UserX size={16} />}
                onClick={() => setRefereeToRemove(referee)}
              >
                {t('remove')}
              </Menu.Item>
            </RowMenu>
          )),
        ]}
      />
      {refereeToRemove && (
        <RemoveRefereeModal referee={refereeToRemove} onClose={() => setRefereeToRemove(null)} />
      )}
    </>
  );
}
