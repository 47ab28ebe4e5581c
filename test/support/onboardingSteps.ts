import { screen } from '@testing-library/react-native';

import { readMailedCode } from '../factories/users';
import { enterText, pressButton, pressControl } from './interactions';

export async function requestCodeInApp(email) {
  await enterText('E-mail address', email);
  await pressButton('Send me a code');
  await screen.findByText('Check your e-mail');
}

export async function signInInApp(server, email) {
  await requestCodeInApp(email);
  await enterText('Six-digit code', readMailedCode(server, email.trim().toLowerCase()));
}

export async function completeProfileSetup(displayName) {
  await enterText('Your name', displayName);
  await pressControl('checkbox', /^I accept/);
  await pressButton('Continue');
}
