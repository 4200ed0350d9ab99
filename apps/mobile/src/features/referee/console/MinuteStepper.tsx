import { formatMatchMinute, LIMITS, shiftMatchTime, type MatchTime } from '@league/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Stepper } from '../../../ui';

interface MinuteStepperProps {
  time: MatchTime;
  halfLengthMinutes: number;
  onChange(time: MatchTime): void;
}

export function MinuteStepper({
  time,
  halfLengthMinutes,
  onChange,
}: MinuteStepperProps): ReactNode {
  const { t } = useTranslation('matchConsole');
  const runningMinute = time.minute + time.addedMinute;
  return (
    <Stepper
      label={t('form.minute')}
      value={runningMinute}
      text={formatMatchMinute(time)}
      min={1}
      max={LIMITS.minute}
      onChange={(value) => onChange(shiftMatchTime(time, value - runningMinute, halfLengthMinutes))}
    />
  );
}
