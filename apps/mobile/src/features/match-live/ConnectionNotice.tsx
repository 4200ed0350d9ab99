import type { MatchDetail } from '@league/api';
import type { LiveMatch } from '@league/api/react';
import { formatDate, formatStaleRefereeNotice } from '@league/locales';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NoticeBar, OfflineNotice } from '../../ui';

/** Says when the score may be behind, because of this phone's connection or the referee's. */
export function ConnectionNotice({
  match,
  live: { query, isDisconnected },
}: {
  match: MatchDetail;
  live: LiveMatch;
}): ReactNode {
  const { t, i18n } = useTranslation('matchLive');
  if (query.error) return <OfflineNotice query={query} />;
  // Heartbeats and polls renew dataUpdatedAt, so this needs no timer.
  const refereeNotice = formatStaleRefereeNotice(i18n, match, query.dataUpdatedAt);
  if (refereeNotice) return <NoticeBar icon={WifiOff} message={refereeNotice} />;
  if (!isDisconnected) return null;
  const time = formatDate(query.dataUpdatedAt, 'time', { language: i18n.language });
  return <NoticeBar icon={RefreshCw} message={t('reconnecting', { time })} />;
}
