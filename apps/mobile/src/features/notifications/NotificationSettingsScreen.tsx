import {
  getNotificationSettingsEndpoint,
  updateNotificationSettingsEndpoint,
  type NotificationSettings,
} from '@league/api';
import { getQueryKey, useApi, useApiQuery } from '@league/api/react';
import { LEAGUE_ROLES, type NotificationCategory } from '@league/domain';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../services/use-profile';
import {
  BackHeader,
  QueryView,
  RowCard,
  Screen,
  ScrollContent,
  Section,
  Skeleton,
  SkeletonRows,
  SwitchRow,
  useToast,
} from '../../ui';
import { PushPermissionBanner } from './PushPermissionBanner';

const TEAM_CATEGORIES: NotificationCategory[] = ['kickoff', 'goals', 'results', 'schedule'];

interface CategorySwitchProps {
  category: NotificationCategory;
  isEnabled: boolean;
}

function CategorySwitch({ category, isEnabled }: CategorySwitchProps): ReactNode {
  const { t } = useTranslation('notifications');
  const api = useApi();
  const queryClient = useQueryClient();
  const { showErrorToast } = useToast();
  const mutation = useMutation({
    // Mutations of one scope run in order, so the last tap decides.
    scope: { id: 'notification-settings' },
    mutationFn: (value: boolean) =>
      api.request(updateNotificationSettingsEndpoint, { body: { category, isEnabled: value } }),
    onSuccess: (settings) =>
      queryClient.setQueryData(getQueryKey(getNotificationSettingsEndpoint, {}), settings),
    onError: showErrorToast,
  });
  return (
    <SwitchRow
      title={t(`category.${category}.title`)}
      subtitle={t(`category.${category}.hint`)}
      value={mutation.isPending ? mutation.variables : isEnabled}
      onChange={mutation.mutate}
    />
  );
}

interface CategorySectionProps {
  title: string;
  categories: NotificationCategory[];
  settings: NotificationSettings;
}

function CategorySection({ title, categories, settings }: CategorySectionProps): ReactNode {
  return (
    <Section title={title}>
      <RowCard>
        {categories.map((category) => (
          <CategorySwitch key={category} category={category} isEnabled={settings[category]} />
        ))}
      </RowCard>
    </Section>
  );
}

export function NotificationSettingsScreen(): ReactNode {
  const { t } = useTranslation('notifications');
  const query = useApiQuery(getNotificationSettingsEndpoint, {});
  const roles = useProfile()?.roles ?? [];
  const staffCategories = LEAGUE_ROLES.filter((name) => roles.some(({ role }) => role === name));
  return (
    <Screen>
      <BackHeader title={t('settings')} />
      <QueryView
        query={query}
        skeleton={
          <>
            <Skeleton width={150} height={18} />
            <SkeletonRows
              rowCount={TEAM_CATEGORIES.length}
              rowHeight={58}
              leading={null}
              trailing={<Skeleton width={44} height={24} radius={12} />}
            />
          </>
        }
      >
        {(settings) => (
          <ScrollContent>
            <PushPermissionBanner />
            <CategorySection
              title={t('followedTeams')}
              categories={TEAM_CATEGORIES}
              settings={settings}
            />
            <CategorySection
              title={t('personal')}
              categories={['roster', ...staffCategories]}
              settings={settings}
            />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
