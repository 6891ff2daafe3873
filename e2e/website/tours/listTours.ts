import { TABLET_VIEWPORT, type Tour } from './tour';

const LISTS = [
  {
    name: 'board',
    path: '/',
    endpoint: 'appointments',
    emptyText: 'Nothing needs attention',
  },
  {
    name: 'invoices',
    path: '/invoices',
    endpoint: 'invoices',
    emptyText: 'No invoices to review',
  },
  {
    name: 'providers',
    path: '/providers',
    endpoint: 'providers',
    emptyText: 'No active providers',
  },
  {
    name: 'locations',
    path: '/locations',
    endpoint: 'saved-locations',
    emptyText: 'No saved locations yet',
  },
  {
    name: 'deletion-requests',
    path: '/deletion-requests',
    endpoint: 'deletion-requests',
    emptyText: 'No pending requests',
  },
  {
    name: 'audit-log',
    path: '/audit-log',
    endpoint: 'audit-entries',
    emptyText: 'Nothing recorded yet',
  },
];

export const visitLists: Tour = async ({ site, inspect }) => {
  await site.open();
  await inspect('board-attention', 'Patient');
  await site.open('/?view=all');
  await inspect('board-day', 'Appointments on');
  await site.open('/?view=all&q=nobody');
  await inspect('board-no-matches', 'No matches');
  await site.open('/invoices?status=all');
  await inspect('invoices', 'INV-');
  await site.open('/audit-log');
  await inspect('audit-log', 'Subject');
  await site.open('/locations');
  await inspect('locations', 'Coordinates');
  await site
    .getButton(/^Edit /)
    .first()
    .click();
  await inspect('locations-edit', 'Save location');
  await site.open('/no-such-page');
  await inspect('not-found', 'Nothing is at this address');
  await site.page.setViewportSize(TABLET_VIEWPORT);
  await site.open();
  await inspect('board-tablet', 'Patient');
};

export const visitEmptyLists: Tour = async ({ site, inspect }) => {
  await site.page.route('**/staff/appointment-counts?*', route =>
    route.fulfill({
      json: { statusCounts: {}, attentionCount: 0, attentionReasonCounts: {} },
    }),
  );
  for (const { name, path, endpoint, emptyText } of LISTS) {
    await site.page.route(`**/staff/${endpoint}?*`, route =>
      route.fulfill({ json: { items: [], nextCursor: null } }),
    );
    await site.open(path);
    await inspect(`${name}-empty`, emptyText);
  }
};

/** Every page draws these states with the same component, so one list and one record stand for all. */
export const visitLoadingAndErrors: Tour = async ({ site, inspect }) => {
  const pages = [
    { name: 'board', path: '/', title: 'Board' },
    {
      name: 'appointment',
      path: `/appointments/${crypto.randomUUID()}`,
      title: 'Appointment',
    },
  ];
  const endpoints = /\/staff\/appointments[/?]/;
  for (const { name, path, title } of pages) {
    await site.page.route(endpoints, () => {});
    await site.open(path);
    await inspect(`${name}-loading`, title);
    await site.page.route(endpoints, route => route.abort());
    await site.open(path);
    await inspect(`${name}-error`, 'This didn’t load');
  }
  await site.page.routeWebSocket('**/staff/live', socket =>
    socket.close({ code: 1013 }),
  );
  await site.open('/invoices');
  await inspect('reconnecting', 'Reconnecting.');
};
