import pytest

from tests.support.bodies import build_point


@pytest.fixture
def trip(create_assignment):
    return create_assignment("en_route")


@pytest.fixture
def list_track(staff, trip):
    path = f"/staff/appointments/{trip['id']}/track-points"
    return lambda **query: staff.list_values(path, "recordedAt", **query)


def get_counts(result):
    return result["storedCount"], result["duplicateCount"], result["droppedCount"]


def test_track_is_ordered_by_recording_time(clock, provider, trip, list_track):
    points = [build_point(clock.format_time(seconds=offset_s)) for offset_s in (20, 10)]
    clock.advance(minutes=1)

    provider.upload_points(trip, points)

    assert list_track() == ["2027-03-01T15:00:10Z", "2027-03-01T15:00:20Z"]


def test_track_can_be_read_after_a_time(clock, provider, trip, list_track):
    provider.upload_points(trip)
    clock.advance(seconds=10)
    provider.upload_points(trip)

    assert list_track(after="2027-03-01T15:00:00Z") == ["2027-03-01T15:00:10Z"]


def test_long_track_is_paged_without_loss(clock, staff, provider, trip, list_track):
    points = [build_point(clock.format_time(seconds=offset_s)) for offset_s in range(2001)]
    clock.advance(hours=1)
    for start_index in range(0, len(points), 500):
        provider.upload_points(trip, points[start_index : start_index + 500])

    first_page = staff.get(f"/staff/appointments/{trip['id']}/track-points")

    assert len(first_page["items"]) == 2000
    assert list_track(after=first_page["nextCursor"]) == ["2027-03-01T15:33:20Z"]


def test_repeated_point_is_stored_once(provider, trip, list_track):
    provider.upload_points(trip)

    result = provider.upload_points(trip)

    assert get_counts(result) == (0, 1, 0)
    assert len(list_track()) == 1


def test_point_with_accuracy_worse_than_100_m_is_dropped(clock, provider, trip, list_track):
    points = [
        build_point(clock.format_time(), accuracyM=100),
        build_point(clock.format_time(seconds=1), accuracyM=100.1),
    ]

    result = provider.upload_points(trip, points)

    assert get_counts(result) == (1, 0, 1)
    assert list_track() == ["2027-03-01T15:00:00Z"]


def test_point_over_2_minutes_outside_the_trip_is_dropped(clock, provider, trip, list_track):
    offsets_s = (-121, -120, 120, 121)
    points = [build_point(clock.format_time(seconds=offset_s)) for offset_s in offsets_s]

    result = provider.upload_points(trip, points)

    assert get_counts(result) == (2, 0, 2)
    assert list_track() == ["2027-03-01T14:58:00Z", "2027-03-01T15:02:00Z"]


def test_points_before_the_trip_starts_are_dropped(provider, create_assignment):
    result = provider.upload_points(create_assignment("awarded"))

    assert get_counts(result) == (0, 0, 1)


def test_finished_trip_accepts_only_the_points_recorded_during_it(
    clock, provider, create_assignment
):
    finished_trip = create_assignment("completed")
    point_during_trip = build_point(clock.format_time())
    clock.advance(minutes=10)
    point_after_trip = build_point(clock.format_time())

    result = provider.upload_points(finished_trip, [point_during_trip, point_after_trip])

    assert get_counts(result) == (1, 0, 1)


def test_upload_tells_the_phone_of_a_cancellation(staff, provider, trip):
    staff.cancel_appointment(trip)

    assert provider.upload_points(trip)["status"] == "cancelled"
