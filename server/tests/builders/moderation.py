async def send_report(reporter, target_type, target_id, **overrides):
    body = {"targetType": target_type, "targetId": target_id, "reason": "spam"} | overrides
    return await reporter.post("/reports", json=body)


async def create_report(reporter, target_type, target_id, **overrides):
    """Return the report's id."""
    response = await send_report(reporter, target_type, target_id, **overrides)
    return response.raise_for_status().json()["id"]


async def remove_content(moderator, report_id, reason="Advertising"):
    return await moderator.post(f"/moderation/reports/{report_id}/remove", json={"reason": reason})


async def dismiss_report(moderator, report_id):
    return await moderator.post(f"/moderation/reports/{report_id}/dismiss")


async def suspend_user(moderator, user, reason="Threats"):
    return await moderator.put(f"/moderation/suspensions/{user.id}", json={"reason": reason})


async def restore_user(moderator, user):
    return await moderator.delete(f"/moderation/suspensions/{user.id}")
