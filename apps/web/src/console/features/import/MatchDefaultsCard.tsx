import { dateSchema, timeSchema } from '@league/api';
import {
  ROUND_RULES,
  type DefaultedMatchField,
  type MatchImportDefaults,
  type RoundRule,
} from '@league/domain';
import { NativeSelect, SimpleGrid, TextInput } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormCard } from '../../ui/FormCard';

interface MatchDefaultsCardProps {
  /** The fields that at least one new match lacks. */
  fields: Set<DefaultedMatchField>;
  defaults: MatchImportDefaults;
  /** Not called for a date or time that is only partly typed. */
  onChange(defaults: Partial<MatchImportDefaults>): void;
}

export function MatchDefaultsCard({
  fields,
  defaults,
  onChange,
}: MatchDefaultsCardProps): ReactNode {
  const { t } = useTranslation('imports');
  if (fields.size === 0) return null;
  return (
    <FormCard title={t('defaults.title')} hint={t('defaults.hint')}>
      <SimpleGrid cols={{ base: 1, md: 2 }} verticalSpacing="sm">
        {fields.has('round') && (
          <NativeSelect
            label={t('defaults.roundRule')}
            data={ROUND_RULES.map((value) => ({ value, label: t(`defaults.${value}`) }))}
            value={defaults.roundRule}
            onChange={(event) => onChange({ roundRule: event.currentTarget.value as RoundRule })}
          />
        )}
        {fields.has('date') && (
          <TextInput
            type="date"
            label={t('defaults.firstDate')}
            defaultValue={defaults.firstDate}
            onChange={({ currentTarget: { value } }) => {
              if (dateSchema.safeParse(value).success) onChange({ firstDate: value });
            }}
          />
        )}
        {fields.has('time') && (
          <TextInput
            type="time"
            label={t('defaults.time')}
            defaultValue={defaults.time}
            onChange={({ currentTarget: { value } }) => {
              if (timeSchema.safeParse(value).success) onChange({ time: value });
            }}
          />
        )}
      </SimpleGrid>
    </FormCard>
  );
}
