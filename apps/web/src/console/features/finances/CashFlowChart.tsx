import '@mantine/charts/styles.layer.css';
import type { FinanceSummary } from '@league/api';
import { convertToMajorUnits } from '@league/domain';
import { formatEntryDate } from '@league/locales';
import { BarChart } from '@mantine/charts';
import { ColorSwatch, Group, Paper, Text, Title } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeague } from '../../shell/league-context';
import { useMoney } from './use-money';

export function CashFlowChart({ months }: Pick<FinanceSummary, 'months'>): ReactNode {
  const { t, i18n } = useTranslation('consoleFinances');
  const { currency } = useLeague();
  const { formatAmount } = useMoney();
  const series = [
    { name: 'incomeMinorUnits', label: t('columns.income'), color: 'var(--color-primary)' },
    {
      name: 'expensesMinorUnits',
      label: t('columns.expenses'),
      color: 'var(--color-border-strong)',
    },
  ];
  const data = months.map((cashFlow) => ({
    ...cashFlow,
    month: formatEntryDate(i18n, `${cashFlow.month}-01`, 'shortMonthYear'),
  }));
  const formatTick = (amountMinorUnits: number): string =>
    convertToMajorUnits(amountMinorUnits, currency).toLocaleString(i18n.language);

  return (
    <Paper p="md">
      <Group gap="xs" mb="md">
        <Title order={2} mr="auto">
          {t('chart.title')}
        </Title>
        {data.length > 0 && (
          <Group gap="md">
            {series.map(({ label, color }) => (
              <Group key={label} gap={6}>
                <ColorSwatch color={color} size={10} withShadow={false} />
                <Text size="xs">{label}</Text>
              </Group>
            ))}
          </Group>
        )}
      </Group>
      {data.length === 0 ? (
        <Text size="sm" c="dimmed">
          {t('chart.empty')}
        </Text>
      ) : (
        <BarChart
          h={200}
          data={data}
          dataKey="month"
          series={series}
          maxBarWidth={44}
          tickLine="none"
          strokeDasharray="0"
          gridColor="var(--color-border)"
          textColor="var(--color-text-muted)"
          valueFormatter={formatAmount}
          barProps={{ radius: [6, 6, 0, 0] }}
          barChartProps={{ title: t('chart.title'), margin: { top: 12, left: 12 } }}
          yAxisProps={{ width: 'auto', tickFormatter: formatTick, niceTicks: 'snap125' }}
        />
      )}
    </Paper>
  );
}
