"""Lists the operations of the OpenAPI document, and every input that each one accepts."""

from dataclasses import dataclass

from spokeline.main import build_api

DOCUMENT = build_api().openapi()
_LOCATIONS_BY_MEDIA_TYPE = {"application/json": "body", "multipart/form-data": "form"}


@dataclass(frozen=True)
class Input:
    """`keys` starts with a location: path, query, header, body or form. 0 is a list's item."""

    keys: tuple
    schema: dict

    @property
    def name(self):
        return ".".join(map(str, self.keys))


@dataclass(frozen=True)
class Operation:
    id: str
    method: str
    path: str
    inputs: list[Input]


def _generate_inputs(keys, schema):
    if "$ref" in schema:
        name = schema["$ref"].rpartition("/")[2]
        yield from _generate_inputs(keys, DOCUMENT["components"]["schemas"][name])
    elif "anyOf" in schema:
        for alternative in schema["anyOf"]:
            if alternative.get("type") != "null":
                yield from _generate_inputs(keys, alternative)
    else:
        yield Input(keys, schema)
        for name, property_schema in schema.get("properties", {}).items():
            yield from _generate_inputs((*keys, name), property_schema)
        if "items" in schema:
            yield from _generate_inputs((*keys, 0), schema["items"])


def _build_operation(path, method, definition):
    inputs = []
    for parameter in definition.get("parameters", []):
        inputs += _generate_inputs((parameter["in"], parameter["name"]), parameter["schema"])
    for media_type, content in definition.get("requestBody", {}).get("content", {}).items():
        inputs += _generate_inputs((_LOCATIONS_BY_MEDIA_TYPE[media_type],), content["schema"])
    return Operation(definition["operationId"], method.upper(), path, inputs)


OPERATIONS = [
    _build_operation(path, method, definition)
    for path, definitions in DOCUMENT["paths"].items()
    for method, definition in definitions.items()
]
