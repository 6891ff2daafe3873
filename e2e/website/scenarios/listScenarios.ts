import { TABLET_VIEWPORT } from '../website';
import type { Scenario } from './scenario';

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
    name: 'invitations',
    path: '/providers?status=invited',
    endpoint: 'invitations',
    emptyText: 'No open invitations',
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

export const visitLists: Scenario = async ({ website, inspectState }) => {
  await website.open();
  await inspectState('board-attention', 'Patient');
  await website.open('/?view=all');
  await inspectState('board-day', 'Appointments on');
  await website.open('/?view=all&q=nobody');
  await inspectState('board-no-matches', 'No matches');
  await website.open('/invoices?status=all');
  await inspectState('invoices', 'INV-');
  await website.open('/audit-log');
  await inspectState('audit-log', 'Subject');
  await website.open('/locations');
  await inspectState('locations', 'Coordinates');
  await website
    .getButton(/^Edit /)
    .first()
    .click();
  await inspectState('locations-edit', 'Save location');
  await website.open('/no-such-page');
  await inspectState('not-found', 'Nothing is at this address');
  await website.page.setViewportSize(TABLET_VIEWPORT);
  await website.open();
  await inspectState('board-tablet', 'Patient');
};

export const visitEmptyLists: Scenario = async ({ website, inspectState }) => {
  await website.page.route('**/staff/appointment-counts?*', route =>
    route.fulfill({
      json: { statusCounts: {}, attentionCount: 0, attentionReasonCounts: {} },
    }),
  );
  for (const { name, path, endpoint, emptyText } of LISTS) {
    await website.page.route(`**/staff/${endpoint}?*`, route =>
      route.fulfill({ json: { items: [], nextCursor: null } }),
    );
    await website.open(path);
    await inspectState(`${name}-empty`, emptyText);
  }
};
