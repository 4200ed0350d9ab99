import type { ApiError } from '@league/api';
import { LIMITS, listFreeShirtNumbers, type Kit } from '@league/domain';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Column, ErrorBanner, FormTextField, Row, Shirt, Text } from '../../ui';
import { FreeNumberList } from './FreeNumberList';
import type { PlayerForm } from './use-player-form';

export interface PlayerFieldsProps {
  form: PlayerForm;
  kit: Kit;
  takenShirtNumbers: number[];
  /** Replaces the name field, and says why it cannot be changed. */
  nameLockMessage?: string;
  /** The request that saves the form. */
  mutation: { isPending: boolean; error: ApiError | null; reset(): void };
}

/** A player's name and number, with their shirt as a preview. */
export function PlayerFields({
  form,
  kit,
  takenShirtNumbers,
  nameLockMessage,
  mutation,
}: PlayerFieldsProps): ReactNode {
  const { t } = useTranslation(['roster', 'errors']);
  const shirtNumber = Number(useWatch({ control: form.control, name: 'shirtNumber' }));
  const isNumberRefused = mutation.error?.code === 'shirt_number_taken';
  const isNumberTaken = isNumberRefused || takenShirtNumbers.includes(shirtNumber);

  function clearRefusal(): void {
    if (isNumberRefused) mutation.reset();
  }

  function selectNumber(freeNumber: number): void {
    clearRefusal();
    form.setValue('shirtNumber', String(freeNumber), { shouldDirty: true, shouldValidate: true });
  }

  return (
    <>
      {nameLockMessage ? (
        <Text color="textMuted">{nameLockMessage}</Text>
      ) : (
        <FormTextField
          control={form.control}
          name="displayName"
          label={t('name')}
          autoCapitalize="words"
          autoCorrect={false}
          maxLength={LIMITS.nameLength}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('shirtNumber')}
        />
      )}
      <Row gap={16} align="flex-start">
        <Column grow>
          <FormTextField
            control={form.control}
            name="shirtNumber"
            label={t('shirtNumber')}
            invalidMessage={t('shirtNumberInvalid')}
            error={isNumberTaken ? t('errors:shirt_number_taken') : null}
            isCode
            inputMode="numeric"
            maxLength={String(LIMITS.shirtNumber).length}
            selectTextOnFocus
            onChange={clearRefusal}
          />
        </Column>
        <Shirt kit={kit} shirtNumber={shirtNumber || null} size={92} />
      </Row>
      <FreeNumberList
        shirtNumbers={listFreeShirtNumbers(takenShirtNumbers)}
        selectedNumber={shirtNumber}
        onSelect={selectNumber}
      />
      {!isNumberRefused && <ErrorBanner error={mutation.error} />}
    </>
  );
}
