import { ApiError, getSubscriptionLinks, revokeCalendarFeedEndpoint } from '@league/api';
import { useApiMutation } from '@league/api/react';
import { useMutation } from '@tanstack/react-query';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Copy from 'lucide-react-native/icons/copy';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useDevice } from '../../services/services-context';
import { AlertBanner, Banner, Button, Column, Sheet, Text, useConfirm, useToast } from '../../ui';
import { useCalendarFeed, type CalendarTeam } from './use-calendar-feed';

type Destination = 'webcal' | 'google' | 'clipboard';

// Android has no built-in handler for webcal: links.
const DESTINATIONS: Destination[] =
  Platform.OS === 'ios' ? ['webcal', 'google', 'clipboard'] : ['google', 'clipboard'];

interface CalendarSheetProps {
  team: CalendarTeam | undefined;
  onClose(): void;
}

export function CalendarSheet({ team, onClose }: CalendarSheetProps): ReactNode {
  const { t } = useTranslation(['calendar', 'errors']);
  const { links, sharing } = useDevice();
  const { showToast } = useToast();
  const confirm = useConfirm();
  const { isPublic, secretFeed, getFeedUrl } = useCalendarFeed(team);

  async function sendFeedUrl(destination: Destination): Promise<void> {
    const feedUrl = await getFeedUrl();
    if (destination !== 'clipboard')
      return links.openUrl(getSubscriptionLinks(feedUrl)[destination]);
    await sharing.copyText(feedUrl);
    showToast(t('copied'));
  }

  const subscription = useMutation({ mutationFn: sendFeedUrl, onSuccess: onClose });
  const revocation = useApiMutation(revokeCalendarFeedEndpoint, {
    onSuccess() {
      showToast(t('revoked'));
      onClose();
    },
  });

  async function revokeFeed(id: string): Promise<void> {
    const isConfirmed = await confirm({
      title: t('revokeTitle'),
      message: t('revokeMessage'),
      confirmLabel: t('revoke'),
      isDestructive: true,
    });
    if (isConfirmed) revocation.mutate({ params: { id } });
  }

  const error = revocation.error ?? subscription.error;
  return (
    <Sheet title={t('add')} onClose={onClose}>
      <Text color="textMuted">
        {team ? t('teamIntro', { name: team.name }) : t('refereeIntro')}
      </Text>
      {!isPublic && <Banner tone="neutral" icon={Lock} message={t('secretNote')} />}
      {error && (
        <AlertBanner
          message={error instanceof ApiError ? t(`errors:${error.code}`) : t('openFailed')}
        />
      )}
      <Column gap={8}>
        {DESTINATIONS.map((destination, index) => (
          <Button
            key={destination}
            variant={index === 0 ? 'primary' : 'outline'}
            icon={destination === 'clipboard' ? Copy : CalendarDays}
            label={t(`destination.${destination}`)}
            isLoading={subscription.isPending && subscription.variables === destination}
            onPress={() => subscription.mutate(destination)}
          />
        ))}
        {secretFeed && (
          <Button
            variant="danger"
            label={t('revoke')}
            isLoading={revocation.isPending}
            onPress={() => void revokeFeed(secretFeed.id)}
          />
        )}
      </Column>
    </Sheet>
  );
}
