import { updateLeagueEndpoint } from '@league/api';
import { useApiMutation } from '@league/api/react';
import { findPresetName, LEAGUE_PRESETS } from '@league/domain';
import { NumberInput, SimpleGrid, Stack, TextInput } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeague } from '../../../shell/league-context';
import { FormCard } from '../../../ui/FormCard';
import { PageHeader } from '../../../ui/PageHeader';
import { SaveBar } from '../../../ui/SaveBar';
import { useToast } from '../../../ui/use-toast';
import { focusFirstError } from '../fields/focus-first-error';
import { PresetPicker, VisibilityPicker } from '../fields/RulePickers';
import { RegionFields } from './RegionFields';
import { TieBreakerList } from './TieBreakerList';
import {
  buildUpdateBody,
  getRulesFormValues,
  useRulesForm,
  type NumericRule,
  type RulesForm,
} from './use-rules-form';

function NumberFields({ form, names }: { form: RulesForm; names: NumericRule[] }): ReactNode {
  const { t } = useTranslation('leagueRules');
  return (
    <SimpleGrid cols={{ base: 1, xs: 2 }} spacing="sm">
      {names.map((name) => (
        <NumberInput
          key={name}
          label={t(`settings.${name}`)}
          allowNegative
          {...form.getInputProps(name)}
        />
      ))}
    </SimpleGrid>
  );
}

export function RulesPage(): ReactNode {
  const { t } = useTranslation(['leagueRules', 'consoleShell']);
  const league = useLeague();
  const { showToast } = useToast();
  const form = useRulesForm(league);
  const update = useApiMutation(updateLeagueEndpoint, {
    onSuccess(savedLeague) {
      form.setInitialValues(getRulesFormValues(savedLeague));
      form.reset();
      showToast(t('saved'));
    },
  });
  const submitRules = form.onSubmit(
    () => update.mutate({ params: { id: league.id }, body: buildUpdateBody(form) }),
    (errors) => focusFirstError(form, errors),
  );

  return (
    <form noValidate onSubmit={submitRules}>
      <Stack>
        <PageHeader title={t('consoleShell:pages.rules')} subtitle={t('subtitle')} />
        <FormCard title={t('matches')} hint={t('matchesHint')}>
          <Stack>
            <PresetPicker
              value={findPresetName(form.values)}
              onChange={(name) => form.setValues(LEAGUE_PRESETS[name])}
            />
            <NumberFields
              form={form}
              names={[
                'halfLengthMinutes',
                'yellowsForSuspension',
                'walkoverWinnerScore',
                'walkoverLoserScore',
              ]}
            />
          </Stack>
        </FormCard>
        <FormCard title={t('points')} hint={t('pointsHint')}>
          <NumberFields
            form={form}
            names={['pointsWin', 'pointsDraw', 'pointsLoss', 'pointsShootoutWin']}
          />
        </FormCard>
        <FormCard title={t('settings.tieBreakers')} hint={t('tieBreakersHint')}>
          <TieBreakerList
            value={form.values.tieBreakers}
            onChange={(tieBreakers) => form.setValues({ tieBreakers })}
          />
        </FormCard>
        <FormCard title={t('settings.rosterDeadlineAt')} hint={t('deadlineHint')}>
          <TextInput
            type="date"
            label={t('deadlineDate')}
            description={t('deadlineDateHint')}
            maw={320}
            {...form.getInputProps('rosterDeadlineDate')}
          />
        </FormCard>
        <FormCard title={t('visibility.title')}>
          <VisibilityPicker
            value={form.values.isPublic}
            onChange={(isPublic) => form.setValues({ isPublic })}
          />
        </FormCard>
        <FormCard title={t('region')}>
          <RegionFields form={form} />
        </FormCard>
        {form.isDirty() && <SaveBar mutation={update} onDiscard={form.reset} />}
      </Stack>
    </form>
  );
}
