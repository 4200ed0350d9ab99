import type { TeamRoster } from '@league/api';
import { Menu } from '@mantine/core';
import { LogOut, Pencil, Replace, Trash2 } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowMenu } from '../../ui/RowMenu';
import { EditTeamModal } from './EditTeamModal';
import { DeleteTeamModal, ReplaceTeamModal, WithdrawTeamModal } from './TeamRemovalModals';

export function TeamMenu({ team }: { team: TeamRoster }): ReactNode {
  const { t } = useTranslation('consoleTeams');
  const [action, setAction] = useState<'edit' | 'replace' | 'withdraw' | 'delete' | null>(null);
  const modalProps = { team, onClose: () => setAction(null) };
  return (
    <>
      <RowMenu name={team.name}>
        <Menu.Item leftSection={<Pencil size={16} />} onClick={() => setAction('edit')}>
          {t('editTeam')}
        </Menu.Item>
        <Menu.Item leftSection={<Replace size={16} />} onClick={() => setAction('replace')}>
          {t('replace')}
        </Menu.Item>
        <Menu.Divider />
        {!team.isWithdrawn && (
          <Menu.Item
            color="red"
            leftSection={<LogOut size={16} />}
            onClick={() => setAction('withdraw')}
          >
            {t('withdraw')}
          </Menu.Item>
        )}
        <Menu.Item
          color="red"
          leftSection={<Trash2 size={16} />}
          onClick={() => setAction('delete')}
        >
          {t('delete')}
        </Menu.Item>
      </RowMenu>
      {action === 'edit' && <EditTeamModal {...modalProps} />}
      {action === 'replace' && <ReplaceTeamModal {...modalProps} />}
      {action === 'withdraw' && <WithdrawTeamModal {...modalProps} />}
      {action === 'delete' && <DeleteTeamModal {...modalProps} />}
    </>
  );
}
