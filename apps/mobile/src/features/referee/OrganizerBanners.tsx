import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { LocalMatch } from '../../sync/local-match';
import { Banner } from '../../ui';
import { OverrideBanner } from '../round/review/OverrideBanner';

/** What an organizer has done to the match, or has to decide. */
export function OrganizerBanners({ match }: { match: LocalMatch }): ReactNode {
  const { t } = useTranslation(['match', 'matchReport', 'outbox']);
  const { reopenReason } = match.report;
  return (
    <>
      {reopenReason !== null && match.status === 'finished' && (
        <Banner
          tone="danger"
          icon={RotateCcw}
          title={t('matchReport:reopened')}
          message={reopenReason}
        />
      )}
      {match.hasConflict && (
        <Banner
          tone="warning"
          icon={Scale}
          title={t('conflict')}
          message={t('outbox:explanation.pending_review')}
        />
      )}
      <OverrideBanner events={match.events} />
    </>
  );
}
