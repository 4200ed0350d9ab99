import { convertInstantToLocalTime, convertLocalTimeToInstant } from '@league/domain';
import { SimpleGrid, Stack } from '@mantine/core';
import { TriangleAlert } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeague } from '../../../shell/league-context';
import { Banner } from '../../../ui/Banner';
import { ChoiceCards } from '../fields/ChoiceCards';
import { CurrencySelect, TimeZoneSelect } from '../fields/RegionSelects';
import type { RulesForm } from './use-rules-form';

const EXAMPLE_TIME = '10:00';

/** Today's EXAMPLE_TIME in `timeZone`, as a time of day in `otherTimeZone`. */
function convertExampleTime(timeZone: string, otherTimeZone: string): string {
  const { date } = convertInstantToLocalTime(Date.now(), timeZone);
  const instant = convertLocalTimeToInstant({ date, time: EXAMPLE_TIME, timeZone });
  return convertInstantToLocalTime(instant, otherTimeZone).time;
}

export function RegionFields({ form }: { form: RulesForm }): ReactNode {
  const { t } = useTranslation('leagueRules');
  const league = useLeague();
  const times = {
    time: EXAMPLE_TIME,
    convertedTime: convertExampleTime(league.timeZone, form.values.timeZone),
  };
  return (
    <Stack>
      <SimpleGrid cols={{ base: 1, xs: 2 }} spacing="sm">
        <TimeZoneSelect
          initialValue={league.timeZone}
          description={t('timeZoneHint')}
          {...form.getInputProps('timeZone', { withFocus: false })}
        />
        <CurrencySelect
          initialValue={league.currency}
          description={t('currencyHint')}
          {...form.getInputProps('currency', { withFocus: false })}
        />
      </SimpleGrid>
      {form.isDirty('timeZone') && (
        <ChoiceCards
          label={t('kickoffs.label')}
          choices={[
            { value: true, title: t('kickoffs.keep'), description: t('kickoffs.keepHint', times) },
            {
              value: false,
              title: t('kickoffs.convert'),
              description: t('kickoffs.convertHint', times),
            },
          ]}
          value={form.values.keepsLocalKickoffTimes}
          onChange={(keepsLocalKickoffTimes) => form.setValues({ keepsLocalKickoffTimes })}
        />
      )}
      {form.isDirty('currency') && (
        <Banner color="yellow" icon={TriangleAlert}>
          {t('currencyWarning', { currency: form.values.currency })}
        </Banner>
      )}
    </Stack>
  );
}
