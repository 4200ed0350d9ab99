/**
 * Returns a `beforeOpen` that sets the page's clock to the demo referee's last contact. The match in
 * play would otherwise look stale from 5 minutes into a run.
 */
export function rewindToDemoStart({ app, demo }) {
  return async (page) => {
    const response = await fetch(`${app.baseUrl}/api/matches/${demo.elevenASide.featuredMatch.id}`);
    const { lastRefereeContactAt } = await response.json();
    await page.clock.setSystemTime(lastRefereeContactAt);
  };
}
