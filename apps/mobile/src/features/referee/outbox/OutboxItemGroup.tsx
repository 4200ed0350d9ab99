import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOutbox, useServices } from '../../../services/services-context';
import type { LocalMatch } from '../../../sync/local-match';
import { buildLocalEvent } from '../../../sync/local-record';
import { discardFailedItems, retryFailedItems } from '../../../sync/outbox-changes';
import type { OutboxItem } from '../../../sync/stored-match';
import {
  Banner,
  Button,
  Column,
  ListRow,
  Row,
  RowCard,
  SheetRowCard,
  useConfirm,
} from '../../../ui';
import { formatEventSummary } from '../event-text';
import { runWrite } from '../run-write';
import { STATUS_APPEARANCES, type UnsettledStatus } from './item-statuses';

function FailedItemActions({ matchId }: { matchId: string }): ReactNode {
  const { t } = useTranslation(['outbox', 'common']);
  const services = useServices();
  const outbox = useOutbox();
  const confirm = useConfirm();

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('discardTitle'),
      message: t('discardMessage'),
      confirmLabel: t('discard'),
      isDestructive: true,
    });
    if (isConfirmed)
      await runWrite(services, () => outbox.commitChange(matchId, discardFailedItems));
  }

  return (
    <Row gap={8}>
      <Button grow variant="outline" label={t('discard')} onPress={confirmDiscard} />
      <Button
        grow
        variant="subtle"
        label={t('common:retry')}
        onPress={() => runWrite(services, () => outbox.commitChange(matchId, retryFailedItems))}
      />
    </Row>
  );
}

interface OutboxItemGroupProps {
  match: LocalMatch;
  status: UnsettledStatus;
  isInSheet?: boolean;
}

/** The match's items with `status`, and what that status means. Renders nothing without any. */
export function OutboxItemGroup({ match, status, isInSheet }: OutboxItemGroupProps): ReactNode {
  const { t, i18n } = useTranslation(['outbox', 'errors', 'matchReport']);
  const items = match.unsettledItems.filter((item) => item.status === status);
  if (items.length === 0) return null;
  const ItemCard = isInSheet ? SheetRowCard : RowCard;

  function formatItem(item: OutboxItem): string {
    if (item.kind === 'report') return t('matchReport:title');
    const event = formatEventSummary(i18n, buildLocalEvent(match, item.payload));
    return item.kind === 'tombstone' ? t('deleted', { event }) : event;
  }

  return (
    <Column gap={8}>
      <Banner
        {...STATUS_APPEARANCES[status]}
        title={t(`count.${status}`, { count: items.length })}
        message={t(`explanation.${status}`)}
      />
      <ItemCard>
        {items.map((item) => (
          <ListRow
            key={item.sequence}
            title={formatItem(item)}
            subtitle={item.errorCode ? t(`errors:${item.errorCode}`) : undefined}
          />
        ))}
      </ItemCard>
      {status === 'failed' && <FailedItemActions matchId={match.id} />}
    </Column>
  );
}
