import { addDays } from '@league/domain';
import { formatDate, getCalendarDate, joinDetails } from '@league/locales';
import type { i18n } from 'i18next';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { Column, Section, VirtualList } from '../../../ui';
import type { AgendaMatch } from './agenda-sections';
import { AgendaCard, FeaturedAgendaCard } from './AgendaCard';

const DAY_OFFSETS = { yesterday: -1, today: 0, tomorrow: 1 };
const RELATIVE_DAYS = ['yesterday', 'today', 'tomorrow'] as const;

/** "Today · Saturday 16 January", in the league's time zone. */
export function formatMatchDay({ t, language }: i18n, match: AgendaMatch, nowMs: number): string {
  const { timeZone } = match.league;
  const today = getCalendarDate(nowMs, timeZone);
  const matchDate = getCalendarDate(match.kickoffAt, timeZone);
  const relativeDay = RELATIVE_DAYS.find((day) => addDays(today, DAY_OFFSETS[day]) === matchDate);
  const text = joinDetails(
    relativeDay && t(relativeDay),
    formatDate(match.kickoffAt, 'longDate', { language, timeZone }),
  );
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export interface AgendaRow {
  match: AgendaMatch;
  /** Consecutive rows with the same heading show it once. */
  heading: string;
  isFeatured?: boolean;
}

interface AgendaListProps {
  rows: AgendaRow[];
  nowMs: number;
  emptyState: ReactElement;
  onRefresh(): Promise<unknown>;
  onEndReached?(): void;
}

export function AgendaList({ rows, nowMs, emptyState, ...handlers }: AgendaListProps): ReactNode {
  return (
    <VirtualList
      {...handlers}
      data={rows}
      keyExtractor={(row) => row.match.id}
      getItemType={(row) => (row.isFeatured ? 'featured' : 'regular')}
      ListEmptyComponent={emptyState}
      renderItem={({ item: { match, heading, isFeatured }, index }) => {
        const MatchCard = isFeatured ? FeaturedAgendaCard : AgendaCard;
        return (
          <Column gap={8} style={styles.row}>
            {heading !== rows[index - 1]?.heading && <Section title={heading} />}
            <MatchCard match={match} nowMs={nowMs} />
          </Column>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({ row: { paddingBottom: 12 } });
