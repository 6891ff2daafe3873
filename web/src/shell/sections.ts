import {
  mdiAccountGroupOutline,
  mdiAccountRemoveOutline,
  mdiFileDocumentOutline,
  mdiHistory,
  mdiMapMarkerStarOutline,
  mdiVanPassenger,
  mdiViewDashboardOutline,
} from '@mdi/js';

export const SECTIONS = [
  { path: '/', label: 'Board', icon: mdiViewDashboardOutline, shortcut: '1' },
  {
    path: '/invoices',
    label: 'Invoices',
    icon: mdiFileDocumentOutline,
    shortcut: '2',
  },
  {
    path: '/providers',
    label: 'Providers',
    icon: mdiVanPassenger,
    shortcut: '3',
  },
  {
    path: '/locations',
    label: 'Saved locations',
    icon: mdiMapMarkerStarOutline,
    shortcut: '4',
  },
  {
    path: '/deletion-requests',
    label: 'Deletion requests',
    icon: mdiAccountRemoveOutline,
    shortcut: '5',
  },
  {
    path: '/colleagues',
    label: 'Colleagues',
    icon: mdiAccountGroupOutline,
    shortcut: '6',
  },
  { path: '/audit-log', label: 'Audit log', icon: mdiHistory, shortcut: '7' },
];
