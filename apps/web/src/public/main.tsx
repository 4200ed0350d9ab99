import '@fontsource-variable/inter/wght.css';
import '@fontsource/barlow-condensed/700.css';
import './ui/public.css';
import { createApiClient } from '@league/api';
import { ApiContext, createQueryClient } from '@league/api/react';
import { createI18n, namespaces } from '@league/locales';
import { QueryClientProvider } from '@tanstack/react-query';
import { Suspense } from 'react';
import { createRoot } from 'react-dom/client';
import { I18nextProvider } from 'react-i18next';
import { getInitialLanguage, rememberLanguage } from '../shared/language';
import { Routes } from './Routes';
import { PageSkeleton } from './ui/QueryView';
import { SiteLayout } from './ui/SiteLayout';

// Named one by one, so that the bundle holds no other namespace.
const translator = createI18n(getInitialLanguage(), {
  bracket: namespaces.bracket,
  calendar: namespaces.calendar,
  common: namespaces.common,
  discover: namespaces.discover,
  errors: namespaces.errors,
  join: namespaces.join,
  league: namespaces.league,
  match: namespaces.match,
  matchLive: namespaces.matchLive,
  publicPages: namespaces.publicPages,
  roster: namespaces.roster,
  standings: namespaces.standings,
  team: namespaces.team,
});
document.documentElement.lang = translator.language;
translator.on('languageChanged', rememberLanguage);

createRoot(document.getElementById('root') as HTMLElement).render(
  <I18nextProvider i18n={translator}>
    <ApiContext value={createApiClient({ baseUrl: location.origin })}>
      <QueryClientProvider client={createQueryClient()}>
        <SiteLayout>
          <Suspense fallback={<PageSkeleton />}>
            <Routes pathname={location.pathname} />
          </Suspense>
        </SiteLayout>
      </QueryClientProvider>
    </ApiContext>
  </I18nextProvider>,
);
