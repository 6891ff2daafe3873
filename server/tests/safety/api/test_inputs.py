"""No input, valid or not, makes an operation fail with a server error."""

import json
from urllib.parse import urlencode

import pytest
from hypothesis import HealthCheck, Phase, given, settings, strategies
from hypothesis_jsonschema import from_schema

from tests.safety.api.extreme_values import list_extreme_objects
from tests.safety.api.matrix import build_valid_request, get_rightful_caller
from tests.safety.api.operations import OPERATIONS
from tests.support.bodies import PDF_CONTENT

EXAMPLES_PER_OPERATION = 20
INPUTS = [
    pytest.param(operation, part, id=operation.id)
    for operation in OPERATIONS
    for part, field_schemas in operation.field_schemas.items()
    if field_schemas
]
MALFORMED_BODIES = [b"", b"{", b"null", b"[]", b"NaN", b"\xff\xfe", b"9" * 5000, b"[" * 100_000]
ANY_JSON = strategies.recursive(
    strategies.none()
    | strategies.booleans()
    | strategies.integers()
    | strategies.floats()
    | strategies.text(strategies.characters(exclude_categories=())),
    lambda values: strategies.lists(values) | strategies.dictionaries(strategies.text(), values),
    max_leaves=4,
)
JSON_HEADERS = {"Content-Type": "application/json"}


def is_server_error(response):
    return response.is_server_error and response.json()["code"] != "geocoder_unavailable"


class InputSender:
    """Sends an operation's valid request with some fields replaced."""

    def __init__(self, scenario, operation, part):
        self._scenario = scenario
        self._operation = operation
        self._part = part
        self._request = build_valid_request(scenario, operation)

    def get_valid_fields(self):
        return self._request.get(self._part, {})

    def send_fields(self, fields):
        # httpx itself refuses to encode NaN and lone surrogates.
        if self._part == "json":
            options = {"content": json.dumps(fields), "headers": JSON_HEADERS}
        else:
            options = {"query": urlencode(fields, doseq=True, errors="surrogatepass")}
        client = get_rightful_caller(self._scenario, self._operation)
        response = self._operation.send_request(client, self._request.get("id"), **options)
        if response.is_success and self._operation.method == "POST":
            # The request can have consumed its record, which would hide later inputs behind a 409.
            self._request = build_valid_request(self._scenario, self._operation)
        return response


@pytest.mark.parametrize(("operation", "part"), INPUTS)
def test_extreme_value_in_any_field_gets_no_server_error(scenario, operation, part):
    sender = InputSender(scenario, operation, part)
    variants = list_extreme_objects(operation.field_schemas[part], sender.get_valid_fields())

    assert [fields for fields in variants if is_server_error(sender.send_fields(fields))] == []


@pytest.mark.parametrize(("operation", "part"), INPUTS)
def test_generated_fields_get_no_server_error(scenario, operation, part):
    sender = InputSender(scenario, operation, part)
    formats = {"uuid": strategies.uuids().map(str)}
    valid_values = {
        name: from_schema(schema, custom_formats=formats)
        for name, schema in operation.field_schemas[part].items()
    }
    valid_fields = strategies.fixed_dictionaries({}, optional=valid_values)
    invalid_fields = strategies.dictionaries(
        strategies.sampled_from(list(valid_values)), ANY_JSON, max_size=2
    )

    @settings(
        derandomize=True,
        max_examples=EXAMPLES_PER_OPERATION,
        deadline=None,
        # Requests change the database, so shrinking would not reproduce a failure.
        phases=[Phase.generate],
        suppress_health_check=[HealthCheck.too_slow],
    )
    @given(valid_fields | invalid_fields)
    def check_fields(fields):
        assert not is_server_error(sender.send_fields(sender.get_valid_fields() | fields))

    check_fields()


def test_malformed_body_is_refused_by_every_operation(scenario):
    statuses = {
        operation.send_request(
            get_rightful_caller(scenario, operation),
            scenario.offer_id,
            content=body,
            headers=JSON_HEADERS,
        ).status_code
        for operation in OPERATIONS
        if operation.field_schemas["json"]
        for body in MALFORMED_BODIES
    }

    assert statuses <= {400, 422}


def test_malformed_id_is_refused_by_every_operation(scenario):
    statuses = {
        operation.send_request(get_rightful_caller(scenario, operation), path_id).status_code
        for operation in OPERATIONS
        if operation.has_path_id
        for path_id in ("%00", "%ED%A0%80", "-1")
    }

    assert statuses == {422}


@pytest.mark.parametrize("token", [b"a.b.c", b"\xff\xfe", b"e30.e30.", b"x" * 10_000], ids=len)
@pytest.mark.parametrize("path", ["/me", "/staff/me", "/onboarding"])
def test_malformed_token_is_refused(visitor, path, token):
    response = visitor.request("GET", path, headers={"Authorization": b"Bearer " + token})

    assert response.status_code == 401


@pytest.mark.parametrize("file_name", ["\x00", "../../x.pdf", 'İ"\r\n.pdf', "x" * 1000], ids=len)
def test_document_with_an_extreme_name_can_be_downloaded(staff, invitee, file_name):
    document = invitee.upload_document(file_name=file_name)

    assert staff.request("GET", f"/staff/documents/{document['id']}").content == PDF_CONTENT
