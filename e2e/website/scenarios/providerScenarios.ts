import type { Schemas } from '../../../dev/serverApi/jsonClient';
import { PHONE_VIEWPORT } from '../../support/preview';
import { DESKTOP_VIEWPORT } from '../website';
import type { Scenario } from './scenario';

export const visitProviders: Scenario = async ({
  website,
  providerApi,
  inspectState,
}) => {
  const { id } = await providerApi.get<Schemas['ProviderProfile']>('/me');
  await website.open('/providers');
  await inspectState('providers', 'Record');
  await website.getButton('Invite provider').click();
  await inspectState('providers-invite', 'Send invitation');
  await website.open(`/providers/${id}`);
  await inspectState('provider', 'Vehicles');
  await website.getButton('Edit').click();
  await inspectState('provider-edit', 'Save changes');
  await website.getButton('Go back').click();
  await website.getButton('Suspend').click();
  await inspectState('provider-suspend', 'Suspend provider');
};

export const visitOnboarding: Scenario = async ({
  website,
  createInvitation,
  inspectState,
}) => {
  await website.open(await createInvitation());
  await inspectState('onboarding', 'Add documents');
  await website.page.setViewportSize(PHONE_VIEWPORT);
  await website.getButton('Submit for review').click();
  await inspectState(
    'onboarding-invalid-phone',
    'Choose at least one service.',
  );
  await website.submitOnboarding('Cactus Cab');
  await inspectState('onboarding-submitted-phone', 'Submitted for review');
  await website.open('/onboarding#token=expired');
  await inspectState('onboarding-expired-phone', 'This link no longer works');
  await website.page.setViewportSize(DESKTOP_VIEWPORT);
  await website.open('/providers?status=invited');
  await inspectState('invitations', 'Ready for review');
  await website.getRow('Cactus Cab').click();
  await inspectState('invitation', 'license.pdf');
};
