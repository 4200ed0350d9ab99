import type { TeamResult } from '@league/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import classes from './team-form.module.css';

/** A team's latest results as W, D and L badges. */
export function TeamForm({ results }: { results: readonly TeamResult[] }): ReactNode {
  const { t } = useTranslation('match');
  return (
    <span className={classes.form}>
      {results.map((result, index) => (
        <span
          key={index}
          role="img"
          aria-label={t(`result.${result}`)}
          className={classes.result}
          style={{ background: `var(--color-${result})` }}
        >
          {t(`shortResult.${result}`)}
        </span>
      ))}
    </span>
  );
}
