import pytest

from tests.support.bodies import build_point


@pytest.fixture
def trip(create_assignment):
    return create_assignment("on_board")


@pytest.fixture
def list_gaps(staff, trip):
    def list_events():
        events = staff.get_appointment(trip)["events"]
        return [event for event in events if event["type"] == "tracking_gap"]

    return list_events


@pytest.mark.parametrize(("silence_s", "gap_count"), [(119, 0), (120, 1)])
def test_job_logs_a_gap_after_2_minutes_of_silence(
    clock, run_jobs, list_gaps, silence_s, gap_count
):
    clock.advance(seconds=silence_s)

    run_jobs()

    assert len(list_gaps()) == gap_count


@pytest.mark.parametrize(("silence_s", "gap_count"), [(119, 0), (120, 1)])
def test_next_upload_logs_a_gap_after_2_minutes_of_silence(
    clock, provider, trip, list_gaps, silence_s, gap_count
):
    clock.advance(seconds=silence_s)

    provider.upload_points(trip)

    assert len(list_gaps()) == gap_count


def test_one_silence_logs_exactly_one_gap(clock, provider, trip, run_jobs, list_gaps):
    for _ in range(2):
        clock.advance(minutes=3)
        run_jobs()

    provider.upload_points(trip)

    assert [(gap["at"], gap["endedAt"]) for gap in list_gaps()] == [
        ("2027-03-01T15:00:00Z", "2027-03-01T15:06:00Z")
    ]


def test_gap_is_logged_even_when_its_points_arrive_later(clock, provider, trip, list_gaps):
    points = [build_point(clock.format_time(seconds=offset_s)) for offset_s in range(10, 181, 10)]
    clock.advance(minutes=3)

    provider.upload_points(trip, points[:9])
    provider.upload_points(trip, points[9:])

    assert len(list_gaps()) == 1


def test_second_silence_logs_a_second_gap(clock, provider, trip, list_gaps):
    for _ in range(2):
        clock.advance(minutes=3)
        provider.upload_points(trip)

    assert len(list_gaps()) == 2


def test_phone_standing_still_logs_no_gap(clock, provider, trip, run_jobs, list_gaps):
    for _ in range(3):
        clock.advance(seconds=110)
        provider.upload_points(trip)

    run_jobs()

    assert list_gaps() == []


def test_finished_trip_logs_no_gap(clock, provider, trip, run_jobs, list_gaps):
    provider.record_step(trip, "at_destination")
    clock.advance(minutes=10)

    run_jobs()

    assert list_gaps() == []


def test_end_of_the_trip_closes_an_open_gap(clock, provider, trip, run_jobs, list_gaps):
    clock.advance(minutes=3)
    run_jobs()

    provider.record_step(trip, "at_destination")

    assert [gap["endedAt"] for gap in list_gaps()] == ["2027-03-01T15:03:00Z"]
