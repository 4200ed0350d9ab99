import type { MatchReview } from '@league/api';
import { useMatchReview } from '@league/api/react';
import { listOrganizerActions } from '@league/domain';
import { formatMatchContext, formatMatchName } from '@league/locales';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { ScreenProps } from '../../../navigation/routes';
import {
  BackHeader,
  Button,
  KitGradient,
  OfflineNotice,
  QueryView,
  Scoreboard,
  ScoreboardSkeleton,
  Screen,
  ScreenFooter,
  ScrollContent,
  Skeleton,
  SkeletonRows,
  SkeletonSection,
  SurfaceHeader,
} from '../../../ui';
import { useMatchActions } from '../actions/use-match-actions';
import { ClashBanner } from '../reschedule/ClashBanner';
import { formatRescheduleAction, RescheduleSheet } from '../reschedule/RescheduleSheet';
import { ActionList } from './ActionList';
import { ConflictResolution } from './ConflictResolution';
import { FlagList } from './FlagList';
import { PresentPlayers } from './PresentPlayers';
import { ReportDetails, ReportEvents } from './ReportDetails';

interface ReportReviewProps {
  review: MatchReview;
  onRefresh(): Promise<unknown>;
}

function ReportReview({ review, onRefresh }: ReportReviewProps): ReactNode {
  const { t, i18n } = useTranslation('results');
  const actions = useMatchActions();
  const [isRescheduling, setIsRescheduling] = useState(false);
  return (
    <>
      <ScrollContent onRefresh={onRefresh}>
        <ReportDetails review={review} />
        {review.status === 'scheduled' && <ClashBanner match={review} />}
        <FlagList review={review} />
        <ReportEvents review={review} />
        <PresentPlayers review={review} />
        <ActionList
          review={review}
          actions={actions}
          onReschedule={() => setIsRescheduling(true)}
        />
      </ScrollContent>
      {listOrganizerActions(review).includes('confirm') && (
        <ScreenFooter>
          <Button
            label={t('action.confirm')}
            isLoading={actions.getPendingAction(review) === 'confirm'}
            onPress={() => actions.startAction(review, 'confirm')}
          />
        </ScreenFooter>
      )}
      {review.status === 'postponed' && (
        <ScreenFooter>
          <Button
            label={formatRescheduleAction(i18n, review)}
            onPress={() => setIsRescheduling(true)}
          />
        </ScreenFooter>
      )}
      {actions.sheet}
      {isRescheduling && (
        <RescheduleSheet match={review} onClose={() => setIsRescheduling(false)} />
      )}
    </>
  );
}

export function MatchReviewScreen({ route }: ScreenProps<'MatchReview'>): ReactNode {
  const { t, i18n } = useTranslation('review');
  const query = useMatchReview(route.params.matchId);
  return (
    <Screen>
      <QueryView
        query={query}
        fallbackHeader={
          <SurfaceHeader title={t('title')}>
            {query.isPending && (
              <View style={styles.scoreboard}>
                <ScoreboardSkeleton />
              </View>
            )}
          </SurfaceHeader>
        }
        skeleton={
          <>
            <Skeleton height={76} radius={16} />
            <SkeletonSection>
              <SkeletonRows rowCount={5} />
            </SkeletonSection>
          </>
        }
      >
        {(review) => (
          <>
            <KitGradient variant="header" kit={review.homeTeam.kit} awayKit={review.awayTeam.kit}>
              <BackHeader
                color="onKit"
                title={
                  review.hasConflict
                    ? formatMatchName(i18n, review)
                    : formatMatchContext(i18n, review)
                }
              />
              {!review.hasConflict && (
                <View style={styles.scoreboard}>
                  <Scoreboard match={review} />
                </View>
              )}
            </KitGradient>
            <OfflineNotice query={query} />
            {review.hasConflict ? (
              <ConflictResolution review={review} />
            ) : (
              <ReportReview review={review} onRefresh={query.refetch} />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({ scoreboard: { paddingBottom: 16 } });
