import json
import logging

import pytest

from koleya.core.logs import JsonFormatter


def format_exception(message):
    error = ValueError(message)
    record = logging.makeLogRecord({"msg": "Failed", "exc_info": (ValueError, error, None)})
    return JsonFormatter().format(record)


@pytest.mark.parametrize(
    ("template", "value"),
    [
        ("No user has phone {}", "+79161234567"),
        ("Unknown caller {}", "89161234567"),
        ("Bearer {}", "eyJhbGciOiJIUzI1NiJ9.eyJzdWIiOiIxIn0.c2ln"),
        ("GET /auth/verifications/{}", "3f2b8c1e-7a4d-4e9b-a1c2-5d6e7f8a9b0c"),
        ("GET /trips?inviteToken={}", "kZx-Qw_e"),
        ("{{'invite_token': '{}'}}", "kZx-Qw_e"),
        ("DETAIL:  Failing row contains (Forest loop, {}).", "kZx-Qw_e"),
        ("[type=string_type, input_value='{}']", "kZx-Qw_e"),
        ("Cannot connect to redis://:{}@redis:6379", "kZx-Qw_e"),
    ],
)
def test_exception_entry_omits_sensitive_value(template, value):
    assert value not in format_exception(template.format(value))


def test_exception_entry_keeps_type_and_other_text():
    entry = json.loads(format_exception("seats must be below 51"))
    assert entry["exception"] == "ValueError: seats must be below 51"


def test_multiline_message_stays_on_one_line():
    record = logging.makeLogRecord({"msg": "first\nsecond"})
    assert "\n" not in JsonFormatter().format(record)
