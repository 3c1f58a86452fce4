from uuid import uuid4


def build_report(user):
    return {"id": str(uuid4()), "targetType": "user", "targetId": user.id, "reason": "spam"}


async def test_create_report_returns_same_id_when_repeated(rider, guide):
    report = build_report(guide)
    responses = [await rider.post("/reports", json=report) for _ in range(2)]
    assert [response.json()["id"] for response in responses] == [report["id"]] * 2


async def test_create_report_returns_409_for_id_of_another_reporter(rider, guide, sign_up):
    report = build_report(guide)
    await rider.post("/reports", json=report)
    assert (await (await sign_up()).post("/reports", json=report)).status_code == 409
