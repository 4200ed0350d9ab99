import {
  buildResultBody,
  createResultFormSchema,
  getResultFormDefaults,
  hasScoreFields,
  hasShootoutFields,
  type OrganizerMatch,
  type ResultAction,
  type ResultFormValues,
} from '@league/api';
import { useResultSubmission, type OrganizerForm } from '@league/api/react';
import { LIMITS, MATCH_OUTCOMES, TEAM_SIDES } from '@league/domain';
import { formatOutcome } from '@league/locales';
import { Group, Input, NativeSelect, NumberInput, Stack, Text, TextInput } from '@mantine/core';
import { schemaResolver, useForm, type UseFormReturnType } from '@mantine/form';
import { Info } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../ui/Banner';
import { FormModal } from '../../../ui/FormModal';
import { TeamLabel } from '../../../ui/TeamLabel';
import { ReopenNotice } from './ReopenNotice';

interface ScoreInputsProps {
  form: UseFormReturnType<ResultFormValues>;
  match: OrganizerMatch;
  fieldSuffix: 'Score' | 'ShootoutScore';
}

function ScoreInputs({ form, match, fieldSuffix }: ScoreInputsProps): ReactNode {
  const { t } = useTranslation('results');
  return (
    <Stack gap={8}>
      {TEAM_SIDES.map((side) => {
        const team = match[`${side}Team`];
        const fieldName = `${side}${fieldSuffix}` as const;
        return (
          <Group key={side} justify="space-between" wrap="nowrap">
            <TeamLabel team={team} />
            <NumberInput
              aria-label={t(fieldSuffix === 'Score' ? 'form.goals' : 'form.shootoutGoals', {
                team: team.name,
              })}
              data-autofocus={fieldName === 'homeScore' || undefined}
              flex="0 0 72px"
              size="md"
              placeholder="0"
              classNames={{ input: 'numeral' }}
              styles={{ input: { fontSize: 24, textAlign: 'center' } }}
              max={LIMITS.score}
              min={0}
              clampBehavior="strict"
              defaultValue={form.values[fieldName]}
              onFocus={(event) => event.target.select()}
              onChange={(value) => form.setFieldValue(fieldName, Number(value))}
            />
          </Group>
        );
      })}
    </Stack>
  );
}

export function ResultModal(props: OrganizerForm<ResultAction>): ReactNode {
  const { match, action, onClose } = props;
  const { t, i18n } = useTranslation(['results', 'common']);
  const submission = useResultSubmission(props);
  const form = useForm<ResultFormValues>({
    initialValues: getResultFormDefaults(match),
    validate: schemaResolver(createResultFormSchema(match), { sync: true }),
  });
  const { values, errors } = form;
  const isShootoutLevel = values.homeShootoutScore === values.awayShootoutScore;
  const { canConfirm, isConfirming } = submission;
  const saveOnly = {
    label: t('common:save'),
    isLatest: !isConfirming,
    onSubmit: form.onSubmit(submission.submit),
  };

  return (
    <FormModal
      title={t(`action.${action}`)}
      submitLabel={canConfirm ? t('form.saveAndConfirm') : saveOnly.label}
      mutation={submission}
      secondarySubmit={canConfirm ? saveOnly : undefined}
      onSubmit={canConfirm ? form.onSubmit(submission.submitAndConfirm) : saveOnly.onSubmit}
      onClose={onClose}
    >
      {match.status === 'confirmed' && <ReopenNotice />}
      {match.status === 'postponed' && (
        <Banner color="yellow" icon={Info}>
          {t('form.keepsOldDate')}
        </Banner>
      )}
      {action === 'enter_result' && (
        <NativeSelect
          label={t('form.outcome')}
          data={MATCH_OUTCOMES.map((value) => ({
            value,
            label: formatOutcome(i18n, value, match),
          }))}
          {...form.getInputProps('outcome')}
        />
      )}
      {hasScoreFields(match, action, values) ? (
        <ScoreInputs form={form} match={match} fieldSuffix="Score" />
      ) : (
        <Banner color="gray" icon={Info}>
          {t('form.awardedScore', buildResultBody(match, action, values))}
        </Banner>
      )}
      {hasShootoutFields(match, values) && (
        <Stack gap={4}>
          <Text size="sm" fw={600}>
            {t('form.shootout')}
          </Text>
          <ScoreInputs form={form} match={match} fieldSuffix="ShootoutScore" />
          {errors.awayShootoutScore && isShootoutLevel && (
            <Input.Error role="alert">{t('form.shootoutLevel')}</Input.Error>
          )}
        </Stack>
      )}
      <TextInput
        label={t('common:reason')}
        description={t('form.publicReasonHint')}
        maxLength={LIMITS.reasonLength}
        {...form.getInputProps('reason')}
        error={errors.reason && t('common:required')}
      />
    </FormModal>
  );
}
