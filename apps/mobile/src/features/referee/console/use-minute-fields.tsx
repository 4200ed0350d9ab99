import { LIMITS, parseMatchMinute, type MatchTime } from '@league/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { LocalMatch } from '../../../sync/local-match';
import { Column, Row, TextField } from '../../../ui';

interface MinuteFields {
  fields: ReactNode;
  /** The typed time. When it is invalid, the field shows its error and the result is null. */
  readTime(): MatchTime | null;
}

/** A typed minute. The phone's number pad has no plus sign, so added time has its own field. */
export function useMinuteFields(match: LocalMatch, initialTime?: MatchTime): MinuteFields {
  const { t } = useTranslation('matchConsole');
  const [minuteText, setMinuteText] = useState(String(initialTime?.minute ?? ''));
  const [addedText, setAddedText] = useState(String(initialTime?.addedMinute || ''));
  const [isSubmitted, setIsSubmitted] = useState(false);

  const { halfLengthMinutes } = match.league;
  const isFirstHalf = match.period === 1 && match.status !== 'finished';
  const maxMinute = isFirstHalf ? halfLengthMinutes : LIMITS.minute;
  const hasAddedTime = [halfLengthMinutes, 2 * halfLengthMinutes].includes(Number(minuteText));
  const text = hasAddedTime && addedText ? `${minuteText}+${addedText}` : minuteText;
  const parsedTime = parseMatchMinute(text, halfLengthMinutes);
  const time = parsedTime && parsedTime.minute <= maxMinute ? parsedTime : null;

  return {
    readTime() {
      setIsSubmitted(true);
      return time;
    },
    fields: (
      <Row gap={8} align="flex-start">
        <Column grow>
          <TextField
            label={t('form.minute')}
            value={minuteText}
            error={isSubmitted && !time ? t('form.invalidMinute', { maxMinute }) : null}
            keyboardType="number-pad"
            maxLength={3}
            autoFocus={!initialTime}
            selectTextOnFocus
            onChangeText={setMinuteText}
          />
        </Column>
        {hasAddedTime && (
          <Column grow>
            <TextField
              label={t('form.addedMinute')}
              value={addedText}
              placeholder="+0"
              keyboardType="number-pad"
              maxLength={2}
              onChangeText={setAddedText}
            />
          </Column>
        )}
      </Row>
    ),
  };
}
