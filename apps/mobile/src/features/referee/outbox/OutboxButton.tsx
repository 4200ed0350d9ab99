import { useMutation } from '@tanstack/react-query';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';
import { useOutbox } from '../../../services/services-context';
import type { LocalMatch } from '../../../sync/local-match';
import { AlertText, Button, EmptyState, Sheet, Touchable } from '../../../ui';
import { UNSETTLED_STATUSES } from './item-statuses';
import { OutboxItemGroup } from './OutboxItemGroup';
import { SyncBadge } from './SyncBadge';

function SendNowButton(): ReactNode {
  const { t } = useTranslation('outbox');
  const attempt = useMutation({ mutationFn: useOutbox().sendAllItems });
  return (
    <>
      {attempt.isSuccess && (
        <AlertText message={t('stillUnsent')} color="textMuted" align="center" />
      )}
      <Button label={t('sendNow')} isLoading={attempt.isPending} onPress={() => attempt.mutate()} />
    </>
  );
}

function OutboxSheet({ match, onClose }: { match: LocalMatch; onClose(): void }): ReactNode {
  const { t } = useTranslation('outbox');
  const hasPendingItems = match.unsettledItems.some((item) => item.status === 'pending');
  return (
    <Sheet title={t('title')} footer={hasPendingItems && <SendNowButton />} onClose={onClose}>
      {match.unsettledItems.length === 0 && (
        <EmptyState icon={CloudCheck} title={t('allSent')} message={t('allSentMessage')} />
      )}
      {UNSETTLED_STATUSES.map((status) => (
        <OutboxItemGroup key={status} match={match} status={status} isInSheet />
      ))}
    </Sheet>
  );
}

/** The pending counter, which opens the list of items that the league does not count yet. */
export function OutboxButton({ match }: { match: LocalMatch }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable style={styles.button} onPress={() => setIsOpen(true)}>
        <SyncBadge items={match.unsettledItems} />
      </Touchable>
      {isOpen && <OutboxSheet match={match} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  button: { flexShrink: 1, justifyContent: 'center', minHeight: theme.touchTarget },
}));
