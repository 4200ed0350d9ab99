import { dateSchema, roundSchema, timeSchema } from '@league/api';
import { convertLocalTimeToInstant, LIMITS, type LocalTime } from '@league/domain';
import { Grid, NumberInput, Text, TextInput } from '@mantine/core';
import type { GetInputPropsReturnType } from '@mantine/form';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeague } from '../../shell/league-context';
import { createValidator } from '../../ui/create-validator';
import { VenueInput } from '../venues/VenueInput';

interface MatchSlotValues extends LocalTime {
  venue: string;
  round: number;
}

export function createSlotValidators(
  message: string,
): Record<'date' | 'time' | 'round', ReturnType<typeof createValidator>> {
  return {
    date: createValidator(dateSchema, message),
    time: createValidator(timeSchema, message),
    round: createValidator(roundSchema, message),
  };
}

export function buildSlotBody(
  { date, time, venue, round }: MatchSlotValues,
  timeZone: string,
): { kickoffAt: string; venue: string | null; round: number } {
  const kickoffAt = convertLocalTimeToInstant({ date, time, timeZone });
  return { kickoffAt, venue: venue.trim() || null, round };
}

interface MatchSlotFieldsProps {
  isRoundFixed?: boolean;
  getInputProps(field: keyof MatchSlotValues): GetInputPropsReturnType;
}

export function MatchSlotFields({ isRoundFixed, getInputProps }: MatchSlotFieldsProps): ReactNode {
  const { t } = useTranslation('schedule');
  const { timeZone } = useLeague();
  return (
    <>
      <Grid>
        <Grid.Col span={6}>
          <TextInput type="date" label={t('form.date')} data-autofocus {...getInputProps('date')} />
        </Grid.Col>
        <Grid.Col span={6}>
          <TextInput type="time" label={t('kickoff')} {...getInputProps('time')} />
        </Grid.Col>
        <Grid.Col span={6}>
          <VenueInput {...getInputProps('venue')} />
        </Grid.Col>
        <Grid.Col span={6}>
          <NumberInput
            label={t('form.round')}
            min={1}
            max={LIMITS.round}
            disabled={isRoundFixed}
            {...getInputProps('round')}
          />
        </Grid.Col>
      </Grid>
      <Text size="xs" c="dimmed">
        {t('form.timeZone', { timeZone })}
      </Text>
    </>
  );
}
