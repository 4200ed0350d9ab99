import type { MatchSummary, ScheduleClash } from '@league/api';
import {
  convertInstantToLocalTime,
  getMatchDurationMinutes,
  getMatchInterval,
  groupBy,
  HOUR_MS,
  isMatchCalledOff,
  MINUTE_MS,
} from '@league/domain';
import { formatDate, formatMatchName } from '@league/locales';
import { Box, Group, Paper, Text } from '@mantine/core';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Crest } from '../../../shared/Crest';
import { useLeague, useLeagueLocale } from '../../shell/league-context';
import { SectionHeader } from '../../ui/PageHeader';
import classes from './schedule.module.css';

const COLUMNS_PER_HOUR = 12;
const MIN_HOUR_COUNT = 4;
const MIN_BOOKING_WIDTH = 165;

interface VenueTimelineProps {
  matches: MatchSummary[];
  clashes: ScheduleClash[];
}

function DayTimeline({ matches, clashes }: VenueTimelineProps): ReactNode {
  const { i18n } = useTranslation();
  const { timeZone, halfLengthMinutes } = useLeague();
  const locale = useLeagueLocale();
  const bookings = matches.map((match) => ({
    match,
    ...getMatchInterval(match.kickoffAt, halfLengthMinutes),
  }));
  const firstStartMs = Math.min(...bookings.map((booking) => booking.startMs));
  const lastEndMs = Math.max(...bookings.map((booking) => booking.endMs));
  const minutesPastHour = Number(convertInstantToLocalTime(firstStartMs, timeZone).time.slice(3));
  const originMs = firstStartMs - minutesPastHour * MINUTE_MS;
  const hourCount = Math.max(MIN_HOUR_COUNT, Math.ceil((lastEndMs - originMs) / HOUR_MS));
  const minHourWidth = (MIN_BOOKING_WIDTH * 60) / getMatchDurationMinutes(halfLengthMinutes);
  const getGridLine = (instantMs: number): number =>
    1 + Math.round(((instantMs - originMs) / HOUR_MS) * COLUMNS_PER_HOUR);
  const clashingIds = clashes
    .filter((clash) => clash.type === 'venue')
    .map((clash) => clash.matchId);
  const venues = [...groupBy(bookings, ({ match }) => match.venue?.name ?? '')].sort(
    ([first], [second]) => first.localeCompare(second),
  );

  return (
    <Paper tabIndex={0} style={{ overflowX: 'auto' }}>
      <Box
        className={classes.timeline}
        style={{
          '--min-track-width': `${hourCount * minHourWidth}px`,
          '--column-count': hourCount * COLUMNS_PER_HOUR,
        }}
      >
        <span />
        <div className={classes.hours}>
          {Array.from({ length: hourCount }, (_, index) => (
            <Text
              key={index}
              size="xs"
              c="dimmed"
              style={{ gridColumn: `span ${COLUMNS_PER_HOUR}` }}
            >
              {formatDate(originMs + index * HOUR_MS, 'time', locale)}
            </Text>
          ))}
        </div>
        {venues.map(([venueName, venueBookings]) => (
          <Fragment key={venueName}>
            <Text size="sm" fw={500}>
              {venueName}
            </Text>
            <div className={classes.track}>
              {venueBookings.map(({ match, startMs, endMs }) => (
                <div
                  key={match.id}
                  className={classes.booking}
                  title={formatMatchName(i18n, match)}
                  data-clash={clashingIds.includes(match.id)}
                  style={{ gridColumn: `${getGridLine(startMs)} / ${getGridLine(endMs)}` }}
                >
                  {[match.homeTeam, match.awayTeam].map((team) => (
                    <Group key={team.id} gap={6} wrap="nowrap">
                      <Crest team={team} size={16} />
                      <Text size="xs" fw={500} truncate>
                        {team.name}
                      </Text>
                    </Group>
                  ))}
                </div>
              ))}
            </div>
          </Fragment>
        ))}
      </Box>
    </Paper>
  );
}

/** One timeline per day, of the matches that occupy a venue. */
export function VenueTimeline({ matches, clashes }: VenueTimelineProps): ReactNode {
  const { t } = useTranslation('schedule');
  const locale = useLeagueLocale();
  const bookedMatches = matches.filter(({ venue, status }) => venue && !isMatchCalledOff(status));
  const matchesByDay = groupBy(bookedMatches, (match) =>
    formatDate(match.kickoffAt, 'longDate', locale),
  );
  return [...matchesByDay].map(([day, dayMatches]) => (
    <Fragment key={day}>
      <SectionHeader title={t('timelineTitle', { day })} />
      <DayTimeline matches={dayMatches} clashes={clashes} />
    </Fragment>
  ));
}
