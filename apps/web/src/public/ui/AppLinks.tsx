import { getSiteEndpoint } from '@league/api';
import { useApiQuery } from '@league/api/react';
import { Download } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import classes from './ui.module.css';

/** Opens the current page's screen in the installed app. */
export function getAppLink(): string {
  return `matchday://${location.pathname.slice(1)}`;
}

function useStores(): { name: string; url?: string }[] {
  const { data: site } = useApiQuery(getSiteEndpoint, {});
  return [
    { name: 'App Store', url: site?.appStoreUrl },
    { name: 'Google Play', url: site?.playStoreUrl },
  ].filter((store) => store.url);
}

/** Renders nothing until the server has a store link. */
export function StoreLinks(): ReactNode {
  const stores = useStores();
  if (stores.length === 0) return null;
  return (
    <div className="buttons">
      {stores.map(({ name, url }) => (
        <a key={name} className="button" href={url}>
          <Download aria-hidden size={18} />
          {name}
        </a>
      ))}
    </div>
  );
}

/** StoreLinks on a card, for a visitor who came by a shared link. */
export function AppOffer(): ReactNode {
  const { t } = useTranslation('publicPages');
  const stores = useStores();
  if (stores.length === 0) return null;
  return (
    <section className={`container card ${classes.appOffer}`}>
      <div className="stack">
        <strong>{t('appOffer.title')}</strong>
        <p className="muted">{t('appOffer.message')}</p>
        <StoreLinks />
      </div>
    </section>
  );
}
