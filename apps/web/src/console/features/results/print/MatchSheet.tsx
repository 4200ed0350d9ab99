import type { MatchPlayer, MatchRosters, MatchSummary } from '@league/api';
import { TEAM_SIDES } from '@league/domain';
import { formatPlayerName } from '@league/locales';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import classes from './print.module.css';
import { Field, PrintedDocument } from './PrintedDocument';

const BLANK_COLUMNS = ['played', 'goals', 'yellow', 'red'] as const;
const MIN_ROW_COUNT = 18;
// For players who join after the sheet is printed.
const BLANK_ROW_COUNT = 2;

function PlayerRow({ player }: { player: MatchPlayer | undefined }): ReactNode {
  const { t, i18n } = useTranslation('matchSheet');
  const name = player && formatPlayerName(i18n, player.displayName, player.shirtNumber);
  const isBarred = player?.isSuspended || player?.isIneligible;
  return (
    <tr>
      <td>{player?.shirtNumber}</td>
      <td>
        {isBarred ? <s>{name}</s> : name} {player?.isCaptain && t('captainMark')}
      </td>
      {isBarred ? (
        <td colSpan={BLANK_COLUMNS.length} className={classes.barred}>
          {t(player?.isSuspended ? 'suspended' : 'ineligible')}
        </td>
      ) : (
        BLANK_COLUMNS.map((column) => <td key={column} />)
      )}
    </tr>
  );
}

/** What a referee fills in by hand: both rosters, who may not play, and blank columns. */
export function MatchSheet({
  match,
  rosters,
}: {
  match: MatchSummary;
  rosters: MatchRosters;
}): ReactNode {
  const { t } = useTranslation(['matchSheet', 'review']);
  const rowCount = Math.max(
    MIN_ROW_COUNT,
    ...TEAM_SIDES.map((side) => rosters[side].length + BLANK_ROW_COUNT),
  );
  return (
    <PrintedDocument
      title={t('sheetHeading')}
      match={match}
      score={
        <div className={`${classes.columns} ${classes.scoreFields}`}>
          <Field label={t('halftimeScore')} />
          <Field label={t('finalScore')} />
        </div>
      }
    >
      <div className={classes.columns}>
        {TEAM_SIDES.map((side) => (
          <table key={side} aria-label={match[`${side}Team`].name} className={classes.roster}>
            <thead>
              <tr>
                <th>{t('shortNumber')}</th>
                <th>{t('player')}</th>
                {BLANK_COLUMNS.map((column) => (
                  <th key={column}>{t(column)}</th>
                ))}
              </tr>
            </thead>
            <tbody>
              {Array.from({ length: rowCount }, (_, index) => (
                <PlayerRow key={index} player={rosters[side][index]} />
              ))}
            </tbody>
          </table>
        ))}
      </div>
      <div className={`${classes.columns} ${classes.tall}`}>
        <Field label={t('substitutions')} />
        <Field label={t('substitutions')} />
      </div>
      <div className={`${classes.columns} ${classes.tall}`}>
        <Field label={t('review:notes')} />
      </div>
    </PrintedDocument>
  );
}
