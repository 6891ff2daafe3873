import { expect, test } from './fixtures';

test('pasted input is stored in its clean form', async ({ site, staffApi }) => {
  await site.open('/appointments/new');
  await site.fillRide({
    Phone: '+1 602.555.0199',
    'E-mail': 'Marisol <MQ@mail.example>',
    Distance: '10 mi',
  });

  const appointment = await staffApi.getAppointment(await site.sendOffer());

  expect(appointment).toMatchObject({
    patientLastInitial: 'Q',
    patientPhone: '(602) 555-0199',
    patientEmail: 'mq@mail.example',
    scheduledPickupAt: expect.stringContaining('T09:30:00-07:00'),
    pickupLat: 33.4942,
    pickupLng: -112.171,
    estDistanceKm: expect.closeTo(16.1, 1),
  });
});

test('an incomplete form names the problem and focuses its field', async ({
  site,
}) => {
  await site.open('/appointments/new');
  await site.fillRide({ 'Pickup time': '9:30' });

  await site.getButton('Send offer').click();

  await expect(site.getField('Pickup time')).toBeFocused();
  await expect(site.getField('Pickup time')).toHaveAccessibleDescription(
    'Add AM or PM to 9:30.',
  );
});

test('a failed save keeps the input and can be repeated', async ({
  site,
  page,
}) => {
  await site.open('/appointments/new');
  await site.fillRide();
  await page.route('**/staff/appointments', route => route.abort(), {
    times: 1,
  });
  await site.getButton('Send offer').click();
  await expect(page.getByRole('alert')).toContainText('can’t be reached');

  await site.sendOffer();

  await expect(site.getHeading('Marisol Q.')).toBeVisible();
});

test('leaving a filled form asks first', async ({ site, page }) => {
  await site.open('/appointments/new');
  await site.getField('First name').fill('Marisol');

  await page.getByRole('link', { name: 'Invoices' }).click();
  await site.getButton('Keep editing').click();

  await expect(site.getField('First name')).toHaveValue('Marisol');
});

test('a language that nobody offers shows that no provider is eligible', async ({
  site,
  page,
}) => {
  await site.open('/appointments/new');

  await page.getByRole('radio', { name: 'Interpreting', exact: true }).check();
  await site.getField('Language to interpret').selectOption('Yoruba');

  await expect(site.getCard('Offer')).toContainText('No eligible providers.');
});

test('a click on the map fills in the coordinates', async ({ site, page }) => {
  await site.open('/appointments/new');

  await page.getByRole('group', { name: 'Map for placing pins' }).click();

  await expect(
    site.getField('Coordinates', site.getStop('Pickup')),
  ).toHaveValue(/^\d+\.\d+, -\d+\.\d+$/);
});

test('a saved location fills in a stop', async ({ site, page }) => {
  await site.open('/locations');
  await site.getButton('Add location').click();
  await site.submitDialog('Save location', {
    Name: 'Zephyr Hand Clinic',
    'Street address': '12 N Sample St',
    Area: 'Tempe',
    Coordinates: '33.42, -111.94',
  });
  await site.open('/appointments/new');

  await site.getField('Destination address').fill('zephyr');
  await page.getByRole('option', { name: 'Zephyr Hand Clinic' }).click();

  await expect(
    site.getField('Coordinates', site.getStop('Destination')),
  ).toHaveValue('33.42, -111.94');
});

test('an address search result fills in a stop', async ({ site, page }) => {
  // The test server has no geocoder, so its answer is supplied here.
  await site.overrideProfile({ hasGeocoder: true });
  await page.route('**/staff/address-searches', route =>
    route.fulfill({
      json: {
        items: [
          {
            address: '77 Quail Rd, Mesa',
            area: 'Mesa',
            lat: 33.41,
            lng: -111.83,
          },
        ],
        nextCursor: null,
      },
    }),
  );
  await site.open('/appointments/new');

  await site.getField('Pickup address').fill('77 quail');
  await page.getByRole('option', { name: 'Search for' }).click();
  await page.getByRole('option', { name: '77 Quail Rd, Mesa' }).click();

  await expect(site.getField('Area', site.getStop('Pickup'))).toHaveValue(
    'Mesa',
  );
});

test('a duplicate needs only a new date', async ({ site, staffApi }) => {
  const source = await staffApi.createAppointment({ mobility: 'wheelchair' });
  await site.open(`/appointments/${source.id}`);

  await site.chooseAction('Duplicate');
  await site.getField('Pickup date').fill('fri');
  const copy = await staffApi.getAppointment(await site.sendOffer());

  expect(copy).toMatchObject({
    mobility: 'wheelchair',
    pickupAddress: source.pickupAddress,
    destAddress: source.destAddress,
  });
});

test('the return ride swaps the stops', async ({ site, staffApi }) => {
  const source = await staffApi.createAppointment();
  await site.open(`/appointments/${source.id}`);

  await site.chooseAction('Offer the return ride');

  await expect(site.getField('Pickup address')).toHaveValue(source.destAddress);
  await expect(site.getField('Destination address')).toHaveValue(
    source.pickupAddress,
  );
});

test('repeating a save whose response was lost offers the ride once', async ({
  site,
  page,
}) => {
  await site.open('/appointments/new');
  await site.fillRide({ 'First name': 'Zelda' });
  await page.route(
    '**/staff/appointments',
    route => route.fetch().then(() => route.abort()),
    { times: 1 },
  );
  await site.getButton('Send offer').click();
  await expect(page.getByRole('alert')).toBeVisible();

  await site.sendOffer();

  await site.open('/?view=all&q=zelda');
  await expect(page.getByRole('table').getByRole('link')).toHaveText([
    'Zelda Q.',
  ]);
});
