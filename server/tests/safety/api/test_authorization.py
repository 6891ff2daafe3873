from collections.abc import Callable
from typing import NamedTuple

import pytest

from tests.safety.api.matrix import ROLES, build_valid_request, get_rightful_caller
from tests.safety.api.operations import OPERATIONS
from tests.safety.api.scenario import BID_NOTE

PROTECTED_OPERATIONS = [operation for operation in OPERATIONS if not operation.is_public]
# The test settings name no geocoder, which only an authorized caller learns.
STATUS_WITHOUT_GEOCODER = {"search_addresses": 503}


class Outsider(NamedTuple):
    """A caller who owns none of the scenario's records."""

    role: str
    create_client: Callable
    # The expected status where it is not the role's usual one, by `operationId`.
    status_overrides: dict[str, int]


OUTSIDERS = {
    "anonymous": Outsider("visitor", lambda s: s.visitor, {}),
    # Created after the offers were sent, so it has none. The vehicle in `place_bid` is not its own.
    "competing_provider": Outsider("provider", lambda s: s.create_provider(), {"place_bid": 422}),
    # Has the open offer, and a bid of its own on it.
    "losing_bidder": Outsider(
        "provider",
        lambda s: s.losing_bidder,
        {"open_offer": 200, "get_bid": 200, "withdraw_bid": 200, "place_bid": 422},
    ),
    "other_company_staff": Outsider("staff", lambda s: s.factory.create_staff(), {}),
    "other_invitee": Outsider("invitee", lambda s: s.create_invitee(), {}),
}
SIGNED_IN_OUTSIDERS = [name for name in OUTSIDERS if name != "anonymous"]


def build_requests(scenario, operations):
    return [(operation, build_valid_request(scenario, operation)) for operation in operations]


def list_operations(role):
    return [operation for operation in OPERATIONS if ROLES[operation.id] == role]


def send_requests(client, requests):
    return {
        operation.id: operation.send_request(client, **request) for operation, request in requests
    }


def get_statuses(responses):
    return {name: response.status_code for name, response in responses.items()}


def get_success_status(operation):
    return STATUS_WITHOUT_GEOCODER.get(operation.id, operation.success_status)


def get_expected_status(outsider, operation):
    if ROLES[operation.id] != outsider.role:
        return 401
    usual_status = 404 if operation.has_path_id else get_success_status(operation)
    return outsider.status_overrides.get(operation.id, usual_status)


def test_every_operation_has_an_entry():
    assert sorted(ROLES) == sorted(operation.id for operation in OPERATIONS)


def test_only_the_visitors_operations_are_public():
    assert [operation for operation in OPERATIONS if operation.is_public] == list_operations(
        "visitor"
    )


def test_rightful_caller_succeeds_on_every_operation(scenario):
    responses = {
        operation.id: operation.send_request(get_rightful_caller(scenario, operation), **request)
        for operation, request in build_requests(scenario, OPERATIONS)
    }

    assert get_statuses(responses) == {
        operation.id: get_success_status(operation) for operation in OPERATIONS
    }


def test_outsiders_are_refused_other_roles_operations_and_others_records(scenario):
    requests = build_requests(scenario, PROTECTED_OPERATIONS)

    statuses = {
        name: get_statuses(send_requests(outsider.create_client(scenario), requests))
        for name, outsider in OUTSIDERS.items()
    }

    assert statuses == {
        name: {operation.id: get_expected_status(outsider, operation) for operation, _ in requests}
        for name, outsider in OUTSIDERS.items()
    }


def test_suspended_provider_is_refused_everything_including_its_own_records(scenario):
    requests = build_requests(scenario, PROTECTED_OPERATIONS)
    scenario.staff.suspend_provider(scenario.provider)

    statuses = get_statuses(send_requests(scenario.provider, requests))

    assert statuses == {name: 403 if ROLES[name] == "provider" else 401 for name in statuses}


@pytest.mark.parametrize("outsider_name", SIGNED_IN_OUTSIDERS)
def test_outsider_reads_nothing_private(scenario, outsider_name):
    outsider = OUTSIDERS[outsider_name]
    requests = build_requests(scenario, list_operations(outsider.role))
    provider, invoice = scenario.provider, scenario.trip["invoice"]
    private_values = [
        *(
            "Rosa",
            "WC-48210",
            "side gate",
            "patients.example.com",
            BID_NOTE,
            scenario.create_location()["id"],
        ),
        *(provider.id, provider.email, provider.vehicle["id"], invoice["id"], invoice["number"]),
        *(scenario.staff.email, scenario.invitee.email),
    ]

    responses = send_requests(outsider.create_client(scenario), requests)

    # A refusal repeats the id that the request named.
    leaks = [
        (name, value)
        for name, response in responses.items()
        for value in private_values
        if response.is_success and value in response.text
    ]
    assert leaks == []


@pytest.mark.parametrize("outsider_name", SIGNED_IN_OUTSIDERS)
def test_outsider_changes_nothing_that_the_owner_sees(scenario, outsider_name):
    outsider = OUTSIDERS[outsider_name]
    requests = build_requests(scenario, list_operations(outsider.role))
    reads = [(operation, request) for operation, request in requests if operation.method == "GET"]
    client, owner = outsider.create_client(scenario), getattr(scenario, outsider.role)

    def read_as_owner():
        return {name: response.content for name, response in send_requests(owner, reads).items()}

    contents_before = read_as_owner()

    send_requests(client, requests)

    assert read_as_owner() == contents_before


def test_offer_of_another_company_takes_no_bid(scenario):
    other_provider = scenario.factory.create_provider(scenario.factory.create_staff())
    body = {"amountCents": 9_000, "vehicleId": other_provider.vehicle["id"]}

    response = other_provider.request("PUT", f"/bids/{scenario.offer_id}", json=body)

    assert response.status_code == 404
