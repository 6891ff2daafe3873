from concurrent.futures import ThreadPoolExecutor
from functools import partial

from tests.safety.locks import SUCCESS, run_race


def test_cancellation_behind_boarding_is_refused(race, staff, provider, create_assignment):
    trip = create_assignment("at_pickup")

    outcomes = race(
        partial(provider.record_step, trip, "on_board"), partial(staff.cancel_appointment, trip)
    )

    assert outcomes == [SUCCESS, "appointment_not_cancellable"]
    assert staff.get_appointment(trip)["status"] == "on_board"


def test_boarding_behind_a_cancellation_leaves_the_trip_cancelled(
    race, staff, provider, create_assignment
):
    trip = create_assignment("at_pickup")

    outcomes = race(
        partial(staff.cancel_appointment, trip), partial(provider.record_step, trip, "on_board")
    )

    assert outcomes == [SUCCESS, SUCCESS]
    assert staff.get_appointment(trip)["status"] == "cancelled"


def test_duplicated_final_step_creates_one_invoice(race, provider, create_assignment):
    finish_trip = partial(provider.record_step, create_assignment("on_board"), "at_destination")

    outcomes = race(finish_trip, finish_trip)

    assert outcomes == [SUCCESS, SUCCESS]
    assert provider.list_values("/invoices", "number") == ["INV-2027-00001"]


def test_no_show_behind_boarding_is_refused(race, clock, provider, create_assignment):
    record_step = partial(provider.record_step, create_assignment("at_pickup"))
    clock.advance(minutes=15)

    outcomes = race(partial(record_step, "on_board"), partial(record_step, "no_show"))

    assert outcomes == [SUCCESS, "step_out_of_order"]
    assert provider.list_items("/invoices") == []


def test_parallel_completions_get_consecutive_invoice_numbers(runtime, provider, create_assignment):
    trip_count = runtime.settings.database_pool_size
    trips = [create_assignment("on_board") for _ in range(trip_count)]
    requests = [partial(provider.record_step, trip, "at_destination") for trip in trips]

    run_race(runtime.engine, "LOCK TABLE invoice_counters", *requests)

    expected_numbers = [f"INV-2027-{index + 1:05d}" for index in range(trip_count)]
    assert sorted(provider.list_values("/invoices", "number")) == expected_numbers


def test_parallel_identical_batches_store_each_point_once(provider, create_assignment):
    trip = create_assignment("en_route")

    with ThreadPoolExecutor() as executor:
        results = list(executor.map(provider.upload_points, [trip] * 8))

    assert sum(result["storedCount"] for result in results) == 1
