"""Valid request bodies. Keyword arguments override fields by their JSON names."""

from datetime import timedelta

PATIENT_EMAIL = "rosa@patients.example.com"
PICKUP = {"lat": 33.4500, "lng": -112.0700}
DESTINATION = {"lat": 33.5100, "lng": -112.0300}
PDF_CONTENT = b"%PDF-1.4\n%%EOF\n"

INTERPRETING = {"serviceType": "interpreting", "languageCode": "es", "sessionDurationMin": 60}
TRANSPORT_AND_INTERPRETING = INTERPRETING | {"serviceType": "both"}


def build_appointment_body(now, pickup_in=timedelta(hours=3), deadline_in=None, **overrides):
    """The deadline defaults to halfway between `now` and the pickup."""
    return {
        "serviceType": "transport",
        "mobility": "ambulatory",
        "timeZone": "America/Phoenix",
        "scheduledPickupAt": (now + pickup_in).isoformat(),
        "bidDeadline": (now + (deadline_in or pickup_in / 2)).isoformat(),
        "pickupAddress": "12 Palm Lane, Phoenix",
        "pickupArea": "Downtown",
        "pickupLat": PICKUP["lat"],
        "pickupLng": PICKUP["lng"],
        "destAddress": "900 Clinic Road, Phoenix",
        "destArea": "Biltmore",
        "destLat": DESTINATION["lat"],
        "destLng": DESTINATION["lng"],
        "patientFirstName": "Rosa",
        "patientLastInitial": "M",
        "patientEmail": PATIENT_EMAIL,
        "patientPhone": "(602) 555-0140",
        "claimNumber": "WC-48210",
        "driverInstructions": "Use the side gate.",
    } | overrides


def build_vehicle_body(**overrides):
    return {
        "make": "Toyota",
        "model": "Sienna",
        "color": "White",
        "plate": "ABC1234",
        "capacity": 4,
        "wheelchairAccessible": False,
    } | overrides


def build_provider_body(**overrides):
    return {
        "companyName": "Mesa Mobility",
        "contactName": "Sam Ortiz",
        "phone": "(480) 555-0111",
        "serviceTypes": ["transport"],
        "languages": [],
    } | overrides


def build_point(recorded_at, **overrides):
    return PICKUP | {"accuracyM": 10, "recordedAt": recorded_at} | overrides
