import type { Schemas } from '../../../dev/serverApi/jsonClient';
import { logins } from '../../support/logins';
import { PHONE_VIEWPORT } from '../../support/preview';
import { readTemporaryPassword } from '../emails';
import { DESKTOP_VIEWPORT } from '../website';
import type { Tour } from './tour';

export const visitProviders: Tour = async ({ site, providerApi, inspect }) => {
  const { id } = await providerApi.get<Schemas['ProviderProfile']>('/me');
  await site.open('/providers');
  await inspect('providers', 'Record');
  await site.getButton('Invite provider').click();
  await inspect('providers-invite', 'Send invitation');
  await site.open(`/providers/${id}`);
  await inspect('provider', 'Vehicles');
  await site.getButton('Edit').click();
  await inspect('provider-edit', 'Save changes');
  await site.getButton('Go back').click();
  await site.getButton('Suspend').click();
  await inspect('provider-suspend', 'Suspend provider');
};

export const visitOnboarding: Tour = async ({
  site,
  createInvitation,
  inspect,
}) => {
  await site.open(await createInvitation());
  await inspect('onboarding', 'Add documents');
  await site.page.setViewportSize(PHONE_VIEWPORT);
  await site.getButton('Submit for review').click();
  await inspect('onboarding-invalid-phone', 'Choose at least one service.');
  await site.submitOnboarding('Cactus Cab');
  await inspect('onboarding-submitted-phone', 'Submitted for review');
  await site.open('/onboarding#token=expired');
  await inspect('onboarding-expired-phone', 'This link no longer works');
  await site.page.setViewportSize(DESKTOP_VIEWPORT);
  await site.open('/providers?status=invited');
  await inspect('invitations', 'Ready for review');
  await site.getRow('Cactus Cab').click();
  await inspect('invitation', 'license.pdf');
};

export const visitAdministration: Tour = async ({
  site,
  providerApi,
  inspect,
}) => {
  await providerApi.post('/deletion-requests');
  await site.open('/deletion-requests');
  await inspect('deletion-requests', 'Requested');
  await site.open('/colleagues');
  await inspect('colleagues', logins.staff.email);
  await site.open('/account');
  await inspect('account', 'Display');
  await site.getButton('Shortcuts').click();
  await inspect('shortcuts', 'Display');
};

export const visitSignIn: Tour = async ({ site, devApi, inspect }) => {
  const { email } = logins.staff;
  await site.open('/sign-in');
  await inspect('sign-in', 'Forgot password?');
  await site.submitSignIn({ email, password: 'not the password' });
  await inspect('sign-in-refused', 'don’t match');
  await site.getButton('Forgot password?').click();
  await inspect('password-reset', 'Reset your password');
  await site.getButton('Send temporary password').click();
  await site.submitSignIn({
    email,
    password: await readTemporaryPassword(devApi, email),
  });
  await inspect('password-new', 'Choose a password');
};
