import { revokeInviteEndpoint, type InviteWithUses } from '@league/api';
import { useApiMutation } from '@league/api/react';
import { formatInviteCode } from '@league/domain';
import { formatDate } from '@league/locales';
import { COLORS } from '@league/theme';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import QRCode from 'react-qr-code';
import { useDevice } from '../../services/services-context';
import {
  Badge,
  Button,
  Card,
  Column,
  Row,
  RowCard,
  Skeleton,
  Text,
  useConfirm,
  useToast,
} from '../../ui';
import { InviteUseRow } from './InviteUseRow';

interface ActiveInviteCardProps {
  teamName: string;
  invite: InviteWithUses;
}

export function ActiveInviteCard({ teamName, invite }: ActiveInviteCardProps): ReactNode {
  const { t, i18n } = useTranslation(['roster', 'team']);
  const { sharing } = useDevice();
  const confirm = useConfirm();
  const { showToast, showErrorToast } = useToast();
  const revokeInvite = useApiMutation(revokeInviteEndpoint, { onError: showErrorToast });
  const { url, useCount, maxUses } = invite;
  const code = formatInviteCode(invite.code);
  const date = formatDate(invite.expiresAt, 'dayMonth', { language: i18n.language });

  async function copyLink(): Promise<void> {
    await sharing.copyText(url);
    showToast(t('linkCopied'));
  }

  async function confirmRevoke(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('revokeTitle', { code }),
      message: t('revokeMessage'),
      confirmLabel: t('revoke'),
      isDestructive: true,
    });
    if (isConfirmed) revokeInvite.mutate({ params: { id: invite.teamId, inviteId: invite.id } });
  }

  return (
    <RowCard>
      <Column gap={10} padding={16}>
        <Column align="center">
          {invite.isForCaptain && <Badge tone="warning" label={t('captainInvite')} />}
          <View accessible role="img" aria-label={t('team:qrCode')} style={styles.qrCode}>
            <QRCode value={url} size={128} />
          </View>
          <Text variant="display" selectable style={styles.code}>
            {code}
          </Text>
          <Text variant="caption" color="textMuted" align="center">
            {`${t('inviteUses', { useCount, maxUses })} · ${t('team:expires', { date })}`}
          </Text>
        </Column>
        <Button
          icon={Share}
          label={t('team:shareInvite')}
          onPress={() =>
            sharing.shareText(t('team:shareInviteText', { team: teamName, url, code }))
          }
        />
        <Row gap={8}>
          <Button grow size="small" variant="subtle" label={t('copyLink')} onPress={copyLink} />
          <Button
            size="small"
            variant="danger"
            label={t('revoke')}
            isLoading={revokeInvite.isPending}
            onPress={confirmRevoke}
          />
        </Row>
      </Column>
      {invite.uses.map((use, index) => (
        <InviteUseRow key={index} use={use} />
      ))}
    </RowCard>
  );
}

export function ActiveInviteCardSkeleton(): ReactNode {
  return (
    <Card>
      <Column align="center" gap={16} padding={8}>
        <Skeleton width={140} height={140} radius={12} />
        <Skeleton width={180} height={40} />
      </Column>
      <Skeleton height={52} radius={16} />
      <Skeleton height={40} radius={20} />
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  // Scanners need a light margin around the code, in the dark theme too.
  qrCode: { padding: 14, borderRadius: theme.radii.control, backgroundColor: COLORS.light.surface },
  code: { marginTop: 4, letterSpacing: 3 },
}));
