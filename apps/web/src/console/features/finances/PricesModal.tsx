import { pricesSchema, updatePricesEndpoint, type FinanceSummary } from '@league/api';
import { useApiMutation } from '@league/api/react';
import type { Prices } from '@league/domain';
import { Checkbox, SimpleGrid } from '@mantine/core';
import { useForm } from '@mantine/form';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeague } from '../../shell/league-context';
import { FormModal } from '../../ui/FormModal';
import { useToast } from '../../ui/use-toast';
import { AmountInput } from './AmountInput';
import { useMoney } from './use-money';

const PRICE_NAMES = pricesSchema.keyof().options;

function mapPrices<Value>(getValue: (name: keyof Prices) => Value): Record<keyof Prices, Value> {
  const entries = PRICE_NAMES.map((name) => [name, getValue(name)]);
  return Object.fromEntries(entries) as Record<keyof Prices, Value>;
}

interface PricesModalProps {
  summary: FinanceSummary;
  onClose(): void;
}

export function PricesModal({ summary, onClose }: PricesModalProps): ReactNode {
  const { prices, unchargedPriceNames } = summary;
  const { t } = useTranslation(['consoleFinances', 'common']);
  const league = useLeague();
  const money = useMoney();
  const { showToast } = useToast();
  const form = useForm({
    initialValues: {
      ...mapPrices((name) => money.formatInput(prices[name])),
      replacesEntryFees: false,
      chargesEarlierMatches: false,
    },
    validate: mapPrices(() => money.validateInput),
  });
  const mutation = useApiMutation(updatePricesEndpoint, {
    onSuccess() {
      showToast(t('prices.saved'));
      onClose();
    },
  });

  const enteredPrices = mapPrices((name) => money.parseInput(form.values[name]));
  const changesEntryFee =
    prices.entryFeeMinorUnits > 0 && enteredPrices.entryFeeMinorUnits !== prices.entryFeeMinorUnits;
  const canChargeEarlierMatches = unchargedPriceNames.some((name) => enteredPrices[name] > 0);
  const submitPrices = form.onSubmit(({ replacesEntryFees, chargesEarlierMatches }) =>
    mutation.mutate({
      params: { id: league.id },
      body: {
        ...enteredPrices,
        replacesEntryFees: changesEntryFee && replacesEntryFees,
        chargesEarlierMatches,
      },
    }),
  );

  return (
    <FormModal
      title={t('prices.title')}
      description={t('prices.description')}
      submitLabel={t('common:save')}
      mutation={mutation}
      onSubmit={submitPrices}
      onClose={onClose}
    >
      <SimpleGrid cols={{ base: 1, xs: 2 }}>
        {PRICE_NAMES.map((name) => (
          <AmountInput
            key={name}
            label={t(`prices.${name}.label`)}
            description={t(`prices.${name}.hint`)}
            {...form.getInputProps(name)}
          />
        ))}
      </SimpleGrid>
      {canChargeEarlierMatches && (
        <Checkbox
          label={t('prices.chargeEarlierMatches')}
          description={t('prices.chargeEarlierMatchesHint')}
          {...form.getInputProps('chargesEarlierMatches', { type: 'checkbox' })}
        />
      )}
      {changesEntryFee && (
        <Checkbox
          label={t('prices.replaceEntryFees')}
          {...form.getInputProps('replacesEntryFees', { type: 'checkbox' })}
        />
      )}
    </FormModal>
  );
}
