import { zodResolver } from '@hookform/resolvers/zod';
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
import { MATCH_OUTCOMES, TEAM_SIDES } from '@league/domain';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { Controller, useForm, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AlertText, Banner, Column, Divider, Text } from '../../../ui';
import { FormSheet } from './FormSheet';
import { OutcomeOptions } from './OutcomeOptions';
import { ReasonField } from './ReasonField';
import { ScoreStepper } from './ScoreStepper';

interface ScoreSteppersProps {
  control: Control<ResultFormValues>;
  match: OrganizerMatch;
  fieldSuffix: 'Score' | 'ShootoutScore';
}

function ScoreSteppers({ control, match, fieldSuffix }: ScoreSteppersProps): ReactNode {
  return TEAM_SIDES.map((side) => (
    <Controller
      key={side}
      control={control}
      name={`${side}${fieldSuffix}`}
      render={({ field }) => (
        <ScoreStepper
          team={match[`${side}Team`]}
          isShootout={fieldSuffix === 'ShootoutScore'}
          value={field.value}
          onChange={field.onChange}
        />
      )}
    />
  ));
}

export function ResultSheet(props: OrganizerForm<ResultAction>): ReactNode {
  const { match, action, onClose } = props;
  const { t } = useTranslation(['results', 'common']);
  const submission = useResultSubmission(props);
  const defaultValues = getResultFormDefaults(match);
  const { control, formState, handleSubmit, setValue } = useForm({
    resolver: zodResolver(createResultFormSchema(match)),
    defaultValues,
  });
  const values = { ...defaultValues, ...useWatch({ control }) };
  const isShootoutLevel = values.homeShootoutScore === values.awayShootoutScore;
  const { canConfirm, isConfirming } = submission;
  const saveOnly = {
    label: t('common:save'),
    isLatest: !isConfirming,
    onSubmit: handleSubmit(submission.submit),
  };

  return (
    <FormSheet
      title={t(`action.${action}`)}
      submitLabel={canConfirm ? t('form.saveAndConfirm') : saveOnly.label}
      submission={submission}
      secondarySubmit={canConfirm ? saveOnly : undefined}
      hasUnsavedInput={formState.isDirty}
      reopensMatch={match.status === 'confirmed'}
      onSubmit={canConfirm ? handleSubmit(submission.submitAndConfirm) : saveOnly.onSubmit}
      onClose={onClose}
    >
      {match.status === 'postponed' && (
        <Banner tone="warning" icon={Info} message={t('form.keepsOldDate')} />
      )}
      {action === 'enter_result' && (
        <Column>
          <OutcomeOptions
            match={match}
            outcomes={MATCH_OUTCOMES}
            value={values.outcome}
            onChange={(outcome) => setValue('outcome', outcome)}
          />
          <Divider />
        </Column>
      )}
      {hasScoreFields(match, action, values) ? (
        <Column gap={8}>
          <ScoreSteppers control={control} match={match} fieldSuffix="Score" />
        </Column>
      ) : (
        <Banner
          tone="neutral"
          icon={Info}
          message={t('form.awardedScore', buildResultBody(match, action, values))}
        />
      )}
      {hasShootoutFields(match, values) && (
        <Column gap={8}>
          <Text variant="caption" weight="semibold">
            {t('form.shootout')}
          </Text>
          <ScoreSteppers control={control} match={match} fieldSuffix="ShootoutScore" />
          {formState.isSubmitted && isShootoutLevel && (
            <AlertText message={t('form.shootoutLevel')} />
          )}
        </Column>
      )}
      <ReasonField
        control={control}
        name="reason"
        action={action}
        hint={t('form.publicReasonHint')}
      />
    </FormSheet>
  );
}
