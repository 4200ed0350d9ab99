import { createLedgerEntryEndpoint, ledgerDateSchema, type FinanceSummary } from '@league/api';
import { useApiMutation } from '@league/api/react';
import {
  ACCOUNT_KINDS,
  hasAccount,
  isNoteRequired,
  LIMITS,
  MANUAL_ENTRY_TYPES,
  type ManualEntryType,
} from '@league/domain';
import { getCalendarDate } from '@league/locales';
import { NativeSelect, SimpleGrid, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeague } from '../../shell/league-context';
import { createValidator } from '../../ui/create-validator';
import { FormModal } from '../../ui/FormModal';
import { useToast } from '../../ui/use-toast';
import { getSuggestedAmount, listAccounts, type EntryDraft } from './accounts';
import { AccountSelect } from './AccountSelect';
import { AmountInput } from './AmountInput';
import { useMoney } from './use-money';

interface EntryModalProps {
  summary: FinanceSummary;
  draft: EntryDraft;
  onClose(): void;
}

export function EntryModal({ summary, draft, onClose }: EntryModalProps): ReactNode {
  const { t } = useTranslation(['consoleFinances', 'finances', 'common']);
  const league = useLeague();
  const money = useMoney();
  const { showToast } = useToast();
  // One id for every submit of this form, so that a retry after a lost reply records nothing more.
  const [id] = useState(() => crypto.randomUUID());
  const [today] = useState(() => getCalendarDate(Date.now(), league.timeZone));
  const suggestAmount = (values: EntryDraft): string =>
    money.formatInput(getSuggestedAmount(summary, values));

  const form = useForm({
    initialValues: { ...draft, amount: suggestAmount(draft), date: today, note: '' },
    validate: {
      teamId: (value, { type }) =>
        hasAccount(type, 'team') && !value ? t('common:required') : null,
      refereeId: (value, { type }) =>
        hasAccount(type, 'referee') && !value ? t('common:required') : null,
      amount: (text) =>
        money.validateInput(text) ??
        (money.parseInput(text) === 0 ? t('amountErrors.empty') : null),
      date: createValidator(ledgerDateSchema, t('entry.invalidDate')),
      note: (text, { type }) =>
        isNoteRequired(type) && !text.trim() ? t('common:required') : null,
    },
  });
  const mutation = useApiMutation(createLedgerEntryEndpoint, {
    onSuccess(_response, { body }) {
      const amount = money.formatAmount(body.amountMinorUnits);
      showToast(t('entry.saved', { title: t(`finances:types.${body.type}`), amount }));
      onClose();
    },
  });

  /** Keeps the amount in step with the choices until the user types their own. */
  function changeDraft(changes: Partial<EntryDraft>): void {
    const values = { ...form.values, ...changes };
    const isAmountSuggested = form.values.amount === suggestAmount(form.values);
    form.setValues(isAmountSuggested ? { ...values, amount: suggestAmount(values) } : values);
  }

  const submitEntry = form.onSubmit(({ type, teamId, refereeId, amount, date, note }) =>
    mutation.mutate({
      params: { id: league.id },
      body: {
        id,
        type,
        date,
        amountMinorUnits: money.parseInput(amount),
        teamId: hasAccount(type, 'team') ? teamId : null,
        refereeId: hasAccount(type, 'referee') ? refereeId : null,
        note: note.trim() || null,
      },
    }),
  );

  const { type } = form.values;
  return (
    <FormModal
      title={t(`finances:types.${type}`)}
      submitLabel={t('common:save')}
      mutation={mutation}
      onSubmit={submitEntry}
      onClose={onClose}
    >
      <NativeSelect
        label={t('entry.type')}
        description={t(`entry.hints.${type}`)}
        inputWrapperOrder={['label', 'input', 'description']}
        data={MANUAL_ENTRY_TYPES.map((value) => ({ value, label: t(`finances:types.${value}`) }))}
        value={type}
        onChange={(event) => changeDraft({ type: event.currentTarget.value as ManualEntryType })}
      />
      {ACCOUNT_KINDS.filter((kind) => hasAccount(type, kind)).map((kind) => (
        <AccountSelect
          key={kind}
          label={t(`columns.${kind}`)}
          accounts={listAccounts(summary, kind)}
          {...form.getInputProps(`${kind}Id`)}
          onChange={(event) => changeDraft({ [`${kind}Id`]: event.currentTarget.value })}
        />
      ))}
      <SimpleGrid cols={{ base: 1, xs: 2 }}>
        <AmountInput label={t('columns.amount')} {...form.getInputProps('amount')} />
        <TextInput type="date" label={t('columns.date')} {...form.getInputProps('date')} />
      </SimpleGrid>
      <TextInput
        label={t(isNoteRequired(type) ? 'entry.note' : 'entry.optionalNote')}
        maxLength={LIMITS.reasonLength}
        {...form.getInputProps('note')}
      />
    </FormModal>
  );
}
