import { addDays, DAYS_PER_WEEK, LIMITS } from '@league/domain';
import { formatDate } from '@league/locales';
import { ActionIcon, Autocomplete, Grid, Group, MultiSelect, NativeSelect } from '@mantine/core';
import { upperFirst } from '@mantine/hooks';
import { Trash2 } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatMinuteOfDay, type SlotRow } from './plan-draft';

const REFERENCE_MONDAY = '2024-01-01';
/** Every five minutes of a day, starting at 08:00. */
const ALL_TIMES = Array.from({ length: 24 * 12 }, (_, index) =>
  formatMinuteOfDay(8 * 60 + 5 * index),
);
const HALF_HOUR_TIMES = ALL_TIMES.filter((time) => /:[03]0$/.test(time));

function listWeekdayOptions(language: string): { value: string; label: string }[] {
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) => {
    const name = formatDate(addDays(REFERENCE_MONDAY, index), 'weekday', {
      language,
      timeZone: 'UTC',
    });
    return { value: String(index + 1), label: upperFirst(name) };
  });
}

interface SlotRowFieldsProps {
  row: SlotRow;
  /** Only the first row shows labels; screen readers get them on every row. */
  hasLabels: boolean;
  venueNames: string[];
  onChange(row: SlotRow): void;
  onRemove(): void;
}

export function SlotRowFields({
  row,
  hasLabels,
  venueNames,
  onChange,
  onRemove,
}: SlotRowFieldsProps): ReactNode {
  const { t, i18n } = useTranslation(['scheduleGenerator', 'match', 'common']);
  const [timeSearch, setTimeSearch] = useState('');
  const getLabelProps = (label: string): object =>
    hasLabels ? { label } : { 'aria-label': label };
  return (
    <Grid gap="xs" mb={{ base: 'xs', sm: 0 }}>
      <Grid.Col span={{ base: 7, sm: 3.5 }}>
        <Autocomplete
          {...getLabelProps(t('match:venue'))}
          data={venueNames}
          filter={({ options }) => options}
          maxLength={LIMITS.nameLength}
          value={row.venue}
          error={!row.venue.trim() && t('common:required')}
          onChange={(venue) => onChange({ ...row, venue })}
        />
      </Grid.Col>
      <Grid.Col span={{ base: 5, sm: 2.5 }}>
        <NativeSelect
          {...getLabelProps(t('weekday'))}
          data={listWeekdayOptions(i18n.language)}
          value={row.weekday}
          onChange={(event) => onChange({ ...row, weekday: Number(event.currentTarget.value) })}
        />
      </Grid.Col>
      <Grid.Col span={{ base: 12, sm: 6 }}>
        <Group gap="xs" align="flex-end" wrap="nowrap">
          <MultiSelect
            {...getLabelProps(t('times'))}
            flex={1}
            miw={0}
            placeholder={t('addTime')}
            data={timeSearch ? ALL_TIMES : HALF_HOUR_TIMES}
            searchable
            hidePickedOptions
            selectFirstOptionOnChange
            searchValue={timeSearch}
            onSearchChange={setTimeSearch}
            value={row.times}
            onChange={(times) => onChange({ ...row, times: [...times].sort() })}
          />
          <ActionIcon
            size={36}
            aria-label={t('removeRow', { venue: row.venue })}
            onClick={onRemove}
          >
            <Trash2 size={16} />
          </ActionIcon>
        </Group>
      </Grid.Col>
    </Grid>
  );
}
