import { hasMatchEnded, isMatchInPlay } from '@league/domain';
import { formatMatchContext } from '@league/locales';
import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';
import type { LocalMatch } from '../../../sync/local-match';
import {
  Badge,
  Button,
  Column,
  MatchRow,
  Row,
  RowCard,
  ScoreboardCard,
  Text,
  Touchable,
  VenueRow,
} from '../../../ui';
import { SyncBadge } from '../outbox/SyncBadge';
import { isReportMissing, isStoredMatch, type AgendaMatch } from './agenda-sections';

interface AgendaCardProps {
  match: AgendaMatch;
  nowMs: number;
}

function useOpenMatch({ id, status }: AgendaMatch): () => void {
  const navigation = useNavigation();
  return () =>
    navigation.navigate(hasMatchEnded(status) ? 'MatchReport' : 'MatchConsole', { matchId: id });
}

function MatchBadges({ match, nowMs }: { match: LocalMatch; nowMs: number }): ReactNode {
  const { t } = useTranslation('agenda');
  const { status, unsettledItems } = match;
  const isDue = isReportMissing(match, nowMs);
  const task = match.report.reopenReason === null ? 'missing_report' : 'reopened';
  const hasSyncBadge = unsettledItems.length > 0 || isMatchInPlay(status);
  return (
    <Row wrap gap={6} style={styles.badges}>
      {isDue && (
        <Badge
          tone="danger"
          icon={task === 'reopened' ? RotateCcw : ClipboardPen}
          label={t(`task.${task}`)}
        />
      )}
      {hasSyncBadge && <SyncBadge items={unsettledItems} />}
      {!hasSyncBadge && !isDue && status === 'scheduled' && (
        <Badge tone="success" icon={CircleCheck} label={t('readyOffline')} />
      )}
    </Row>
  );
}

export function AgendaCard({ match, nowMs }: AgendaCardProps): ReactNode {
  const { t, i18n } = useTranslation('match');
  const openMatch = useOpenMatch(match);
  return (
    <RowCard>
      <Row wrap gap={6} justify="space-between" style={styles.header}>
        <Text variant="caption" weight="medium" color="textMuted">
          {formatMatchContext(i18n, match)}
        </Text>
        {isStoredMatch(match) && <MatchBadges match={match} nowMs={nowMs} />}
        {!isStoredMatch(match) && hasMatchEnded(match.status) && (
          <Badge
            tone={match.status === 'confirmed' ? 'success' : 'neutral'}
            label={t(`status.${match.status}`)}
          />
        )}
      </Row>
      <MatchRow match={match} onPress={openMatch} />
      {match.venue && match.status === 'scheduled' && <VenueRow venue={match.venue} />}
    </RowCard>
  );
}

export function FeaturedAgendaCard({ match, nowMs }: AgendaCardProps): ReactNode {
  const { t } = useTranslation('agenda');
  const openMatch = useOpenMatch(match);
  return (
    <RowCard>
      <Column>
        <Touchable style={styles.scoreboardButton} onPress={openMatch}>
          <ScoreboardCard match={match} />
        </Touchable>
        <Row wrap gap={8} justify="space-between" style={styles.actions}>
          {isStoredMatch(match) && <MatchBadges match={match} nowMs={nowMs} />}
          <Button
            size="small"
            label={t(isMatchInPlay(match.status) ? 'resumeMatch' : 'openMatch')}
            style={styles.openButton}
            onPress={openMatch}
          />
        </Row>
      </Column>
      {match.venue && <VenueRow venue={match.venue} />}
    </RowCard>
  );
}

const styles = StyleSheet.create({
  header: { paddingLeft: 16, paddingRight: 12, paddingVertical: 8 },
  badges: { flexShrink: 1 },
  scoreboardButton: { padding: 4 },
  actions: { paddingHorizontal: 12, paddingTop: 6, paddingBottom: 10 },
  openButton: { flexGrow: 1 },
});
