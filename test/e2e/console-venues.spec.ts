import { expect, test } from '../support/browser/browser-test';
import { clickDialogButton, getRow, openLeaguePage } from '../support/browser/console-page';
import { createRoundFixture } from '../support/schedule-fixtures';

test('gives a venue an address', async ({ app, openWeb }) => {
  const page = await openLeaguePage(openWeb, await createRoundFixture(app), 'fixtures/pitches');

  await page.getByRole('button', { name: 'Add address' }).click();
  await page.getByLabel('Address').fill('Calle Feria 12');
  await clickDialogButton(page, 'Save');

  await expect(getRow(page, 'Campo Municipal 1')).toContainText('Calle Feria 12');
});
