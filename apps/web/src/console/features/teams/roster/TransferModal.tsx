import {
  idSchema,
  listTeamRostersEndpoint,
  transferPlayerEndpoint,
  type RosterPlayer,
  type TeamRoster,
} from '@league/api';
import { useApiMutation, useApiQuery } from '@league/api/react';
import { formatPlayerName } from '@league/locales';
import { Group, Select } from '@mantine/core';
import { useForm } from '@mantine/form';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeague } from '../../../shell/league-context';
import { ErrorBanner } from '../../../ui/Banner';
import { createValidator } from '../../../ui/create-validator';
import { FormModal } from '../../../ui/FormModal';
import { useToast } from '../../../ui/use-toast';
import { ShirtNumberInput, suggestShirtNumber, validateShirtNumber } from './player-form';

interface TransferModalProps {
  /** `restore` is for a former player of `sourceTeam`, who can also return to it. */
  action: 'transfer' | 'restore';
  sourceTeam: TeamRoster;
  player: RosterPlayer;
  onClose(): void;
}

export function TransferModal({
  action,
  sourceTeam,
  player,
  onClose,
}: TransferModalProps): ReactNode {
  const { t, i18n } = useTranslation(['consoleTeams', 'common']);
  const { showToast } = useToast();
  const query = useApiQuery(listTeamRostersEndpoint, { params: { id: useLeague().id } });
  const isDestination = (team: TeamRoster): boolean =>
    !team.isWithdrawn && (action === 'restore' || team.id !== sourceTeam.id);
  const teams = query.data?.teams.filter(isDestination) ?? [];
  const findTeam = (teamId: string): TeamRoster | undefined =>
    teams.find((team) => team.id === teamId);
  const name = formatPlayerName(i18n, player.displayName, player.shirtNumber);

  const form = useForm({
    initialValues: {
      teamId: isDestination(sourceTeam) ? sourceTeam.id : '',
      shirtNumber: player.shirtNumber,
    },
    validate: {
      teamId: createValidator(idSchema, t('common:required')),
      shirtNumber: (shirtNumber, { teamId }) =>
        validateShirtNumber(i18n, shirtNumber, findTeam(teamId)?.roster ?? []),
    },
  });
  form.watch('teamId', ({ value: teamId }) => {
    form.setFieldValue(
      'shirtNumber',
      suggestShirtNumber(findTeam(teamId)?.roster ?? [], player.shirtNumber),
    );
  });
  const transferPlayer = useApiMutation(transferPlayerEndpoint, {
    onSuccess(_, { body }) {
      showToast(t('transferred', { name, team: findTeam(body.teamId)?.name }));
      onClose();
    },
  });

  return (
    <FormModal
      title={t(`${action}Title`, { name })}
      description={t(`${action}Message`)}
      submitLabel={t(action)}
      mutation={transferPlayer}
      onSubmit={form.onSubmit((body) =>
        transferPlayer.mutate({ params: { id: player.playerId }, body }),
      )}
      onClose={onClose}
    >
      <Group align="flex-start" gap="sm" wrap="nowrap">
        <Select
          label={t(`${action}Team`)}
          placeholder={t('common:chooseTeam')}
          flex={1}
          data={teams.map((team) => ({ value: team.id, label: team.name }))}
          allowDeselect={false}
          data-autofocus
          {...form.getInputProps('teamId')}
        />
        <ShirtNumberInput {...form.getInputProps('shirtNumber')} />
      </Group>
      <ErrorBanner error={query.error} />
    </FormModal>
  );
}
