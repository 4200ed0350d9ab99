import type { MatchEvent } from '@league/api';
import {
  applyEventDeletion,
  formatMatchMinute,
  isPeriodEventType,
  isPlayerEventType,
  listTimelineEntries,
} from '@league/domain';
import { memo, useDeferredValue, useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useStore } from 'zustand';
import type { LocalMatch } from '../../../sync/local-match';
import { RowCard, Text } from '../../../ui';
import { formatEventSubject, formatEventSummary } from '../event-text';
import { OrganizerBanners } from '../OrganizerBanners';
import { EventRow } from './EventRow';
import type { MatchRecorder, RecordedChange } from './match-recorder';
import { EarlyEndRows } from './PeriodControls';
import { UndoBar } from './UndoBar';

/** Any player event, and the one period event that the match rules allow to be undone. */
function isEditable(match: LocalMatch, event: MatchEvent): boolean {
  if (!isPeriodEventType(event.type)) return isPlayerEventType(event.type);
  return applyEventDeletion({ ...match, homeTeamId: match.homeTeam.id }, event.id) !== null;
}

interface EventListProps {
  match: LocalMatch;
  recorder: MatchRecorder;
  microphoneBanner: ReactNode;
  onEdit(eventId: string): void;
}

const EventListContent = memo(function EventListContent({
  match,
  lastChange,
  recorder,
  microphoneBanner,
  onEdit,
}: EventListProps & { lastChange: RecordedChange | null }): ReactNode {
  const { t, i18n } = useTranslation('matchConsole');
  const scrollView = useRef<ScrollView>(null);
  const undoBarEventId = lastChange?.addedEvents?.[0]?.id;
  const entries = listTimelineEntries(match.events, match.homeTeam.id)
    .filter(({ event }) => event.id !== undoBarEventId)
    .reverse();
  const uncountedIds = match.unsettledItems
    .filter((item) => item.status !== 'pending')
    .map((item) => item.payload.id);

  useEffect(() => {
    if (lastChange) scrollView.current?.scrollTo({ y: 0, animated: false });
  }, [lastChange]);

  return (
    <ScrollView ref={scrollView} style={styles.list} contentContainerStyle={styles.content}>
      {lastChange && <UndoBar change={lastChange} recorder={recorder} />}
      {microphoneBanner}
      <OrganizerBanners match={match} />
      {entries.length > 0 && (
        <RowCard>
          {entries.map(({ event, type }) => (
            <EventRow
              key={event.id}
              eventId={event.id}
              type={type}
              minuteText={formatMatchMinute(event)}
              subject={formatEventSubject(i18n, event)}
              summary={formatEventSummary(i18n, event)}
              team={[match.homeTeam, match.awayTeam].find(({ id }) => id === event.teamId)}
              isUncounted={uncountedIds.includes(event.id)}
              onEdit={isEditable(match, event) ? onEdit : undefined}
            />
          ))}
        </RowCard>
      )}
      {!match.events.some((event) => isPlayerEventType(event.type)) && (
        <Text variant="caption" color="textMuted" align="center" style={styles.hint}>
          {t('noEvents')}
        </Text>
      )}
      <EarlyEndRows status={match.status} period={match.period} recorder={recorder} />
    </ScrollView>
  );
});

/**
 * The console's only scrolling part: Undo, then the events, newest first. An action changes `match`
 * and then `lastChange`. Both are deferred, so the list renders once and does not delay the score.
 */
export function EventList(props: EventListProps): ReactNode {
  const match = useDeferredValue(props.match);
  const lastChange = useDeferredValue(useStore(props.recorder.lastChange));
  return <EventListContent {...props} match={match} lastChange={lastChange} />;
}

const styles = StyleSheet.create({
  list: { flex: 1, marginTop: 12, marginHorizontal: 16 },
  content: { gap: 8, paddingBottom: 8 },
  hint: { paddingHorizontal: 16, paddingVertical: 8 },
});
