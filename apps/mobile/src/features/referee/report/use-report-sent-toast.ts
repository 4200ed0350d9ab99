import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useOutbox } from '../../../services/services-context';
import type { StoredMatches } from '../../../sync/stored-match';
import { useToast } from '../../../ui';

function countAcceptedReports(matches: StoredMatches): number {
  return Object.values(matches)
    .flatMap((stored) => stored.items)
    .filter(({ kind, status }) => kind === 'report' && status === 'accepted').length;
}

/** A queued report is sent in the background, and its match then leaves the Agenda. */
export function useReportSentToast(): void {
  const { t } = useTranslation('matchReport');
  const outbox = useOutbox();
  const navigation = useNavigation();
  const { showToast } = useToast();
  const handleChange = useEffectEvent((matches: StoredMatches, previous: StoredMatches) => {
    const isSent = countAcceptedReports(matches) > countAcceptedReports(previous);
    if (isSent && navigation.isFocused()) showToast(t('reported.title'));
  });
  useEffect(
    () => outbox.matches.subscribe((matches, previous) => handleChange(matches, previous)),
    [outbox],
  );
}
