import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Sheet, Text } from '../../ui';
import { PlayerFields, type PlayerFieldsProps } from './PlayerFields';
import type { PlayerValues } from './use-player-form';

interface PlayerFormSheetProps extends PlayerFieldsProps {
  title: string;
  message?: string;
  onSubmit(values: PlayerValues): void;
  onClose(): void;
}

export function PlayerFormSheet({
  title,
  message,
  onSubmit,
  onClose,
  ...fieldProps
}: PlayerFormSheetProps): ReactNode {
  const { t } = useTranslation();
  const { form, mutation } = fieldProps;
  const { isDirty } = useFormState({ control: form.control });

  return (
    <Sheet
      title={title}
      footer={
        <Button
          label={t('save')}
          isLoading={mutation.isPending}
          onPress={form.handleSubmit(onSubmit)}
        />
      }
      hasUnsavedInput={isDirty}
      onClose={onClose}
    >
      {message ? <Text color="textMuted">{message}</Text> : null}
      <PlayerFields {...fieldProps} />
    </Sheet>
  );
}
