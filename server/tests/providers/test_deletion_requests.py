def test_deletion_request_starts_as_pending(provider):
    provider.post("/deletion-requests")

    assert provider.list_values("/deletion-requests", "status") == ["pending"]


def test_only_one_deletion_request_is_pending(provider):
    first_request = provider.post("/deletion-requests")

    provider.post("/deletion-requests")

    assert provider.list_items("/deletion-requests") == [first_request]


def test_staff_see_how_many_assignments_delay_a_request(staff, provider, create_assignment):
    create_assignment()
    provider.post("/deletion-requests")

    [request] = staff.list_items("/staff/deletion-requests", status="pending")

    assert (request["providerId"], request["unfinishedAssignmentCount"]) == (provider.id, 1)
