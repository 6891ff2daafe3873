import { logins } from '../support/logins';
import { readTemporaryPassword } from './emails';
import { expect, test } from './fixtures';

const NEW_PASSWORD = 'saguaro at sunrise';

test('signing in opens the page that was asked for', async ({
  guestSite: site,
}) => {
  await site.open('/invoices?status=disputed');
  await site.submitSignIn({
    ...logins.staff,
    email: ` ${logins.staff.email.toUpperCase()} `,
  });

  await expect(site.getButton('Disputed')).toHaveAttribute(
    'aria-pressed',
    'true',
  );
});

test('a wrong password is refused and the e-mail stays', async ({
  guestSite: site,
}) => {
  await site.open();
  await site.submitSignIn({ ...logins.staff, password: 'not the password' });

  await expect(site.page.getByRole('alert')).toContainText('don’t match');
  await expect(site.getField('E-mail')).toHaveValue(logins.staff.email);
});

test('a reset e-mails a temporary password that must be replaced', async ({
  guestSite: site,
  devApi,
}) => {
  const { email } = logins.staff;
  await site.open('/sign-in');
  await site.getField('E-mail').fill(email);
  await site.getButton('Forgot password?').click();
  await site.getButton('Send temporary password').click();

  await site.submitSignIn({
    email,
    password: await readTemporaryPassword(devApi, email),
  });
  await site.saveNewPassword(NEW_PASSWORD);

  await expect(site.getHeading('Board')).toBeVisible();
});

test('a changed password signs in after signing out', async ({ site }) => {
  await site.open('/account');
  await site.getButton('Change password').click();
  await site.submitDialog('Save password', {
    'Current password': logins.staff.password,
    'New password': NEW_PASSWORD,
  });
  await site.getButton('Sign out').click();
  await expect(site.getHeading('Sign in')).toBeVisible();

  await site.submitSignIn({ ...logins.staff, password: NEW_PASSWORD });

  await expect(site.getHeading('Board')).toBeVisible();
});

test('a session that ends mid-form keeps the typed input', async ({
  site,
  page,
}) => {
  await site.open('/appointments/new');
  await site.fillRide();
  await page.context().clearCookies();
  await page.route(
    '**/staff/appointments',
    route => route.fulfill({ status: 401 }),
    { times: 1 },
  );
  await site.getButton('Send offer').click();
  await expect(page.getByText('Your session ended.')).toBeVisible();

  await site.submitSignIn(logins.staff);
  await site.sendOffer();

  await expect(site.getHeading('Marisol Q.')).toBeVisible();
});

test('the chosen theme survives a reload', async ({ site, page }) => {
  await site.open('/account');
  await page.getByRole('radio', { name: 'Dark' }).check();

  await page.reload();

  await expect(page.locator('body')).toHaveCSS(
    'background-color',
    'rgb(17, 21, 27)',
  );
});

test('inviting and removing a colleague shows in the audit log', async ({
  site,
}) => {
  await site.open('/colleagues');
  await site.getButton('Invite colleague').click();
  await site.submitDialog('Send invitation', {
    Name: 'Kit Okafor',
    'E-mail': 'Kit <kit@care.example>',
  });
  await expect(site.getRow('kit@care.example')).toContainText('Invited');

  await site.getButton('Remove Kit Okafor').click();
  await site.submitDialog('Remove colleague');
  await expect(site.getRow('kit@care.example')).toBeHidden();

  await site.open('/audit-log?action=staff_removed');
  await expect(site.getRow('Colleague removed')).toContainText(
    'kit@care.example',
  );
});

test('Back from a linked page stays on the site after signing in', async ({
  guestSite: site,
}) => {
  await site.open('/appointments/new');
  await site.submitSignIn(logins.staff);

  await site.getButton('Back').click();

  await expect(site.getHeading('Board')).toBeVisible();
});
