"""A valid request for each operation. The ids and photos in the bodies are the owner's."""

from koleya.core.models import get_utc_now
from tests.builders.clubs import build_club
from tests.builders.garage import build_entry, build_vehicle
from tests.builders.market import build_listing
from tests.builders.media import build_jpeg
from tests.builders.places import build_place
from tests.builders.tracks import build_gpx
from tests.builders.trips import build_trip, get_date

REASON = {"reason": "Advertising"}
MONTH = {"month": get_date(7)[:7]}
QUERIES = {"list_calendar_trips": MONTH, "get_calendar_days": MONTH}
FILES = {"upload_photo": build_jpeg(), "upload_track": build_gpx()}


def build_bodies(scenario):
    ids, owner = scenario.ids, scenario.users["owner"]
    photo_url = f"/media/{ids['photo']}.jpg"
    return {
        "create_verification": {"phone": owner.phone},
        "refresh_tokens": {"refreshToken": owner.tokens.refresh_token},
        "update_me": {"avatarUrl": photo_url},
        "find_users_by_phone": {"phones": [owner.phone]},
        "create_trip": build_trip(visibility="club", clubId=ids["club"]),
        "update_trip": {"price": 100},
        "set_trip_vehicle": {"vehicleId": ids["vehicle"]},
        "create_trip_review": {"targetType": "guide", "stars": 5},
        "create_club": build_club(photoUrl=photo_url),
        "update_club": {"name": "Renamed"},
        "change_club_role": {"role": "admin"},
        "create_club_news": {"text": "The ford is open"},
        "update_club_news": {"text": "The ford is open"},
        "open_direct_chat": {"userId": ids["owner"]},
        "mark_chat_read": {"sequence": 1},
        "create_story": {"photoUrls": [photo_url]},
        "create_comment": {"text": "Nice", "parentId": ids["comment"]},
        "create_listing": build_listing(photoUrls=[photo_url]),
        "update_listing": {"price": 100},
        "create_vehicle": build_vehicle(),
        "update_vehicle": {"nickname": "Moose"},
        "update_vehicle_reading": {"reading": 3000, "editedAt": get_utc_now().isoformat()},
        "create_service_entry": build_entry({"id": ids["vehicle"]}),
        "update_service_entry": {"cost": 100},
        "save_checklist_item": {"label": "Rope"},
        "upload_track": {"title": "Loop", "regionId": ids["region"], "vehicleTypes": ["atv"]},
        "update_track": {"description": "Dry in August"},
        "propose_place": build_place(photoUrls=[photo_url]),
        "update_place": {"name": "Renamed"},
        "save_place_review": {"stars": 4},
        "create_report": {"targetType": "trip", "targetId": ids["club_trip"], "reason": "spam"},
        "reject_track": REASON,
        "reject_place": REASON,
        "remove_reported_content": REASON,
        "suspend_user": REASON,
    }


def build_request(scenario, rule):
    """Return the keyword arguments of `Rider.request`."""
    request = {
        "method": rule.operation["method"],
        "url": rule.build_path(scenario.ids),
        "params": QUERIES.get(rule.operation_id, {}),
    }
    body = build_bodies(scenario).get(rule.operation_id)
    if rule.operation_id in FILES:
        return request | {"data": body or {}, "files": {"file": FILES[rule.operation_id]}}
    return request | {"json": body}
