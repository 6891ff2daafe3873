import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import type { Credentials } from '../../dev/accounts';
import type { DevApi } from '../../dev/serverApi/devApi';
import { ProviderApp } from '../app/providerApp';
import { SERVER_ENVIRONMENT } from '../environment';
import type { Preview } from '../support/preview';
import {
  readOnboardingPath,
  readTemporaryPassword,
  TEMPORARY_PASSWORD_PATTERN,
} from './emails';
import { expect, test } from './fixtures';
import type { Website } from './website';

const TIME_ZONE = 'America/Phoenix';
const NEW_PASSWORD = 'saguaro at sunrise';

test.use({ isSeeded: false });

async function runOperatorCommand(): Promise<Credentials> {
  const email = 'alex@mesquitecare.example';
  const options = {
    name: 'Mesquite Care',
    'dispatch-phone': '(602) 555-0100',
    'time-zone': TIME_ZONE,
    'staff-name': 'Alex Rivera',
    'staff-email': email,
  };
  const { stdout } = await promisify(execFile)(
    'uv',
    [
      'run',
      '--project',
      'server',
      'tenderway',
      'create-company',
      ...Object.entries(options).map(([name, value]) => `--${name}=${value}`),
    ],
    { env: { ...process.env, ...SERVER_ENVIRONMENT } },
  );
  return {
    email,
    password: TEMPORARY_PASSWORD_PATTERN.exec(stdout)?.[1] ?? '',
  };
}

/** Invites, onboards and approves a provider, who then signs in and adds a vehicle. */
async function enrollProvider(
  website: Website,
  phone: Preview,
  devApi: DevApi,
  companyName: string,
  email: string,
): Promise<ProviderApp> {
  await website.open('/providers');
  await website.getButton('Invite provider').click();
  await website.submitDialog('Send invitation', { 'E-mail': email });

  await website.open(await readOnboardingPath(devApi, email));
  await website.submitOnboarding(companyName);

  await website.open('/providers?status=invited');
  await website.page.getByRole('link', { name: companyName }).click();
  await website.getButton('Approve').click();
  await website.submitDialog('Approve provider');

  const app = new ProviderApp(phone.page);
  await app.submitSignIn({
    email,
    password: await readTemporaryPassword(devApi, email),
  });
  await app.saveNewPassword(NEW_PASSWORD);
  await app.openVehicles();
  await app.tap('Add vehicle');
  await app.saveVehicle();
  await expect(app.getText(/TW2048/)).toBeVisible();
  await phone.restart();
  return app;
}

test('a new company goes from the operator command to an accepted invoice', async ({
  guestWebsite: website,
  devApi,
  createPreview,
  getServerTime,
}) => {
  test.setTimeout(300_000);

  await test.step('create the company and sign in', async () => {
    const credentials = await runOperatorCommand();
    await website.open();
    await website.submitSignIn(credentials);
    await website.saveNewPassword(NEW_PASSWORD);
    await expect(
      website.page.getByText('Nothing needs attention'),
    ).toBeVisible();
  });

  const phone = await createPreview();
  const winner = await test.step('enroll the first provider', () =>
    enrollProvider(
      website,
      phone,
      devApi,
      'Cactus Cab',
      'noor@cactuscab.example',
    ));
  const competitor = await test.step('enroll the second provider', async () =>
    enrollProvider(
      website,
      await createPreview(),
      devApi,
      'Mesa Vans',
      'noor@mesavans.example',
    ));

  const appointmentId =
    await test.step('offer a ride in 50 minutes', async () => {
      const pickupAt = await getServerTime(50);
      await website.open('/appointments/new');
      await website.fillRide({
        'Pickup date': pickupAt.toLocaleDateString('en-US', {
          timeZone: TIME_ZONE,
        }),
        'Pickup time': pickupAt.toLocaleTimeString('en-US', {
          timeZone: TIME_ZONE,
          timeStyle: 'short',
        }),
      });
      await expect(website.getCard('Offer')).toContainText(
        '2 eligible providers',
      );
      return website.sendOffer();
    });

  await test.step('receive two bids and award the lower one', async () => {
    await winner.openOffer(appointmentId);
    await winner.submitBid('100');
    await competitor.openOffer(appointmentId);
    await competitor.submitBid('120');
    await expect(website.getCard('Bids')).toContainText(/\$100\.00.*\$120\.00/);
    await website.getButton('Award to Cactus Cab').click();
    await website.submitDialog('Award for $100.00');
    await expect(competitor.getText(/not selected/i)).toBeVisible();
  });

  await test.step('see the live view move with the phone', async () => {
    const liveView = website.getCard('Live view');
    const getPositionCount = async () =>
      Number(
        /(\d+) positions? tracked/.exec(await liveView.innerText())?.[1] ?? 0,
      );
    const pin = liveView.getByText('Cactus Cab');
    await phone.restart();
    await winner.startTrip(appointmentId);
    await phone.drive(100);
    await expect(pin).toBeVisible();
    // Zooming stops the view from following the track, so only the pin moves.
    await website.getButton('Zoom out', liveView).click();
    const [countBefore, boxBefore] = [
      await getPositionCount(),
      await pin.boundingBox(),
    ];

    await phone.drive(200);

    await expect.poll(getPositionCount).toBeGreaterThanOrEqual(countBefore + 4);
    await phone.driveTo('pickup');
    await expect.poll(() => pin.boundingBox()).not.toEqual(boxBefore);
  });

  await test.step('finish the trip', async () => {
    await winner.recordStep('Arrived at pickup');
    await winner.recordStep('Patient on board');
    await phone.driveTo('destination');
    await winner.recordStep('Arrived at destination');
    await winner.tap('View invoice');
  });

  await test.step('accept the invoice and see it in the app', async () => {
    await website
      .getCard('Provider')
      .getByRole('link', { name: /^INV-\d{4}-00001$/ })
      .click();
    await website.getButton('Accept').click();
    await website.submitDialog('Accept $100.00');
    await expect(winner.getText(/^Accepted$/)).toBeVisible();
  });
});
