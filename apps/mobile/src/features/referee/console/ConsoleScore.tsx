import { useNow } from '@league/api/react';
import { computeMatchClock, formatMatchMinute, type RunningPeriod } from '@league/domain';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';
import type { LocalMatch } from '../../../sync/local-match';
import { Appear, Column, Row, Text } from '../../../ui';
import { useIsCompact } from './use-is-compact';

const TICK_INTERVAL_MS = 500;

function formatStopwatch(elapsedSeconds: number): string {
  return [Math.floor(elapsedSeconds / 60), elapsedSeconds % 60]
    .map((value) => String(value).padStart(2, '0'))
    .join(':');
}

interface ClockFaceProps {
  reading: string;
  caption: string;
  isAddedTime?: boolean;
}

const ClockFace = memo(function ClockFace({
  reading,
  caption,
  isAddedTime,
}: ClockFaceProps): ReactNode {
  const isCompact = useIsCompact();
  return (
    <Column role="timer" accessible align="center" style={styles.clock}>
      <Text variant="numeral" size={isCompact ? 40 : 50} maxFontSizeMultiplier={1}>
        {reading}
      </Text>
      <Text
        variant="caption"
        weight="semibold"
        color={isAddedTime ? 'danger' : 'textMuted'}
        maxFontSizeMultiplier={1.2}
        style={styles.caption}
      >
        {caption}
      </Text>
    </Column>
  );
});

/** A tick re-renders this component alone. */
const RunningClock = memo(function RunningClock(runningPeriod: RunningPeriod): ReactNode {
  const { t } = useTranslation(['matchConsole', 'match']);
  const clock = computeMatchClock(runningPeriod, useNow(TICK_INTERVAL_MS));
  const periodName = clock.period === 1 ? t('firstHalf') : t('match:event.second_half');
  const isAddedTime = clock.addedMinute > 0;
  return (
    <ClockFace
      reading={formatStopwatch(clock.elapsedSeconds)}
      caption={isAddedTime ? `${t('form.addedMinute')} ${formatMatchMinute(clock)}` : periodName}
      isAddedTime={isAddedTime}
    />
  );
});

function MatchClock({ match }: { match: LocalMatch }): ReactNode {
  const { t } = useTranslation(['match', 'matchConsole']);
  const { status, period, periodStartedAt, league } = match;
  if (status === 'halftime') {
    return <ClockFace reading={t('shortHalftime')} caption={t('status.halftime')} />;
  }
  if (status === 'finished' || periodStartedAt === null) {
    return <ClockFace reading={t('shortOutcome.played')} caption={t('status.finished')} />;
  }
  if (match.isRetroactive)
    return <ClockFace reading="–" caption={t('matchConsole:typedMinutes')} />;
  return (
    <RunningClock
      period={period}
      periodStartedAt={periodStartedAt}
      halfLengthMinutes={league.halfLengthMinutes}
    />
  );
}

interface TeamScoreProps {
  teamName: string;
  score: number;
  /** Keeps two digits apart from the clock. */
  isScaledDown: boolean;
}

const TeamScore = memo(function TeamScore(props: TeamScoreProps): ReactNode {
  const fullSize = useIsCompact() ? 58 : 84;
  return (
    <Column
      grow
      align="center"
      accessible
      role="img"
      aria-label={`${props.teamName}: ${props.score}`}
    >
      <Appear key={props.score} offsetY={-12}>
        <Text
          variant="numeral"
          size={props.isScaledDown ? 0.8 * fullSize : fullSize}
          maxFontSizeMultiplier={1}
        >
          {props.score}
        </Text>
      </Appear>
    </Column>
  );
});

export function ConsoleScore({ match }: { match: LocalMatch }): ReactNode {
  const hasTwoDigits = Math.max(match.homeScore, match.awayScore) >= 10;
  return (
    <Row style={styles.score}>
      <TeamScore
        teamName={match.homeTeam.name}
        score={match.homeScore}
        isScaledDown={hasTwoDigits}
      />
      <MatchClock match={match} />
      <TeamScore
        teamName={match.awayTeam.name}
        score={match.awayScore}
        isScaledDown={hasTwoDigits}
      />
    </Row>
  );
}

// The negative margins take back empty line height around the large digits.
const styles = StyleSheet.create({
  score: { marginTop: -4, marginBottom: 2, paddingHorizontal: 16, pointerEvents: 'none' },
  clock: { minWidth: 120 },
  caption: { marginTop: -6 },
});
