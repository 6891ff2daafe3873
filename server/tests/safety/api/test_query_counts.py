import psycopg
import pytest

from tests.safety.api.matrix import build_valid_request, get_rightful_caller
from tests.safety.api.operations import OPERATIONS

LIST_OPERATIONS = [operation for operation in OPERATIONS if operation.is_list]
# A provider has one pending request at most, and none after its erasure.
SINGLE_ITEM_LISTS = {"list_own_deletion_requests"}


@pytest.fixture
def executed_queries(monkeypatch):
    queries = []
    execute = psycopg.Cursor.execute

    def record_query(cursor, query, *arguments, **options):
        queries.append(query)
        return execute(cursor, query, *arguments, **options)

    monkeypatch.setattr(psycopg.Cursor, "execute", record_query)
    return queries


def add_item_to_every_list(scenario):
    scenario.clock.advance(seconds=10)
    scenario.provider.upload_points(scenario.trip)
    scenario.provider.post("/deletion-requests")
    scenario.create_bid()
    scenario.create_trip()
    scenario.create_vehicle()
    scenario.create_invitee()
    scenario.create_colleague()
    scenario.create_deletion_request()
    scenario.create_location()


def measure_lists(scenario, executed_queries):
    """Returns the item counts and the query counts, each by `operationId`."""
    item_counts, query_counts = {}, {}
    for operation in LIST_OPERATIONS:
        request = build_valid_request(scenario, operation)
        executed_queries.clear()
        response = operation.send_request(get_rightful_caller(scenario, operation), **request)
        item_counts[operation.id] = len(response.json()["items"])
        query_counts[operation.id] = len(executed_queries)
    return item_counts, query_counts


def test_query_count_of_every_list_is_independent_of_its_length(scenario, executed_queries):
    add_item_to_every_list(scenario)
    short_item_counts, short_query_counts = measure_lists(scenario, executed_queries)

    add_item_to_every_list(scenario)
    item_counts, query_counts = measure_lists(scenario, executed_queries)

    unchanged_lists = {name for name in item_counts if item_counts[name] <= short_item_counts[name]}
    assert unchanged_lists == SINGLE_ITEM_LISTS
    assert min(query_counts.values()) > 0
    assert query_counts == short_query_counts
