import {
  addSanctionEndpoint,
  idSchema,
  listLeagueMatchesEndpoint,
  type LeaguePlayer,
} from '@league/api';
import { useApiMutation, useApiQuery } from '@league/api/react';
import { hasMatchEnded, LIMITS, normalizeText } from '@league/domain';
import { formatMatchName, formatPlayerName, formatRoundName } from '@league/locales';
import { NativeSelect, NumberInput, Select, TextInput, type ComboboxItem } from '@mantine/core';
import { useForm } from '@mantine/form';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeague } from '../../shell/league-context';
import { createValidator } from '../../ui/create-validator';
import { FormModal } from '../../ui/FormModal';
import { useToast } from '../../ui/use-toast';

const FIELD_SCHEMAS = addSanctionEndpoint.body.shape;
const MAX_PLAYER_OPTIONS = 100;

/** "Now", then each match that the team has played, newest first. */
function useStartOptions(teamId: string | undefined): ComboboxItem[] {
  const { t, i18n } = useTranslation(['consoleDiscipline', 'match']);
  const { data } = useApiQuery(
    listLeagueMatchesEndpoint,
    { params: { id: useLeague().id }, query: { teamId } },
    { enabled: teamId !== undefined },
  );
  const playedMatches = data?.items.filter((match) => hasMatchEnded(match.status)) ?? [];
  const matchOptions = playedMatches.reverse().map((match) => ({
    value: match.id,
    label: t('add.startsAfter', {
      round: formatRoundName(i18n, match),
      match: formatMatchName(i18n, match),
    }),
  }));
  return [{ value: '', label: t('add.startsNow') }, ...matchOptions];
}

interface AddSanctionModalProps {
  players: LeaguePlayer[];
  onClose(): void;
}

export function AddSanctionModal({ players, onClose }: AddSanctionModalProps): ReactNode {
  const { t, i18n } = useTranslation(['consoleDiscipline', 'standings', 'common']);
  const { showToast } = useToast();
  const form = useForm({
    initialValues: { playerId: '', matchCount: 1, matchId: '', reason: '' },
    validate: {
      playerId: createValidator(idSchema, t('add.choosePlayer')),
      matchCount: createValidator(
        FIELD_SCHEMAS.matchCount,
        t('invalidMatchCount', { max: LIMITS.sanctionMatches }),
      ),
      reason: createValidator(FIELD_SCHEMAS.reason, t('common:required')),
    },
  });
  const startOptions = useStartOptions(
    players.find((player) => player.playerId === form.values.playerId)?.team.id,
  );
  const playerOptions = players.map(({ playerId, displayName, shirtNumber, team }) => ({
    value: playerId,
    label: `${formatPlayerName(i18n, displayName, shirtNumber)} · ${team.name} #${shirtNumber}`,
  }));
  const mutation = useApiMutation(addSanctionEndpoint, {
    onSuccess() {
      showToast(t('add.done'));
      onClose();
    },
  });
  const submitForm = form.onSubmit(({ playerId, matchId, ...fields }) =>
    mutation.mutate({ params: { id: playerId }, body: { ...fields, matchId: matchId || null } }),
  );

  function filterPlayerOptions({ search }: { search: string }): ComboboxItem[] {
    return playerOptions
      .filter(({ label }) => normalizeText(label).includes(normalizeText(search)))
      .slice(0, MAX_PLAYER_OPTIONS);
  }

  return (
    <FormModal
      title={t('add.title')}
      description={t('add.description')}
      submitLabel={t('add.submit')}
      mutation={mutation}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <Select
        label={t('standings:player')}
        placeholder={t('add.searchPlayer')}
        nothingFoundMessage={t('add.noPlayerFound')}
        searchable
        openOnFocus={false}
        data={playerOptions}
        filter={filterPlayerOptions}
        data-autofocus
        {...form.getInputProps('playerId')}
        onChange={(playerId) => form.setValues({ playerId: playerId ?? '', matchId: '' })}
      />
      <NumberInput label={t('column.matchCount')} {...form.getInputProps('matchCount')} />
      <NativeSelect label={t('add.start')} data={startOptions} {...form.getInputProps('matchId')} />
      <TextInput
        label={t('common:reason')}
        maxLength={LIMITS.reasonLength}
        {...form.getInputProps('reason')}
      />
    </FormModal>
  );
}
