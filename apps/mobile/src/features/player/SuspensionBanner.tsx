import type { HomePlayer, PlayerCard } from '@league/api';
import { formatSuspension } from '@league/locales';
import Ban from 'lucide-react-native/icons/ban';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui';

/** Renders nothing unless the player is suspended. */
export function SuspensionBanner({
  player: { suspension, league },
}: {
  player: HomePlayer | PlayerCard;
}): ReactNode {
  const { t, i18n } = useTranslation('player');
  if (!suspension) return null;
  return (
    <Banner
      tone="danger"
      icon={Ban}
      title={t('suspendedFor', { count: suspension.matchesRemaining })}
      message={formatSuspension(i18n, suspension, league)}
    />
  );
}
