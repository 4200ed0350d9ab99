import { Anchor, Group, Paper, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeague } from '../../../shell/league-context';
import { CopyTextButton } from '../../../ui/CopyTextButton';
import { TextLink } from '../../../ui/links';
import { SectionHeader } from '../../../ui/PageHeader';

export function PublicLink(): ReactNode {
  const { t } = useTranslation(['overview', 'roster']);
  const { id: leagueId, isPublic } = useLeague();
  const url = `${location.origin}/leagues/${leagueId}`;
  return (
    <>
      <SectionHeader title={t('publicPage')} />
      <Paper p="md">
        <Text size="sm" c="dimmed" mb={6}>
          {t(isPublic ? 'publicHint' : 'privateHint')}
        </Text>
        {isPublic ? (
          <Group wrap="nowrap" justify="space-between">
            <Anchor href={url} target="_blank" size="sm" fw={500} truncate>
              {url}
            </Anchor>
            <CopyTextButton variant="light" flex="none" text={url}>
              {t('roster:copyLink')}
            </CopyTextButton>
          </Group>
        ) : (
          <TextLink size="sm" fw={600} to="/leagues/$leagueId/rules" params={{ leagueId }}>
            {t('changeVisibility')}
          </TextLink>
        )}
      </Paper>
    </>
  );
}
