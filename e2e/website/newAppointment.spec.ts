import { expect, test } from './fixtures';

test('pasted input is stored in its clean form', async ({
  website,
  staffApi,
}) => {
  await website.open('/appointments/new');
  await website.fillRide({
    Phone: '+1 602.555.0199',
    'E-mail': 'Marisol <MQ@mail.example>',
    Distance: '10 mi',
  });

  const appointment = await staffApi.getAppointment(await website.sendOffer());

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
  website,
}) => {
  await website.open('/appointments/new');
  await website.fillRide({ 'Pickup time': '9:30' });

  await website.getButton('Send offer').click();

  await expect(website.getField('Pickup time')).toBeFocused();
  await expect(website.getField('Pickup time')).toHaveAccessibleDescription(
    'Add AM or PM to 9:30.',
  );
});

test('a failed save keeps the input and can be repeated', async ({
  website,
  page,
}) => {
  await website.open('/appointments/new');
  await website.fillRide();
  await page.route('**/staff/appointments', route => route.abort(), {
    times: 1,
  });
  await website.getButton('Send offer').click();
  await expect(page.getByRole('alert')).toContainText('can’t be reached');

  await website.sendOffer();

  await expect(website.getHeading('Marisol Q.')).toBeVisible();
});

test('leaving a filled form asks first', async ({ website, page }) => {
  await website.open('/appointments/new');
  await website.getField('First name').fill('Marisol');

  await page.getByRole('link', { name: 'Invoices' }).click();
  await website.getButton('Keep editing').click();

  await expect(website.getField('First name')).toHaveValue('Marisol');
});

test('a language that nobody offers shows that no provider is eligible', async ({
  website,
  page,
}) => {
  await website.open('/appointments/new');

  await page.getByRole('radio', { name: 'Interpreting', exact: true }).check();
  await website.getField('Language to interpret').selectOption('Yoruba');

  await expect(website.getCard('Offer')).toContainText(
    'No eligible providers.',
  );
});

test('a click on the map fills in the coordinates', async ({
  website,
  page,
}) => {
  await website.open('/appointments/new');

  await page.getByRole('group', { name: 'Map for placing pins' }).click();

  await expect(
    website.getField('Coordinates', website.getStop('Pickup')),
  ).toHaveValue(/^\d+\.\d+, -\d+\.\d+$/);
});

test('a saved location fills in a stop', async ({ website, page }) => {
  await website.open('/locations');
  await website.getButton('Add location').click();
  await website.submitDialog('Save location', {
    Name: 'Zephyr Hand Clinic',
    'Street address': '12 N Sample St',
    Area: 'Tempe',
    Coordinates: '33.42, -111.94',
  });
  await website.open('/appointments/new');

  await website.getField('Destination address').fill('zephyr');
  await page.getByRole('option', { name: 'Zephyr Hand Clinic' }).click();

  await expect(
    website.getField('Coordinates', website.getStop('Destination')),
  ).toHaveValue('33.42, -111.94');
});

test('an address search result fills in a stop', async ({ website, page }) => {
  // The test server has no geocoder, so its answer is supplied here.
  await website.overrideProfile({ hasGeocoder: true });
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
  await website.open('/appointments/new');

  await website.getField('Pickup address').fill('77 quail');
  await page.getByRole('option', { name: 'Search for' }).click();
  await page.getByRole('option', { name: '77 Quail Rd, Mesa' }).click();

  await expect(website.getField('Area', website.getStop('Pickup'))).toHaveValue(
    'Mesa',
  );
});

test('a duplicate needs only a new date', async ({ website, staffApi }) => {
  const source = await staffApi.createAppointment({ mobility: 'wheelchair' });
  await website.open(`/appointments/${source.id}`);

  await website.chooseAction('Duplicate');
  await website.getField('Pickup date').fill('fri');
  const copy = await staffApi.getAppointment(await website.sendOffer());

  expect(copy).toMatchObject({
    mobility: 'wheelchair',
    pickupAddress: source.pickupAddress,
    destAddress: source.destAddress,
  });
});

test('the return ride swaps the stops', async ({ website, staffApi }) => {
  const source = await staffApi.createAppointment();
  await website.open(`/appointments/${source.id}`);

  await website.chooseAction('Offer the return ride');

  await expect(website.getField('Pickup address')).toHaveValue(
    source.destAddress,
  );
  await expect(website.getField('Destination address')).toHaveValue(
    source.pickupAddress,
  );
});

test.describe('after a save whose response was lost', () => {
  test.beforeEach(async ({ website, page }) => {
    await website.open('/appointments/new');
    await website.fillRide({ 'First name': 'Zelda' });
    await page.route(
      '**/staff/appointments',
      route => route.fetch().then(() => route.abort()),
      { times: 1 },
    );
    await website.getButton('Send offer').click();
    await expect(page.getByRole('alert')).toBeVisible();
  });

  test('repeating it offers the ride once', async ({ website }) => {
    await website.sendOffer();

    await website.open('/?view=all&q=zelda');
    await expect(website.getRowLinks()).toHaveText(['Zelda Q.']);
  });

  test('repeating it with a change warns that the change may be missing', async ({
    website,
    page,
  }) => {
    await website.getField('Pickup time').fill('1030a');

    await website.sendOffer();

    await expect(page.getByText('Check its details')).toBeVisible();
  });
});
