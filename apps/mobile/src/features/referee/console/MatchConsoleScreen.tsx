import { hasMatchEnded, isReportExpected } from '@league/domain';
import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../navigation/routes';
import { useOutbox, useServices } from '../../../services/services-context';
import type { LocalMatch } from '../../../sync/local-match';
import {
  BackHeader,
  Button,
  Column,
  EmptyState,
  QueryView,
  Row,
  ScoreboardCard,
  Screen,
  ScrollContent,
  Skeleton,
  SkeletonRows,
} from '../../../ui';
import { useLocalMatch } from '../use-local-match';
import { ConsoleHeader } from './ConsoleHeader';
import { createMatchRecorder } from './match-recorder';
import { PreMatchView } from './PreMatchView';
import { RecordingView } from './RecordingView';

function ConsoleSkeleton(): ReactNode {
  const teamColumn = (
    <Column grow gap={8}>
      <Skeleton height={128} radius={16} />
      <Skeleton height={92} radius={16} />
      <Skeleton height={64} radius={16} />
    </Column>
  );
  return (
    <>
      <Skeleton height={108} radius={16} />
      <Row gap={18}>
        {teamColumn}
        {teamColumn}
      </Row>
      <SkeletonRows rowCount={3} rowHeight={50} />
    </>
  );
}

function ClosedMatchView({ match }: { match: LocalMatch }): ReactNode {
  const { t } = useTranslation(['matchConsole', 'match', 'matchReport']);
  const navigation = useNavigation();
  const hasEnded = hasMatchEnded(match.status);
  return (
    <ScrollContent>
      <ScoreboardCard match={match} />
      <EmptyState
        icon={Lock}
        title={t(`match:status.${match.status}`)}
        message={t(hasEnded ? 'closed.reported' : 'closed.unplayed')}
      >
        {hasEnded && (
          <Button
            label={t('matchReport:title')}
            onPress={() => navigation.navigate('MatchReport', { matchId: match.id }, { pop: true })}
          />
        )}
      </EmptyState>
    </ScrollContent>
  );
}

function ConsoleContent({ match }: { match: LocalMatch }): ReactNode {
  const services = useServices();
  const outbox = useOutbox();
  const recorder = useMemo(
    () => createMatchRecorder(services, outbox, match.id),
    [services, outbox, match.id],
  );
  if (match.status === 'scheduled') return <PreMatchView match={match} recorder={recorder} />;
  if (isReportExpected(match.status)) return <RecordingView match={match} recorder={recorder} />;
  return <ClosedMatchView match={match} />;
}

export function MatchConsoleScreen({ route }: ScreenProps<'MatchConsole'>): ReactNode {
  const query = useLocalMatch(route.params.matchId);
  return (
    <Screen>
      <QueryView query={query} fallbackHeader={<BackHeader />} skeleton={<ConsoleSkeleton />}>
        {(match) => (
          <>
            <ConsoleHeader match={match} />
            <ConsoleContent key={match.id} match={match} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
