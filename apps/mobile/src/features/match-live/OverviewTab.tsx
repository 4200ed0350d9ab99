import type { MatchDetail } from '@league/api';
import { hasMatchStarted } from '@league/domain';
import { formatKickoff, formatMatchNotices } from '@league/locales';
import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Info from 'lucide-react-native/icons/info';
import UserRound from 'lucide-react-native/icons/user-round';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';
import { Banner, Card, Icon, Row, RowCard, Text, Timeline, VenueRow } from '../../ui';
import { MatchPreview } from './MatchPreview';

function DetailRow({ icon, text }: { icon: LucideIcon; text: string }): ReactNode {
  return (
    <Row gap={8} style={styles.detailRow}>
      <Icon icon={icon} size={16} color="textMuted" />
      <Text variant="caption" color="textMuted">
        {text}
      </Text>
    </Row>
  );
}

function MatchEvents({ match }: { match: MatchDetail }): ReactNode {
  const { t } = useTranslation('matchLive');
  const { events } = match;
  if (events.every((event) => event.type === 'score_override')) {
    return (
      <Card>
        <Text color="textMuted" align="center">
          {t('noEvents')}
        </Text>
      </Card>
    );
  }
  return <Timeline events={events} match={match} />;
}

/** The timeline from kickoff, and form and earlier meetings before it. */
export const OverviewTab = memo(function OverviewTab({ match }: { match: MatchDetail }): ReactNode {
  const { t, i18n } = useTranslation('match');
  const hasStarted = hasMatchStarted(match.status);
  const refereeName = match.referee?.displayName;
  return (
    <>
      {formatMatchNotices(i18n, match).map((notice) => (
        <Banner key={notice} tone="warning" icon={Info} message={notice} />
      ))}
      {hasStarted && <MatchEvents match={match} />}
      <RowCard>
        {match.status !== 'postponed' && (
          <DetailRow icon={CalendarDays} text={formatKickoff(i18n, match)} />
        )}
        {match.venue && <VenueRow venue={match.venue} />}
        {refereeName && <DetailRow icon={UserRound} text={`${t('referee')} · ${refereeName}`} />}
      </RowCard>
      {!hasStarted && <MatchPreview match={match} />}
    </>
  );
});

const styles = StyleSheet.create((theme) => ({
  detailRow: { minHeight: theme.touchTarget, paddingHorizontal: 16, paddingVertical: 8 },
}));
