import type { FinanceSummary } from '@league/api';
import { sumAmountsDue, type Balance } from '@league/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Figure, FigureRow } from './Figures';
import { useMoney } from './use-money';

function countUnsettled(balances: Balance[]): number {
  return balances.filter((balance) => balance.amountDueMinorUnits > 0).length;
}

export function SummaryFigures({ summary }: { summary: FinanceSummary }): ReactNode {
  const { t } = useTranslation('consoleFinances');
  const { formatAmount } = useMoney();
  const { incomeMinorUnits, expensesMinorUnits, teams, referees } = summary;
  return (
    <FigureRow>
      <Figure
        label={t('summary.cash')}
        amountMinorUnits={incomeMinorUnits - expensesMinorUnits}
        detail={t('summary.cashDetail', {
          income: formatAmount(incomeMinorUnits),
          expenses: formatAmount(expensesMinorUnits),
        })}
      />
      <Figure
        label={t('summary.teamsOwe')}
        amountMinorUnits={sumAmountsDue(teams)}
        detail={t('summary.teamCount', { count: countUnsettled(teams) })}
      />
      <Figure
        label={t('summary.owedToReferees')}
        amountMinorUnits={sumAmountsDue(referees)}
        detail={t('summary.refereeCount', { count: countUnsettled(referees) })}
      />
    </FigureRow>
  );
}
