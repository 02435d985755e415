import { screen } from '@testing-library/react-native';
import { advanceClock, enterText, pressButton, runAction } from '../../support/app.js';
import { createTestServices } from '../../support/createTestServices.js';
import { renderRoute } from '../../support/renderRoute.js';

const EMAIL = 'sam@example.com';
const CODE_LABEL = '6-digit code';

const openAccount = (services) => renderRoute({ name: 'Account' }, { services });

async function submitEmail(email) {
  await enterText('Email', email);
  await pressButton('Send code');
}

async function openCodeStep() {
  const services = await openAccount();
  await submitEmail(' Sam@Example.com ');
  return services;
}

async function openSignedInAccount() {
  const services = createTestServices();
  await services.apiClient.verifySignInCode({ email: EMAIL, code: '123456' });
  return openAccount(services);
}

async function deleteAccount() {
  await pressButton('Delete account');
  await pressButton('Delete my account');
}

test('a malformed address shows an error', async () => {
  await openAccount();

  await submitEmail('sam@example');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter an address like you@example.com.');
});

test('an unreachable server shows an error', async () => {
  const { network } = await openAccount();
  await runAction(() => network.setIsOnline(false));

  await submitEmail(EMAIL);

  expect(screen.getByRole('alert')).toHaveTextContent('Couldn’t sign in, try again.');
});

test('a failed code request keeps the address', async () => {
  const { network } = await openAccount();
  await runAction(() => network.setIsOnline(false));

  await submitEmail(EMAIL);

  expect(screen.getByLabelText('Email')).toHaveDisplayValue('sam@example.com');
});

test('a pasted code signs in with the normalized address', async () => {
  await openCodeStep();

  await enterText(CODE_LABEL, '123 456 is your Stillpaw sign-in code');

  expect(screen.getByRole('heading', { name: 'You’re signed in' })).toBeOnTheScreen();
  expect(screen.getByText('sam@example.com')).toBeOnTheScreen();
});

test('an incorrect code shows an error', async () => {
  await openCodeStep();

  await enterText(CODE_LABEL, '000000');

  expect(screen.getByRole('alert')).toHaveTextContent(/doesn’t match/);
});

test.each([
  ['code_expired', 400, /has expired/],
  ['code_locked', 429, /is locked/],
])('%s offers a new code', async (code, status, expectedMessage) => {
  const { apiClient } = await openCodeStep();
  apiClient.routeHandlers['POST /auth/verify'] = () => ({ status, data: { code } });

  await enterText(CODE_LABEL, '123456');

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  expect(screen.getByRole('button', { name: 'Send a new code' })).toBeEnabled();
});

test('resending a code restarts the resend delay', async () => {
  await advanceClock(await openCodeStep(), { minutes: 1 });

  await pressButton('Resend code');

  expect(screen.getByRole('button', { name: 'Resend in 0:30' })).toBeDisabled();
});

test('Sign out returns to the email field', async () => {
  await openSignedInAccount();

  await pressButton('Sign out');

  expect(screen.getByLabelText('Email')).toHaveDisplayValue('');
});

test('a deleted account is confirmed', async () => {
  await openSignedInAccount();

  await deleteAccount();

  expect(screen.getByText(/Your account is deleted/)).toBeOnTheScreen();
});

test.each([
  [500, /Couldn’t delete your account/],
  [401, /Sign in again to delete/],
])('status %i from a deletion shows the next step', async (status, expectedMessage) => {
  const { apiClient } = await openSignedInAccount();
  apiClient.routeHandlers['DELETE /auth/account'] = () => ({ status });

  await deleteAccount();

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});
