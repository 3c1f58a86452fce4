from uuid import uuid4

from tests.builders.clubs import create_club, create_news
from tests.builders.media import upload_photo
from tests.builders.users import create_block


def get_news_url(news):
    return f"/clubs/{news['clubId']}/news/{news['id']}"


async def test_list_news_pages_newest_first(owner, club):
    older, _ = await create_news(owner, club), await create_news(owner, club)
    url = f"/clubs/{club['id']}/news"
    cursor = (await owner.get(url, params={"limit": 1})).json()["nextCursor"]
    assert await owner.list_ids(url, cursor=cursor) == [older["id"]]


async def test_list_news_is_public_in_open_club(owner, rider):
    club = await create_club(owner, isClosed=False)
    news = await create_news(owner, club)
    assert await rider.list_ids(f"/clubs/{club['id']}/news") == [news["id"]]


async def test_list_news_omits_blocked_author(owner, club, member, resources):
    await create_news(owner, club)
    await create_block(resources, blocker=member, blocked=owner)
    assert await member.list_ids(f"/clubs/{club['id']}/news") == []


async def test_create_news_accepts_photo_without_text(owner, club):
    urls = [await upload_photo(owner)]
    assert (await create_news(owner, club, text="", photoUrls=urls))["photoUrls"] == urls


async def test_create_news_returns_422_when_empty(owner, club):
    assert (await owner.post(f"/clubs/{club['id']}/news", json={"text": " "})).status_code == 422


async def test_create_news_creates_one_item_when_repeated(owner, club):
    news_id = str(uuid4())
    for _ in range(2):
        await create_news(owner, club, id=news_id)
    assert await owner.list_ids(f"/clubs/{club['id']}/news") == [news_id]


async def test_update_news_marks_it_edited(owner, club):
    news = await create_news(owner, club)
    updated = (await owner.put(get_news_url(news), json={"text": "The bridge is back"})).json()
    assert (updated["text"], updated["editedAt"] is None) == ("The bridge is back", False)


async def test_update_news_returns_403_for_another_admin(owner, club, admin):
    news = await create_news(owner, club)
    assert (await admin.put(get_news_url(news), json={"text": "Changed"})).status_code == 403


async def test_delete_news_is_allowed_for_another_admin(owner, club, admin):
    await admin.delete(get_news_url(await create_news(owner, club)))
    assert await owner.list_ids(f"/clubs/{club['id']}/news") == []


async def test_delete_news_ignores_item_of_another_club(owner, club, rider):
    news = await create_news(owner, club)
    other_club = await create_club(rider)
    await rider.delete(get_news_url(news | {"clubId": other_club["id"]}))
    assert (await owner.get(get_news_url(news))).status_code == 200
