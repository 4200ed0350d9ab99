import { Container, Group, Stack, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import logoUrl from '../../shared/logo.svg';

interface StandaloneLayoutProps {
  width?: number;
  /** Shown at the top right. */
  action?: ReactNode;
  children: ReactNode;
}

/** The frame of a page outside any league. */
export function StandaloneLayout({
  width = 720,
  action,
  children,
}: StandaloneLayoutProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Group component="header" justify="space-between" wrap="nowrap" h={72} px="md">
        <Group gap={10} wrap="nowrap">
          <img src={logoUrl} alt="" width={38} height={38} />
          <Text className="numeral" fz={26}>
            {t('appName')}
          </Text>
        </Group>
        {action}
      </Group>
      <Container component="main" size={width} py={{ base: 8, sm: 48 }}>
        <Stack gap="md">{children}</Stack>
      </Container>
    </>
  );
}
