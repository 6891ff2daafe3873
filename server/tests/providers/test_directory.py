import pytest


@pytest.mark.usefixtures("provider")
def test_directory_search_matches_the_company_name(staff, competitor):
    assert staff.list_values("/staff/providers", "id", q="vans VALLEY") == [competitor.id]


@pytest.mark.usefixtures("competitor")
def test_directory_filters_by_status(staff, provider):
    staff.suspend_provider(provider)

    assert staff.list_values("/staff/providers", "id", status="suspended") == [provider.id]


@pytest.mark.parametrize(("delay_s", "on_time_count"), [(300, 1), (301, 0)])
def test_arrival_is_on_time_up_to_5_minutes_late(
    clock, staff, provider, create_assignment, delay_s, on_time_count
):
    assignment = create_assignment("en_route")
    clock.move_to(assignment["scheduledPickupAt"], seconds=delay_s)

    provider.record_step(assignment, "at_pickup")

    record = staff.get(f"/staff/providers/{provider.id}")
    assert (record["arrivalCount"], record["onTimeCount"]) == (1, on_time_count)


def test_provider_detail_lists_the_commitments_that_a_suspension_affects(
    staff, provider, appointment, create_assignment
):
    assignment = create_assignment()
    provider.place_bid(appointment)

    commitments = staff.get(f"/staff/providers/{provider.id}")["commitments"]

    assert [(item["kind"], item["appointmentId"]) for item in commitments] == [
        ("assignment", assignment["id"]),
        ("bid", appointment["id"]),
    ]
