import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, Stepper, Text } from '../../../ui';

const MAX_HOUR = 23;
const MAX_MINUTE = 55;
const MINUTE_STEP = 5;

interface TimeSteppersProps {
  /** HH:mm. */
  value: string;
  onChange(time: string): void;
}

function formatTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

export function TimeSteppers({ value, onChange }: TimeSteppersProps): ReactNode {
  const { t } = useTranslation('results');
  const [hourText, minuteText] = value.split(':');
  return (
    <Row wrap gap={6}>
      <Stepper
        label={t('reschedule.hour')}
        value={Number(hourText)}
        text={hourText}
        max={MAX_HOUR}
        onChange={(hour) => onChange(`${formatTwoDigits(hour)}:${minuteText}`)}
      />
      <Text aria-hidden variant="title">
        :
      </Text>
      <Stepper
        label={t('reschedule.minutes')}
        value={Math.floor(Number(minuteText) / MINUTE_STEP)}
        text={minuteText}
        max={MAX_MINUTE / MINUTE_STEP}
        onChange={(stepCount) =>
          onChange(`${hourText}:${formatTwoDigits(stepCount * MINUTE_STEP)}`)
        }
      />
    </Row>
  );
}
