"""The seeded appointments. Every status is present, and times are relative to `now`."""

from collections.abc import Callable
from datetime import datetime, timedelta

from dev.seed.drafts import TIME_ZONE, Draft
from dev.seed.locations import CLINICS
from dev.seed.people import People
from dev.seed.scenario import Scenario
from tenderway.core.database import AppSession
from tenderway.core.time_zones import convert_to_zone
from tenderway.models.enums import InvoiceStatus, Mobility, ServiceType
from tenderway.workflows.expiry import expire_due_appointments

ORTHOPEDICS, THERAPY, IMAGING, HAND_CLINIC, SPINE_CLINIC = CLINICS
WHEELCHAIR = Mobility.WHEELCHAIR
INTERPRETING = ServiceType.INTERPRETING

# Hours from now, patient, clinic, provider and dollars.
OTHER_TRIPS_TODAY = (
    (-4.5, "Joan", THERAPY, "eastvalley", 68),
    (-3.25, "Hector", ORTHOPEDICS, "camelback", 74),
    (-2, "Elena", IMAGING, "eastvalley", 81),
    (1.5, "Joan", IMAGING, "camelback", 59),
    (2.75, "Hector", SPINE_CLINIC, "eastvalley", 52),
    (5, "Curtis", ORTHOPEDICS, "camelback", 47),
)

CreateScenario = Callable[[Draft], Scenario]


def seed_week(session: AppSession, people: People, now: datetime) -> None:
    def create_closed_offer(draft: Draft) -> Scenario:
        created_at = min(draft.pickup_at, now) - timedelta(hours=30)
        return Scenario(session, people, draft, created_at, created_at + timedelta(hours=4))

    def create_open_offer(draft: Draft, minutes_left: int) -> Scenario:
        deadline = now + timedelta(minutes=minutes_left)
        return Scenario(
            session, people, draft, now - timedelta(minutes=20 + minutes_left % 37), deadline
        )

    _seed_past(create_closed_offer, now)
    session.now = now
    expire_due_appointments(session)
    _seed_today(create_closed_offer, now)
    _seed_upcoming(create_closed_offer, now)
    _seed_open_offers(create_open_offer, now)


def _get_local_time(now: datetime, day_offset: int, hour: int, minute: int = 0) -> datetime:
    day = convert_to_zone(now, TIME_ZONE) + timedelta(days=day_offset)
    return day.replace(hour=hour, minute=minute, second=0, microsecond=0)


def _seed_past(create: CreateScenario, now: datetime) -> None:
    older_than_30_days = create(Draft("Joan", IMAGING, _get_local_time(now, -34, 10)))
    older_than_30_days.award_bid("provider", 64).complete_trip().decide_invoice(
        InvoiceStatus.ACCEPTED
    )
    accepted = create(
        Draft("Rosa", ORTHOPEDICS, _get_local_time(now, -5, 9, 30), mobility=WHEELCHAIR)
    )
    accepted.place_bid("camelback", 118).award_bid("provider", 96).complete_trip()
    accepted.decide_invoice(InvoiceStatus.ACCEPTED)
    interpreted = create(Draft("Hector", SPINE_CLINIC, _get_local_time(now, -4, 14), INTERPRETING))
    interpreted.award_bid("interpreter", 130).complete_trip().decide_invoice(InvoiceStatus.ACCEPTED)
    create(Draft("Curtis", IMAGING, _get_local_time(now, -4, 8, 15))).award_bid(
        "provider", 75
    ).report_no_show()
    disputed = create(Draft("Walter", HAND_CLINIC, _get_local_time(now, -3, 11)))
    disputed.award_bid("provider", 58).complete_trip(waiting_min=41).decide_invoice(
        InvoiceStatus.DISPUTED, "The patient says the wait was about 15 minutes. Please call us."
    )
    lost = create(Draft("Minh", THERAPY, _get_local_time(now, -2, 13, 30)))
    lost.place_bid("provider", 112).award_bid("competingProvider", 104).complete_trip()
    cancelled = create(Draft("Imani", THERAPY, _get_local_time(now, -2, 15)))
    cancelled.award_bid("provider", 72).cancel_appointment("The clinic moved the appointment.")
    submitted = create(Draft("Elena", IMAGING, _get_local_time(now, -1, 10, 45)))
    submitted.award_bid("provider", 88).complete_trip(waiting_min=22)
    create(Draft("Walter", THERAPY, _get_local_time(now, -1, 6, 30), mobility=Mobility.STRETCHER))


