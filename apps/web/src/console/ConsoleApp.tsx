import { ApiContext } from '@league/api/react';
import { MantineProvider } from '@mantine/core';
import { Notifications } from '@mantine/notifications';
import { QueryClientProvider } from '@tanstack/react-query';
import { RouterProvider } from '@tanstack/react-router';
import type { i18n } from 'i18next';
import type { ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { router } from './router';
import { SessionContext, type Session } from './session/session';
import { consoleTheme, resolveCssVariables } from './ui/console-theme';
import { PrintColors } from './ui/PrintColors';

export function ConsoleApp({
  session,
  translator,
}: {
  session: Session;
  translator: i18n;
}): ReactNode {
  return (
    <I18nextProvider i18n={translator}>
      <MantineProvider
        theme={consoleTheme}
        cssVariablesResolver={resolveCssVariables}
        defaultColorScheme="auto"
      >
        <SessionContext value={session}>
          <ApiContext value={session.api}>
            <QueryClientProvider client={session.queryClient}>
              <RouterProvider router={router} />
            </QueryClientProvider>
          </ApiContext>
        </SessionContext>
        <Notifications position="bottom-center" />
        <PrintColors />
      </MantineProvider>
    </I18nextProvider>
  );
}
