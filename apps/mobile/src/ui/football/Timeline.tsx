import type { MatchEvent, MatchSummary } from '@league/api';
import {
  formatMatchMinute,
  listTimelineEntries,
  type PlayerEventType,
  type TimelineEntry,
} from '@league/domain';
import { formatPeriodEntry, formatPlayerEntry, joinDetails } from '@league/locales';
import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';
import { Text } from '../content/Text';
import { Appear } from '../feedback/Appear';
import { Skeleton } from '../feedback/Skeleton';
import { Card } from '../layout/Card';
import { Column, Row } from '../layout/Flex';
import { EventIcon } from './EventIcon';

/** The window width, at the default text size, below which a name no longer fits half a row. */
const MIN_TWO_COLUMN_WIDTH = 360;
const MAX_TWO_COLUMN_NAME_LENGTH = 24;

type Entry = TimelineEntry<MatchEvent>;

const PeriodRow = memo(function PeriodRow({
  timeZone,
  ...entry
}: Entry & { timeZone: string }): ReactNode {
  const { i18n } = useTranslation();
  return (
    <Row gap={10} style={styles.periodRow}>
      <View style={styles.rule} />
      <Text
        variant="caption"
        weight="semibold"
        color="textMuted"
        align="center"
        maxFontSizeMultiplier={1.5}
      >
        {formatPeriodEntry(i18n, entry, timeZone)}
      </Text>
      <View style={styles.rule} />
    </Row>
  );
});

/** In a compact row the minute moves from the centre to the team's edge, which widens the name. */
const PlayerEventRow = memo(function PlayerEventRow({
  teamName,
  isCompact,
  ...entry
}: Entry & { teamName: string; isCompact: boolean }): ReactNode {
  const { i18n } = useTranslation();
  const { title, detail } = formatPlayerEntry(i18n, entry);
  const minute = formatMatchMinute(entry.event);
  const isReversed = entry.side === (isCompact ? 'away' : 'home');
  const textProps = { align: isReversed ? 'right' : 'auto', maxFontSizeMultiplier: 1.5 } as const;
  return (
    <View
      accessible
      aria-label={joinDetails(minute, title, detail, teamName)}
      style={styles.eventRow(isReversed)}
    >
      {!isCompact && <Column grow />}
      <Text variant="numeral" size={18} color="textMuted" align="center" style={styles.minute}>
        {minute}
      </Text>
      <View style={styles.event(isReversed)}>
        <EventIcon type={entry.type as PlayerEventType | 'second_yellow'} />
        <Column grow>
          <Text weight="semibold" {...textProps}>
            {title}
          </Text>
          <Text variant="caption" color="textMuted" {...textProps}>
            {detail}
          </Text>
        </Column>
      </View>
    </View>
  );
});

function useIsCompact(events: readonly MatchEvent[]): boolean {
  const { width, fontScale } = useWindowDimensions();
  const { textScale } = useUnistyles().theme;
  const hasLongName = events
    .flatMap((event) => [event.playerName, event.incomingPlayerName])
    .some((name) => name && name.length > MAX_TWO_COLUMN_NAME_LENGTH);
  return hasLongName || width / (fontScale * textScale) < MIN_TWO_COLUMN_WIDTH;
}

interface TimelineProps {
  /** In match order. */
  events: readonly MatchEvent[];
  match: MatchSummary;
}

/** The two-sided timeline, newest first. Only an event that arrives later is animated. */
export function Timeline({ events, match }: TimelineProps): ReactNode {
  const [initialEventIds] = useState(() => new Set(events.map(({ id }) => id)));
  const isCompact = useIsCompact(events);
  const entries = listTimelineEntries(events, match.homeTeam.id).filter(
    (entry) => entry.type !== 'second_half',
  );

  function renderEntry(entry: Entry): ReactNode {
    const { id } = entry.event;
    if (entry.side === null)
      return <PeriodRow key={id} {...entry} timeZone={match.league.timeZone} />;
    const teamName = match[`${entry.side}Team`].name;
    const row = <PlayerEventRow key={id} {...entry} teamName={teamName} isCompact={isCompact} />;
    return initialEventIds.has(id) ? row : <Appear key={id}>{row}</Appear>;
  }

  return <Card style={styles.card}>{entries.reverse().map(renderEntry)}</Card>;
}

export function TimelineSkeleton(): ReactNode {
  return (
    <Card style={styles.card}>
      {[true, false, false, true, false, true].map((isReversed, index) => (
        <View key={index} style={styles.eventRow(isReversed)}>
          <Column grow />
          <Column align="center" style={styles.minute}>
            <Skeleton width={22} height={14} />
          </Column>
          <View style={styles.event(isReversed)}>
            <Skeleton width={20} height={20} radius={10} />
            <Skeleton width="60%" height={12} />
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: { gap: 0, padding: 8 },
  periodRow: { minHeight: 40, paddingHorizontal: 2 },
  rule: { flex: 1, minWidth: 12, height: theme.dividerWidth, backgroundColor: theme.colors.border },
  eventRow: (isReversed: boolean) => ({
    flexDirection: isReversed ? 'row-reverse' : 'row',
    alignItems: 'center',
    minHeight: 54,
    paddingVertical: 6,
  }),
  event: (isReversed: boolean) => ({
    flex: 1,
    flexDirection: isReversed ? 'row-reverse' : 'row',
    alignItems: 'center',
    gap: 8,
  }),
  minute: { minWidth: 48, flexShrink: 0, paddingHorizontal: 4 },
}));
