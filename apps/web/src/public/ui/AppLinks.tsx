import { getSiteEndpoint } from '@league/api';
import { useApiQuery } from '@league/api/react';
import { Download } from 'lucide-react';
import type { ReactNode } from 'react';

/** Opens the current page's screen in the installed app. */
export function getAppLink(): string {
  return `matchday://${location.pathname.slice(1)}`;
}

/** Renders nothing until the server has a store link. */
export function StoreLinks(): ReactNode {
  const { data: site } = useApiQuery(getSiteEndpoint, {});
  const stores = [
    { name: 'App Store', url: site?.appStoreUrl },
    { name: 'Google Play', url: site?.playStoreUrl },
  ].filter((store) => store.url);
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
