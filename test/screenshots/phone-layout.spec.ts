import { expect, test } from '../support/browser/browser-test';
import { holdRequests, waitUntilRendered } from './support/capture-screen';

const CONTENT_PADDING = 12;

async function getTop(locator) {
  return (await locator.boundingBox()).y;
}

async function getContentTopUnder(header) {
  const { y, height } = await header.boundingBox();
  return y + height + CONTENT_PADDING;
}

const SCREENS = {
  League: {
    getPath: (league) => `/leagues/${league.id}`,
    getContentTop: (page) => getContentTopUnder(page.getByRole('button', { name: /^Round 12/ })),
  },
  'Match Live': {
    getPath: (league) => `/matches/${league.matches.at(-1).id}`,
    getContentTop: (page) => getContentTopUnder(page.getByRole('tablist')),
  },
  Team: {
    getPath: (league) => `/teams/${league.teams[0].id}`,
    getContentTop: (page) => getContentTopUnder(page.getByRole('tablist')),
  },
  'Player Card': {
    getPath: (league) => `/players/${league.teams[0].playerIds[10]}`,
    getContentTop: (page) => getTop(page.getByRole('group', { name: /^Goals/ }).locator('..')),
  },
};

for (const [screenName, { getPath, getContentTop }] of Object.entries(SCREENS)) {
  test(`phone layout: the content of ${screenName} starts where its skeleton did`, async ({
    demo,
    openPhone,
  }) => {
    const page = await openPhone({
      path: getPath(demo.elevenASide),
      async beforeOpen(newPage) {
        await holdRequests('**/api/**')(newPage);
        await newPage.routeWebSocket(/./, () => undefined);
      },
    });
    await waitUntilRendered(page, true);
    const skeletonTop = await getTop(page.getByRole('progressbar'));

    await page.unrouteAll();
    await waitUntilRendered(page);

    expect(Math.abs((await getContentTop(page)) - skeletonTop)).toBeLessThanOrEqual(2);
  });
}

test.describe('phone layout: Match Live, scrolled to the end of the squads,', () => {
  async function openScrolledMatch(openPhone, demo) {
    const page = await openPhone({ path: `/matches/${demo.elevenASide.featuredMatch.id}` });
    await page.getByRole('tab', { name: 'Squads' }).click();
    await waitUntilRendered(page);
    await page.mouse.wheel(0, 2000);
    await waitUntilRendered(page);
    return page;
  }

  test('keeps the score in view', async ({ demo, openPhone }) => {
    const page = await openScrolledMatch(openPhone, demo);

    await expect(page.getByRole('heading', { name: /2–1/ })).toBeInViewport();
  });

  test('opens another tab at its first row, under the pinned tabs', async ({ demo, openPhone }) => {
    const page = await openScrolledMatch(openPhone, demo);
    const pinnedTop = await getTop(page.getByRole('tablist'));

    await page.getByRole('tab', { name: 'Timeline' }).click();

    await expect(page.getByText('Goal · 2–1')).toBeInViewport();
    expect(await getTop(page.getByRole('tablist'))).toBe(pinnedTop);
  });
});
