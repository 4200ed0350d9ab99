import type { MatchDetail, MatchReview } from '@league/api';
import { hasMatchStarted } from '@league/domain';
import { formatDateAndTime, formatRefereeName, joinDetails } from '@league/locales';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Card, Column, Row, RowCard, Section, Text, Timeline } from '../../../ui';
import { StatusBadge } from '../StatusBadge';
import { OverrideBanner } from './OverrideBanner';

/** When, where and who, the referee's notes, and what an organizer has changed. */
export function ReportDetails({ review }: { review: MatchReview }): ReactNode {
  const { t, i18n } = useTranslation('review');
  const { notes, submittedAt, reopenReason } = review.report;
  const locale = { language: i18n.language, timeZone: review.league.timeZone };
  return (
    <>
      <RowCard>
        <Column gap={2} padding={16}>
          <Row wrap gap={4} justify="space-between">
            <Text weight="semibold">{formatDateAndTime(review.kickoffAt, locale)}</Text>
            <StatusBadge match={review} />
          </Row>
          <Text variant="caption" color="textMuted">
            {joinDetails(review.venue?.name, formatRefereeName(i18n, review))}
          </Text>
        </Column>
        {submittedAt !== null && (
          <Column gap={4} padding={16}>
            {notes !== '' && (
              <Text variant="caption" weight="semibold">
                {t('notes')}
              </Text>
            )}
            {notes !== '' && <Text selectable>{notes}</Text>}
            <Text variant="caption" color="textMuted">
              {t('submittedAt', { time: formatDateAndTime(submittedAt, locale) })}
            </Text>
          </Column>
        )}
      </RowCard>
      {reopenReason !== null && (
        <Banner tone="warning" icon={RotateCcw} title={t('reopened')} message={reopenReason} />
      )}
      <OverrideBanner events={review.events} />
    </>
  );
}

export function ReportEvents({ review }: { review: MatchDetail }): ReactNode {
  const { t } = useTranslation('review');
  if (!hasMatchStarted(review.status)) return null;
  const events = review.events.filter((event) => event.type !== 'score_override');
  return (
    <Section title={t('events')}>
      {events.length > 0 ? (
        <Timeline events={events} match={review} />
      ) : (
        <Card>
          <Text color="textMuted">{t('noEvents')}</Text>
        </Card>
      )}
    </Section>
  );
}
