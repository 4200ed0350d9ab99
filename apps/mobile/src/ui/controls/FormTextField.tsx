import type { ReactNode } from 'react';
import { Controller, type Control, type FieldValues, type Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField, type TextFieldProps } from './TextField';

interface FormTextFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
  /** Shown when the endpoint's schema refuses the value. Defaults to "Fill this in". */
  invalidMessage?: string;
}

/** A TextField bound to react-hook-form. `error` shows a refusal from the server. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  invalidMessage,
  error,
  ...props
}: FormTextFieldProps<Values, Output>): ReactNode {
  const { t } = useTranslation();
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <TextField
          {...props}
          ref={field.ref}
          value={field.value}
          error={fieldState.invalid ? (invalidMessage ?? t('required')) : error}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
        />
      )}
    />
  );
}
