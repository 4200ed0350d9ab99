import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../../services/services-context';
import type { LocalMatch } from '../../../sync/local-match';
import { BackHeader, IconButton, ScoreboardCard, ScrollContent } from '../../../ui';
import { OutboxButton } from '../outbox/OutboxButton';
import { formatReportText } from './report-text';

interface ReportLayoutProps {
  match: LocalMatch;
  children: ReactNode;
  onRefresh?(): Promise<unknown>;
}

export function ReportLayout({ match, children, onRefresh }: ReportLayoutProps): ReactNode {
  const { t, i18n } = useTranslation('matchReport');
  const { sharing } = useDevice();
  return (
    <>
      <BackHeader
        // "All sent" above a report that is not submitted yet would mislead.
        title={match.unsettledItems.length > 0 ? <OutboxButton match={match} /> : t('title')}
        actions={
          <IconButton
            icon={Share}
            label={t('share')}
            onPress={() => sharing.shareText(formatReportText(i18n, match))}
          />
        }
      />
      <ScrollContent onRefresh={onRefresh}>
        <ScoreboardCard match={match} />
        {children}
      </ScrollContent>
    </>
  );
}
