import { Box, Group, Text, Title } from '@mantine/core';
import { useDocumentTitle } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface SectionHeaderProps {
  title: string;
  subtitle?: ReactNode;
  /** The page's actions, with the main one last. */
  children?: ReactNode;
}

interface PageHeaderProps extends SectionHeaderProps {
  /** Shown before the title, such as a crest. */
  leading?: ReactNode;
}

export function PageHeader({ title, subtitle, leading, children }: PageHeaderProps): ReactNode {
  const { t } = useTranslation();
  useDocumentTitle(`${title} · ${t('appName')}`);
  return (
    <Group justify="space-between" gap="sm" mb={4}>
      <Group gap="xs" wrap="nowrap" miw={0}>
        {leading}
        <Box miw={0}>
          <Title className="numeral">{title}</Title>
          {subtitle && (
            <Text size="sm" c="dimmed" mt={2}>
              {subtitle}
            </Text>
          )}
        </Box>
      </Group>
      {children && (
        <Group gap="xs" className="actions screen-only">
          {children}
        </Group>
      )}
    </Group>
  );
}

export function SectionHeader({ title, subtitle, children }: SectionHeaderProps): ReactNode {
  return (
    <Group justify="space-between" align="flex-end" gap="sm" mt={8} mb={-6}>
      <Box miw={0}>
        <Title order={2}>{title}</Title>
        {subtitle && (
          <Text size="sm" c="dimmed">
            {subtitle}
          </Text>
        )}
      </Box>
      {children && (
        <Group gap="xs" className="actions screen-only">
          {children}
        </Group>
      )}
    </Group>
  );
}
