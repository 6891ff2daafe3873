"""The matrix entries of the provider's operations. `s` is a `Scenario`."""

from tests.support.bodies import PICKUP, build_point, build_vehicle_body

PROVIDER_REQUESTS = {
    "list_offers": lambda s: {},
    "count_offers": lambda s: {},
    "open_offer": lambda s: {"id": s.offer_id},
    "list_bids": lambda s: {},
    "get_bid": lambda s: {"id": s.offer_id},
    "place_bid": lambda s: {
        "id": s.offer_id,
        "json": {"amountCents": 9_000, "vehicleId": s.provider.vehicle["id"]},
    },
    "withdraw_bid": lambda s: {"id": s.offer_id},
    "list_assignments": lambda s: {},
    "open_assignment": lambda s: {"id": s.assignment_id},
    "change_own_vehicle": lambda s: {
        "id": s.assignment_id,
        "json": {"vehicleId": s.create_vehicle()["id"]},
    },
    "record_step": lambda s: {
        "id": s.create_assignment()["id"],
        "json": {"type": "en_route", "at": s.clock.format_time()} | PICKUP,
    },
    "upload_points": lambda s: {
        "id": s.trip["id"],
        "json": {"points": [build_point(s.clock.format_time(seconds=10))]},
    },
    "list_invoices": lambda s: {},
    "sum_invoices": lambda s: {},
    "get_invoice": lambda s: {"id": s.trip["invoice"]["id"]},
    "list_notifications": lambda s: {},
    "count_notifications": lambda s: {},
    "mark_notifications_read": lambda s: {
        "json": {"ids": s.provider.list_values("/notifications", "id")}
    },
    "list_vehicles": lambda s: {},
    "create_vehicle": lambda s: {"json": build_vehicle_body()},
    "get_vehicle": lambda s: {"id": s.provider.vehicle["id"]},
    "update_vehicle": lambda s: {
        "id": s.provider.vehicle["id"],
        "json": build_vehicle_body(color="Blue"),
    },
    "delete_vehicle": lambda s: {"id": s.create_vehicle()["id"]},
    "list_vehicle_commitments": lambda s: {"id": s.provider.vehicle["id"]},
    "get_profile": lambda s: {},
    "get_device": lambda s: {},
    "update_device": lambda s: {"json": {"pushHandle": "handle", "prefs": {"offers": False}}},
    "list_own_deletion_requests": lambda s: {},
    "request_deletion": lambda s: {},
}
