import { createTestServices } from '../support/testServices';

test('settings last through a sign-out and a restart', async () => {
  const app = await createTestServices();
  const settings = {
    theme: 'dark',
    language: 'es',
    distanceUnit: 'mi',
  } as const;
  app.services.stores.settings.setState(settings);

  await app.services.session.signOut();
  await app.restart();

  expect(app.services.stores.settings.getState()).toEqual(settings);
});
