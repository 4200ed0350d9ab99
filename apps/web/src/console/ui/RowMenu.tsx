import { ActionIcon, Menu } from '@mantine/core';
import type { i18n } from 'i18next';
import { Ellipsis } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Column } from './DataTable';

interface RowMenuProps {
  /** Names the row for screen readers. */
  name: string;
  /** Menu.Item elements. */
  children: ReactNode;
}

export function RowMenu({ name, children }: RowMenuProps): ReactNode {
  const { t } = useTranslation('consoleShell');
  return (
    <Menu>
      <Menu.Target>
        <ActionIcon aria-label={t('actionsFor', { name })}>
          <Ellipsis size={18} />
        </ActionIcon>
      </Menu.Target>
      <Menu.Dropdown>{children}</Menu.Dropdown>
    </Menu>
  );
}

/** The last column of a DataTable, which holds each row's RowMenu. */
export function defineMenuColumn<Row>(
  { t }: i18n,
  renderCell: (row: Row) => ReactNode,
): Column<Row> {
  return {
    header: t('consoleShell:actions'),
    isHeaderHidden: true,
    align: 'right',
    width: 48,
    renderCell,
  };
}
