import type { AccountKind } from '@league/domain';
import { formatBalanceStatus } from '@league/locales';
import { ActionIcon, Badge, Button, Text } from '@mantine/core';
import { Flag, HandCoins, Shield } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeague } from '../../shell/league-context';
import { DataTable, type Column } from '../../ui/DataTable';
import { EmptyState } from '../../ui/EmptyState';
import { TextLink } from '../../ui/links';
import { TeamLabel } from '../../ui/TeamLabel';
import type { Account } from './accounts';
import classes from './finances.module.css';
import { useMoney } from './use-money';

function BalanceCell({ account }: { account: Account }): ReactNode {
  const { i18n } = useTranslation();
  const { formatAmount } = useMoney();
  const { kind, amountDueMinorUnits } = account;
  const status = formatBalanceStatus(i18n, kind, amountDueMinorUnits);
  if (amountDueMinorUnits === 0) return <Badge>{status}</Badge>;
  return (
    <>
      <Text size="sm" fw={600} className={classes.amount}>
        {formatAmount(amountDueMinorUnits)}
      </Text>
      {amountDueMinorUnits < 0 && (
        <Text size="xs" c="green">
          {status}
        </Text>
      )}
    </>
  );
}

function PaymentButton({ name, onClick }: { name: string; onClick(): void }): ReactNode {
  const { t } = useTranslation('consoleFinances');
  const props = {
    'aria-label': t('accounts.pay', { name }),
    variant: 'light',
    color: 'green',
    onClick,
  };
  return (
    <>
      <Button visibleFrom="sm" size="xs" leftSection={<HandCoins size={16} />} {...props}>
        {t('accounts.payShort')}
      </Button>
      <ActionIcon hiddenFrom="sm" size={44} {...props}>
        <HandCoins size={20} />
      </ActionIcon>
    </>
  );
}

interface AccountsTableProps {
  kind: AccountKind;
  accounts: Account[];
  onPay(account: Account): void;
}

export function AccountsTable({ kind, accounts, onPay }: AccountsTableProps): ReactNode {
  const { t } = useTranslation(['consoleFinances', 'finances']);
  const { id: leagueId } = useLeague();
  const { formatAmount } = useMoney();
  if (accounts.length === 0) {
    return (
      <EmptyState
        icon={kind === 'team' ? Shield : Flag}
        title={t(`accounts.${kind}.title`)}
        message={t(`accounts.${kind}.message`)}
      />
    );
  }

  const columns: Column<Account>[] = [
    {
      header: t(`columns.${kind}`),
      renderCell: ({ id, name, team }) => (
        <TextLink
          to="/leagues/$leagueId/finances/$accountId"
          params={{ leagueId, accountId: id }}
          size="sm"
          fw={500}
        >
          {team ? <TeamLabel team={team} /> : name}
        </TextLink>
      ),
    },
    {
      header: t(`finances:${kind}.accrued`),
      align: 'right',
      visibleFrom: 'sm',
      renderCell: (account) => formatAmount(account.accruedMinorUnits),
    },
    {
      header: t('finances:paid'),
      align: 'right',
      visibleFrom: 'sm',
      renderCell: (account) => formatAmount(account.paidMinorUnits),
    },
    {
      header: t('columns.due'),
      align: 'right',
      renderCell: (account) => <BalanceCell account={account} />,
    },
    {
      header: t('columns.actions'),
      isHeaderHidden: true,
      align: 'right',
      width: '14%',
      renderCell: (account) => <PaymentButton name={account.name} onClick={() => onPay(account)} />,
    },
  ];
  return (
    <DataTable
      label={t(`tabs.${kind}s`)}
      columns={columns}
      rows={accounts}
      getRowKey={({ id }) => id}
    />
  );
}
