import { sendPreviewCommand } from '../../support/browser/browser-test';
import { waitUntilRendered } from './capture-screen';

/** Options for a phone screen that loads, becomes stale, and then cannot reach the server. */
export const OFFLINE_STATE = {
  beforeOpen: (page) => page.clock.install(),
  async act(page) {
    await waitUntilRendered(page);
    await page.route('**/api/**', (route) => route.abort());
    await page.clock.fastForward(60_000);
    // A reconnect refetches every stale query.
    for (const isAirplaneMode of [true, false])
      await sendPreviewCommand(page, { type: 'setSwitches', switches: { isAirplaneMode } });
    await page
      .getByText(/^Last updated/)
      .filter({ visible: true })
      .last()
      .waitFor();
  },
};
