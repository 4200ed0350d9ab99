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

interface RoundMatchRowProps {
  match: OrganizerMatch;
  /** Replaces the kickoff time, for a match of another round. */
  hasRoundName?: boolean;
}

export function RoundMatchRow({ match, hasRoundName }: RoundMatchRowProps): ReactNode {
  const { i18n } = useTranslation();
  const openReview = useOpenReview(match.id);
  const locale = { language: i18n.language, timeZone: match.league.timeZone };
  const needsAttention = match.attentionReason !== null;
  const hasKickoffAsStatus = match.status === 'scheduled' && !needsAttention;
  const hasBadge = needsAttention || !(hasKickoffAsStatus || isMatchInPlay(match.status));
  const timeText = hasRoundName
    ? formatRoundName(i18n, match)
    : formatDate(match.kickoffAt, 'time', locale);
  const slotText = joinDetails(!hasKickoffAsStatus && timeText, match.venue?.name);
  return (
    <Column>
      <MatchRow
        match={match}
        status={
          hasBadge ? (
            <Column style={styles.badge}>
              <StatusBadge match={match} />
            </Column>
          ) : undefined
        }
        onPress={openReview}
      />
      <Row wrap justify="space-between" style={styles.details}>
        {slotText !== '' && (
          <Text variant="caption" color="textMuted">
            {slotText}
          </Text>
        )}
        <Row gap={8} style={styles.referee}>
          <Text variant="caption" color="textMuted">
            {formatRefereeName(i18n, match)}
          </Text>
          <ReportMarkers match={match} />
        </Row>
      </Row>
    </Column>
  );
}

interface AttentionCardProps extends RoundMatchRowProps {
  actions: MatchActions;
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
      grow
      size="small"
      variant={isPrimary ? 'primary' : 'subtle'}
      label={t(isReminded ? 'reminded' : `rowAction.${action}`)}
      disabled={isReminded}
      isLoading={actions.getPendingAction(match) === action}
      onPress={action === 'review' ? openReview : () => actions.startAction(match, action)}
    />
  );
}

/** A match that needs the organizer, with the buttons that settle it. */
export function AttentionCard({ match, actions, hasRoundName }: AttentionCardProps): ReactNode {
  return (
    <RowCard>
      <RoundMatchRow match={match} hasRoundName={hasRoundName} />
      <Row gap={8} align="stretch" style={styles.buttons}>
        {listRowActions(match).map((rowAction) => (
          <RowActionButton key={rowAction.action} match={match} actions={actions} {...rowAction} />
        ))}
      </Row>
    </RowCard>
  );
}

const styles = StyleSheet.create({
  details: { columnGap: 12, marginTop: -6, paddingHorizontal: 16, paddingBottom: 10 },
  referee: { maxWidth: '100%' },
  badge: { paddingRight: 8 },
  buttons: { paddingHorizontal: 16, paddingVertical: 8 },
});
