import type { DateTimePickerProps } from '@league/mobile/src/device/device';
import type { ReactNode } from 'react';
import { useUnistyles } from 'react-native-unistyles';

export function PreviewDateTimePicker({
  mode,
  label,
  value,
  onChange,
}: DateTimePickerProps): ReactNode {
  const { colors, isDark } = useUnistyles().theme;
  return (
    <input
      type={mode}
      aria-label={label}
      value={value[mode]}
      onChange={({ target }) => target.value && onChange(target.value)}
      style={{
        boxSizing: 'border-box',
        width: '9.2em',
        minHeight: 40,
        padding: 8,
        border: `1px solid ${colors.border}`,
        borderRadius: 8,
        background: colors.surfaceMuted,
        color: colors.text,
        colorScheme: isDark ? 'dark' : 'light',
        font: '17px system-ui, sans-serif',
      }}
    />
  );
}
