import { buildPreviewUrl } from '@league/preview/protocol';
import { test as base, expect } from '@playwright/test';
import { createRemoteApp } from '../remote-app';

export { expect };

const LOCALES = { en: 'en-GB', es: 'es-ES' };
// Chromium logs every 4xx answer and refused connection, which the apps handle.
const NETWORK_LOG = /^(Failed to load resource|WebSocket connection to)/;

/** Controls a preview phone; see dev/preview/src/protocol.ts. */
export function sendPreviewCommand(page, command) {
  return page.evaluate((message) => window.postMessage(message), command);
}

export const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  stack: ({}, provide) => provide(JSON.parse(process.env.BROWSER_STACK)),

  /** The ids of the demo seed. It is shared, so a test that changes data creates its own. */
  demo: ({ stack }, provide) => provide(stack.demo),

  /** The first parameter of the fixture functions. */
  app: ({ stack }, provide) =>
    provide(createRemoteApp(stack.serverUrl, `${stack.startPageUrl}/inbox`)),

  /** A page with storage of its own. An uncaught error or a console error fails the test. */
  async createPage({ browser, stack }, provide) {
    const contexts = [];
    const problems = [];
    await provide(async ({ language = 'en', beforeOpen, ...options } = {}) => {
      const context = await browser.newContext({
        baseURL: stack.serverUrl,
        locale: LOCALES[language],
        reducedMotion: 'reduce',
        ...options,
      });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => problems.push(error.stack));
      page.on('console', (message) => {
        const isProblem =
          ['error', 'warning'].includes(message.type()) && !NETWORK_LOG.test(message.text());
        if (isProblem) problems.push(message.text());
      });
      await beforeOpen?.(page);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(problems).toEqual([]);
  },

  /** Starts the phone app, signed in as `user` if given, at the link `path`. It accepts dialogs. */
  async openPhone({ createPage, stack }, provide) {
    await provide(
      async ({
        user,
        path,
        switches,
        preferences,
        insets = { top: 47, bottom: 34 },
        ...options
      } = {}) => {
        const page = await createPage({
          viewport: { width: 390, height: 844 },
          hasTouch: true,
          ...options,
        });
        page.on('dialog', (dialog) => dialog.accept());
        const devTools = await page.context().newCDPSession(page);
        await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
        const response =
          user &&
          (await page.request.post(`${stack.startPageUrl}/phone-session`, {
            data: { email: user.email },
          }));
        const session = await response?.json();
        await page.goto(
          buildPreviewUrl(
            { ...stack, phoneName: 'test' },
            { session, link: path, switches, preferences },
          ),
        );
        return page;
      },
    );
  },

  /** Opens a console or public page, signed in to the console as `user` if given. */
  async openWeb({ createPage, stack }, provide) {
    await provide(async ({ user, path, ...options }) => {
      const page = await createPage({ viewport: { width: 1360, height: 860 }, ...options });
      if (user)
        await page.request.post(`${stack.startPageUrl}/console-session`, {
          data: { email: user.email },
        });
      await page.goto(path);
      return page;
    });
  },
});
