import type { MatchEvent } from '@league/api';
import { findScoreOverride } from '@league/domain';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../ui';

/** The reason for the score that an organizer has set. Renders nothing without one. */
export function OverrideBanner({ events }: { events: MatchEvent[] }): ReactNode {
  const { t } = useTranslation('match');
  const override = findScoreOverride(events);
  if (!override) return null;
  return (
    <Banner
      tone="neutral"
      icon={PencilLine}
      title={t('event.score_override')}
      message={override.reason ?? undefined}
    />
  );
}
