import { Bell, MessagesSquare, Shirt, Trophy, User } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

const DELETED_ITEMS = [
  { name: 'account', Icon: User },
  { name: 'player', Icon: Shirt },
  { name: 'community', Icon: MessagesSquare },
  { name: 'follows', Icon: Bell },
] as const;

export function DeletionSummary(): ReactNode {
  const { t } = useTranslation('accountDeletion');
  return (
    <>
      <h2>{t('deletedTitle')}</h2>
      <ul className="card">
        {DELETED_ITEMS.map(({ name, Icon }) => (
          <li key={name} className="row">
            <Icon aria-hidden size={20} className="muted" />
            {t(`deleted.${name}`)}
          </li>
        ))}
      </ul>
      <h2>{t('keptTitle')}</h2>
      <p className="card row">
        <Trophy aria-hidden size={20} className="muted" />
        {t('kept')}
      </p>
    </>
  );
}
