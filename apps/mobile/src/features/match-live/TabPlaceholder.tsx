import type { ApiError } from '@league/api';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner, SkeletonRows } from '../../ui';

interface TabPlaceholderProps {
  query: { error: ApiError | null; refetch(): Promise<unknown> };
  rowCount: number;
}

/** The loading and error states of a tab, which shares one scroll view with the header. */
export function TabPlaceholder({ query, rowCount }: TabPlaceholderProps): ReactNode {
  const { t } = useTranslation(['common', 'errors']);
  if (query.error) {
    return (
      <Banner
        tone="warning"
        icon={CircleAlert}
        message={t(`errors:${query.error.code}`)}
        action={{ label: t('retry'), onPress: () => void query.refetch() }}
      />
    );
  }
  return (
    <View accessible role="progressbar" aria-label={t('loading')}>
      <SkeletonRows rowCount={rowCount} rowHeight={48} />
    </View>
  );
}
