import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Column, Text, Touchable } from '../../ui';

const MAX_SUGGESTION_COUNT = 20;

interface FreeNumberListProps {
  shirtNumbers: number[];
  selectedNumber: number;
  onSelect(shirtNumber: number): void;
}

export function FreeNumberList({
  shirtNumbers,
  selectedNumber,
  onSelect,
}: FreeNumberListProps): ReactNode {
  const { t } = useTranslation('player');
  return (
    <Column gap={6}>
      <Text variant="caption" weight="semibold">
        {t('freeNumbers')}
      </Text>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.list}
        contentContainerStyle={styles.options}
      >
        {shirtNumbers.slice(0, MAX_SUGGESTION_COUNT).map((shirtNumber) => {
          const isSelected = shirtNumber === selectedNumber;
          return (
            <Touchable
              key={shirtNumber}
              role="radio"
              aria-checked={isSelected}
              aria-label={t('selectNumber', { shirtNumber })}
              style={[styles.option, isSelected && styles.selectedOption]}
              onPress={() => onSelect(shirtNumber)}
            >
              <Text variant="numeral" color={isSelected ? 'onPrimary' : 'primary'}>
                {shirtNumber}
              </Text>
            </Touchable>
          );
        })}
      </ScrollView>
    </Column>
  );
}

const styles = StyleSheet.create((theme) => ({
  list: { marginHorizontal: -16 },
  options: { gap: 8, paddingHorizontal: 16 },
  option: {
    width: theme.touchTarget,
    height: theme.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radii.control,
    borderWidth: theme.outlineWidth,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.primarySubtle,
  },
  selectedOption: { backgroundColor: theme.colors.primary },
}));