def _seed_today(create: CreateScenario, now: datetime) -> None:
    minute = now.replace(second=0, microsecond=0)
    quarter_hour = minute - timedelta(minutes=minute.minute % 15)
    for hour_offset, patient_name, clinic_name, provider_key, dollars in OTHER_TRIPS_TODAY:
        draft = Draft(patient_name, clinic_name, quarter_hour + timedelta(hours=hour_offset))
        scenario = create(draft).award_bid(provider_key, dollars)
        if hour_offset < 0:
            scenario.complete_trip()
        else:
            scenario.notify_patient()

    on_board = create(
        Draft("Curtis", SPINE_CLINIC, minute - timedelta(minutes=4), mobility=WHEELCHAIR)
    )
    on_board.award_bid("camelback", 92).board_patient()
    create(Draft("Imani", THERAPY, minute + timedelta(minutes=2))).award_bid(
        "eastvalley", 61
    ).arrive_at_pickup()
    create(Draft("Minh", IMAGING, minute + timedelta(minutes=2))).award_bid(
        "camelback", 70
    ).start_trip()

    soon = minute + timedelta(minutes=50 - minute.minute % 5)
    startable = create(Draft("Rosa", ORTHOPEDICS, soon, mobility=WHEELCHAIR))
    startable.place_bid("competingProvider", 115).award_bid("provider", 100).notify_patient()
    create(Draft("Elena", THERAPY, soon, INTERPRETING)).award_bid(
        "interpreter", 120
    ).notify_patient()
    without_email = create(
        Draft("Walter", HAND_CLINIC, soon + timedelta(hours=3), has_patient_email=False)
    )
    without_email.award_bid("eastvalley", 55, is_opened=False).notify_patient()


def _seed_upcoming(create: CreateScenario, now: datetime) -> None:
    create(Draft("Joan", ORTHOPEDICS, _get_local_time(now, 2, 10), round_trip=True)).award_bid(
        "provider", 148
    )
    create(Draft("Hector", IMAGING, _get_local_time(now, 3, 14, 30), ServiceType.BOTH)).award_bid(
        "provider", 185
    )


def _seed_open_offers(create: Callable[[Draft, int], Scenario], now: datetime) -> None:
    closing_soon = create(
        Draft("Rosa", ORTHOPEDICS, _get_local_time(now, 1, 9, 30), mobility=WHEELCHAIR), 42
    )
    closing_soon.place_bid("competingProvider", 110, "Lift van, two attendants.").place_bid(
        "camelback", 104
    )
    with_own_bid = create(
        Draft("Imani", THERAPY, _get_local_time(now, 2, 13, 15), ServiceType.BOTH), 320
    )
    with_own_bid.place_bid("provider", 142, "Certified medical interpreter.")
    create(Draft("Hector", SPINE_CLINIC, _get_local_time(now, 2, 15), INTERPRETING), 610)
    create(Draft("Walter", ORTHOPEDICS, _get_local_time(now, 3, 7, 45), round_trip=True), 1560)
    withdrawn = create(Draft("Curtis", HAND_CLINIC, _get_local_time(now, 4, 11)), 2900)
    withdrawn.place_bid("provider", 95).withdraw_bid("provider").place_bid("eastvalley", 89)
    create(
        Draft("Minh", IMAGING, _get_local_time(now, 5, 8, 30), mobility=Mobility.STRETCHER), 4400
    )
