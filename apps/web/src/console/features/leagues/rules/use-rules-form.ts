import {
  dateSchema,
  leagueRulesSchema,
  type EndpointBody,
  type League,
  type updateLeagueEndpoint,
} from '@league/api';
import {
  convertInstantToLocalTime,
  convertLocalTimeToInstant,
  type LeagueRules,
} from '@league/domain';
import { useForm, type FormErrors, type UseFormReturnType } from '@mantine/form';
import { useTranslation } from 'react-i18next';

const DEADLINE_TIME = '23:59';
const NUMERIC_RULES = leagueRulesSchema.keyof().exclude(['tieBreakers']).options;
export type NumericRule = (typeof NUMERIC_RULES)[number];

interface RulesFormValues extends LeagueRules, Pick<League, 'isPublic' | 'timeZone' | 'currency'> {
  /** YYYY-MM-DD in the league's time zone, or empty for no deadline. */
  rosterDeadlineDate: string;
  keepsLocalKickoffTimes: boolean;
}
export type RulesForm = UseFormReturnType<RulesFormValues>;

export function getRulesFormValues(league: League): RulesFormValues {
  const { isPublic, timeZone, currency, rosterDeadlineAt } = league;
  return {
    ...leagueRulesSchema.parse(league),
    isPublic,
    timeZone,
    currency,
    rosterDeadlineDate: rosterDeadlineAt
      ? convertInstantToLocalTime(rosterDeadlineAt, timeZone).date
      : '',
    keepsLocalKickoffTimes: true,
  };
}

/** Holds edited fields only, so that saving does not revert a co-organizer's other changes. */
export function buildUpdateBody(form: RulesForm): EndpointBody<typeof updateLeagueEndpoint> {
  const { rosterDeadlineDate: date, keepsLocalKickoffTimes, ...settings } = form.getValues();
  const editedSettings = Object.entries(settings).filter(([name]) => form.isDirty(name));
  const body = { ...Object.fromEntries(editedSettings), keepsLocalKickoffTimes };
  if (!form.isDirty('rosterDeadlineDate') && !form.isDirty('timeZone')) return body;
  const deadline = { date, time: DEADLINE_TIME, timeZone: settings.timeZone };
  return { ...body, rosterDeadlineAt: date ? convertLocalTimeToInstant(deadline) : null };
}

export function useRulesForm(league: League): RulesForm {
  const { t } = useTranslation('leagueRules');

  function validateRules(values: RulesFormValues): FormErrors {
    const errors: FormErrors = {};
    for (const name of NUMERIC_RULES) {
      const schema = leagueRulesSchema.shape[name];
      if (!schema.safeParse(values[name]).success) {
        errors[name] = t('outOfRange', { min: schema.minValue, max: schema.maxValue });
      }
    }
    if (values.walkoverWinnerScore <= values.walkoverLoserScore) {
      errors.walkoverWinnerScore ??= t('walkoverNeedsWinner');
    }
    if (values.rosterDeadlineDate && !dateSchema.safeParse(values.rosterDeadlineDate).success) {
      errors.rosterDeadlineDate = t('invalidDate');
    }
    return errors;
  }

  return useForm({ initialValues: getRulesFormValues(league), validate: validateRules });
}
