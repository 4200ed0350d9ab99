import { isReportExpected } from '@league/domain';
import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../navigation/routes';
import type { LocalMatch } from '../../../sync/local-match';
import {
  BackHeader,
  Banner,
  Button,
  Card,
  QueryView,
  Screen,
  ScreenFooter,
  Section,
  Skeleton,
  SkeletonRows,
  Text,
} from '../../../ui';
import { PresentPlayers } from '../../round/review/PresentPlayers';
import { ReportEvents } from '../../round/review/ReportDetails';
import { useLocalMatch } from '../use-local-match';
import { OpenReport } from './OpenReport';
import { ReportFlags } from './ReportFlags';
import { ReportLayout } from './ReportLayout';
import { useRemoveConsoleRoute } from './use-remove-console-route';

function DeliveryBanner({ match }: { match: LocalMatch }): ReactNode {
  const { t } = useTranslation('matchReport');
  const { status, unsettledItems, hasConflict } = match;
  if (unsettledItems.some((item) => item.kind === 'report' && item.status === 'pending')) {
    return (
      <Banner
        tone="warning"
        icon={CloudOff}
        title={t('queued.title')}
        message={t('queued.message')}
      />
    );
  }
  if (hasConflict || (status !== 'reported' && status !== 'confirmed')) return null;
  return (
    <Banner
      tone="success"
      icon={CircleCheck}
      title={t(`${status}.title`)}
      message={t(`${status}.message`)}
    />
  );
}

interface ClosedReportProps {
  match: LocalMatch;
  onRefresh(): Promise<unknown>;
}

function ClosedReport({ match, onRefresh }: ClosedReportProps): ReactNode {
  const { t } = useTranslation(['matchReport', 'common']);
  const navigation = useNavigation();
  useRemoveConsoleRoute(match.id);
  return (
    <>
      <ReportLayout match={match} onRefresh={onRefresh}>
        <DeliveryBanner match={match} />
        <ReportFlags match={match} />
        {match.report.notes !== '' && (
          <Section title={t('notes')}>
            <Card>
              <Text selectable>{match.report.notes}</Text>
            </Card>
          </Section>
        )}
        <ReportEvents review={match} />
        <PresentPlayers review={match} />
        <Button
          variant="link"
          label={t('openMatchPage')}
          onPress={() => navigation.navigate('Match', { matchId: match.id })}
        />
      </ReportLayout>
      <ScreenFooter>
        <Button
          variant="subtle"
          label={t('common:done')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Agenda' }, { pop: true })}
        />
      </ScreenFooter>
    </>
  );
}

export function MatchReportScreen({ route }: ScreenProps<'MatchReport'>): ReactNode {
  const { t } = useTranslation('matchReport');
  const query = useLocalMatch(route.params.matchId);
  return (
    <Screen>
      <QueryView
        query={query}
        fallbackHeader={<BackHeader title={t('title')} />}
        skeleton={
          <>
            <Skeleton height={140} radius={16} />
            <Skeleton height={108} radius={12} />
            <SkeletonRows rowCount={5} />
          </>
        }
      >
        {(match) =>
          isReportExpected(match.status) ? (
            <OpenReport key={`${match.id} ${match.status}`} match={match} />
          ) : (
            <ClosedReport match={match} onRefresh={query.refetch} />
          )
        }
      </QueryView>
    </Screen>
  );
}
