import { listVenuesEndpoint } from '@league/api';
import { useApiQuery } from '@league/api/react';
import { LIMITS } from '@league/domain';
import { Autocomplete, type AutocompleteProps } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeague } from '../../shell/league-context';

/** Offers the league's venues, and accepts the name of a new one. */
export function VenueInput(props: AutocompleteProps): ReactNode {
  const { t } = useTranslation(['common', 'match']);
  const query = useApiQuery(listVenuesEndpoint, { params: { id: useLeague().id } });
  return (
    <Autocomplete
      label={t('match:venue')}
      placeholder={t('common:chooseOrType')}
      maxLength={LIMITS.nameLength}
      data={query.data?.venues.map((venue) => venue.name)}
      filter={({ options }) => options}
      {...props}
    />
  );
}
