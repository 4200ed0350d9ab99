import { createMatchEndpoint, idSchema, type LeagueRound } from '@league/api';
import { useApiMutation } from '@league/api/react';
import { convertInstantToLocalTime } from '@league/domain';
import { NativeSelect, SimpleGrid } from '@mantine/core';
import { useForm } from '@mantine/form';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useActiveTeams, useLeague } from '../../shell/league-context';
import { createValidator } from '../../ui/create-validator';
import { FormModal } from '../../ui/FormModal';
import { useToast } from '../../ui/use-toast';
import { buildSlotBody, createSlotValidators, MatchSlotFields } from './MatchSlotFields';

interface AddMatchModalProps {
  /** Fills in the round and its first kickoff. */
  round: LeagueRound | undefined;
  onAdded(round: number): void;
  onClose(): void;
}

export function AddMatchModal({ round, onAdded, onClose }: AddMatchModalProps): ReactNode {
  const { t } = useTranslation(['schedule', 'common', 'match']);
  const { showToast } = useToast();
  const { id, timeZone } = useLeague();
  const teams = useActiveTeams();
  const validateTeam = createValidator(idSchema, t('common:chooseTeam'));
  const form = useForm({
    initialValues: {
      ...(round
        ? convertInstantToLocalTime(round.firstKickoffAt, timeZone)
        : { date: '', time: '' }),
      homeTeamId: '',
      awayTeamId: '',
      venue: '',
      round: round?.round ?? 1,
    },
    validate: {
      ...createSlotValidators(t('common:required')),
      homeTeamId: validateTeam,
      awayTeamId: (teamId, { homeTeamId }) =>
        validateTeam(teamId) ?? (teamId === homeTeamId ? t('form.sameTeam') : null),
    },
  });
  const mutation = useApiMutation(createMatchEndpoint, {
    onSuccess(_response, { body }) {
      showToast(t('done.added'));
      onAdded(body.round);
      onClose();
    },
  });
  const teamOptions = [
    { value: '', label: t('common:chooseTeam'), disabled: true },
    ...teams.map((team) => ({ value: team.id, label: team.name })),
  ];
  return (
    <FormModal
      title={t('addMatch')}
      submitLabel={t('addMatch')}
      mutation={mutation}
      onSubmit={form.onSubmit(({ homeTeamId, awayTeamId, ...slot }) =>
        mutation.mutate({
          params: { id },
          body: { homeTeamId, awayTeamId, ...buildSlotBody(slot, timeZone) },
        }),
      )}
      onClose={onClose}
    >
      <SimpleGrid cols={{ base: 1, xs: 2 }}>
        <NativeSelect
          label={t('match:side.home')}
          data={teamOptions}
          data-autofocus
          {...form.getInputProps('homeTeamId')}
        />
        <NativeSelect
          label={t('match:side.away')}
          data={teamOptions}
          {...form.getInputProps('awayTeamId')}
        />
      </SimpleGrid>
      <MatchSlotFields getInputProps={form.getInputProps} />
    </FormModal>
  );
}
