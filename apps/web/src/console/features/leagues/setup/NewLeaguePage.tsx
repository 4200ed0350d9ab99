import {
  createLeagueEndpoint,
  getProfileEndpoint,
  nameSchema,
  updateProfileEndpoint,
  type Profile,
} from '@league/api';
import { useApi, useApiQuery } from '@league/api/react';
import { LEAGUE_PRESETS, LIMITS, type PresetName } from '@league/domain';
import {
  Button,
  Divider,
  Group,
  Paper,
  SimpleGrid,
  Skeleton,
  Stack,
  TextInput,
} from '@mantine/core';
import { useForm } from '@mantine/form';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useNavigate } from '@tanstack/react-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '../../../ui/Banner';
import { createValidator } from '../../../ui/create-validator';
import { ButtonLink } from '../../../ui/links';
import { PageHeader } from '../../../ui/PageHeader';
import { QueryView } from '../../../ui/QueryView';
import { DetailFields } from '../fields/DetailFields';
import { focusFirstError } from '../fields/focus-first-error';
import { CurrencySelect, TimeZoneSelect } from '../fields/RegionSelects';
import { PresetPicker, VisibilityPicker } from '../fields/RulePickers';
import { getDefaultCurrency, getDefaultSeason } from './league-defaults';
import { SetupLayout } from './SetupLayout';

function NewLeagueForm({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation(['setup', 'consoleShell', 'common']);
  const api = useApi();
  const queryClient = useQueryClient();
  const navigate = useNavigate();
  const validateName = createValidator(nameSchema, t('common:required'));
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const initialValues = {
    displayName: profile.displayName ?? '',
    name: '',
    city: '',
    season: getDefaultSeason(new Date()),
    preset: 'eleven' as PresetName,
    isPublic: true,
    timeZone,
    currency: getDefaultCurrency(timeZone),
  };
  const form = useForm({
    initialValues,
    validate: {
      displayName: validateName,
      name: validateName,
      city: validateName,
      season: validateName,
    },
  });
  const creation = useMutation({
    async mutationFn({ displayName, preset, ...fields }: typeof initialValues) {
      if (!profile.displayName) await api.request(updateProfileEndpoint, { body: { displayName } });
      return api.request(createLeagueEndpoint, { body: { ...fields, ...LEAGUE_PRESETS[preset] } });
    },
    onSuccess({ id: leagueId }) {
      void queryClient.invalidateQueries();
      return navigate({
        to: '/setup/$leagueId',
        params: { leagueId },
        search: { step: 'teams' },
        replace: true,
      });
    },
  });

  return (
    <form
      noValidate
      onSubmit={form.onSubmit(
        (values) => creation.mutate(values),
        (errors) => focusFirstError(form, errors),
      )}
    >
      <Stack>
        <Paper p={{ base: 'md', sm: 'lg' }}>
          <Stack gap="lg">
            {!profile.displayName && (
              <>
                <TextInput
                  label={t('consoleShell:yourName')}
                  description={t('consoleShell:yourNameHint')}
                  autoComplete="name"
                  maw={418}
                  maxLength={LIMITS.nameLength}
                  {...form.getInputProps('displayName')}
                />
                <Divider color="var(--color-border)" />
              </>
            )}
            <DetailFields getInputProps={form.getInputProps} />
            <PresetPicker
              value={form.values.preset}
              onChange={(preset) => form.setValues({ preset })}
            />
            <VisibilityPicker
              value={form.values.isPublic}
              onChange={(isPublic) => form.setValues({ isPublic })}
            />
            <SimpleGrid cols={{ base: 1, xs: 2 }} spacing="sm">
              <TimeZoneSelect
                initialValue={initialValues.timeZone}
                {...form.getInputProps('timeZone', { withFocus: false })}
              />
              <CurrencySelect
                initialValue={initialValues.currency}
                {...form.getInputProps('currency', { withFocus: false })}
              />
            </SimpleGrid>
          </Stack>
        </Paper>
        <ErrorBanner error={creation.error} />
        <Group>
          {profile.roles.some(({ role }) => role === 'organizer') && (
            <ButtonLink variant="subtle" color="gray" px="xs" to="/">
              {t('common:cancel')}
            </ButtonLink>
          )}
          <Button type="submit" size="md" ml="auto" loading={creation.isPending}>
            {t('league.create')}
          </Button>
        </Group>
      </Stack>
    </form>
  );
}

export function NewLeaguePage(): ReactNode {
  const { t } = useTranslation('setup');
  const profileQuery = useApiQuery(getProfileEndpoint, {});
  return (
    <SetupLayout>
      <PageHeader title={t('league.title')} subtitle={t('league.hint')} />
      <QueryView query={profileQuery} skeleton={<Skeleton height={420} radius="lg" />}>
        {(profile) => <NewLeagueForm profile={profile} />}
      </QueryView>
    </SetupLayout>
  );
}
