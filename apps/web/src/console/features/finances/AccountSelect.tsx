import { formatBalanceStatus } from '@league/locales';
import { NativeSelect, type NativeSelectProps } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Account } from './accounts';
import { useMoney } from './use-money';

/** Chooses a team or a referee, and shows the balance of the chosen one. */
export function AccountSelect({
  accounts,
  ...props
}: NativeSelectProps & { accounts: Account[] }): ReactNode {
  const { t, i18n } = useTranslation('consoleFinances');
  const { formatAmount } = useMoney();

  function describeBalance({ kind, amountDueMinorUnits }: Account): string {
    const status = formatBalanceStatus(i18n, kind, amountDueMinorUnits);
    if (amountDueMinorUnits === 0) return status;
    return `${status}: ${formatAmount(Math.abs(amountDueMinorUnits))}`;
  }

  const selectedAccount = accounts.find((account) => account.id === props.value);
  const options = accounts
    .map(({ id, name }) => ({ value: id, label: name }))
    .sort((first, second) => first.label.localeCompare(second.label, i18n.language));
  return (
    <NativeSelect
      data={[{ value: '', label: t('entry.choose') }, ...options]}
      description={selectedAccount && describeBalance(selectedAccount)}
      inputWrapperOrder={['label', 'input', 'description', 'error']}
      {...props}
    />
  );
}
