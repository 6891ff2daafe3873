import type {
  AssignmentSegment,
  BidInput,
  DeviceUpdate,
  LoginInput,
  PasswordChangeInput,
  PointInput,
  StepInput,
  VehicleCreate,
  VehicleInput,
} from '../types/api';
import type { SendRequest } from './http/endpoints';

export type Api = ReturnType<typeof createApi>;

/** One function per endpoint. `send` carries the session's token and `sendPublic` none. */
export function createApi(send: SendRequest, sendPublic: SendRequest) {
  return {
    getRules: () => sendPublic('get', '/rules', {}),
    logIn: (body: LoginInput) => sendPublic('post', '/auth/login', { body }),
    logOut: (refreshToken: string) =>
      sendPublic('post', '/auth/logout', { body: { refreshToken } }),
    changePassword: (body: PasswordChangeInput) =>
      sendPublic('post', '/auth/password', { body }),
    requestPasswordReset: (email: string) =>
      sendPublic('post', '/auth/password-reset', { body: { email } }),

    getProfile: () => send('get', '/me', {}),
    getDevice: () => send('get', '/devices/me', {}),
    updateDevice: (body: DeviceUpdate) =>
      send('patch', '/devices/me', { body }),
    listDeletionRequests: () => send('get', '/deletion-requests', {}),
    createDeletionRequest: () => send('post', '/deletion-requests', {}),

    listOffers: (cursor?: string) =>
      send('get', '/offers', { query: { cursor } }),
    getOfferCounts: () => send('get', '/offer-counts', {}),
    getOffer: (appointmentId: string) =>
      send('get', '/offers/{appointmentId}', { path: { appointmentId } }),

    listBids: (cursor?: string) => send('get', '/bids', { query: { cursor } }),
    getBid: (appointmentId: string) =>
      send('get', '/bids/{appointmentId}', { path: { appointmentId } }),
    putBid: (appointmentId: string, body: BidInput) =>
      send('put', '/bids/{appointmentId}', { path: { appointmentId }, body }),
    deleteBid: (appointmentId: string) =>
      send('delete', '/bids/{appointmentId}', { path: { appointmentId } }),

    listVehicles: (cursor?: string) =>
      send('get', '/vehicles', { query: { cursor } }),
    createVehicle: (body: VehicleCreate) => send('post', '/vehicles', { body }),
    updateVehicle: (id: string, body: VehicleInput) =>
      send('put', '/vehicles/{id}', { path: { id }, body }),
    deleteVehicle: (id: string) =>
      send('delete', '/vehicles/{id}', { path: { id } }),
    listVehicleCommitments: (id: string) =>
      send('get', '/vehicles/{id}/commitments', { path: { id } }),

    listAssignments: (segment: AssignmentSegment, cursor?: string) =>
      send('get', '/assignments', { query: { segment, cursor } }),
    getAssignment: (id: string) =>
      send('get', '/assignments/{id}', { path: { id } }),
    changeAssignmentVehicle: (id: string, vehicleId: string) =>
      send('patch', '/assignments/{id}', { path: { id }, body: { vehicleId } }),
    uploadStep: (id: string, body: StepInput) =>
      send('post', '/assignments/{id}/events', { path: { id }, body }),
    uploadPoints: (id: string, points: PointInput[]) =>
      send('post', '/assignments/{id}/points', {
        path: { id },
        body: { points },
      }),

    listInvoices: (cursor?: string) =>
      send('get', '/invoices', { query: { cursor } }),
    getInvoiceTotals: () => send('get', '/invoice-totals', {}),
    getInvoice: (id: string) => send('get', '/invoices/{id}', { path: { id } }),

    listNotifications: (cursor?: string) =>
      send('get', '/notifications', { query: { cursor } }),
    getNotificationCounts: () => send('get', '/notification-counts', {}),
    /** Without `ids`, every notification is marked read. */
    markNotificationsRead: (ids?: string[]) =>
      send('post', '/notifications/read', { body: { ids } }),
  };
}
