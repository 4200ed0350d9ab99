/** The options of `openPhone` that open `match` as its referee. */
export function getConsoleOptions(match, screenName = 'console') {
  return { user: match.league.referee, path: `/matches/${match.id}/${screenName}` };
}

export function clickButton(page, name) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

/** Taps an event button such as "Goal, Atlético Ribera", then each number. */
export async function recordEvent(page, buttonName, ...shirtNumbers) {
  await clickButton(page, buttonName);
  for (const shirtNumber of shirtNumbers) await clickButton(page, new RegExp(`^${shirtNumber},`));
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}
