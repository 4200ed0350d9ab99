import type { MatchSummary } from '@league/api';
import { formatDate, formatRoundName, joinDetails } from '@league/locales';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Crest } from '../../../../shared/Crest';
import { getColorVariables } from '../../../../shared/theme-variables';
import { useLeague, useLeagueLocale } from '../../../shell/league-context';
import classes from './print.module.css';

/** A labelled box. Without children it is filled in by hand. */
export function Field({ label, children }: { label: string; children?: ReactNode }): ReactNode {
  return (
    <div className={classes.field}>
      <small>{label}</small>
      {children}
    </div>
  );
}

interface PrintedDocumentProps {
  title: string;
  match: MatchSummary;
  /** Shown between the teams. */
  score: ReactNode;
  children: ReactNode;
}

/** One sheet of paper with the match's heading and signature boxes, light in either scheme. */
export function PrintedDocument({
  title,
  match,
  score,
  children,
}: PrintedDocumentProps): ReactNode {
  const { t, i18n } = useTranslation(['matchSheet', 'match']);
  const league = useLeague();
  const locale = useLeagueLocale();
  const { homeTeam, awayTeam, kickoffAt } = match;
  return (
    <div className={classes.viewport} tabIndex={0}>
      <article className={classes.document} style={getColorVariables('light')}>
        <header className={classes.header}>
          <h2 className="numeral">{title}</h2>
          {joinDetails(league.name, league.season, formatRoundName(i18n, match))}
        </header>
        <div className={classes.columns}>
          <Field label={t('kickoff')}>
            {joinDetails(
              formatDate(kickoffAt, 'dayMonthYear', locale),
              formatDate(kickoffAt, 'time', locale),
            )}
          </Field>
          <Field label={t('match:venue')}>{match.venue?.name}</Field>
          <Field label={t('match:referee')}>{match.referee?.displayName}</Field>
        </div>
        <div className={classes.teams}>
          <h3>
            <Crest team={homeTeam} size={32} />
            {homeTeam.name}
          </h3>
          {score}
          <h3>
            {awayTeam.name}
            <Crest team={awayTeam} size={32} />
          </h3>
        </div>
        {children}
        <footer className={`${classes.columns} ${classes.tall}`}>
          <Field label={t('captainOf', { team: homeTeam.name })} />
          <Field label={t('match:referee')} />
          <Field label={t('captainOf', { team: awayTeam.name })} />
        </footer>
      </article>
    </div>
  );
}
