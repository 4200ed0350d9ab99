import type { Home } from '@league/api';
import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, MatchRow, RowCard, Section, VenueRow } from '../../ui';

export function NextMatchesSection({ home: { nextMatches, teams } }: { home: Home }): ReactNode {
  const { t } = useTranslation('home');
  if (nextMatches.length === 0) {
    return (
      <Section title={t('nextMatch', { count: 1 })}>
        <RowCard>
          <ListRow icon={CalendarDays} title={t('noNextMatch')} subtitle={t('noNextMatchHint')} />
        </RowCard>
      </Section>
    );
  }
  return (
    <Section title={t('nextMatch', { count: nextMatches.length })}>
      {teams.length > 0 ? (
        nextMatches.map((match) => (
          <RowCard key={match.id}>
            <MatchRow match={match} />
            {match.venue && match.status === 'scheduled' && <VenueRow venue={match.venue} />}
          </RowCard>
        ))
      ) : (
        <RowCard>
          {nextMatches.map((match) => (
            <MatchRow key={match.id} match={match} />
          ))}
        </RowCard>
      )}
    </Section>
  );
}

export function LatestResultsSection({ home: { latestResults } }: { home: Home }): ReactNode {
  const { t } = useTranslation(['home', 'common']);
  const navigation = useNavigation();
  const leagueId = latestResults[0]?.league.id;
  if (!leagueId) return null;
  const isOneLeague = latestResults.every((match) => match.league.id === leagueId);
  const seeAll = {
    label: t('common:seeAll'),
    onPress: () => navigation.navigate('League', { leagueId }),
  };
  return (
    <Section title={t('latestResults')} action={isOneLeague ? seeAll : undefined}>
      <RowCard>
        {latestResults.map((match) => (
          <MatchRow key={match.id} match={match} />
        ))}
      </RowCard>
    </Section>
  );
}
