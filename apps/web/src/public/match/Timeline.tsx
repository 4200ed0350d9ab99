import type { MatchDetail, MatchEvent } from '@league/api';
import {
  formatMatchMinute,
  listTimelineEntries,
  type PlayerEventType,
  type TimelineEntry,
} from '@league/domain';
import { formatPeriodEntry, formatPlayerEntry } from '@league/locales';
import { ClipboardList } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EventIcon } from '../../shared/EventIcon';
import { EmptyState } from '../ui/EmptyState';
import classes from './match.module.css';

function TimelineRow({
  match,
  entry,
}: {
  match: MatchDetail;
  entry: TimelineEntry<MatchEvent>;
}): ReactNode {
  const { i18n } = useTranslation();
  if (entry.side === null) {
    return (
      <li className={classes.period}>
        <small>{formatPeriodEntry(i18n, entry, match.league.timeZone)}</small>
      </li>
    );
  }
  const { title, detail } = formatPlayerEntry(i18n, entry);
  return (
    <li className={classes.event}>
      <span className={`numeral ${classes.minute}`}>{formatMatchMinute(entry.event)}</span>
      <div className={classes[entry.side]}>
        <EventIcon type={entry.type as PlayerEventType | 'second_yellow'} size={20} />
        <span>
          <span className="visually-hidden">{match[`${entry.side}Team`].name}</span>
          <strong>{title}</strong>
          <small>{detail}</small>
        </span>
      </div>
    </li>
  );
}

/** The two-sided timeline, newest first. */
export function Timeline({ match }: { match: MatchDetail }): ReactNode {
  const { t } = useTranslation('matchLive');
  if (match.events.every((event) => event.type === 'score_override')) {
    return (
      <div className="card">
        <EmptyState icon={ClipboardList} title={t('noEventsTitle')} message={t('noEvents')} />
      </div>
    );
  }
  const entries = listTimelineEntries(match.events, match.homeTeam.id)
    .filter((entry) => entry.type !== 'second_half')
    .reverse();
  return (
    <div className="card">
      <ol className={classes.timeline} aria-label={t('tab.timeline')}>
        {entries.map((entry) => (
          <TimelineRow key={entry.event.id} match={match} entry={entry} />
        ))}
      </ol>
    </div>
  );
}
