import type { Page, Route } from '@playwright/test';

import type { Scenario } from './scenario';

const ID = '00000000-0000-4000-8000-000000000000';

/** Every page that loads data: its name, its path, and the endpoint that it waits for. */
const PAGES = [
  ['session', '/', '/staff/me'],
  ['board', '/', '/staff/appointments'],
  ['appointment', `/appointments/${ID}`, `/staff/appointments/${ID}`],
  ['duplicate', `/appointments/new?copyOf=${ID}`, `/staff/appointments/${ID}`],
  ['invoices', '/invoices', '/staff/invoices'],
  ['invoice', `/invoices/${ID}`, `/staff/invoices/${ID}`],
  ['providers', '/providers', '/staff/providers'],
  ['provider', `/providers/${ID}`, `/staff/providers/${ID}`],
  ['invitations', '/providers?status=invited', '/staff/invitations'],
  ['invitation', `/providers/invitations/${ID}`, `/staff/invitations/${ID}`],
  ['locations', '/locations', '/staff/saved-locations'],
  ['deletion-requests', '/deletion-requests', '/staff/deletion-requests'],
  ['colleagues', '/colleagues', '/staff/members'],
  ['audit-log', '/audit-log', '/staff/audit-entries'],
  ['onboarding', '/onboarding#token=unused', '/onboarding'],
] as const;

/** Sends the requests for `endpoint`, and no others, to `handleRequest`. */
async function interceptOnly(
  page: Page,
  endpoint: string,
  handleRequest: (route: Route) => unknown,
): Promise<void> {
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.route(url => url.pathname === endpoint, handleRequest);
}

export const visitLoadingStates: Scenario = async ({
  website,
  inspectLoadingState,
}) => {
  for (const [name, path, endpoint] of PAGES) {
    await interceptOnly(website.page, endpoint, () => {});
    await website.open(path);
    await inspectLoadingState(`${name}-loading`);
  }
};

export const visitErrorStates: Scenario = async ({ website, inspectState }) => {
  for (const [name, path, endpoint] of PAGES) {
    await interceptOnly(website.page, endpoint, route => route.abort());
    await website.open(path);
    await inspectState(`${name}-error`, 'This didn’t load');
  }
};

export const visitMissingRecord: Scenario = async ({
  website,
  inspectState,
}) => {
  await website.open(`/appointments/${ID}`);
  await inspectState('appointment-not-found', 'Not found');
};

export const visitReconnecting: Scenario = async ({
  website,
  inspectState,
}) => {
  await website.page.routeWebSocket('**/staff/live', socket =>
    socket.close({ code: 1013 }),
  );
  await website.open('/invoices');
  await inspectState('reconnecting', 'Reconnecting.');
};
