import type { OrganizerMatch } from '@league/api';
import { useIsRefereeReminded } from '@league/api/react';
import { isMatchInPlay, listRowActions, type RowAction } from '@league/domain';
import { formatDate, formatRefereeName, formatRoundName, joinDetails } from '@league/locales';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';
import { Button, Column, MatchRow, Row, RowCard, Text } from '../../ui';
import type { MatchActions } from './actions/use-match-actions';
import { ReportMarkers } from './ReportMarkers';
import { StatusBadge } from './StatusBadge';

function useOpenReview(matchId: string): () => void {
  const navigation = useNavigation();
  return () => navigation.navigate('MatchReview', { matchId });
}

function useKickoffTime(match: OrganizerMatch): string {
  const { language } = useTranslation().i18n;
  return formatDate(match.kickoffAt, 'time', { language, timeZone: match.league.timeZone });
}

/** A match that needs nothing from the organizer. */
export function RoundMatchRow({ match }: { match: OrganizerMatch }): ReactNode {
  const { i18n } = useTranslation();
  const openReview = useOpenReview(match.id);
  const kickoffTime = useKickoffTime(match);
  const isScheduled = match.status === 'scheduled';
  const hasBadge = !isScheduled && !isMatchInPlay(match.status);
  return (
    <Column>
      <MatchRow
        match={match}
        status={hasBadge ? <StatusBadge match={match} /> : undefined}
        onPress={openReview}
      />
      <Row gap={8} style={styles.details}>
        <Text variant="caption" color="textMuted">
          {joinDetails(
            !isScheduled && kickoffTime,
            match.venue?.name,
            formatRefereeName(i18n, match),
          )}
        </Text>
        <ReportMarkers match={match} />
      </Row>
    </Column>
  );
}

interface AttentionCardProps {
  match: OrganizerMatch;
  actions: MatchActions;
  hasRoundName?: boolean;
}

function RowActionButton({
  match,
  actions,
  action,
  isPrimary,
}: AttentionCardProps & RowAction): ReactNode {
  const { t } = useTranslation('results');
  const openReview = useOpenReview(match.id);
  const isReminded = useIsRefereeReminded(match) && action === 'remind_referee';
  return (
    <Button
      size="small"
      variant={isPrimary ? 'primary' : 'subtle'}
      label={t(isReminded ? 'reminded' : `rowAction.${action}`)}
      disabled={isReminded}
      isLoading={actions.getPendingAction(match) === action}
      onPress={action === 'review' ? openReview : () => actions.startAction(match, action)}
    />
  );
}

export function AttentionCard({ match, actions, hasRoundName }: AttentionCardProps): ReactNode {
  const { i18n } = useTranslation();
  const openReview = useOpenReview(match.id);
  const kickoffTime = useKickoffTime(match);
  return (
    <RowCard>
      <MatchRow match={match} status={<StatusBadge match={match} />} onPress={openReview} />
      <Row wrap gap={8} justify="flex-end" style={styles.footer}>
        <Column style={styles.footerDetails}>
          <Row wrap style={styles.detailLine}>
            <Text variant="caption" weight="semibold" color="textMuted">
              {hasRoundName ? formatRoundName(i18n, match) : kickoffTime}
            </Text>
            <Text variant="caption" color="textMuted">
              {match.venue?.name}
            </Text>
          </Row>
          <Row wrap style={styles.detailLine}>
            <Text variant="caption" color="textMuted">
              {formatRefereeName(i18n, match)}
            </Text>
            <ReportMarkers match={match} />
          </Row>
        </Column>
        <Row wrap gap={8} justify="flex-end" style={styles.buttons}>
          {listRowActions(match).map((rowAction) => (
            <RowActionButton
              key={rowAction.action}
              match={match}
              actions={actions}
              {...rowAction}
            />
          ))}
        </Row>
      </Row>
    </RowCard>
  );
}

const styles = StyleSheet.create({
  details: { marginTop: -6, paddingHorizontal: 16, paddingBottom: 10 },
  footer: { paddingHorizontal: 16, paddingVertical: 10 },
  footerDetails: { flexGrow: 1, flexBasis: 104 },
  detailLine: { columnGap: 6 },
  buttons: { maxWidth: '100%' },
});
