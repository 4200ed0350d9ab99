import { acceptTermsEndpoint } from '@league/api';
import { useApiMutation } from '@league/api/react';
import Camera from 'lucide-react-native/icons/camera';
import Handshake from 'lucide-react-native/icons/handshake';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../../services/services-context';
import { Button, Column, ErrorBanner, Icon, Row, Text } from '../../../ui';

const RULES = [
  { name: 'respect', icon: Handshake },
  { name: 'photos', icon: Camera },
  { name: 'moderation', icon: ShieldCheck },
] as const;

export function TermsForm({ onAccepted }: { onAccepted?(): void }): ReactNode {
  const { t } = useTranslation('community');
  const { links, serverUrl } = useDevice();
  const acceptTerms = useApiMutation(acceptTermsEndpoint, { onSuccess: onAccepted });
  return (
    <>
      {RULES.map(({ name, icon }) => (
        <Row key={name} gap={16} align="flex-start">
          <Icon icon={icon} size={24} color="primary" />
          <Column grow gap={2}>
            <Text weight="semibold">{t(`terms.${name}Title`)}</Text>
            <Text color="textMuted">{t(`terms.${name}`)}</Text>
          </Column>
        </Row>
      ))}
      <ErrorBanner error={acceptTerms.error} />
      <Column gap={4}>
        <Button
          variant="link"
          label={t('terms.read')}
          onPress={() => links.openUrl(`${serverUrl}/terms`)}
        />
        <Button
          label={t('terms.accept')}
          isLoading={acceptTerms.isPending}
          onPress={() => acceptTerms.mutate({})}
        />
      </Column>
    </>
  );
}
