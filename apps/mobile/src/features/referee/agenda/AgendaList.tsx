import { formatDayHeading } from '@league/locales';
import type { i18n } from 'i18next';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { Column, Section, VirtualList } from '../../../ui';
import { PushOffer } from '../../notifications/PushOffer';
import type { AgendaMatch } from './agenda-sections';
import { AgendaCard, FeaturedAgendaCard } from './AgendaCard';

export function formatMatchDay(translator: i18n, match: AgendaMatch, nowMs: number): string {
  return formatDayHeading(translator, match.kickoffAt, nowMs, match.league.timeZone);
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
      ListHeaderComponent={<PushOffer leagueRole="referee" marginBottom={12} />}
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
