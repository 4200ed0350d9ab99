import { nameSchema, updateLeagueEndpoint } from '@league/api';
import { useApiMutation } from '@league/api/react';
import { Stack } from '@mantine/core';
import { useForm } from '@mantine/form';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeague } from '../../../shell/league-context';
import { createValidator } from '../../../ui/create-validator';
import { FormCard } from '../../../ui/FormCard';
import { SaveBar } from '../../../ui/SaveBar';
import { useToast } from '../../../ui/use-toast';
import { DetailFields } from '../fields/DetailFields';

export function DetailsForm(): ReactNode {
  const { t } = useTranslation(['leagueSettings', 'common']);
  const league = useLeague();
  const { showToast } = useToast();
  const validateName = createValidator(nameSchema, t('common:required'));
  const form = useForm({
    initialValues: { name: league.name, city: league.city, season: league.season },
    validate: { name: validateName, city: validateName, season: validateName },
  });
  const update = useApiMutation(updateLeagueEndpoint, {
    onSuccess({ name, city, season }) {
      form.setInitialValues({ name, city, season });
      form.reset();
      showToast(t('saved'));
    },
  });
  return (
    <form
      noValidate
      onSubmit={form.onSubmit((body) => update.mutate({ params: { id: league.id }, body }))}
    >
      <Stack gap="xs">
        <FormCard title={t('details')} hint={t('detailsHint')}>
          <DetailFields getInputProps={form.getInputProps} />
        </FormCard>
        {form.isDirty() && <SaveBar mutation={update} onDiscard={form.reset} />}
      </Stack>
    </form>
  );
}
