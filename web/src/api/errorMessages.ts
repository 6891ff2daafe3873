import type { Schemas } from './types';

export const ERROR_MESSAGES: Partial<Record<Schemas['ErrorCode'], string>> = {
  invalid_request:
    'Some of these details weren’t accepted. Check them and try again.',
  not_found: 'This record no longer exists.',
  request_too_large: 'That file is too large.',
  rate_limited: 'Too many attempts. Wait a few minutes and try again.',
  invalid_credentials: 'That e-mail and password don’t match.',
  invalid_token: 'Your access has expired.',
  password_too_short: 'Choose a longer password.',
  password_too_long: 'Choose a shorter password.',
  password_unchanged: 'Choose a password that differs from the current one.',
  email_in_use: 'That e-mail address already has an account.',
  cannot_remove_self: 'Ask a colleague to remove your account.',
  onboarding_incomplete: 'The provider hasn’t finished onboarding yet.',
  document_required: 'Add at least one credential document.',
  document_type_unsupported:
    'Only PDF files and photos (JPEG, PNG, WebP or HEIC) are accepted.',
  document_limit_reached: 'No more documents fit. Remove one first.',
  trip_in_progress: 'This provider is on a trip. Try again once it ends.',
  assignments_unfinished: 'This provider still has unfinished assignments.',
  vehicle_required: 'This appointment needs a vehicle.',
  vehicle_not_allowed: 'An interpreting appointment has no vehicle.',
  vehicle_not_found: 'The provider has removed that vehicle.',
  wheelchair_vehicle_required:
    'This patient needs a wheelchair-accessible vehicle.',
  stretcher_vehicle_required:
    'This patient needs a vehicle that carries a stretcher.',
  vehicle_change_closed: 'The vehicle can no longer be changed.',
  bid_changed: 'The provider changed this bid. Review the new amount.',
  bid_not_live: 'The provider withdrew this bid.',
  provider_not_eligible:
    'This provider is suspended or no longer offers this service.',
  appointment_not_open: 'This appointment was already awarded or has ended.',
  appointment_not_cancellable:
    'It’s too late: the patient is on board or the appointment has ended.',
  appointment_not_awarded: 'This appointment has no provider now.',
  step_out_of_order:
    'The trip has moved on. Check the timeline for its latest step.',
  step_time_out_of_range:
    'The time must be after the previous step, and not in the future.',
  trip_start_too_early: 'That is too long before pickup for the trip to start.',
  no_show_too_early:
    'The provider hadn’t waited long enough for a no-show by that time.',
  invoice_already_accepted: 'This invoice was already accepted.',
  export_too_large: 'Too many invoices for one file. Choose a shorter period.',
  geocoder_unavailable:
    'Address search isn’t answering. Paste coordinates or place the pin.',
};

/** By request field. The forms check the other fields before sending. */
export const FIELD_MESSAGES: Record<string, string> = {
  email: 'Check the e-mail address.',
  patientEmail: 'Check the patient’s e-mail address.',
  scheduledPickupAt: 'The pickup must be in the future.',
  bidDeadline: 'Bidding must close in the future, and before pickup.',
  returnPickupAt: 'The return must be after the pickup.',
};
