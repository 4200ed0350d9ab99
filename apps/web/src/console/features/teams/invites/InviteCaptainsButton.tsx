import { createCaptainInvitesEndpoint, type Invite, type TeamSummary } from '@league/api';
import { useApiMutation } from '@league/api/react';
import { formatInviteCode } from '@league/domain';
import { Button, Group, Modal, Stack, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { Ticket } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeague } from '../../../shell/league-context';
import { CopyTextButton } from '../../../ui/CopyTextButton';
import { DataTable, type Column } from '../../../ui/DataTable';
import { ExportMenu } from '../../../ui/ExportMenu';
import { TeamLabel } from '../../../ui/TeamLabel';
import { useToast } from '../../../ui/use-toast';

type CaptainInvite = Invite & { team: TeamSummary };

export function CaptainInviteList({ invites }: { invites: CaptainInvite[] }): ReactNode {
  const { t } = useTranslation(['consoleTeams', 'roster', 'standings']);
  const columns: Column<CaptainInvite>[] = [
    { header: t('standings:team'), renderCell: ({ team }) => <TeamLabel team={team} /> },
    {
      header: t('inviteCode'),
      visibleFrom: 'xs',
      width: 130,
      renderCell: ({ code }) => (
        <Text span className="numeral" fz={20} fw={700}>
          {formatInviteCode(code)}
        </Text>
      ),
    },
    {
      header: t('link'),
      isHeaderHidden: true,
      align: 'right',
      width: 150,
      renderCell: ({ team, url }) => (
        <CopyTextButton
          variant="light"
          size="xs"
          aria-label={t('copyLinkFor', { name: team.name })}
          text={url}
        >
          {t('roster:copyLink')}
        </CopyTextButton>
      ),
    },
  ];
  const table = {
    header: [t('standings:team'), t('inviteCode'), t('link')],
    rows: invites.map(({ team, code, url }) => [team.name, formatInviteCode(code), url]),
  };
  return (
    <Stack>
      <Text size="sm" c="dimmed">
        {t('inviteCaptainsMessage')}
      </Text>
      <DataTable
        label={t('roster:invites')}
        columns={columns}
        rows={invites}
        getRowKey={(invite) => invite.id}
      />
      <Group justify="flex-end" gap="xs" className="actions">
        <ExportMenu sources={[{ title: t('roster:invites'), loadTable: () => table }]} />
        <CopyTextButton text={invites.map(({ team, url }) => `${team.name}: ${url}`).join('\n')}>
          {t('copyAll')}
        </CopyTextButton>
      </Group>
    </Stack>
  );
}

/** Gets a captain invite for every team that needs one, and lists their links. */
export function InviteCaptainsButton(): ReactNode {
  const { t } = useTranslation(['consoleTeams', 'common']);
  const league = useLeague();
  const [isOpen, modal] = useDisclosure();
  const createInvites = useApiMutation(createCaptainInvitesEndpoint, {
    onSuccess: modal.open,
    onError: useToast().showErrorToast,
  });
  const invites = createInvites.data?.invites ?? [];
  return (
    <>
      <Button
        variant="default"
        leftSection={<Ticket size={16} />}
        loading={createInvites.isPending}
        onClick={() => createInvites.mutate({ params: { id: league.id } })}
      >
        {t('inviteCaptains')}
      </Button>
      <Modal
        opened={isOpen}
        title={t('inviteCaptains')}
        size="lg"
        closeButtonProps={{ 'aria-label': t('common:close') }}
        onClose={modal.close}
      >
        {invites.length > 0 ? (
          <CaptainInviteList invites={invites} />
        ) : (
          <Text>{t('allCaptainsJoined')}</Text>
        )}
      </Modal>
    </>
  );
}
