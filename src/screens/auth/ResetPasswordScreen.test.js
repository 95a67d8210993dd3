import { screen } from '@testing-library/react-native';

import { FAKE_ROUTES } from '../../../dev/fakeApi/createFakeServer';
import { FAKE_LOGINS, RESET_CODE } from '../../../dev/fakeApi/resources/auth';
import { Problem } from '../../../dev/fakeApi/responses';
import { pressButton, typeText } from '../../test/actions';
import { setConnectivity } from '../../test/device';
import { renderSignedOutApp } from '../../test/renderApp';

const { email } = FAKE_LOGINS.admin;

async function requestCode() {
  const app = await renderSignedOutApp();
  await typeText('Email', email);
  await pressButton('Forgot password?');
  await pressButton('Send code');
  await screen.findByText('Check your email');
  return app;
}

async function submitCode(code) {
  await typeText('Code', code);
  await typeText('New password', 'a much longer phrase');
  await pressButton('Reset password');
}

test('a valid code returns to Sign In with the email filled in', async () => {
  await requestCode();

  await submitCode(RESET_CODE);

  expect(await screen.findByText(/Your password has been reset/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(email);
});

test('a wrong code shows its error', async () => {
  await requestCode();

  await submitCode('wrong');

  expect(await screen.findByText('This code is wrong or has expired.')).toBeOnTheScreen();
});

test('Send again requests another code for the same email', async () => {
  const { listRequests } = await requestCode();

  await pressButton('Send again');

  expect(listRequests('POST', '/auth/forgot').map(({ body }) => body.email)).toEqual([
    email,
    email,
  ]);
});

test('a rate limit shows when to try again', async () => {
  const message = 'Too many attempts. Try again in a minute.';
  await requestCode();
  const routeSpy = jest.spyOn(FAKE_ROUTES, 'POST /auth/forgot').mockImplementation(() => {
    throw new Problem(429, 'rate_limited', message);
  });

  await pressButton('Send again');
  routeSpy.mockRestore();

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('the reset is disabled while offline', async () => {
  await requestCode();

  await setConnectivity(false);

  expect(screen.getByText('You’re offline. Connect to reset your password.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Reset password' })).toBeDisabled();
});
