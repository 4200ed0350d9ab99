import { ActionIcon, Menu } from '@mantine/core';
import { Ellipsis } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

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
