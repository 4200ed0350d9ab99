import { LIMITS } from '@league/domain';
import { listSuggestedReasons, type ActionWithReason } from '@league/locales';
import type { ReactNode } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Button, Column, FormTextField } from '../../../ui';

interface ReasonFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: Path<Values>;
  action: ActionWithReason;
  hint: string;
}

/** A text field, with the usual reasons for `action` one tap away. */
export function ReasonField<Values extends FieldValues>({
  control,
  name,
  action,
  hint,
}: ReasonFieldProps<Values>): ReactNode {
  const { t, i18n } = useTranslation();
  const { field } = useController({ control, name });
  return (
    <Column gap={8}>
      <FormTextField
        control={control}
        name={name}
        label={t('reason')}
        hint={hint}
        maxLength={LIMITS.reasonLength}
        returnKeyType="done"
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scroller}
        contentContainerStyle={styles.suggestions}
      >
        {listSuggestedReasons(i18n, action).map((reason) => (
          <Button
            key={reason}
            size="small"
            variant={field.value === reason ? 'subtle' : 'outline'}
            label={reason}
            onPress={() => field.onChange(reason)}
          />
        ))}
      </ScrollView>
    </Column>
  );
}

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -16 },
  suggestions: { gap: 8, paddingHorizontal: 16, paddingVertical: 4 },
});
