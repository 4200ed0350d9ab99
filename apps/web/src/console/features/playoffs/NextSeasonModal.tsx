import { nameSchema, startNextSeasonEndpoint } from '@league/api';
import { useApiMutation } from '@league/api/react';
import { LIMITS, suggestNextSeasonName } from '@league/domain';
import { TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { useNavigate } from '@tanstack/react-router';
import { TriangleAlert } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeague } from '../../shell/league-context';
import { Banner } from '../../ui/Banner';
import { createValidator } from '../../ui/create-validator';
import { FormModal } from '../../ui/FormModal';
import { useToast } from '../../ui/use-toast';

interface NextSeasonModalProps {
  isBracketUndecided: boolean;
  onClose(): void;
}

export function NextSeasonModal({ isBracketUndecided, onClose }: NextSeasonModalProps): ReactNode {
  const { t } = useTranslation(['playoffs', 'common']);
  const { showToast } = useToast();
  const navigate = useNavigate();
  const { id, season } = useLeague();
  const form = useForm({
    initialValues: { season: suggestNextSeasonName(season) },
    validate: { season: createValidator(nameSchema, t('common:required')) },
  });
  const mutation = useApiMutation(startNextSeasonEndpoint, {
    onSuccess({ id: leagueId }, { body }) {
      showToast(t('nextSeason.done', body));
      return navigate({ to: '/leagues/$leagueId/teams', params: { leagueId } });
    },
  });
  return (
    <FormModal
      title={t('nextSeason.action')}
      description={t('nextSeason.description')}
      submitLabel={t('nextSeason.action')}
      mutation={mutation}
      onSubmit={form.onSubmit((body) => mutation.mutate({ params: { id }, body }))}
      onClose={onClose}
    >
      {isBracketUndecided && (
        <Banner color="yellow" icon={TriangleAlert}>
          {t('nextSeason.noChampion')}
        </Banner>
      )}
      <TextInput
        label={t('nextSeason.name')}
        maxLength={LIMITS.nameLength}
        data-autofocus
        {...form.getInputProps('season')}
      />
    </FormModal>
  );
}
