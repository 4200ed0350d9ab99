import { reverseLedgerEntryEndpoint, type LedgerEntry } from '@league/api';
import { useApiMutation } from '@league/api/react';
import { formatEntryDate, formatEntryTitle, joinDetails } from '@league/locales';
import { Badge, Group, Menu, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { Undo2 } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeague } from '../../shell/league-context';
import { ReasonModal } from '../../ui/ReasonModal';
import { RowMenu } from '../../ui/RowMenu';
import { useToast } from '../../ui/use-toast';
import classes from './finances.module.css';
import { useMoney } from './use-money';

interface DescriptionCellProps {
  entry: LedgerEntry;
  details: string;
  /** Shown beside the date on narrow screens, which have no column for either. */
  accountName?: string;
}

export function DescriptionCell({ entry, details, accountName }: DescriptionCellProps): ReactNode {
  const { t, i18n } = useTranslation('consoleFinances');
  return (
    <>
      <Group gap="0 8px">
        <Text size="sm" fw={500}>
          {formatEntryTitle(i18n, entry)}
        </Text>
        {entry.isReversed && (
          <Badge color="gray" size="md">
            {t('ledger.reversed')}
          </Badge>
        )}
      </Group>
      <Text size="xs" hiddenFrom="xs">
        {joinDetails(formatEntryDate(i18n, entry.date, 'dayMonth'), accountName)}
      </Text>
      <Text size="xs" c="dimmed" className={classes.details}>
        {details}
      </Text>
    </>
  );
}

interface AmountCellProps {
  entry: LedgerEntry;
  amountMinorUnits: number;
  isHighlighted?: boolean;
}

/** Empty for 0, and struck through once the entry is reversed. */
export function AmountCell({ entry, amountMinorUnits, isHighlighted }: AmountCellProps): ReactNode {
  const { formatAmount } = useMoney();
  if (amountMinorUnits === 0) return null;
  const isCancelled = entry.isReversed || entry.reversedEntryId !== null;
  const activeColor = isHighlighted ? 'green' : undefined;
  return (
    <Text
      size="sm"
      fw={500}
      c={isCancelled ? 'dimmed' : activeColor}
      td={entry.isReversed ? 'line-through' : undefined}
      className={classes.amount}
    >
      {formatAmount(amountMinorUnits)}
    </Text>
  );
}

function ReverseModal({ entry, onClose }: { entry: LedgerEntry; onClose(): void }): ReactNode {
  const { t, i18n } = useTranslation('consoleFinances');
  const league = useLeague();
  const { formatAmount } = useMoney();
  const { showToast } = useToast();
  const mutation = useApiMutation(reverseLedgerEntryEndpoint, {
    onSuccess() {
      showToast(t('reverse.done'));
      onClose();
    },
  });
  return (
    <ReasonModal
      title={t('reverse.title')}
      description={t('reverse.description', {
        title: formatEntryTitle(i18n, entry),
        amount: formatAmount(entry.amountMinorUnits),
      })}
      submitLabel={t('reverse.action')}
      isDestructive
      mutation={mutation}
      onSubmit={(reason) =>
        mutation.mutate({ params: { id: league.id, entryId: entry.id }, body: { reason } })
      }
      onClose={onClose}
    />
  );
}

export function ActionsCell({ entry }: { entry: LedgerEntry }): ReactNode {
  const { t, i18n } = useTranslation('consoleFinances');
  const [isReversing, reverseModal] = useDisclosure();
  if (entry.isReversed || entry.reversedEntryId !== null) return null;
  return (
    <div className="screen-only">
      <RowMenu name={formatEntryTitle(i18n, entry)}>
        <Menu.Item color="red" leftSection={<Undo2 size={16} />} onClick={reverseModal.open}>
          {t('reverse.action')}
        </Menu.Item>
      </RowMenu>
      {isReversing && <ReverseModal entry={entry} onClose={reverseModal.close} />}
    </div>
  );
}
