import { logins } from '../../support/logins';
import { readTemporaryPassword } from '../emails';
import type { Scenario } from './scenario';

export const visitAdministration: Scenario = async ({
  website,
  providerApi,
  inspectState,
}) => {
  await providerApi.post('/deletion-requests');
  await website.open('/deletion-requests');
  await inspectState('deletion-requests', 'Requested');
  await website.open('/colleagues');
  await inspectState('colleagues', logins.staff.email);
  await website.open('/account');
  await inspectState('account', 'Display');
  await website.getButton('Shortcuts').click();
  await inspectState('shortcuts', 'Display');
};

export const visitSignIn: Scenario = async ({
  website,
  devApi,
  inspectState,
}) => {
  const { email } = logins.staff;
  await website.open('/sign-in');
  await inspectState('sign-in', 'Forgot password?');
  await website.submitSignIn({ email, password: 'not the password' });
  await inspectState('sign-in-refused', 'don’t match');
  await website.getButton('Forgot password?').click();
  await inspectState('password-reset', 'Reset your password');
  await website.getButton('Send temporary password').click();
  await website.submitSignIn({
    email,
    password: await readTemporaryPassword(devApi, email),
  });
  await inspectState('password-new', 'Choose a password');
};
