import type { LeagueRole } from '@league/domain';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePreference, usePushPermission, useServices } from '../../services/services-context';
import { Button, Card, Column, Icon, Row, Text } from '../../ui';

interface PushOfferProps {
  leagueRole: LeagueRole;
  marginBottom?: number;
}

/** Offers pushes to staff, who may never follow or join a team and so never get the prompt. */
export function PushOffer({ leagueRole, marginBottom = 0 }: PushOfferProps): ReactNode {
  const { t } = useTranslation('notifications');
  const { pushPermission } = useServices();
  const permission = usePushPermission();
  const [hasRequested] = usePreference('hasRequestedPushPermission');
  const [hasDismissed, setHasDismissed] = usePreference('hasDismissedPushOffer');
  if (permission !== 'requestable' || hasRequested || hasDismissed) return null;
  return (
    <Card style={{ marginBottom }}>
      <Row gap={12} align="flex-start">
        <Icon icon={BellRing} size={22} color="primary" />
        <Column grow gap={2}>
          <Text weight="semibold">{t('requestable.title')}</Text>
          <Text variant="caption" color="textMuted">
            {t(`offer.${leagueRole}`)}
          </Text>
        </Column>
      </Row>
      <Row gap={8} justify="flex-end" wrap>
        <Button
          variant="link"
          size="small"
          label={t('offer.dismiss')}
          onPress={() => setHasDismissed(true)}
        />
        <Button
          size="small"
          label={t('requestable.action')}
          onPress={pushPermission.requestPermission}
        />
      </Row>
    </Card>
  );
}
