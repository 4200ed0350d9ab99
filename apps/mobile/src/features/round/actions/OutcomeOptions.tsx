import type { MatchSummary } from '@league/api';
import type { MatchOutcome } from '@league/domain';
import { formatOutcome } from '@league/locales';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, OptionRow } from '../../../ui';

interface OutcomeOptionsProps {
  match: MatchSummary;
  outcomes: readonly MatchOutcome[];
  value: MatchOutcome | null;
  onChange(outcome: MatchOutcome): void;
}

export function OutcomeOptions({
  match,
  outcomes,
  value,
  onChange,
}: OutcomeOptionsProps): ReactNode {
  const { t, i18n } = useTranslation('results');
  return (
    <Column role="radiogroup" aria-label={t('form.outcome')}>
      {outcomes.map((outcome) => (
        <OptionRow
          key={outcome}
          role="radio"
          title={formatOutcome(i18n, outcome, match)}
          isChecked={outcome === value}
          onPress={() => onChange(outcome)}
        />
      ))}
    </Column>
  );
}
