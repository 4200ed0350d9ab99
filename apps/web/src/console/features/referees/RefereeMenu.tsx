import {
  getErrorCode,
  listRefereeOptionsEndpoint,
  setMatchRefereeEndpoint,
  type MatchSummary,
} from '@league/api';
import { useApiMutation, useApiQuery } from '@league/api/react';
import { Badge, Button, Menu, Text, type ButtonProps } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { Check, Plus, TriangleAlert, UserX } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../ui/use-toast';
import { AddRefereesModal } from './AddRefereesForm';
import { getRefereeName, useRefereeNames } from './use-referees';

interface RefereeOptionsProps {
  match: MatchSummary;
  onSelect(refereeId: string): void;
}

function RefereeOptions({ match, onSelect }: RefereeOptionsProps): ReactNode {
  const { t } = useTranslation(['referees', 'common', 'errors']);
  const { data, error } = useApiQuery(listRefereeOptionsEndpoint, { params: { id: match.id } });
  if (error) return <Menu.Label c="red">{t(`errors:${getErrorCode(error)}`)}</Menu.Label>;
  if (!data) return <Menu.Label>{t('common:loading')}</Menu.Label>;
  return data.referees.map((referee) => (
    <Menu.Item
      key={referee.userId}
      leftSection={<Check size={16} opacity={referee.userId === match.referee?.id ? 1 : 0} />}
      rightSection={
        <Badge color={referee.availability === 'free' ? 'green' : 'yellow'}>
          {t(`availability.${referee.availability}`)}
        </Badge>
      }
      onClick={() => onSelect(referee.userId)}
    >
      <Text size="sm" fw={500} maw={140} truncate>
        {getRefereeName(referee)}
      </Text>
      <Text size="xs" c="dimmed">
        {t('matchCount', { count: referee.matchCount })}
      </Text>
    </Menu.Item>
  ));
}

function getButtonAppearance(isAssigned: boolean, hasClash: boolean): ButtonProps {
  if (hasClash)
    return { variant: 'light', color: 'yellow', leftSection: <TriangleAlert size={14} /> };
  if (isAssigned)
    return { variant: 'subtle', color: 'gray', c: 'var(--color-text)', fw: 400, ml: -9 };
  return { variant: 'subtle', ml: -9 };
}

interface RefereeMenuProps {
  match: MatchSummary;
  hasClash: boolean;
}

/** A match's referee, as a button that lists who else is free. */
export function RefereeMenu({ match, hasClash }: RefereeMenuProps): ReactNode {
  const { t } = useTranslation(['referees', 'match']);
  const { showErrorToast } = useToast();
  const refereeNames = useRefereeNames();
  const [isAdding, addDialog] = useDisclosure();
  const mutation = useApiMutation(setMatchRefereeEndpoint, { onError: showErrorToast });
  const { referee } = match;
  const setReferee = (refereeId: string | null): void => {
    if (refereeId !== referee?.id)
      mutation.mutate({ params: { id: match.id }, body: { refereeId } });
  };
  const name =
    referee && (referee.displayName ?? refereeNames.get(referee.id) ?? t('match:referee'));

  if (match.status === 'confirmed' || match.status === 'cancelled') return name;
  return (
    <>
      <Menu position="bottom-start" width={320}>
        <Menu.Target>
          <Button
            size="compact-sm"
            radius="xl"
            maw={200}
            loading={mutation.isPending}
            {...getButtonAppearance(referee !== null, hasClash)}
          >
            <Text span inherit truncate lh="md">
              {name ?? t('assign')}
            </Text>
          </Button>
        </Menu.Target>
        <Menu.Dropdown mah={380} style={{ overflowY: 'auto' }}>
          <RefereeOptions match={match} onSelect={setReferee} />
          {refereeNames.size > 0 && <Menu.Divider />}
          <Menu.Item leftSection={<Plus size={16} />} onClick={addDialog.open}>
            {t('add')}
          </Menu.Item>
          {referee && (
            <Menu.Item leftSection={<UserX size={16} />} onClick={() => setReferee(null)}>
              {t('unassign')}
            </Menu.Item>
          )}
        </Menu.Dropdown>
      </Menu>
      {isAdding && <AddRefereesModal onClose={addDialog.close} />}
    </>
  );
}
