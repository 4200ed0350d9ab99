import '@mantine/dates/styles.layer.css';
import 'dayjs/locale/es';
import { MAX_LEG_COUNT } from '@league/domain';
import { Input, Paper, SegmentedControl, SimpleGrid, TextInput } from '@mantine/core';
import { DatePickerInput } from '@mantine/dates';
import { CalendarOff } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PlanDraft } from './plan-draft';

const LEG_COUNTS = Array.from({ length: MAX_LEG_COUNT }, (_, index) => String(index + 1));

interface SeasonFieldsProps {
  draft: PlanDraft;
  startDateError: string | null;
  onChange(draft: PlanDraft): void;
}

export function SeasonFields({ draft, startDateError, onChange }: SeasonFieldsProps): ReactNode {
  const { t, i18n } = useTranslation('scheduleGenerator');
  return (
    <Paper p="md">
      <SimpleGrid cols={{ base: 1, sm: 3 }}>
        <Input.Wrapper label={t('legCount')} labelElement="div">
          <SegmentedControl
            fullWidth
            aria-label={t('legCount')}
            data={LEG_COUNTS}
            value={String(draft.legCount)}
            onChange={(value) => onChange({ ...draft, legCount: Number(value) })}
          />
        </Input.Wrapper>
        <TextInput
          type="date"
          label={t('startDate')}
          value={draft.startDate}
          error={startDateError}
          onChange={(event) => onChange({ ...draft, startDate: event.currentTarget.value })}
        />
        <DatePickerInput
          type="multiple"
          label={t('blackoutDates')}
          placeholder={t('blackoutPlaceholder')}
          leftSection={<CalendarOff size={16} />}
          leftSectionPointerEvents="none"
          locale={i18n.language}
          valueFormat="D MMM"
          weekendDays={[]}
          hideOutsideDates
          defaultDate={startDateError ? undefined : draft.startDate}
          ariaLabels={{ previousMonth: t('previousMonth'), nextMonth: t('nextMonth') }}
          clearable
          clearButtonProps={{ 'aria-label': t('clearBlackoutDates') }}
          value={draft.blackoutDates}
          onChange={(blackoutDates) => onChange({ ...draft, blackoutDates })}
        />
      </SimpleGrid>
    </Paper>
  );
}
