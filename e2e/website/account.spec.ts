import { logins } from '../support/logins';
import { readTemporaryPassword } from './emails';
import { expect, test } from './fixtures';

const NEW_PASSWORD = 'saguaro at sunrise';

test('signing in opens the page that was asked for', async ({
  guestWebsite: website,
}) => {
  await website.open('/invoices?status=disputed');
  await website.submitSignIn({
    ...logins.staff,
    email: ` ${logins.staff.email.toUpperCase()} `,
  });

  await expect(website.getButton('Disputed')).toHaveAttribute(
    'aria-pressed',
    'true',
  );
});

test('a wrong password is refused and the e-mail stays', async ({
  guestWebsite: website,
}) => {
  await website.open();
  await website.submitSignIn({ ...logins.staff, password: 'not the password' });

  await expect(website.page.getByRole('alert')).toContainText('don’t match');
  await expect(website.getField('E-mail')).toHaveValue(logins.staff.email);
});

test('a reset e-mails a temporary password that must be replaced', async ({
  guestWebsite: website,
  devApi,
}) => {
  const { email } = logins.staff;
  await website.open('/sign-in');
  await website.getField('E-mail').fill(email);
  await website.getButton('Forgot password?').click();
  await website.getButton('Send temporary password').click();

  await website.submitSignIn({
    email,
    password: await readTemporaryPassword(devApi, email),
  });
  await website.saveNewPassword(NEW_PASSWORD);

  await expect(website.getHeading('Board')).toBeVisible();
});

test('a changed password signs in after signing out', async ({ website }) => {
  await website.open('/account');
  await website.getButton('Change password').click();
  await website.submitDialog('Save password', {
    'Current password': logins.staff.password,
    'New password': NEW_PASSWORD,
  });
  await website.getButton('Sign out').click();
  await expect(website.getHeading('Sign in')).toBeVisible();

  await website.submitSignIn({ ...logins.staff, password: NEW_PASSWORD });

  await expect(website.getHeading('Board')).toBeVisible();
});

test('the chosen theme survives a reload', async ({ website, page }) => {
  await website.open('/account');
  await page.getByRole('radio', { name: 'Dark' }).check();

  await page.reload();

  await expect(page.locator('body')).toHaveCSS(
    'background-color',
    'rgb(17, 21, 27)',
  );
});

test('inviting and removing a colleague shows in the audit log', async ({
  website,
}) => {
  await website.open('/colleagues');
  await website.getButton('Invite colleague').click();
  await website.submitDialog('Send invitation', {
    Name: 'Kit Okafor',
    'E-mail': 'Kit <kit@care.example>',
  });
  await expect(website.getRow('kit@care.example')).toContainText('Invited');

  await website.getButton('Remove Kit Okafor').click();
  await website.submitDialog('Remove colleague');
  await expect(website.getRow('kit@care.example')).toBeHidden();

  await website.open('/audit-log?action=staff_removed');
  await expect(website.getRow('Colleague removed')).toContainText(
    'kit@care.example',
  );
});

test('Back from a linked page stays on the website after signing in', async ({
  guestWebsite: website,
}) => {
  await website.open('/appointments/new');
  await website.submitSignIn(logins.staff);

  await website.getButton('Back').click();

  await expect(website.getHeading('Board')).toBeVisible();
});

test('a form is not sent as an account that signed in from another tab', async ({
  website,
  createStaffApi,
}) => {
  await website.open('/appointments/new');
  await website.fillRide();
  await website.signIn(logins.otherCompanyStaff);
  await website.expireTokenOnce('**/staff/appointments');

  await website.getButton('Send offer').click();

  await expect(website.getField('First name')).toHaveValue('');
  expect(
    await createStaffApi('otherCompanyStaff').get(
      '/staff/appointments?q=marisol',
    ),
  ).toMatchObject({ items: [] });
});

test.describe('when a session ends mid-form', () => {
  test.beforeEach(async ({ website, page }) => {
    await website.open('/appointments/new');
    await website.fillRide();
    await page.context().clearCookies();
    await website.expireTokenOnce('**/staff/appointments');
    await website.getButton('Send offer').click();
    await expect(page.getByText('Your session ended.')).toBeVisible();
  });

  test('signing in again keeps the typed input', async ({ website }) => {
    await website.submitSignIn(logins.staff);
    await website.sendOffer();

    await expect(website.getHeading('Marisol Q.')).toBeVisible();
  });

  test('another person who signs in gets an empty form', async ({
    website,
  }) => {
    await website.submitSignIn(logins.otherCompanyStaff);

    await expect(website.getField('First name')).toHaveValue('');
  });
});
