/** Opens `path` under the league's console address, as its organizer. */
export function openLeaguePage(openWeb, league, path) {
  return openWeb({ user: league.organizer, path: `/console/leagues/${league.id}/${path}` });
}

export function clickButton(scope, name) {
  return scope.getByRole('button', { name, exact: true }).click();
}

export function clickDialogButton(page, name) {
  return clickButton(page.getByRole('dialog'), name);
}

export function getRow(page, text) {
  return page.getByRole('row').filter({ hasText: text });
}

export async function chooseRowAction(page, rowText, actionName) {
  await getRow(page, rowText)
    .getByRole('button', { name: /^Actions/ })
    .click();
  await page.getByRole('menuitem', { name: actionName }).click();
}
