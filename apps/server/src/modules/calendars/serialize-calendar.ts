import type { MatchSummary } from '@league/api';
import { getMatchInterval, type MatchStatus } from '@league/domain';
import { formatMatchContext, formatMatchTitle } from '@league/locales';
import type { i18n } from 'i18next';
import { ICalCalendar, ICalEventStatus, type ICalEventData } from 'ical-generator';
import type { Context } from '../../context';
import type { CalendarContent } from './calendar-content';

const REFRESH_INTERVAL_SECONDS = 60 * 60;

const UNPLAYED_EVENT_STATUSES: Partial<Record<MatchStatus, ICalEventStatus>> = {
  cancelled: ICalEventStatus.CANCELLED,
  postponed: ICalEventStatus.TENTATIVE,
};

// RFC 5545 forbids control characters, and ical-generator writes the calendar's name unescaped.
function removeControlCharacters(text: string): string {
  return text.replace(/\p{Cc}+/gu, ' ');
}

function buildEvent(
  { settings, clock }: Context,
  translator: i18n,
  match: MatchSummary,
): ICalEventData {
  const { startMs, endMs } = getMatchInterval(match.kickoffAt, match.league.halfLengthMinutes);
  const unplayedStatus = UNPLAYED_EVENT_STATUSES[match.status];
  // Several calendar apps ignore STATUS in a subscription, so the title repeats it.
  const prefix = unplayedStatus ? `${translator.t(`match:status.${match.status}`)}: ` : '';
  const location = [match.venue?.name, match.venue?.address].filter(Boolean).join(', ');
  return {
    id: match.id,
    sequence: match.version,
    stamp: clock.now(),
    start: new Date(startMs),
    end: new Date(endMs),
    status: unplayedStatus ?? ICalEventStatus.CONFIRMED,
    summary: removeControlCharacters(prefix + formatMatchTitle(translator, match)),
    description: removeControlCharacters(formatMatchContext(translator, match)),
    location: removeControlCharacters(location) || null,
    url: `${settings.publicUrl}/matches/${match.id}`,
  };
}

export function serializeCalendar(
  context: Context,
  { name, language, matches }: CalendarContent,
): string {
  const translator = context.translators[language];
  return new ICalCalendar({
    name: removeControlCharacters(name),
    prodId: { company: translator.t('appName'), product: 'Matches', language },
    ttl: REFRESH_INTERVAL_SECONDS,
    events: matches.map((match) => buildEvent(context, translator, match)),
  }).toString();
}
