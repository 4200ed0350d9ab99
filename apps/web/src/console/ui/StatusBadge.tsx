import type { MatchSummary } from '@league/api';
import { useNow } from '@league/api/react';
import type { OrganizerStatus } from '@league/domain';
import { formatLiveMinute, formatOrganizerStatus, joinDetails } from '@league/locales';
import { ORGANIZER_STATUS_TONES, TONES } from '@league/theme';
import { Badge } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getColorVariable } from '../../shared/theme-variables';

const TICK_INTERVAL_MS = 10_000;

interface StatusBadgeProps {
  match: MatchSummary;
  /** From `getOrganizerStatus`, where the report is known. */
  status?: OrganizerStatus;
}

export function StatusBadge({ match, status = match.status }: StatusBadgeProps): ReactNode {
  const { i18n } = useTranslation();
  const nowMs = useNow(TICK_INTERVAL_MS);
  const tone = TONES[ORGANIZER_STATUS_TONES[status]];
  return (
    <Badge c={getColorVariable(tone.text)} bg={getColorVariable(tone.background)}>
      {joinDetails(
        formatOrganizerStatus(i18n, status),
        status === 'live' && formatLiveMinute(i18n, match, nowMs),
      )}
    </Badge>
  );
}
