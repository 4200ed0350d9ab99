import { listVenuesEndpoint, type MatchSummary } from '@league/api';
import { useApiQuery } from '@league/api/react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, OptionRow, Text } from '../../../ui';

interface VenueOptionsProps {
  match: MatchSummary;
  value: string | undefined;
  onChange(venueName: string): void;
}

/** Renders nothing while the league is not known to have a venue other than the match's own. */
export function VenueOptions({ match, value, onChange }: VenueOptionsProps): ReactNode {
  const { t } = useTranslation('results');
  const { data } = useApiQuery(listVenuesEndpoint, { params: { id: match.league.id } });
  if (!data?.venues.some(({ id }) => id !== match.venue?.id)) return null;
  return (
    <Column role="radiogroup" aria-label={t('reschedule.venue')}>
      <Text aria-hidden variant="caption" weight="semibold">
        {t('reschedule.venue')}
      </Text>
      {data.venues.map(({ id, name }) => (
        <OptionRow
          key={id}
          role="radio"
          title={name}
          isChecked={name === value}
          onPress={() => onChange(name)}
        />
      ))}
    </Column>
  );
}
