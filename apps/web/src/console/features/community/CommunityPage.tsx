import { MODERATION_FILTERS } from '@league/api';
import { Stack, Tabs } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PageHeader } from '../../ui/PageHeader';
import { BarredUsers } from './BarredUsers';
import { CommunityExportMenu } from './CommunityExportMenu';
import { ModeratedPosts } from './ModeratedPosts';

const TABS = [...MODERATION_FILTERS, 'barred'] as const;

export function CommunityPage(): ReactNode {
  const { t } = useTranslation(['consoleCommunity', 'community']);
  return (
    <>
      <PageHeader title={t('community:title')} subtitle={t('subtitle')}>
        <CommunityExportMenu />
      </PageHeader>
      <Tabs defaultValue="reported" keepMounted={false}>
        <Tabs.List mb="md">
          {TABS.map((tab) => (
            <Tabs.Tab key={tab} value={tab}>
              {t(`tabs.${tab}`)}
            </Tabs.Tab>
          ))}
        </Tabs.List>
        {TABS.map((tab) => (
          <Tabs.Panel key={tab} value={tab}>
            <Stack gap="sm">
              {tab === 'barred' ? <BarredUsers /> : <ModeratedPosts filter={tab} />}
            </Stack>
          </Tabs.Panel>
        ))}
      </Tabs>
    </>
  );
}
