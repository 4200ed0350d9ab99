import { nameSchema, shirtNumberSchema, type TeamMember } from '@league/api';
import { LIMITS, listFreeShirtNumbers } from '@league/domain';
import { Group, NumberInput, TextInput, type NumberInputProps } from '@mantine/core';
import { useForm, type UseFormReturnType } from '@mantine/form';
import type { i18n } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { createValidator } from '../../../ui/create-validator';

interface PlayerValues {
  displayName: string;
  shirtNumber: number;
}

/** The first number from `preferredNumber` on that nobody in `roster` holds. */
export function suggestShirtNumber(roster: TeamMember[], preferredNumber: number): number {
  const freeNumbers = listFreeShirtNumbers(roster.map((member) => member.shirtNumber));
  return freeNumbers.find((shirtNumber) => shirtNumber >= preferredNumber) ?? LIMITS.shirtNumber;
}

export function validateShirtNumber(
  translator: i18n,
  shirtNumber: number,
  teammates: TeamMember[],
): string | null {
  if (!shirtNumberSchema.safeParse(shirtNumber).success)
    return translator.t('roster:shirtNumberInvalid');
  const isTaken = teammates.some((teammate) => teammate.shirtNumber === shirtNumber);
  return isTaken ? translator.t('errors:shirt_number_taken') : null;
}

export function usePlayerForm(
  initialValues: PlayerValues,
  teammates: TeamMember[],
): UseFormReturnType<PlayerValues> {
  const { t, i18n } = useTranslation();
  return useForm<PlayerValues>({
    initialValues,
    validate: {
      displayName: createValidator(nameSchema, t('required')),
      shirtNumber: (shirtNumber) => validateShirtNumber(i18n, shirtNumber, teammates),
    },
  });
}

export function ShirtNumberInput(props: NumberInputProps): ReactNode {
  const { t } = useTranslation('roster');
  return (
    <NumberInput
      label={t('shirtNumber')}
      w={104}
      min={1}
      max={LIMITS.shirtNumber}
      clampBehavior="none"
      allowLeadingZeros={false}
      {...props}
    />
  );
}

export function PlayerInputs({ form }: { form: UseFormReturnType<PlayerValues> }): ReactNode {
  const { t } = useTranslation('roster');
  return (
    <Group align="flex-start" gap="sm" wrap="nowrap">
      <TextInput
        label={t('name')}
        flex={1}
        maxLength={LIMITS.nameLength}
        autoComplete="off"
        data-autofocus
        {...form.getInputProps('displayName')}
      />
      <ShirtNumberInput {...form.getInputProps('shirtNumber')} />
    </Group>
  );
}
