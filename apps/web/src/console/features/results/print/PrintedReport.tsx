import type { MatchReview } from '@league/api';
import {
  formatMatchMinute,
  getReportFlagKey,
  listTimelineEntries,
  TEAM_SIDES,
} from '@league/domain';
import {
  formatEventPlayers,
  formatPlayerName,
  formatReportFlag,
  formatResultStatus,
  formatScore,
} from '@league/locales';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import classes from './print.module.css';
import { Field, PrintedDocument } from './PrintedDocument';

function EventTable({ review }: { review: MatchReview }): ReactNode {
  const { t, i18n } = useTranslation(['matchSheet', 'review', 'match']);
  const { homeTeam, awayTeam } = review;
  const entries = listTimelineEntries(review.events, homeTeam.id).filter((entry) => entry.side);
  if (entries.length === 0) return <Field label={t('review:events')}>{t('review:noEvents')}</Field>;
  return (
    <table aria-label={t('review:events')}>
      <thead>
        <tr>
          <th>{t('entry.minute')}</th>
          <th>{t('entry.type')}</th>
          <th>{t('entry.team')}</th>
          <th>{t('number')}</th>
          <th>{t('player')}</th>
        </tr>
      </thead>
      <tbody>
        {entries.map(({ event, type, scoreText }) => (
          <tr key={event.id}>
            <td>{formatMatchMinute(event)}</td>
            <td>
              {t(`match:event.${type}`)}{' '}
              {(type === 'goal' || type === 'own_goal') && <b>{scoreText}</b>}
            </td>
            <td>{event.teamId === homeTeam.id ? homeTeam.name : awayTeam.name}</td>
            <td>{event.shirtNumberIn ?? event.shirtNumber}</td>
            <td>{formatEventPlayers(i18n, event)}</td>
          </tr>
        ))}
      </tbody>
    </table>
  );
}

export function PrintedReport({ review }: { review: MatchReview }): ReactNode {
  const { t, i18n } = useTranslation(['review', 'matchSheet', 'match']);
  const override = review.events.find((event) => event.type === 'score_override');
  return (
    <PrintedDocument
      title={t('title')}
      match={review}
      score={
        <div className={classes.score}>
          <div className="numeral">{formatScore(review)}</div>
          {formatResultStatus(i18n, review)}
        </div>
      }
    >
      {override && <Field label={t('match:event.score_override')}>{override.reason}</Field>}
      <EventTable review={review} />
      <div className={classes.columns}>
        {TEAM_SIDES.map((side) => {
          const names = review.rosters[side]
            .filter((player) => player.isPresent)
            .map(
              ({ displayName, shirtNumber }) =>
                `${shirtNumber} ${formatPlayerName(i18n, displayName, shirtNumber)}`,
            );
          return (
            <Field key={side} label={t('present')}>
              {names.join(', ') || t('nobodyPresent')}
            </Field>
          );
        })}
      </div>
      {review.flags.length > 0 && (
        <Field label={t('matchSheet:flags')}>
          {review.flags.map((flag) => (
            <div key={getReportFlagKey(flag)}>{formatReportFlag(i18n, flag, review)}</div>
          ))}
        </Field>
      )}
      <Field label={t('notes')}>{review.report.notes}</Field>
    </PrintedDocument>
  );
}
