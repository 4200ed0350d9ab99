import { getProfileEndpoint, requestSignInCodeEndpoint, signInEndpoint } from '@league/api';
import { createTestApp } from '@league/test-support/test-app';
import {
  createAnonymousClient,
  createEmail,
  createUserFixture,
  requestSignInCode,
} from '@league/test-support/user-fixtures';
import { expect, test } from 'vitest';

const app = await createTestApp();
const anonymous = createAnonymousClient(app);

const signIn = (email, code) => anonymous.request(signInEndpoint, { body: { email, code } });
const getWrongCode = (code) => (code === '000000' ? '000001' : '000000');
const countRejections = (results, code) =>
  results.filter((result) => result.reason?.code === code).length;

test('signs in with the mailed code', async () => {
  const user = await createUserFixture(app);

  expect(await user.api.request(getProfileEndpoint, {})).toMatchObject({
    id: user.id,
    email: user.email,
  });
});

test('treats an email with other case and outer spaces as the same account', async () => {
  const user = await createUserFixture(app);
  const code = await requestSignInCode(app, user.email);

  const response = await signIn(` ${user.email.toUpperCase()} `, code);

  expect(response.user.id).toBe(user.id);
});

test('stores a hash instead of the code', async () => {
  const email = createEmail();
  await requestSignInCode(app, email);

  const row = await app.database
    .selectFrom('signInCodes')
    .selectAll()
    .where('email', '=', email)
    .executeTakeFirst();

  expect(row.codeHash).toMatch(/^[0-9a-f]{64}$/);
});

test('mails the code in the requested language', async () => {
  await anonymous.request(requestSignInCodeEndpoint, {
    body: { email: createEmail(), language: 'es' },
  });

  expect(app.mailer.messages.at(-1).subject).toMatch(/^\d{6} es tu código/);
});

test('refuses a code after 10 minutes', async () => {
  const email = createEmail();
  const code = await requestSignInCode(app, email);
  app.clock.advanceMinutes(10.1);

  await expect(signIn(email, code)).rejects.toMatchObject({ code: 'code_expired' });
});

test('accepts a code once when it is sent concurrently', async () => {
  const email = createEmail();
  const code = await requestSignInCode(app, email);

  const results = await Promise.allSettled(Array.from({ length: 4 }, () => signIn(email, code)));

  expect(countRejections(results, 'code_expired')).toBe(3);
});

test('checks at most 5 of 20 concurrent wrong attempts', async () => {
  const email = createEmail();
  const wrongCode = getWrongCode(await requestSignInCode(app, email));

  const results = await Promise.allSettled(
    Array.from({ length: 20 }, () => signIn(email, wrongCode)),
  );

  expect(countRejections(results, 'code_incorrect')).toBe(5);
});

test('refuses the correct code after 5 wrong attempts', async () => {
  const email = createEmail();
  const code = await requestSignInCode(app, email);
  await Promise.allSettled(Array.from({ length: 5 }, () => signIn(email, getWrongCode(code))));

  await expect(signIn(email, code)).rejects.toMatchObject({ code: 'code_locked' });
});

test('sends at most 5 of 8 concurrently requested codes', async () => {
  const email = createEmail();

  const results = await Promise.allSettled(
    Array.from({ length: 8 }, () => requestSignInCode(app, email)),
  );

  expect(countRejections(results, 'too_many_codes')).toBe(3);
});

test('gives the same refusal for a known and an unknown address', async () => {
  const user = await createUserFixture(app);

  const results = await Promise.allSettled([
    signIn(user.email, '123456'),
    signIn(createEmail(), '123456'),
  ]);

  expect(countRejections(results, 'code_expired')).toBe(2);
});

test('answers 503 when the mail is not accepted', async () => {
  app.mailer.isFailing = true;

  await expect(requestSignInCode(app, createEmail())).rejects.toMatchObject({ status: 503 });
});
