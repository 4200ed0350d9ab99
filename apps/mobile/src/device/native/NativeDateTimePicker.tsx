import { convertInstantToLocalTime } from '@league/domain';
import { formatDate } from '@league/locales';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useUnistyles } from 'react-native-unistyles';
import { Button } from '../../ui';
import type { DateTimePickerProps } from '../device';

/** iOS draws its picker in place, and Android opens a dialog. */
export function NativeDateTimePicker({
  mode,
  label,
  value,
  onChange,
}: DateTimePickerProps): ReactNode {
  const { language } = useTranslation().i18n;
  const { theme } = useUnistyles();
  // In UTC, the picker shows `value` as it is, whatever the phone's time zone.
  const instant = `${value.date}T${value.time}:00Z`;
  const options = {
    mode,
    value: new Date(instant),
    timeZoneName: 'UTC',
    onValueChange: (_event: unknown, date: Date) =>
      onChange(convertInstantToLocalTime(date.getTime(), 'UTC')[mode]),
  };

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...options}
        accessibilityLabel={label}
        display="compact"
        locale={language}
        accentColor={theme.colors.primary}
        themeVariant={theme.isDark ? 'dark' : 'light'}
      />
    );
  }
  const text = formatDate(instant, mode === 'date' ? 'shortDate' : 'time', {
    language,
    timeZone: 'UTC',
  });
  return (
    <Button
      variant="outline"
      size="small"
      label={text}
      aria-label={`${label}, ${text}`}
      onPress={() => DateTimePickerAndroid.open({ ...options, is24Hour: true })}
    />
  );
}
