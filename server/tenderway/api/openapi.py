import json

from fastapi import FastAPI

from tenderway.api.socket_messages import SOCKET_MESSAGE_UNIONS


def render_openapi_file(app: FastAPI) -> str:
    """Returns the app's OpenAPI document, with the socket messages among its schemas."""
    document = app.openapi()
    schemas = document["components"]["schemas"]
    for name, message_union in SOCKET_MESSAGE_UNIONS.items():
        schema = message_union.json_schema(
            mode="serialization", ref_template="#/components/schemas/{model}"
        )
        for definition_name, definition in schema.pop("$defs").items():
            schemas.setdefault(definition_name, definition)
        schemas[name] = schema
    return json.dumps(document, indent=2) + "\n"
