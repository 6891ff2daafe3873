import { expect, test } from './fixtures';

test.describe('before a trip', () => {
  test.beforeEach(async ({ app, preview, createAssignment }) => {
    const { id } = await createAssignment();
    await preview.signIn();
    await app.openAssignment(id);
  });

  test('location is explained first, and "while using" starts with a warning', async ({
    app,
    preview,
  }) => {
    await preview.setLocationPermission('undetermined');

    await app.tap('Start trip');
    await app.tapInDialog('Continue');
    await app.tap('Allow While Using App');

    await expect(app.getButton('Arrived at pickup')).toBeVisible();
    await expect(
      app.getText('Tracking pauses when the app is in the background.'),
    ).toBeVisible();
  });

  test('approximate location asks for precise location', async ({
    app,
    preview,
  }) => {
    await preview.setLocationPermission('approximate');

    await app.tap('Start trip');

    await expect(app.getText('Precise location needed')).toBeVisible();
  });

  test('location that is switched off asks to turn it on', async ({
    app,
    preview,
  }) => {
    await preview.setLocationServiceEnabled(false);

    await app.tap('Start trip');

    await expect(app.getText('Location is switched off')).toBeVisible();
  });
});

test.describe('during a trip', () => {
  test.beforeEach(async ({ app, preview, createAssignment }) => {
    const { id } = await createAssignment();
    await preview.signIn();
    await app.startTrip(id);
    await expect(app.trackingIndicator).toContainText('Tracking on');
  });

  test('revoked permission pauses tracking until it returns', async ({
    app,
    preview,
  }) => {
    await preview.setLocationPermission('denied');
    await expect(app.trackingIndicator).toContainText('Tracking paused');

    await preview.setLocationPermission('always');

    await expect(app.trackingIndicator).toContainText('Tracking on');
  });

  test('inaccurate fixes show a weak signal', async ({ app, preview }) => {
    await preview.setLocationAccuracy(400);

    await preview.advanceClock(60);

    await expect(app.trackingIndicator).toContainText('Weak signal');
  });
});
