import { formatDate } from '@league/locales';
import type { DateOrder, ImportError, MatchFileOptions } from '@league/spreadsheet';
import { Group, Radio } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormCard } from './FormCard';

type DateAnswers = Pick<MatchFileOptions, 'dateOrder' | 'firstYear'>;

interface DateQuestionProps {
  errors: ImportError[];
  answers: DateAnswers;
  onAnswer(answer: DateAnswers): void;
}

const DATE_ORDERS: DateOrder[] = ['dmy', 'mdy'];
const YEAR_OFFSETS = [-2, -1, 0, 1];

/** "7 Jan" or "1 Jul" for "07.01.2018"; undefined when `order` gives no month. */
function formatReading(value: string, order: DateOrder, language: string): string | undefined {
  const [first = 1, second = 1] = (value.match(/\d+/g) ?? []).map(Number);
  const [day, month] = order === 'dmy' ? [first, second] : [second, first];
  if (month > 12) return undefined;
  return formatDate(Date.UTC(2000, month - 1, day), 'dayMonth', { language, timeZone: 'UTC' });
}

export function DateOrderQuestion({ errors, answers, onAnswer }: DateQuestionProps): ReactNode {
  const { t, i18n } = useTranslation('imports');
  // An answer removes the error, but the question stays so that the answer can be changed.
  const [answeredValue, setAnsweredValue] = useState<string>();
  const value = errors.find(({ code }) => code === 'ambiguous_date_order')?.value ?? answeredValue;
  if (!value) return null;

  const title = t('question.dateOrder', { value });
  return (
    <FormCard title={title} hint={t('question.dateOrderHint')}>
      <Group role="radiogroup" aria-label={title} gap="12px 32px" align="flex-start">
        {DATE_ORDERS.map((dateOrder) => (
          <Radio
            key={dateOrder}
            name="dateOrder"
            label={t(`question.${dateOrder}`)}
            description={formatReading(value, dateOrder, i18n.language)}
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
