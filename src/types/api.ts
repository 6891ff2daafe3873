/** Names for the schemas in the generated `openapi.d.ts`. No API shape is written by hand. */
import type { components } from './openapi';

export type Schemas = components['schemas'];

export type ErrorCode = Schemas['ErrorCode'];
export type ErrorResponse = Schemas['ErrorResponse'];
export type Rules = Schemas['Rules'];
export type LiveMessage = Schemas['ProviderMessage'];

export type LoginInput = Schemas['LoginInput'];
export type PasswordChangeInput = Schemas['PasswordChangeInput'];
export type ProviderProfile = Schemas['ProviderProfile'];
export type DeviceOutput = Schemas['DeviceOutput'];
export type DeviceUpdate = Schemas['DeviceUpdate'];

export type Vehicle = Schemas['VehicleOutput'];
export type VehicleCreate = Schemas['VehicleCreate'];
export type VehicleInput = Schemas['VehicleInput'];
export type Commitment = Schemas['Commitment'];
export type Overlap = Schemas['Overlap'];

export type AppointmentStatus = Schemas['AppointmentStatus'];
export type Mobility = Schemas['Mobility'];
export type ServiceType = Schemas['ServiceType'];

export type OfferCounts = Schemas['OfferCounts'];
export type OfferSummary = Schemas['OfferSummary'];
export type FullOffer = Schemas['FullOffer'];
export type Offer = FullOffer | Schemas['RedactedOffer'];

export type Bid = Schemas['BidOutput'];
export type BidInput = Schemas['BidInput'];
export type BidStatus = Schemas['BidStatus'];
export type BidWithOffer = Schemas['BidWithOffer'];

export type AssignmentSegment = Schemas['AssignmentSegment'];
export type FullAssignment = Schemas['FullAssignment'];
export type RedactedAssignment = Schemas['RedactedAssignment'];
export type Assignment = FullAssignment | RedactedAssignment;
export type PointInput = Schemas['PointInput'];
export type StepInput = Schemas['StepInput'];
export type TripEventType = Schemas['TripEventType'];

export type InvoiceDetail = Schemas['InvoiceDetail'];
export type InvoiceLine = Schemas['InvoiceLine'];
export type InvoiceStatus = Schemas['InvoiceStatus'];
export type InvoiceSummary = Schemas['InvoiceSummary'];

export type InboxNotification = Schemas['NotificationOutput'];
export type NotificationPrefs = Schemas['NotificationPrefs'];
export type NotificationType = Schemas['NotificationType'];
