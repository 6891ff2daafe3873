from datetime import timedelta

import pytest

from tests.support.api_client import expect_invalid_field


def list_pages(client, path, limit):
    pages = [client.get(path, limit=limit)]
    while cursor := pages[-1]["nextCursor"]:
        pages.append(client.get(path, limit=limit, cursor=cursor))
    return [page["items"] for page in pages]


def test_pages_of_every_list_join_up_although_their_sort_keys_are_equal(
    factory, staff, provider, create_assignment
):
    for index in range(3):
        create_assignment("completed")
        staff.create_appointment()
        provider.add_vehicle()
        factory.create_staff(staff)
        factory.create_provider(staff).post("/deletion-requests")
        staff.post("/staff/invitations", email=f"invitee{index}@example.com")
    provider_lists = ("offers", "bids", "assignments", "invoices", "notifications", "vehicles")
    staff_lists = ("appointments", "invoices", "providers", "members", "invitations")
    staff_lists += ("deletion-requests", "audit-entries")
    lists = [(provider, f"/{name}") for name in provider_lists]
    lists += [(staff, f"/staff/{name}") for name in staff_lists]

    for client, path in lists:
        pages = list_pages(client, path, limit=2)

        assert len(pages) > 1, path
        assert [item for page in pages for item in page] == client.list_items(path), path


def test_full_last_page_has_no_cursor(provider):
    provider.add_vehicle()
    provider.add_vehicle()

    assert provider.get("/vehicles", limit=2)["nextCursor"] is None


def test_item_added_before_the_cursor_repeats_nothing(staff, provider):
    staff.create_appointment(pickup_in=timedelta(days=2))
    last_appointment = staff.create_appointment(pickup_in=timedelta(days=3))
    cursor = provider.get("/offers", limit=1)["nextCursor"]

    staff.create_appointment(pickup_in=timedelta(days=1))

    ids = provider.list_values("/offers", "appointmentId", cursor=cursor)
    assert ids == [last_appointment["id"]]


@pytest.mark.parametrize("limit", [0, 201])
def test_page_size_outside_1_to_200_is_refused(provider, limit):
    with expect_invalid_field("limit"):
        provider.get("/offers", limit=limit)


def test_malformed_cursor_is_refused(provider):
    with expect_invalid_field("cursor"):
        provider.get("/offers", cursor="not-a-cursor")
