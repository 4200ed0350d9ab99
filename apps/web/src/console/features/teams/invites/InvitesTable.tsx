import { revokeInviteEndpoint, type Invite, type InviteWithUses } from '@league/api';
import { useApiMutation } from '@league/api/react';
import { formatInviteCode } from '@league/domain';
import { formatDate } from '@league/locales';
import { Badge, Box, Button, Group, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeagueLocale } from '../../../shell/league-context';
import { CopyTextButton } from '../../../ui/CopyTextButton';
import { DataTable, type Column } from '../../../ui/DataTable';
import { FormModal } from '../../../ui/FormModal';
import { formatInviteKind, formatInviteUserNames } from '../team-text';

function CodeCell({ invite }: { invite: Invite }): ReactNode {
  const { i18n } = useTranslation();
  return (
    <>
      <Text
        className="numeral"
        fz={20}
        fw={700}
        lh={1.2}
        miw={88}
        c={invite.status === 'active' ? undefined : 'dimmed'}
      >
        {formatInviteCode(invite.code)}
      </Text>
      <Text size="xs" c="dimmed">
        {formatInviteKind(i18n, invite)}
      </Text>
    </>
  );
}

function UsesCell({ invite }: { invite: InviteWithUses }): ReactNode {
  const { t, i18n } = useTranslation('roster');
  const { useCount, maxUses } = invite;
  return (
    <>
      {formatInviteUserNames(i18n, invite)}
      <Text size="xs" c="dimmed">
        {t('inviteUses', { useCount, maxUses })}
      </Text>
    </>
  );
}

function StatusCell({ invite }: { invite: Invite }): ReactNode {
  const { t } = useTranslation('roster');
  const [isRevoking, revokeModal] = useDisclosure();
  const revokeInvite = useApiMutation(revokeInviteEndpoint, { onSuccess: revokeModal.close });
  if (invite.status !== 'active')
    return <Badge color="gray">{t(`inviteStatus.${invite.status}`)}</Badge>;
  return (
    <Group gap={6} justify="flex-end">
      <CopyTextButton variant="light" size="xs" text={invite.url}>
        {t('copyLink')}
      </CopyTextButton>
      <Button variant="light" color="red" size="xs" onClick={revokeModal.open}>
        {t('revoke')}
      </Button>
      {isRevoking && (
        <FormModal
          title={t('revokeTitle', { code: formatInviteCode(invite.code) })}
          description={t('revokeMessage')}
          submitLabel={t('revoke')}
          isDestructive
          mutation={revokeInvite}
          onSubmit={() =>
            revokeInvite.mutate({ params: { id: invite.teamId, inviteId: invite.id } })
          }
          onClose={revokeModal.close}
        />
      )}
    </Group>
  );
}

export function InvitesTable({ invites }: { invites: InviteWithUses[] }): ReactNode {
  const { t } = useTranslation(['consoleTeams', 'roster']);
  const locale = useLeagueLocale();
  const columns: Column<InviteWithUses>[] = [
    {
      header: t('inviteCode'),
      renderCell: (invite) => (
        <>
          <CodeCell invite={invite} />
          <Box hiddenFrom="xs" mt={4}>
            <UsesCell invite={invite} />
          </Box>
        </>
      ),
    },
    {
      header: t('usedBy'),
      width: '40%',
      visibleFrom: 'xs',
      renderCell: (invite) => <UsesCell invite={invite} />,
    },
    {
      header: t('expires'),
      visibleFrom: 'sm',
      renderCell: (invite) => formatDate(invite.expiresAt, 'shortDate', locale),
    },
    {
      header: t('status'),
      isHeaderHidden: true,
      align: 'right',
      renderCell: (invite) => <StatusCell invite={invite} />,
    },
  ];
  return (
    <DataTable
      label={t('roster:invites')}
      columns={columns}
      rows={invites}
      getRowKey={(invite) => invite.id}
    />
  );
}
