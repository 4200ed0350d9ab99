import type { OrganizerMatch } from '@league/api';
import { hasMatchStarted, isMatchInPlay, TEAM_SIDES } from '@league/domain';
import { formatMatchScore, joinDetails } from '@league/locales';
import { Group, Stack, Text } from '@mantine/core';
import { useMediaQuery } from '@mantine/hooks';
import { Link } from '@tanstack/react-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TeamLabel } from '../../ui/TeamLabel';
import classes from './results.module.css';

interface ScoreProps {
  match: OrganizerMatch;
}

function ScoreText({ match, children }: ScoreProps & { children: ReactNode }): ReactNode {
  return (
    <Text
      className="numeral"
      fz={22}
      lh={1.1}
      flex="none"
      c={isMatchInPlay(match.status) ? 'red' : undefined}
    >
      {children}
    </Text>
  );
}

function ScoreNote({ match }: ScoreProps): ReactNode {
  const { t } = useTranslation('match');
  const { homeShootoutScore, awayShootoutScore, status, outcome } = match;
  const note = joinDetails(
    homeShootoutScore !== null && `(${homeShootoutScore}–${awayShootoutScore})`,
    hasMatchStarted(status) && outcome !== 'played' && t(`shortOutcome.${outcome}`),
  );
  return (
    note && (
      <Text size="xs" c="dimmed">
        {note}
      </Text>
    )
  );
}

function InlineScore({ match }: ScoreProps): ReactNode {
  return (
    <div className={classes.inlineScore}>
      <TeamLabel team={match.homeTeam} isReversed />
      <div>
        <ScoreText match={match}>{formatMatchScore(match)}</ScoreText>
        <ScoreNote match={match} />
      </div>
      <TeamLabel team={match.awayTeam} />
    </div>
  );
}

function StackedScore({ match }: ScoreProps): ReactNode {
  return (
    <Stack gap={6} pr={12} ta="right">
      {TEAM_SIDES.map((side) => (
        <Group key={side} justify="space-between" wrap="nowrap">
          <TeamLabel team={match[`${side}Team`]} />
          {hasMatchStarted(match.status) && (
            <ScoreText match={match}>{match[`${side}Score`]}</ScoreText>
          )}
        </Group>
      ))}
      <ScoreNote match={match} />
    </Stack>
  );
}

/** The teams and the score, as a link to the match. A phone shows one team on each line. */
export function ScoreLink({ match }: ScoreProps): ReactNode {
  const isNarrow = useMediaQuery('(width < 36em)', false, { getInitialValueInEffect: false });
  return (
    <Link
      to="/leagues/$leagueId/matches/$matchId"
      params={{ leagueId: match.league.id, matchId: match.id }}
      className={classes.teams}
    >
      {isNarrow ? <StackedScore match={match} /> : <InlineScore match={match} />}
    </Link>
  );
}
