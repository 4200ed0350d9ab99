import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';
import { TextField, type TextFieldProps } from '../../../ui';

interface BodyFieldProps extends Omit<TextFieldProps, 'label'> {
  value: string;
  maxLength: number;
}

export function BodyField(props: BodyFieldProps): ReactNode {
  const { t } = useTranslation('community');
  const { value, maxLength } = props;
  return (
    <TextField
      {...props}
      label={t('composer.text')}
      hint={t('composer.characterCount', { length: value.length, maxLength })}
      multiline
      autoFocus
      style={styles.input}
    />
  );
}

// Longer text scrolls inside the field, which keeps the cursor above the keyboard.
const styles = StyleSheet.create({ input: { maxHeight: 160 } });
