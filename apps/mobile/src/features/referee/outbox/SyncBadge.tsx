import { joinDetails } from '@league/locales';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnistyles } from 'react-native-unistyles';
import type { OutboxItem } from '../../../sync/stored-match';
import { Badge } from '../../../ui';
import { STATUS_APPEARANCES, UNSETTLED_STATUSES } from './item-statuses';

/** The pending counter. */
export function SyncBadge({ items }: { items: OutboxItem[] }): ReactNode {
  const { t } = useTranslation('outbox');
  // In Sun mode the success tone has the same yellow as a warning.
  const sentTone = useUnistyles().theme.isHighContrast ? 'neutral' : 'success';
  const groups = UNSETTLED_STATUSES.map((status) => ({
    status,
    count: items.filter((item) => item.status === status).length,
  })).filter(({ count }) => count > 0);
  if (!groups[0]) return <Badge tone={sentTone} icon={CloudCheck} label={t('allSent')} />;
  const labels = groups.map(({ status, count }) => t(`count.${status}`, { count }));
  return <Badge {...STATUS_APPEARANCES[groups[0].status]} label={joinDetails(...labels)} />;
}
