/** Takes /delete-account through its email and code steps. A given `code` replaces the mailed one. */
export async function verifyEmailForDeletion(app, page, email, code = undefined) {
  await page.getByLabel('Email').fill(email);
  await page.keyboard.press('Enter');
  const codeField = page.getByLabel('6-digit code');
  await codeField.waitFor();
  await codeField.fill(code ?? (await app.readSignInCode(email)));
  await page.keyboard.press('Enter');
}
