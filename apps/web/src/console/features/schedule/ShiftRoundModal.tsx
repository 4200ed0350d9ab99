import { shiftRoundEndpoint, type MatchSummary } from '@league/api';
import { useApiMutation } from '@league/api/react';
import {
  addDays,
  convertInstantToLocalTime,
  countDaysBetween,
  DAYS_PER_WEEK,
} from '@league/domain';
import { formatDate } from '@league/locales';
import { Anchor, Checkbox, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeagueLocale } from '../../shell/league-context';
import { createValidator } from '../../ui/create-validator';
import { FormModal } from '../../ui/FormModal';
import { useToast } from '../../ui/use-toast';

interface ShiftRoundModalProps {
  /** The round's earliest unplayed match. */
  firstMatch: MatchSummary;
  /** Called when the organizer has no new date yet. */
  onPostpone(): void;
  onClose(): void;
}

export function ShiftRoundModal({
  firstMatch,
  onPostpone,
  onClose,
}: ShiftRoundModalProps): ReactNode {
  const { t } = useTranslation('schedule');
  const { showToast } = useToast();
  const locale = useLeagueLocale();
  const { league, round, kickoffAt } = firstMatch;
  const currentDate = convertInstantToLocalTime(kickoffAt, league.timeZone).date;
  const validateDayCount = createValidator(
    shiftRoundEndpoint.body.shape.dayCount,
    t('shift.invalidDate'),
  );
  const form = useForm({
    initialValues: { date: addDays(currentDate, DAYS_PER_WEEK), includesLaterRounds: true },
    validate: { date: (date) => validateDayCount(countDaysBetween(currentDate, date)) },
  });
  const mutation = useApiMutation(shiftRoundEndpoint, {
    onSuccess({ matchCount }) {
      showToast(t('done.shifted', { count: matchCount }));
      onClose();
    },
  });
  return (
    <FormModal
      title={t('shift.title')}
      description={t('shift.description')}
      submitLabel={t('shift.submit')}
      mutation={mutation}
      onSubmit={form.onSubmit(({ date, includesLaterRounds }) =>
        mutation.mutate({
          params: { id: league.id, round },
          body: { dayCount: countDaysBetween(currentDate, date), includesLaterRounds },
        }),
      )}
      onClose={onClose}
    >
      <TextInput
        type="date"
        label={t('shift.date')}
        description={t('shift.current', { date: formatDate(kickoffAt, 'longDate', locale) })}
        data-autofocus
        {...form.getInputProps('date')}
      />
      <Checkbox
        label={t('shift.laterRounds')}
        description={t('shift.laterRoundsHint')}
        {...form.getInputProps('includesLaterRounds', { type: 'checkbox' })}
      />
      {firstMatch.status === 'scheduled' && (
        <Anchor component="button" type="button" size="sm" fw={600} ta="left" onClick={onPostpone}>
          {t('shift.noDate')}
        </Anchor>
      )}
    </FormModal>
  );
}
