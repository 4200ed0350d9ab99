import { Select, type SelectProps } from '@mantine/core';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface RegionSelectProps extends SelectProps {
  /** Offered even if this browser does not list it, as with UTC or a renamed time zone. */
  initialValue: string;
}

const SEARCH_PROPS: SelectProps = {
  searchable: true,
  allowDeselect: false,
  selectFirstOptionOnChange: true,
  comboboxProps: { keepMounted: false },
  inputWrapperOrder: ['label', 'input', 'description', 'error'],
  onFocus: (event) => event.currentTarget.select(),
};

export function TimeZoneSelect({ initialValue, ...props }: RegionSelectProps): ReactNode {
  const { t } = useTranslation('leagueRules');
  const options = useMemo(() => {
    const timeZones = new Set([initialValue, ...Intl.supportedValuesOf('timeZone')]);
    return [...timeZones].map((value) => ({ value, label: value.replaceAll('_', ' ') }));
  }, [initialValue]);
  return (
    <Select
      {...SEARCH_PROPS}
      label={t('settings.timeZone')}
      nothingFoundMessage={t('noTimeZone')}
      data={options}
      {...props}
    />
  );
}

export function CurrencySelect({ initialValue, ...props }: RegionSelectProps): ReactNode {
  const { t, i18n } = useTranslation('leagueRules');
  const options = useMemo(() => {
    const names = new Intl.DisplayNames(i18n.language, { type: 'currency' });
    const currencies = new Set([initialValue, ...Intl.supportedValuesOf('currency')]);
    return [...currencies].map((value) => ({ value, label: `${value} · ${names.of(value)}` }));
  }, [initialValue, i18n.language]);
  return (
    <Select
      {...SEARCH_PROPS}
      label={t('settings.currency')}
      nothingFoundMessage={t('noCurrency')}
      data={options}
      {...props}
    />
  );
}
