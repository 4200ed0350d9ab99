import type { Home } from '@league/api';
import { useNavigation } from '@react-navigation/native';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column, Crest, ListRow, RowCard, Section } from '../../ui';
import { LEAGUE_EMBLEM_SIZE, LeagueEmblem } from '../discover/LeagueEmblem';

export function FollowsSection({ home: { teams, leagues } }: { home: Home }): ReactNode {
  const { t } = useTranslation(['home', 'follows', 'discover']);
  const navigation = useNavigation();
  const findMore = {
    label: t('findMore'),
    onPress: () => navigation.navigate('Tabs', { screen: 'Discover' }),
  };
  return (
    <Section title={t('follows:following')} action={findMore}>
      <RowCard>
        {teams.map((team) => (
          <ListRow
            key={team.id}
            leading={
              <Column align="center" style={{ width: LEAGUE_EMBLEM_SIZE }}>
                <Crest team={team} size={40} />
              </Column>
            }
            title={team.name}
            isTruncated
            subtitle={`${team.leagueName} · ${team.season}`}
            onPress={() => navigation.navigate('Team', { teamId: team.id })}
          />
        ))}
        {leagues.map((league) => (
          <ListRow
            key={league.id}
            leading={<LeagueEmblem league={league} />}
            title={league.name}
            isTruncated
            subtitle={`${league.city} · ${league.season}`}
            onPress={() => navigation.navigate('League', { leagueId: league.id })}
          />
        ))}
      </RowCard>
      <Button
        variant="outline"
        icon={Ticket}
        label={t('discover:useInvite')}
        onPress={() => navigation.navigate('Join')}
      />
    </Section>
  );
}
