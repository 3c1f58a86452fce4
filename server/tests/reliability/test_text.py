"""Users' text in generated files and mail. The app's tests cover CSV and the web version."""

from uuid import UUID

import gpxpy
import pytest
from icalendar import Calendar

from koleya.moderation.models import DigestSubscription
from koleya.moderation.tasks import send_moderation_digest
from tests.builders.tracks import create_track
from tests.builders.trips import create_trip
from tests.reliability.hostile_values import get_body_fields, resolve_schema
from tests.reliability.operations import FIRST_RULES, RULES
from tests.reliability.scenario import PRIVATE_TEXT
from tests.reliability.valid_requests import build_request

MARKUP = "=1+1 <script>\"'&amp;]]></script>,;\\x"
CONTROL_TEXT = f"{MARKUP}\x01\x0b\r\u2028\ufffe🛞"
EDITING_OPERATION_IDS = [name for name in FIRST_RULES if name.startswith(("update_", "save_"))]


class RecordingMailer:
    def __init__(self):
        self.texts = []

    async def send_mail(self, _recipient, subject, body):
        self.texts.append(subject + body)


def list_text_field_names(operation):
    return [
        name
        for name, schema in get_body_fields(operation).items()
        if resolve_schema(schema).get("maxLength", 0) >= len(CONTROL_TEXT)
    ]


@pytest.mark.parametrize("line_break", ["\n", "\r\n", "\r"])
async def test_calendar_file_keeps_description_and_location_as_text(guide, line_break):
    text = line_break.join([MARKUP, "END:VEVENT", "BEGIN:VEVENT", "SUMMARY:Injected"])
    trip = await create_trip(guide, description=text, meetLabel=text)
    content = (await guide.get(f"/trips/{trip['id']}/event.ics")).content
    (event,) = Calendar.from_ical(content).events
    assert content.splitlines().count(b"BEGIN:VEVENT") == 1
    assert event["location"].splitlines() == text.splitlines()


async def test_gpx_file_stays_well_formed_with_control_characters_in_title(rider):
    track = await create_track(rider, title=CONTROL_TEXT)
    gpx = gpxpy.parse((await rider.get(f"/tracks/{track['id']}/file")).text)
    assert gpx.name.startswith(MARKUP)


async def test_digest_mail_quotes_no_users_text(scenario):
    mailer = RecordingMailer()
    async with scenario.resources.open_transaction() as session:
        session.add(DigestSubscription(user_id=UUID(scenario.ids["moderator"]), email="a@b.test"))
        await send_moderation_digest(session, mailer)
    (text,) = mailer.texts
    assert PRIVATE_TEXT not in text


async def test_every_read_succeeds_after_control_characters_are_stored(scenario):
    owner = scenario.users["owner"]
    for rule in map(FIRST_RULES.get, EDITING_OPERATION_IDS):
        request = build_request(scenario, rule)
        request["json"] |= dict.fromkeys(list_text_field_names(rule.operation), CONTROL_TEXT)
        assert (await owner.request(**request)).is_success, str(rule)
    for rule in RULES:
        if rule.operation["method"] == "GET":
            response = await owner.request(**build_request(scenario, rule))
            assert response.status_code < 500, str(rule)
