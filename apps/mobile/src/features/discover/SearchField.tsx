import { LIMITS } from '@league/domain';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Icon, IconButton, TextField } from '../../ui';

interface SearchFieldProps {
  value: string;
  onChange(value: string): void;
}

export function SearchField({ value, onChange }: SearchFieldProps): ReactNode {
  const { t } = useTranslation('discover');
  return (
    <View style={styles.container}>
      <TextField
        label={t('searchLabel')}
        placeholder={t('searchPlaceholder')}
        value={value}
        onChangeText={onChange}
        maxLength={LIMITS.nameLength}
        autoCorrect={false}
        returnKeyType="search"
        maxFontSizeMultiplier={1.3}
        style={styles.input}
      />
      <View style={styles.searchIcon}>
        <Icon icon={Search} color="textMuted" />
      </View>
      {value !== '' && (
        <IconButton
          icon={X}
          label={t('clear')}
          color="textMuted"
          style={styles.clearButton}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  container: { marginHorizontal: 16, marginVertical: 6 },
  input: { paddingHorizontal: 44 },
  searchIcon: {
    position: 'absolute',
    left: 14,
    bottom: 2,
    height: theme.touchTarget,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  clearButton: { position: 'absolute', right: 0, bottom: 2 },
}));
