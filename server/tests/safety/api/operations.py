"""The operations of openapi.json, from which these tests are generated."""

import json
import re
from dataclasses import dataclass
from pathlib import Path

DOCUMENT = json.loads((Path(__file__).parents[3] / "openapi.json").read_text())


def resolve_references(schema):
    if isinstance(schema, list):
        return [resolve_references(item) for item in schema]
    if not isinstance(schema, dict):
        return schema
    if "$ref" in schema:
        return resolve_references(DOCUMENT["components"]["schemas"][schema["$ref"].split("/")[-1]])
    return {key: resolve_references(value) for key, value in schema.items()}


def get_json_schema(message):
    return resolve_references(message.get("content", {}).get("application/json", {}).get("schema"))


@dataclass(frozen=True)
class Operation:
    id: str
    method: str
    path: str
    is_public: bool
    is_list: bool
    success_status: int
    # The JSON Schema of each field, by the part of the request that holds it: "params" or "json".
    field_schemas: dict[str, dict[str, dict]]

    @property
    def has_path_id(self):
        return "{" in self.path

    def build_path(self, path_id):
        return re.sub(r"{\w+}", lambda _match: path_id, self.path)

    def send_request(self, client, id=None, query="", **options):
        """`id` fills the path's parameter, `query` is already encoded, `options` are httpx's."""
        path = self.build_path(id)
        return client.request(self.method, f"{path}?{query}" if query else path, **options)


def parse_operation(path, method, definition):
    status, response = next(iter(definition["responses"].items()))
    parameters = resolve_references(definition.get("parameters", []))
    body_schema = get_json_schema(definition.get("requestBody", {})) or {}
    return Operation(
        id=definition["operationId"],
        method=method.upper(),
        path=path,
        is_public="security" not in definition,
        is_list=method == "get"
        and "items" in (get_json_schema(response) or {}).get("properties", {}),
        success_status=int(status),
        field_schemas={
            "params": {
                item["name"]: item["schema"] for item in parameters if item["in"] == "query"
            },
            "json": body_schema.get("properties", {}),
        },
    )


OPERATIONS = [
    parse_operation(path, method, definition)
    for path, definitions in DOCUMENT["paths"].items()
    for method, definition in definitions.items()
]
