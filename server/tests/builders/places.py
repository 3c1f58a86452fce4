from koleya.places.models import Place
from tests.builders.records import update_record


def build_place(**overrides):
    return {
        "category": "workshop",
        "name": "North Track Service",
        "address": "Sortavala, Karelskaya 12",
        "lat": 61.7,
        "lng": 30.69,
        "phone": "+79210000001",
        "hours": "09:00–20:00",
    } | overrides


async def create_place(rider, **overrides):
    """Return a pending place."""
    response = await rider.post("/places", json=build_place(**overrides))
    return response.raise_for_status().json()


async def create_approved_place(resources, rider, **overrides):
    place = await create_place(rider, **overrides)
    await update_record(resources, Place, place["id"], status="approved")
    return place


async def review_place(rider, place, stars=5, text=""):
    return await rider.put(f"/places/{place['id']}/review", json={"stars": stars, "text": text})
