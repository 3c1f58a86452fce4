from uuid import uuid4


def build_vehicle(**overrides):
    defaults = {"id": str(uuid4()), "type": "atv", "modelName": "CFMOTO CForce 600", "meter": "km"}
    return defaults | overrides


def build_entry(vehicle, **overrides):
    defaults = {
        "id": str(uuid4()),
        "vehicleId": vehicle["id"],
        "date": "2024-06-10",
        "reading": 2400,
        "cost": 435_050,
        "note": "10W-40",
        "jobCodes": ["oil", "gearbox"],
    }
    return defaults | overrides


async def create_vehicle(rider, **overrides):
    vehicle = build_vehicle(**overrides)
    (await rider.post("/garage/vehicles", json=vehicle)).raise_for_status()
    return vehicle


async def create_entry(rider, vehicle, **overrides):
    entry = build_entry(vehicle, **overrides)
    (await rider.post("/garage/entries", json=entry)).raise_for_status()
    return entry


async def get_garage(rider):
    return (await rider.get("/garage")).raise_for_status().json()
