import type { LeagueRound } from '@league/api';
import { formatRoundName } from '@league/locales';
import { UnstyledButton } from '@mantine/core';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import classes from './round-strip.module.css';

/** The rounds of a preview have no counts. */
type StripRound = Pick<LeagueRound, 'round' | 'knockout'> &
  Partial<Pick<LeagueRound, 'matchCount' | 'confirmedCount'>>;

interface RoundStripProps {
  rounds: StripRound[];
  roundsWithClashes?: number[];
  selectedRound: number;
  onSelect(round: number): void;
}

export function RoundStrip({
  rounds,
  roundsWithClashes,
  selectedRound,
  onSelect,
}: RoundStripProps): ReactNode {
  const { t, i18n } = useTranslation('schedule');
  const selectedButtonRef = useRef<HTMLButtonElement>(null);

  // scrollIntoView would also scroll the page to a strip that is below the fold.
  useEffect(() => {
    const button = selectedButtonRef.current;
    const strip = button?.parentElement;
    if (!button || !strip) return;
    strip.scrollLeft = button.offsetLeft - (strip.clientWidth - button.clientWidth) / 2;
  }, [selectedRound]);

  return (
    <div role="group" aria-label={t('rounds')} className={classes.roundStrip}>
      {rounds.map(({ round, knockout, matchCount, confirmedCount = 0 }) => {
        const hasClash = roundsWithClashes?.includes(round);
        const name = formatRoundName(i18n, { round, knockout });
        return (
          <UnstyledButton
            key={round}
            ref={round === selectedRound ? selectedButtonRef : undefined}
            className={classes.round}
            title={name}
            aria-label={hasClash ? t('roundWithClash', { name }) : name}
            aria-pressed={round === selectedRound}
            data-complete={confirmedCount === matchCount}
            data-clash={hasClash}
            onClick={() => onSelect(round)}
          >
            {round}
          </UnstyledButton>
        );
      })}
    </div>
  );
}
