import { getPlayoffsEndpoint, type Bracket, type League, type TeamSummary } from '@league/api';
import { useApiQuery } from '@league/api/react';
import { useNavigation } from '@react-navigation/native';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Column,
  Crest,
  EmptyState,
  Icon,
  KitCaption,
  KitGradient,
  QueryView,
  Row,
  ScrollContent,
  Section,
  Text,
  Touchable,
} from '../../../ui';
import { usePollingInterval } from '../use-polling-interval';
import { BracketColumns, BracketSkeleton } from './BracketColumns';
import { TieCard } from './TieCard';

function ChampionCard({ team, season }: { team: TeamSummary; season: string }): ReactNode {
  const { t } = useTranslation('bracket');
  const navigation = useNavigation();
  return (
    <Touchable onPress={() => navigation.navigate('Team', { teamId: team.id })}>
      <KitGradient kit={team.kit} variant="card">
        <Row gap={16} padding={20}>
          <Crest team={team} size={64} isOnKit />
          <Column grow>
            <Row gap={6}>
              <Icon icon={Trophy} size={16} color="onKit" />
              <KitCaption weight="semibold">{t('champion', { season })}</KitCaption>
            </Row>
            <Text variant="display" size={30} color="onKit">
              {team.name}
            </Text>
          </Column>
        </Row>
      </KitGradient>
    </Touchable>
  );
}

interface BracketRoundsProps {
  bracket: Bracket;
  timeZone: string;
}

export function BracketRounds({ bracket, timeZone }: BracketRoundsProps): ReactNode {
  const { t } = useTranslation('match');
  const { rounds, thirdPlace } = bracket;
  return (
    <>
      <BracketColumns rounds={rounds} timeZone={timeZone} />
      {thirdPlace && (
        <Section title={t('round.thirdPlace')}>
          <TieCard tie={thirdPlace} timeZone={timeZone} />
        </Section>
      )}
    </>
  );
}

export function BracketTab({ league }: { league: League }): ReactNode {
  const { t } = useTranslation(['playoffs', 'league']);
  const refetchInterval = usePollingInterval();
  const query = useApiQuery(
    getPlayoffsEndpoint,
    { params: { id: league.id } },
    { refetchInterval },
  );
  return (
    <QueryView query={query} skeleton={<BracketSkeleton />}>
      {({ bracket }) => (
        <ScrollContent onRefresh={query.refetch}>
          {bracket?.champion && <ChampionCard team={bracket.champion} season={league.season} />}
          {bracket ? (
            <BracketRounds bracket={bracket} timeZone={league.timeZone} />
          ) : (
            <EmptyState
              icon={Trophy}
              title={t('emptyTitle')}
              message={t('league:matches.emptyMessage')}
            />
          )}
        </ScrollContent>
      )}
    </QueryView>
  );
}
