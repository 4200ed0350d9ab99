import {
  getMatchPreviewEndpoint,
  type MatchPreview as Preview,
  type MatchSummary,
  type TeamSummary,
} from '@league/api';
import { useApiQuery } from '@league/api/react';
import { listTeamResults } from '@league/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../navigation/routes';
import {
  Card,
  Crest,
  ListRow,
  MatchRow,
  QuerySection,
  ResultBadge,
  Row,
  RowCard,
  Section,
  SkeletonRows,
  SkeletonSection,
  Text,
} from '../../ui';

function FormRow({ team, matches }: { team: TeamSummary; matches: MatchSummary[] }): ReactNode {
  const { t } = useTranslation('matchLive');
  const navigation = useNavigation();
  const form = (
    <Row gap={3}>
      {listTeamResults(matches, team.id).map((result, index) => (
        <ResultBadge key={index} result={result} size={22} />
      ))}
    </Row>
  );
  return (
    <ListRow
      leading={<Crest team={team} />}
      title={team.name}
      isTruncated
      subtitle={matches.length === 0 ? t('noForm') : undefined}
      trailing={form}
      onPress={() => navigation.navigate('Team', { teamId: team.id })}
    />
  );
}

function PreviewSections({ match, form, meetings }: Preview & { match: MatchSummary }): ReactNode {
  const { t } = useTranslation(['matchLive', 'standings']);
  const navigation = useNavigation<ScreenProps<'Match'>['navigation']>();
  return (
    <>
      <Section title={t('standings:form')}>
        <RowCard>
          <FormRow team={match.homeTeam} matches={form.home} />
          <FormRow team={match.awayTeam} matches={form.away} />
        </RowCard>
      </Section>
      <Section title={t('meetings')}>
        {meetings.length === 0 ? (
          <Card>
            <Text color="textMuted">{t('noMeetings')}</Text>
          </Card>
        ) : (
          <RowCard>
            {meetings.map((meeting) => (
              <MatchRow
                key={meeting.id}
                match={meeting}
                onPress={() => navigation.push('Match', { matchId: meeting.id })}
              />
            ))}
          </RowCard>
        )}
      </Section>
    </>
  );
}

export function MatchPreview({ match }: { match: MatchSummary }): ReactNode {
  const query = useApiQuery(getMatchPreviewEndpoint, { params: { id: match.id } });
  return (
    <QuerySection
      query={query}
      skeleton={
        <SkeletonSection>
          <SkeletonRows rowCount={2} rowHeight={52} />
        </SkeletonSection>
      }
    >
      {(preview) => <PreviewSections match={match} {...preview} />}
    </QuerySection>
  );
}
