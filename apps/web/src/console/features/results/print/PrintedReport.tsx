import type { MatchReview } from '@league/api';
import { findScoreOverride, getReportFlagKey, TEAM_SIDES } from '@league/domain';
import {
  formatPlayerName,
  formatReportFlag,
  formatResultStatus,
  formatScore,
} from '@league/locales';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { buildEventTable } from '../events/event-table';
import classes from './print.module.css';
import { Field, PrintedDocument } from './PrintedDocument';

function EventTable({ review }: { review: MatchReview }): ReactNode {
  const { t, i18n } = useTranslation('review');
  const { header, rows } = buildEventTable(i18n, review);
  if (rows.length === 0) return <Field label={t('events')}>{t('noEvents')}</Field>;
  return (
    <table aria-label={t('events')}>
      <thead>
        <tr>
          {header.map((title) => (
            <th key={title}>{title}</th>
          ))}
        </tr>
      </thead>
      <tbody>
        {rows.map((cells, rowIndex) => (
          <tr key={rowIndex}>
            {cells.map((cell, index) => (
              <td key={index}>{cell}</td>
            ))}
          </tr>
        ))}
      </tbody>
    </table>
  );
}

export function PrintedReport({ review }: { review: MatchReview }): ReactNode {
  const { t, i18n } = useTranslation(['review', 'matchSheet', 'match']);
  const override = findScoreOverride(review.events);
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
