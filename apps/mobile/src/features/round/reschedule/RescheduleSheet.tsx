import { rescheduleMatchEndpoint, type MatchSummary } from '@league/api';
import { useApiMutation, useNow } from '@league/api/react';
import {
  convertInstantToLocalTime,
  convertLocalTimeToInstant,
  hasMatchEnded,
  isMatchCalledOff,
  MINUTE_MS,
} from '@league/domain';
import { formatDateAndTime, getCalendarDate } from '@league/locales';
import type { i18n } from 'i18next';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DateTimePickerProps } from '../../../device/device';
import { useDevice } from '../../../services/services-context';
import { Row, Text, useToast } from '../../../ui';
import { FormSheet } from '../actions/FormSheet';
import { VenueOptions } from './VenueOptions';

export function formatRescheduleAction({ t }: i18n, { status }: MatchSummary): string {
  return t(isMatchCalledOff(status) ? 'schedule:actions.reschedule' : 'schedule:actions.move');
}

function PickerRow(props: DateTimePickerProps): ReactNode {
  const { DateTimePicker } = useDevice();
  return (
    <Row gap={12} wrap justify="space-between">
      <Text weight="semibold" aria-hidden>
        {props.label}
      </Text>
      <DateTimePicker {...props} />
    </Row>
  );
}

interface RescheduleSheetProps {
  match: MatchSummary;
  onClose(): void;
}

/** Sets the date, time and venue of a match, in the league's time zone. */
export function RescheduleSheet({ match, onClose }: RescheduleSheetProps): ReactNode {
  const { t, i18n } = useTranslation(['results', 'schedule']);
  const device = useDevice();
  const { showToast } = useToast();
  const { timeZone } = match.league;
  const today = getCalendarDate(useNow(MINUTE_MS), timeZone);
  const current = convertInstantToLocalTime(match.kickoffAt, timeZone);
  const isOverdue = current.date < today && !hasMatchEnded(match.status);
  const [date, setDate] = useState(isOverdue ? today : current.date);
  const [time, setTime] = useState(current.time);
  const [venue, setVenue] = useState(match.venue?.name);
  const mutation = useApiMutation(rescheduleMatchEndpoint, {
    onSuccess() {
      onClose();
      device.playHaptic('success');
      showToast(t('schedule:done.moved'));
    },
  });

  const kickoffAt = convertLocalTimeToInstant({ date, time, timeZone });
  const isChanged = date !== current.date || time !== current.time || venue !== match.venue?.name;
  // An unchanged slot is valid for a postponed or cancelled match, which it schedules again.
  const canSubmit = isChanged || isMatchCalledOff(match.status);
  const request = { params: { id: match.id }, body: { kickoffAt, venue } };
  return (
    <FormSheet
      title={formatRescheduleAction(i18n, match)}
      submitLabel={t('reschedule.submit', {
        kickoff: formatDateAndTime(kickoffAt, { language: i18n.language, timeZone }),
      })}
      submission={mutation}
      onSubmit={canSubmit ? () => mutation.mutate(request) : undefined}
      onClose={onClose}
    >
      <PickerRow
        mode="date"
        label={t('schedule:form.date')}
        value={{ date, time }}
        onChange={setDate}
      />
      <PickerRow
        mode="time"
        label={t('schedule:kickoff')}
        value={{ date, time }}
        onChange={setTime}
      />
      <VenueOptions match={match} value={venue} onChange={setVenue} />
    </FormSheet>
  );
}
