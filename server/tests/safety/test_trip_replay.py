"""Random trips, uploaded as a phone with an unreliable connection uploads them."""

from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import partial
from random import Random

import pytest

from tests.support.bodies import build_point

TRIPS_PER_SEED = 10
FREE_WAITING_S = 15 * 60
MAX_LEG_S = 40 * 60
MAX_COPY_COUNT = 3


@dataclass
class Trip:
    amount_cents: int
    step_times: dict[str, datetime]
    point_times: list[datetime]

    def compute_total_cents(self):
        if "no_show" in self.step_times:
            return -(-self.amount_cents // 2)
        waiting_s = (self.step_times["on_board"] - self.step_times["at_pickup"]).seconds
        return self.amount_cents + 50 * max(0, (waiting_s - FREE_WAITING_S) // 60)


def generate_trip(random, start_time):
    def generate_time(previous_time, min_s=0):
        return previous_time + timedelta(seconds=random.randint(min_s, MAX_LEG_S))

    step_times = {"en_route": start_time, "at_pickup": generate_time(start_time)}
    if random.random() < 0.25:
        step_times["no_show"] = generate_time(step_times["at_pickup"], FREE_WAITING_S)
    else:
        step_times["on_board"] = generate_time(step_times["at_pickup"])
        step_times["at_destination"] = generate_time(step_times["on_board"])
    duration_s = (max(step_times.values()) - start_time).seconds
    offsets_s = [random.randint(0, duration_s) for _ in range(random.randint(1, 60))]
    point_times = sorted({start_time + timedelta(seconds=offset_s) for offset_s in offsets_s})
    return Trip(random.randint(100, 500_000), step_times, point_times)


def list_uploads(random, trip, provider, appointment):
    """Returns each step, followed by the points up to the next step in overlapping batches."""
    uploads = []
    next_step_times = [*list(trip.step_times.values())[1:], max(trip.step_times.values())]
    uploaded_count = 0
    for (step_type, at), next_at in zip(trip.step_times.items(), next_step_times, strict=True):
        uploads.append(partial(provider.record_step, appointment, step_type, at=at.isoformat()))
        recorded_count = sum(time <= next_at for time in trip.point_times)
        batch_times = trip.point_times[random.randint(0, uploaded_count) : recorded_count]
        if batch_times:
            points = [build_point(time.isoformat()) for time in batch_times]
            uploads.append(partial(provider.upload_points, appointment, points))
        uploaded_count = recorded_count
    return uploads


def generate_rounds(random, uploads):
    """Returns groups of simultaneous requests: copies of the next upload, and a late repeat."""
    return [
        [upload] * random.randint(1, MAX_COPY_COUNT) + random.sample(uploads[:index], min(index, 1))
        for index, upload in enumerate(uploads)
    ]


def send_rounds(rounds):
    with ThreadPoolExecutor(MAX_COPY_COUNT + 1) as executor:
        for requests in rounds:
            for future in [executor.submit(request) for request in requests]:
                future.result()


def read_stored_trip(staff, appointment):
    detail = staff.get_appointment(appointment)
    steps = [
        (event["type"], datetime.fromisoformat(event["at"]))
        for event in detail["events"]
        if event["type"] != "tracking_gap"
    ]
    path = f"/staff/appointments/{appointment['id']}/track-points"
    point_times = [datetime.fromisoformat(time) for time in staff.list_values(path, "recordedAt")]
    return steps, point_times, detail["invoice"]["totalCents"]


@pytest.mark.parametrize("seed", range(3))
def test_replayed_trips_are_stored_and_invoiced_exactly_once(
    seed, clock, staff, provider, create_assignment
):
    random = Random(seed)
    trips = [generate_trip(random, clock.now) for _ in range(TRIPS_PER_SEED)]
    appointments = [create_assignment(amount_cents=trip.amount_cents) for trip in trips]
    schedules = [
        generate_rounds(random, list_uploads(random, trip, provider, appointment))
        for trip, appointment in zip(trips, appointments, strict=True)
    ]
    clock.advance(seconds=3 * MAX_LEG_S)

    with ThreadPoolExecutor(TRIPS_PER_SEED) as executor:
        list(executor.map(send_rounds, schedules))

    assert [read_stored_trip(staff, appointment) for appointment in appointments] == [
        (list(trip.step_times.items()), trip.point_times, trip.compute_total_cents())
        for trip in trips
    ]
    assert sorted(provider.list_values("/invoices", "number")) == [
        f"INV-2027-{index + 1:05d}" for index in range(TRIPS_PER_SEED)
    ]
