import type { ReactNode } from 'react';
import { Switch } from 'react-native';
import { useUnistyles } from 'react-native-unistyles';
import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon'> {
  value: boolean;
  onChange(value: boolean): void;
}

export function SwitchRow({ value, onChange, ...row }: SwitchRowProps): ReactNode {
  const { colors, isHighContrast } = useUnistyles().theme;
  return (
    <ListRow
      {...row}
      trailing={
        <Switch
          aria-label={row.title}
          value={value}
          onValueChange={onChange}
          trackColor={{ false: colors.borderStrong, true: colors.win }}
          thumbColor={isHighContrast ? colors.primarySubtle : colors.onKit}
          ios_backgroundColor={colors.borderStrong}
        />
      }
    />
  );
}
