import { fileURLToPath } from 'node:url';
import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '../../support/browser/browser-test';
import { emulateFontScale } from './large-text';
import { listYogaDifferences } from './yoga-layout';

const OUTPUT_DIRECTORY = fileURLToPath(new URL('../../../screenshots', import.meta.url));
const SMALL_PHONE = { viewport: { width: 320, height: 640 }, insets: { top: 20, bottom: 0 } };

const VARIANTS = {
  phone: {
    dark: { colorScheme: 'dark' },
    sun: { preferences: { isSunMode: true } },
    'spanish-320': { language: 'es', ...SMALL_PHONE },
    'large-text': { fontScale: 2 },
  },
  web: {
    dark: { colorScheme: 'dark' },
    'spanish-320': { language: 'es', viewport: { width: 320, height: 860 } },
    // A browser's 200% zoom halves the viewport's width in CSS pixels.
    'zoom-200': { viewport: { width: 680, height: 860 } },
  },
};

/** For `beforeOpen`: matching requests never get an answer. */
export function holdRequests(urlPattern) {
  return (page) => page.route(urlPattern, () => undefined);
}

/** For `beforeOpen`: matching requests get an error. */
export function failRequests(urlPattern, code = 'internal_error', status = 500) {
  const headers = { 'access-control-allow-origin': '*' };
  return (page) =>
    page.route(urlPattern, (route) =>
      route.fulfill({ status, headers, json: { code, message: code } }),
    );
}

export async function waitUntilRendered(page, isLoading = false) {
  await page
    .locator('#root')
    .getByText(/./)
    .or(page.getByRole('progressbar'))
    .first()
    .waitFor({ state: 'attached' });
  await page.evaluate(() => document.fonts.ready);
  // Twice, because a screen can start its request just after the previous screen's has ended.
  for (let pass = 0; pass < 2; pass++) {
    await page.waitForTimeout(200);
    if (!isLoading)
      await expect(page.getByRole('progressbar', { name: /^(Loading|Cargando)$/ })).toHaveCount(0);
  }
}

// Unlike `fullPage`, this lays the sidebar and sticky bars out for the whole page.
async function fitViewportToContent(page) {
  if (await page.locator('[aria-modal=true]').count()) return;
  const height = await page.evaluate(() => document.documentElement.scrollHeight);
  await page.setViewportSize({ ...page.viewportSize(), height });
}

async function listSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes
        .slice(0, 3)
        .map((node) => `${id}: ${node.html.slice(0, 200)} ${node.any[0]?.message ?? ''}`),
    );
}

function defineCapture(platform, screen, state, describeState, { hasVariants = false }) {
  const variants = { light: {}, ...(hasVariants && VARIANTS[platform]) };
  for (const [variantIndex, [variant, variantOptions]] of Object.entries(variants).entries()) {
    test(`${platform} ${screen}: ${state}, ${variant}`, async ({
      app,
      demo,
      openPhone,
      openWeb,
    }) => {
      const { act, isLoading, fontScale, ...options } = {
        ...(await describeState({ app, demo })),
        ...variantOptions,
      };
      const page = await (platform === 'phone' ? openPhone : openWeb)({
        ...options,
        async beforeOpen(newPage) {
          if (fontScale) await emulateFontScale(newPage, fontScale);
          await options.beforeOpen?.(newPage);
        },
      });
      await act?.(page);
      await waitUntilRendered(page, isLoading);
      if (platform === 'web') await fitViewportToContent(page);
      const fileName = `${state.replaceAll(' ', '-')}.${variantIndex}-${variant}.png`;
      await page.screenshot({
        path: `${OUTPUT_DIRECTORY}/${platform}-${screen}/${fileName}`,
        animations: 'disabled',
      });

      expect
        .soft(
          await page.evaluate(() => document.documentElement.scrollWidth - innerWidth),
          'horizontal overflow',
        )
        .toBeLessThanOrEqual(0);
      if (platform === 'phone') expect.soft(await listYogaDifferences(page)).toEqual([]);
      if (!process.env.SKIP_AXE) expect(await listSeriousViolations(page)).toEqual([]);
    });
  }
}

/**
 * Renders one state of a screen and checks it with axe, and a phone screen also with Yoga.
 * `describeState({ app, demo })` returns the options of openPhone or openWeb, plus `act(page)` to
 * reach the state and `isLoading` to accept a skeleton. `hasVariants` adds the platform's VARIANTS.
 */
export function capturePhone(screen, state, describeState, options = {}) {
  defineCapture('phone', screen, state, describeState, options);
}

export function captureWeb(screen, state, describeState, options = {}) {
  defineCapture('web', screen, state, describeState, options);
}
