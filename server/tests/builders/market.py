def build_listing(**overrides):
    return {"category": "parts", "title": "Winch", "price": 1_450_000, "city": "Vyborg"} | overrides


async def create_listing(seller, **overrides):
    response = await seller.post("/listings", json=build_listing(**overrides))
    return response.raise_for_status().json()
