import { logins } from '../support/logins';
import { expect, test } from './appCapture';

test('sign-in', async ({ app, preview, capture }) => {
  await preview.open();
  await capture('sign-in');
  await app.tap('Sign in');
  await capture('sign-in-invalid');
  await app.submitSignIn(logins.notOnboardedAccount);
  await expect(app.getText('not onboarded yet')).toBeVisible();
  await capture('sign-in-not-onboarded');
  await app.submitSignIn(logins.suspendedProvider);
  await expect(app.getText('Account suspended.')).toBeVisible();
  await capture('sign-in-suspended');

  await app.tap('Forgot password?');
  await capture('reset-password');
  await app.tap('Send temporary password');
  await expect(app.getText('Check your e-mail')).toBeVisible();
  await capture('reset-password-sent');
  await app.tap('Back to sign-in');

  await app.submitSignIn(logins.firstLoginAccount);
  await expect(app.getField('Repeat password')).toBeVisible();
  await capture('new-password');
});

test('expired session', async ({
  app,
  preview,
  createProviderApi,
  capture,
}) => {
  const { email, password } = logins.provider;
  await preview.signIn();
  await preview.setOnline(false);
  await createProviderApi('provider').post('/auth/password', {
    email,
    currentPassword: password,
    newPassword: 'a password set on another phone',
  });
  await preview.setOnline(true);
  await expect(app.getText('Your session ended.')).toBeVisible();
  await capture('sign-in-session-expired');
});

test('blocked notifications', async ({ app, preview, capture }) => {
  await preview.setNotificationsAllowed(false);
  await preview.signIn();
  await app.getTab('Profile').click();
  await capture('profile-notifications-blocked');
});

test('profile', async ({ app, preview, capture }) => {
  await preview.signIn();
  await app.getTab('Profile').click();
  await capture('profile');
  await app.tap(/^Display/);
  await capture('display');
  await app.tap('Back');
  await app.tap(/^Request data deletion/);
  await capture('deletion-confirmation');
  await app.tapInDialog('Send request');
  await expect(app.getText('Pending')).toBeVisible();
  await capture('profile-deletion-pending', { isScrolledToEnd: true });
  await app.tap('Sign out');
  await capture('sign-out-confirmation');
});

test('vehicles', async ({ app, page, preview, capture }) => {
  await preview.signIn();
  await app.openVehicles();
  await capture('vehicles');
  await page
    .getByTestId(/^vehicle-/)
    .first()
    .click();
  await capture('vehicle-form', { isScrolledToEnd: true });
  await app.tap('Delete vehicle');
  await capture('vehicle-delete-confirmation');
  await app.tapInDialog('Delete');
  await expect(app.getText('This vehicle is in use')).toBeVisible();
  await capture('vehicle-in-use');
  await app.tapInDialog('Close');
  await app.tap('Back');

  await app.tap('Add vehicle');
  await app.getField('Make').fill('Honda');
  await app.tap('Save vehicle');
  await capture('vehicle-form-invalid');
  await app.tap('Back');
  await capture('discard-confirmation');
});

test('notifications', async ({ app, preview, createAssignment, capture }) => {
  await createAssignment();
  await preview.signIn();
  await app.tap(/^Notifications/);
  await capture('inbox');
  await capture('inbox-earlier-days', { isScrolledToEnd: true });
  await app.tap('Back');
  await preview.emitPush('offer');
  await capture('notification-banner');
});

test('invoices', async ({ app, page, preview, capture }) => {
  await preview.signIn();
  await app.getTab('Invoices').click();
  await capture('invoices');
  for (const status of ['Accepted', 'Disputed']) {
    await page
      .getByTestId(/^invoice-/)
      .filter({ hasText: status })
      .first()
      .click();
    await capture(`invoice-${status.toLowerCase()}`);
    await app.tap('Back');
  }
});

test('empty states', async ({ app, page, preview, capture }) => {
  // Every seeded provider has offer notifications.
  await page.route('**/api/notifications', async route =>
    route.fulfill({
      response: await route.fetch(),
      json: { items: [], nextCursor: null },
    }),
  );
  await preview.signIn('newProvider');
  await app.tap(/^Notifications/);
  await expect(app.getText('No notifications yet')).toBeVisible();
  await capture('inbox-empty');
  await app.tap('Back');
  await app.getTab('My bids').click();
  await capture('bids-empty');
  await app.getTab('Assignments').click();
  await capture('assignments-empty');
  await app.getTab('Invoices').click();
  await capture('invoices-empty');
  await app.openVehicles();
  await capture('vehicles-empty');
});

test('loading, error and offline states', async ({
  app,
  page,
  preview,
  capture,
}) => {
  await preview.signIn();
  await page.route('**/api/invoices/*', () => {});

  await app.getTab('Invoices').click();
  await page
    .getByTestId(/^invoice-/)
    .first()
    .click();
  await capture('loading');
  await preview.setOnline(false);
  await app.tap('Back');
  await page
    .getByTestId(/^invoice-/)
    .last()
    .click();
  await capture('offline-without-cache');
  await app.tap('Back');
  await preview.setOnline(true);

  await page.route('**/api/invoices/*', route =>
    route.fulfill({ status: 503 }),
  );
  await page
    .getByTestId(/^invoice-/)
    .nth(1)
    .click();
  await expect(app.getButton('Try again')).toBeVisible({ timeout: 15_000 });
  await capture('load-error');
});
