"""The matrix entries of the staff's operations. `s` is a `Scenario`."""

from tests.support.bodies import build_appointment_body, build_provider_body

REASON = {"reason": "Requested by the clinic"}
# Distinguishes an appointment that the caller creates from those of the scenario.
OTHER_PATIENT = {
    "patientFirstName": "Omar",
    "patientEmail": "omar@example.com",
    "claimNumber": "WC-2",
    "driverInstructions": "Ring twice.",
}


def build_award_request(scenario):
    bid = scenario.create_bid()
    body = {"bidId": bid["id"], "amountCents": bid["amountCents"]}
    return {"id": bid["appointmentId"], "json": body}


def build_schedule_body(scenario):
    return REASON | {
        "bidDeadline": scenario.clock.format_time(minutes=10),
        "scheduledPickupAt": scenario.clock.format_time(hours=5),
    }


STAFF_REQUESTS = {
    "list_appointments": lambda s: {},
    "count_appointments": lambda s: {},
    "create_appointment": lambda s: {
        "json": build_appointment_body(s.clock.now, roundTrip=True, **OTHER_PATIENT)
    },
    "get_appointment": lambda s: {"id": s.trip["id"]},
    "edit_appointment": lambda s: {
        "id": s.assignment_id,
        "json": REASON | {"claimNumber": "WC-1"},
    },
    "count_eligible_providers": lambda s: {"params": {"serviceType": "transport"}},
    "award_bid": build_award_request,
    "cancel_appointment": lambda s: {"id": s.staff.create_appointment()["id"], "json": REASON},
    "reschedule_appointment": lambda s: {
        "id": s.staff.create_appointment()["id"],
        "json": build_schedule_body(s),
    },
    "replace_provider": lambda s: {
        "id": s.create_assignment()["id"],
        "json": build_schedule_body(s),
    },
    "record_patient_call": lambda s: {"id": s.assignment_id},
    "list_track_points": lambda s: {"id": s.trip["id"]},
    "record_step_as_staff": lambda s: {
        "id": s.create_assignment()["id"],
        "json": REASON | {"type": "en_route", "at": s.clock.format_time()},
    },
    "change_vehicle_as_staff": lambda s: {
        "id": s.assignment_id,
        "json": REASON | {"vehicleId": s.create_vehicle()["id"]},
    },
    "review_late_steps": lambda s: {"id": s.trip["id"]},
    "list_company_invoices": lambda s: {},
    "export_invoices": lambda s: {},
    "get_company_invoice": lambda s: {"id": s.trip["invoice"]["id"]},
    "decide_invoice": lambda s: {
        "id": s.trip["invoice"]["id"],
        "json": REASON | {"status": "disputed"},
    },
    "list_providers": lambda s: {},
    "get_provider": lambda s: {"id": s.provider.id},
    "edit_provider": lambda s: {"id": s.create_provider().id, "json": build_provider_body()},
    "suspend_provider": lambda s: {"id": s.create_provider().id, "json": REASON},
    "reinstate_provider": lambda s: {"id": s.staff.suspend_provider(s.create_provider())["id"]},
    "list_deletion_requests": lambda s: {},
    "complete_deletion_request": lambda s: {"id": s.create_deletion_request()["id"]},
    "list_invitations": lambda s: {},
    "invite_provider": lambda s: {"json": {"email": s.generate_email()}},
    "get_invitation": lambda s: {"id": s.invitee.id},
    "revoke_invitation": lambda s: {"id": s.create_invitee().id},
    "resend_invitation": lambda s: {"id": s.create_invitee().id},
    "approve_invitation": lambda s: {"id": s.create_invitee().id},
    "download_document": lambda s: {"id": s.invitee.upload_document()["id"]},
    "list_saved_locations": lambda s: {},
    "save_location": lambda s: {"json": s.build_location_body()},
    "delete_saved_location": lambda s: {"id": s.create_location()["id"]},
    "search_addresses": lambda s: {"json": {"query": "900 Clinic Road"}},
    "estimate_route": lambda s: {
        "json": {"pickupLat": 33.4, "pickupLng": -112.1, "destLat": 33.5, "destLng": -112.0}
    },
    "get_staff_profile": lambda s: {},
    "list_members": lambda s: {},
    "invite_member": lambda s: {"json": {"name": "Lee Park", "email": s.generate_email()}},
    "remove_member": lambda s: {"id": s.create_colleague().account_id},
    "list_audit_entries": lambda s: {},
}
