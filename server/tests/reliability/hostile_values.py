"""Values that break careless parsing, storage or serialization, chosen by JSON Schema type."""

import json
from base64 import urlsafe_b64encode

from tests.reliability.operations import OPENAPI

UNKNOWN_ID = "7f000000-0000-4000-8000-000000000001"
TEXTS = ["a\x00bc", "ab\ud800", "a\x01\x0b\ufffec", "   ", "%_\\'\"; --", "x" * 10_001]
HUGE_INTEGER = 10**400
NUMBERS = [-1, 2**31, 2**63, HUGE_INTEGER, 5e-324, float("nan"), float("inf")]
DATE_TIMES = ["0001-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59", "2027-01-01T00:00:00"]
VALUES_BY_FORMAT = {
    "uuid": [UNKNOWN_ID, "\ud800"],
    "date": ["0001-01-01", "9999-12-31"],
    "date-time": DATE_TIMES,
    "time": ["23:59:59.999999+23:59", "24:00"],
}
SORT_KEYS = [
    *([value, UNKNOWN_ID] for value in [*DATE_TIMES, "9999-12-31", 1e308, float("nan")]),
    *([value] for value in [-1, 2**31, 2**63]),
    [True, 2**63, UNKNOWN_ID],
    [0, "\x00", UNKNOWN_ID],
    *([value, True, value, UNKNOWN_ID] for value in DATE_TIMES[:2]),
]
CURSORS = ["?", "я", *(urlsafe_b64encode(json.dumps(key).encode()).decode() for key in SORT_KEYS)]
VALUES_BY_NAME = {"cursor": CURSORS, "month": ["0000-01", "0001-01", "9999-12", "2027-13"]}


def resolve_schema(schema):
    """Follow `$ref`, and take the branch of `anyOf` that is not null."""
    if "$ref" in schema:
        return resolve_schema(OPENAPI["components"]["schemas"][schema["$ref"].split("/")[-1]])
    return resolve_schema(schema["anyOf"][0]) if "anyOf" in schema else schema


def get_body_fields(operation):
    """Return the schema of each field of the request body, by name."""
    for content in operation.get("requestBody", {}).get("content", {}).values():
        return resolve_schema(content["schema"])["properties"]
    return {}


def list_hostile_values(name, schema):
    schema = resolve_schema(schema)
    if name in VALUES_BY_NAME:
        return VALUES_BY_NAME[name]
    if "enum" in schema:
        return [*schema["enum"], "\ud800"]
    match schema["type"]:
        case "string":
            return VALUES_BY_FORMAT.get(schema.get("format"), TEXTS)
        case "integer" | "number":
            return NUMBERS + [schema[key] for key in ("minimum", "maximum") if key in schema]
        case "array":
            return [[], *([item, item] for item in list_hostile_values(name, schema["items"]))]
        case "object":
            return [{"\ud800": 1}, *({"oil": number} for number in NUMBERS)]
    return [True, False]
