import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Text } from '../content/Text';
import { useAnnouncement } from '../feedback/use-announcement';
import { IconButton } from './IconButton';

interface StepperProps {
  /** Names the value for screen readers. */
  label: string;
  value: number;
  /** Shown instead of `value`. */
  text?: string;
  min?: number;
  max: number;
  onChange(value: number): void;
}

export function Stepper({ label, value, text, min = 0, max, onChange }: StepperProps): ReactNode {
  const { t } = useTranslation();
  const [hasChanged, setHasChanged] = useState(false);
  useAnnouncement(hasChanged ? `${label}: ${text ?? value}` : null);

  function changeValue(nextValue: number): void {
    setHasChanged(true);
    onChange(nextValue);
  }

  return (
    <View style={styles.stepper}>
      <IconButton
        icon={Minus}
        label={t('decrease', { label })}
        disabled={value <= min}
        onPress={() => changeValue(value - 1)}
      />
      <Text variant="title" align="center" style={styles.value}>
        {text ?? value}
      </Text>
      <IconButton
        icon={Plus}
        label={t('increase', { label })}
        disabled={value >= max}
        onPress={() => changeValue(value + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: theme.radii.pill,
    backgroundColor: theme.colors.surfaceMuted,
    borderWidth: theme.outlineWidth,
    borderColor: theme.colors.border,
  },
  value: { minWidth: 28 },
}));
