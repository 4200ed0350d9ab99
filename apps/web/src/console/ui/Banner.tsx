import { getErrorCode } from '@league/api';
import { Group, Paper, Text } from '@mantine/core';
import { CircleAlert, type LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface BannerProps {
  color: 'green' | 'yellow' | 'red' | 'gray';
  icon: LucideIcon;
  /** A `transparent` Button in the same colour. */
  action?: ReactNode;
  children: ReactNode;
}

export function Banner({ color, icon: Icon, action, children }: BannerProps): ReactNode {
  return (
    <Paper
      role={color === 'red' ? 'alert' : 'status'}
      px="md"
      py={6}
      bg={`var(--mantine-color-${color}-light)`}
      c={color}
    >
      <Group gap={4} justify="flex-end">
        <Group gap={10} wrap="nowrap" flex="1 1 220px" miw={0} py={6}>
          <Icon size={18} style={{ flex: 'none' }} />
          <Text component="div" size="sm" miw={0}>
            {children}
          </Text>
        </Group>
        {action}
      </Group>
    </Paper>
  );
}

/** Why a save failed, in the user's words. Renders nothing while `error` is null. */
export function ErrorBanner({ error }: { error: Error | null }): ReactNode {
  const { t } = useTranslation('errors');
  return (
    error && (
      <Banner color="red" icon={CircleAlert}>
        {t(getErrorCode(error))}
      </Banner>
    )
  );
}
