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
import { LIMITS, MATCH_OUTCOMES, TEAM_SIDES } from '@league/domain';
import { formatOutcome } from '@league/locales';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { Controller, useForm, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  AlertText,
  Banner,
  Column,
  Crest,
  Divider,
  OptionRow,
  Row,
  Stepper,
  Text,
} from '../../../ui';
import { FormSheet } from './FormSheet';
import { ReasonField } from './ReasonField';

interface ScoreSteppersProps {
  control: Control<ResultFormValues>;
  match: OrganizerMatch;
  fieldSuffix: 'Score' | 'ShootoutScore';
}

function ScoreSteppers({ control, match, fieldSuffix }: ScoreSteppersProps): ReactNode {
  const { t } = useTranslation('results');
  return TEAM_SIDES.map((side) => {
    const team = match[`${side}Team`];
    const label = t(fieldSuffix === 'Score' ? 'form.goals' : 'form.shootoutGoals', {
      team: team.name,
    });
    return (
      <Row key={side} gap={10}>
        <Crest team={team} size={26} />
        <Column grow>
          <Text weight="semibold" numberOfLines={2}>
            {team.name}
          </Text>
        </Column>
        <Controller
          control={control}
          name={`${side}${fieldSuffix}`}
          render={({ field }) => (
            <Stepper
              label={label}
              value={field.value}
              max={LIMITS.score}
              onChange={field.onChange}
            />
          )}
        />
      </Row>
    );
  });
}

export function ResultSheet(props: OrganizerForm<ResultAction>): ReactNode {
  const { match, action, onClose } = props;
  const { t, i18n } = useTranslation('results');
  const submission = useResultSubmission(props);
  const defaultValues = getResultFormDefaults(match);
  const { control, formState, handleSubmit, setValue } = useForm({
    resolver: zodResolver(createResultFormSchema(match)),
    defaultValues,
  });
  const values = { ...defaultValues, ...useWatch({ control }) };
  const isShootoutLevel = values.homeShootoutScore === values.awayShootoutScore;

  return (
    <FormSheet
      title={t(`action.${action}`)}
      submission={submission}
      hasUnsavedInput={formState.isDirty}
      reopensMatch={match.status === 'confirmed'}
      onSubmit={handleSubmit(submission.submit)}
      onClose={onClose}
    >
      {action === 'enter_result' && (
        <Column role="radiogroup" aria-label={t('form.outcome')}>
          {MATCH_OUTCOMES.map((outcome) => (
            <OptionRow
              key={outcome}
              role="radio"
              title={formatOutcome(i18n, outcome, match)}
              isChecked={values.outcome === outcome}
              onPress={() => setValue('outcome', outcome)}
            />
          ))}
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
