import type { Schemas } from '../../dev/serverApi/jsonClient';
import { logins } from '../support/logins';
import { expect, IMMINENT_APPOINTMENT, test } from './fixtures';

const NEW_PASSWORD = 'a password of my own';

test('a first login requires a new password', async ({ app, preview }) => {
  await preview.open();

  await app.submitSignIn(logins.firstLoginAccount);
  await app.saveNewPassword(NEW_PASSWORD);

  await expect(app.getTab('Offers')).toBeVisible();
});

test('a reset e-mails a temporary password that leads to a new one', async ({
  app,
  preview,
  devApi,
}) => {
  const { email } = logins.provider;
  async function getTemporaryPassword() {
    const emails = await devApi.getEmails();
    const body = emails
      .filter(({ to }) => to === email)
      .map(message => message.body)
      .join('\n');
    return /Temporary password: (\S+)/.exec(body)?.[1] ?? '';
  }
  await preview.open();
  await app.tap('Forgot password?');
  await app.getField('E-mail').fill(email);
  await app.tap('Send temporary password');
  await app.tap('Back to sign-in');
  await expect.poll(getTemporaryPassword).not.toBe('');

  await app.submitSignIn({ email, password: await getTemporaryPassword() });
  await app.saveNewPassword(NEW_PASSWORD);

  await expect(app.getTab('Offers')).toBeVisible();
});

test('a wrong password is refused', async ({ app, preview }) => {
  await preview.open();

  await app.submitSignIn({ ...logins.provider, password: 'not the password' });

  await expect(
    app.getText('The e-mail or password is incorrect.'),
  ).toBeVisible();
});

test('a suspended account cannot sign in', async ({ app, preview }) => {
  await preview.open();

  await app.submitSignIn(logins.suspendedProvider);

  await expect(app.getText('Account suspended.')).toBeVisible();
});

test('a suspension mid-session returns to Sign-in', async ({
  app,
  preview,
  staffApi,
  createProviderApi,
}) => {
  const { id } =
    await createProviderApi('newProvider').get<Schemas['ProviderProfile']>(
      '/me',
    );
  await preview.signIn('newProvider');
  await expect(app.getTab('Offers')).toBeVisible();

  await staffApi.post(`/staff/providers/${id}/suspend`, {
    reason: 'The insurance lapsed.',
  });

  await expect(app.getText('Account suspended.')).toBeVisible();
  await expect(app.getButton('Sign in')).toBeVisible();
});

test('an offline cold start shows the cached offers under a banner', async ({
  app,
  preview,
  staffApi,
}) => {
  const { id } = await staffApi.createAppointment(IMMINENT_APPOINTMENT);
  await preview.signIn();
  await expect(app.getByTestId(`offer-${id}`)).toBeVisible();

  await preview.setOnline(false);
  await preview.restart();

  await expect(app.getByTestId(`offer-${id}`)).toBeVisible();
  await expect(app.getText("You're offline.")).toBeVisible();
});

test('signing out lasts through a restart', async ({ app, preview }) => {
  await preview.signIn();
  await app.getTab('Profile').click();
  await app.tap('Sign out');
  await app.tapInDialog('Sign out');
  await expect(app.getButton('Sign in')).toBeVisible();

  await preview.restart();

  await expect(app.getButton('Sign in')).toBeVisible();
});

test('a session revoked mid-trip keeps the queue for the next sign-in', async ({
  app,
  preview,
  createProviderApi,
  runningTripId,
  finishTrip,
  getEventTypes,
}) => {
  const { email, password } = logins.provider;
  await preview.setOnline(false);
  await finishTrip();
  await createProviderApi('provider').post('/auth/password', {
    email,
    currentPassword: password,
    newPassword: NEW_PASSWORD,
  });
  await preview.setOnline(true);
  await expect(app.getText('Your session ended.')).toBeVisible();

  await app.submitSignIn({ email, password: NEW_PASSWORD });

  await expect
    .poll(() => getEventTypes(runningTripId))
    .toContain('at_destination');
});
