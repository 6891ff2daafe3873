"""The business rules' numbers. Clients read the ones they need from `GET /rules`."""

from datetime import timedelta

BID_MIN_CENTS = 100
BID_MAX_CENTS = 500_000
BID_NOTE_MAX_LENGTH = 300
OFFER_CLOSING_SOON = timedelta(minutes=60)

PLATE_MIN_LENGTH = 2
PLATE_MAX_LENGTH = 10
VEHICLE_MIN_CAPACITY = 1
VEHICLE_MAX_CAPACITY = 15
VEHICLE_TEXT_MAX_LENGTH = 40
VEHICLE_CHANGE_CUTOFF = timedelta(hours=2)

PATIENT_NOTICE_LEAD_TIME = timedelta(hours=24)
REMINDER_LEAD_TIME = timedelta(hours=2)
OFFER_DIGEST_INTERVAL = timedelta(minutes=15)
PATIENT_DATA_VISIBILITY = timedelta(days=30)

TRIP_START_LEAD_TIME = timedelta(minutes=60)
NO_SHOW_MIN_WAIT = timedelta(minutes=15)
FREE_WAITING_TIME = timedelta(minutes=15)
WAITING_FEE_CENTS_PER_MIN = 50
ARRIVAL_RADIUS_M = 500
CLOCK_SKEW_TOLERANCE = timedelta(minutes=2)

POINT_INTERVAL = timedelta(seconds=10)
POINT_DISTANCE_M = 50
POINT_MAX_ACCURACY_M = 100
POINT_BATCH_MAX_LENGTH = 500
TRACKING_GAP_THRESHOLD = timedelta(minutes=2)

PASSWORD_MIN_LENGTH = 10
# bcrypt reads at most 72 bytes.
PASSWORD_MAX_BYTES = 72

DOCUMENT_MAX_BYTES = 10 * 1024 * 1024
DOCUMENT_MAX_COUNT = 10


def to_whole_minutes(duration: timedelta) -> int:
    return duration // timedelta(minutes=1)
