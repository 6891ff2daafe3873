import type { AssignmentSegment } from '../../types/api';

/** A key covers every key that begins with it: `offers` covers the list and each detail. */
export const queryKeys = {
  offers: ['offers'],
  offerList: ['offers', 'list'],
  offerCounts: ['offers', 'counts'],
  offer: (appointmentId: string) => ['offers', 'detail', appointmentId],
  bids: ['bids'],
  assignments: ['assignments'],
  assignmentLists: ['assignments', 'list'],
  assignmentList: (segment: AssignmentSegment) => [
    'assignments',
    'list',
    segment,
  ],
  assignmentDetails: ['assignments', 'detail'],
  assignment: (appointmentId: string) => [
    'assignments',
    'detail',
    appointmentId,
  ],
  invoices: ['invoices'],
  invoiceList: ['invoices', 'list'],
  invoiceTotals: ['invoices', 'totals'],
  invoice: (invoiceId: string) => ['invoices', 'detail', invoiceId],
  vehicles: ['vehicles'],
  vehicleList: ['vehicles', 'list'],
  vehicleCommitments: (vehicleId: string) => [
    'vehicles',
    'commitments',
    vehicleId,
  ],
  rules: ['rules'],
  notifications: ['notifications'],
  notificationList: ['notifications', 'list'],
  notificationCounts: ['notifications', 'counts'],
  device: ['device'],
  deletionRequests: ['deletionRequests'],
};
