import type { MatchEvent } from '@league/api';
import {
  formatMatchMinute,
  listTimelineEntries,
  type PlayerEventType,
  type TimelineEntry,
} from '@league/domain';
import { formatPeriodEntry, formatPlayerEntry } from '@league/locales';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Text } from '../content/Text';
import { Appear } from '../feedback/Appear';
import { Card } from '../layout/Card';
import { Column, Row } from '../layout/Flex';
import { EventIcon } from './EventIcon';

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

const PlayerEventRow = memo(function PlayerEventRow(entry: Entry): ReactNode {
  const { i18n } = useTranslation();
  const { title, detail } = formatPlayerEntry(i18n, entry);
  const isHome = entry.side === 'home';
  const align = isHome ? 'right' : 'auto';
  return (
    <Appear>
      <View accessible style={styles.eventRow(isHome)}>
        <View style={styles.half(isHome)}>
          <Column grow>
            <Text weight="semibold" align={align} numberOfLines={2} maxFontSizeMultiplier={1.5}>
              {title}
            </Text>
            <Text
              variant="caption"
              color="textMuted"
              align={align}
              numberOfLines={2}
              maxFontSizeMultiplier={1.5}
            >
              {detail}
            </Text>
          </Column>
          <EventIcon type={entry.type as PlayerEventType | 'second_yellow'} />
        </View>
        <Text variant="numeral" size={18} color="textMuted" align="center" style={styles.minute}>
          {formatMatchMinute(entry.event)}
        </Text>
        <View style={styles.half(isHome)} />
      </View>
    </Appear>
  );
});

interface TimelineProps {
  /** In match order. */
  events: readonly MatchEvent[];
  homeTeamId: string;
  timeZone: string;
}

/** The two-sided timeline, newest first. */
export function Timeline({ events, homeTeamId, timeZone }: TimelineProps): ReactNode {
  const entries = listTimelineEntries(events, homeTeamId).filter(
    (entry) => entry.type !== 'second_half',
  );
  return (
    <Card style={styles.card}>
      {entries
        .reverse()
        .map((entry) =>
          entry.side === null ? (
            <PeriodRow key={entry.event.id} {...entry} timeZone={timeZone} />
          ) : (
            <PlayerEventRow key={entry.event.id} {...entry} />
          ),
        )}
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: { gap: 0, padding: 8 },
  periodRow: { minHeight: 40, paddingHorizontal: 2 },
  rule: { flex: 1, minWidth: 12, height: theme.dividerWidth, backgroundColor: theme.colors.border },
  eventRow: (isHome: boolean) => ({
    flexDirection: isHome ? 'row' : 'row-reverse',
    alignItems: 'center',
    minHeight: 54,
    paddingVertical: 6,
  }),
  half: (isHome: boolean) => ({
    flex: 1,
    flexDirection: isHome ? 'row' : 'row-reverse',
    alignItems: 'center',
    gap: 8,
  }),
  minute: { minWidth: 48, flexShrink: 0 },
}));
