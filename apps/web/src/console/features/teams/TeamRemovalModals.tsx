import {
  deleteTeamEndpoint,
  nameSchema,
  replaceTeamEndpoint,
  withdrawTeamEndpoint,
  type TeamSummary,
} from '@league/api';
import { useApiMutation } from '@league/api/react';
import { LIMITS } from '@league/domain';
import { Radio, Stack, TextInput } from '@mantine/core';
import { useNavigate } from '@tanstack/react-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeague } from '../../shell/league-context';
import { FormModal } from '../../ui/FormModal';
import { ReasonModal } from '../../ui/ReasonModal';

const RESULT_OPTIONS = withdrawTeamEndpoint.body.shape.results.options;
type ResultOption = (typeof RESULT_OPTIONS)[number];

interface TeamModalProps {
  team: TeamSummary;
  onClose(): void;
}

export function WithdrawTeamModal({ team, onClose }: TeamModalProps): ReactNode {
  const { t } = useTranslation('consoleTeams');
  const league = useLeague();
  const [results, setResults] = useState<ResultOption>('keep');
  const withdrawTeam = useApiMutation(withdrawTeamEndpoint, { onSuccess: onClose });
  const score = `${league.walkoverWinnerScore}–${league.walkoverLoserScore}`;
  return (
    <ReasonModal
      title={t('withdrawTitle', { team: team.name })}
      description={t('withdrawMessage')}
      submitLabel={t('withdraw')}
      isDestructive
      mutation={withdrawTeam}
      onSubmit={(reason) =>
        withdrawTeam.mutate({ params: { id: team.id }, body: { results, reason } })
      }
      onClose={onClose}
    >
      <Radio.Group<ResultOption> label={t('results')} value={results} onChange={setResults}>
        <Stack gap="sm" mt={6}>
          {RESULT_OPTIONS.map((option) => (
            <Radio
              key={option}
              value={option}
              label={t(`withdrawal.${option}`)}
              description={t(`withdrawal.${option}Message`, { score })}
            />
          ))}
        </Stack>
      </Radio.Group>
    </ReasonModal>
  );
}

export function ReplaceTeamModal({ team, onClose }: TeamModalProps): ReactNode {
  const { t } = useTranslation('consoleTeams');
  const leagueId = useLeague().id;
  const navigate = useNavigate();
  const [name, setName] = useState('');
  const replaceTeam = useApiMutation(replaceTeamEndpoint, {
    onSuccess: ({ id }) =>
      navigate({ to: '/leagues/$leagueId/teams/$teamId', params: { leagueId, teamId: id } }),
  });
  return (
    <ReasonModal
      title={t('replaceTitle', { team: team.name })}
      description={t('replaceMessage', { team: team.name })}
      submitLabel={t('replace')}
      isSubmitDisabled={!nameSchema.safeParse(name).success}
      mutation={replaceTeam}
      onSubmit={(reason) => replaceTeam.mutate({ params: { id: team.id }, body: { name, reason } })}
      onClose={onClose}
    >
      <TextInput
        label={t('replacementName')}
        maxLength={LIMITS.nameLength}
        data-autofocus
        value={name}
        onChange={(event) => setName(event.currentTarget.value)}
      />
    </ReasonModal>
  );
}

export function DeleteTeamModal({ team, onClose }: TeamModalProps): ReactNode {
  const { t } = useTranslation('consoleTeams');
  const leagueId = useLeague().id;
  const navigate = useNavigate();
  const deleteTeam = useApiMutation(deleteTeamEndpoint, {
    onSuccess: () =>
      navigate({ to: '/leagues/$leagueId/teams', params: { leagueId }, replace: true }),
  });
  return (
    <FormModal
      title={t('deleteTitle', { team: team.name })}
      description={t('deleteMessage')}
      submitLabel={t('delete')}
      isDestructive
      mutation={deleteTeam}
      onSubmit={() => deleteTeam.mutate({ params: { id: team.id } })}
      onClose={onClose}
    />
  );
}
