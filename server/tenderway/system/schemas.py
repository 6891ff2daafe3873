from tenderway.core import rules
from tenderway.core.rules import to_whole_minutes
from tenderway.core.schemas import ResponseSchema


class Rules(ResponseSchema):
    """The constants that clients need to validate input and to run a trip offline."""

    bid_min_cents: int = rules.BID_MIN_CENTS
    bid_max_cents: int = rules.BID_MAX_CENTS
    bid_note_max_length: int = rules.BID_NOTE_MAX_LENGTH
    closing_soon_min: int = to_whole_minutes(rules.OFFER_CLOSING_SOON)
    plate_min_length: int = rules.PLATE_MIN_LENGTH
    plate_max_length: int = rules.PLATE_MAX_LENGTH
    vehicle_min_capacity: int = rules.VEHICLE_MIN_CAPACITY
    vehicle_max_capacity: int = rules.VEHICLE_MAX_CAPACITY
    vehicle_text_max_length: int = rules.VEHICLE_TEXT_MAX_LENGTH
    patient_data_visibility_days: int = rules.PATIENT_DATA_VISIBILITY.days
    no_show_min_wait_min: int = to_whole_minutes(rules.NO_SHOW_MIN_WAIT)
    free_waiting_min: int = to_whole_minutes(rules.FREE_WAITING_TIME)
    waiting_fee_cents_per_min: int = rules.WAITING_FEE_CENTS_PER_MIN
    arrival_radius_m: int = rules.ARRIVAL_RADIUS_M
    point_interval_s: int = rules.POINT_INTERVAL.seconds
    point_distance_m: int = rules.POINT_DISTANCE_M
    point_max_accuracy_m: int = rules.POINT_MAX_ACCURACY_M
    point_batch_max_length: int = rules.POINT_BATCH_MAX_LENGTH
    password_min_length: int = rules.PASSWORD_MIN_LENGTH
    password_max_bytes: int = rules.PASSWORD_MAX_BYTES
    document_max_bytes: int = rules.DOCUMENT_MAX_BYTES
    document_max_count: int = rules.DOCUMENT_MAX_COUNT
