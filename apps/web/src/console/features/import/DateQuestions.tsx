import { formatDate } from '@league/locales';
import { listDateReadings, type ImportError, type MatchFileOptions } from '@league/spreadsheet';
import { Group, Radio } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormCard } from '../../ui/FormCard';

type DateAnswers = Pick<MatchFileOptions, 'dateOrder' | 'firstYear'>;

interface DateQuestionProps {
  errors: ImportError[];
  answers: DateAnswers;
  onAnswer(answer: DateAnswers): void;
}

const YEAR_OFFSETS = [-2, -1, 0, 1];

export function DateOrderQuestion({ errors, answers, onAnswer }: DateQuestionProps): ReactNode {
  const { t, i18n } = useTranslation('imports');
  // An answer removes the error, but the question stays so that the answer can be changed.
  const [answeredValue, setAnsweredValue] = useState<string>();
  const value = errors.find(({ code }) => code === 'ambiguous_date_order')?.value ?? answeredValue;
  if (!value) return null;

  const locale = { language: i18n.language, timeZone: 'UTC' };
  const title = t('question.dateOrder', { value });
  return (
    <FormCard title={title} hint={t('question.dateOrderHint')}>
      <Group role="radiogroup" aria-label={title} gap="12px 32px" align="flex-start">
        {listDateReadings(value).map(({ dateOrder, timestampMs, hasYear }) => (
          <Radio
            key={dateOrder}
            name="dateOrder"
            label={t(`question.${dateOrder}`)}
            description={formatDate(timestampMs, hasYear ? 'dayMonthYear' : 'dayMonth', locale)}
            checked={answers.dateOrder === dateOrder}
            onChange={() => {
              setAnsweredValue(value);
              onAnswer({ dateOrder });
            }}
          />
        ))}
      </Group>
    </FormCard>
  );
}

export function YearQuestion({ errors, answers, onAnswer }: DateQuestionProps): ReactNode {
  const { t } = useTranslation('imports');
  if (!answers.firstYear && !errors.some(({ code }) => code === 'missing_year')) return null;

  const years = YEAR_OFFSETS.map((offset) => new Date().getFullYear() + offset);
  return (
    <FormCard title={t('question.year')} hint={t('question.yearHint')}>
      <Group role="radiogroup" aria-label={t('question.year')} gap="12px 32px">
        {years.map((firstYear) => (
          <Radio
            key={firstYear}
            name="firstYear"
            label={firstYear}
            checked={answers.firstYear === firstYear}
            onChange={() => onAnswer({ firstYear })}
          />
        ))}
      </Group>
    </FormCard>
  );
}
