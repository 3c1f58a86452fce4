from tests.builders.media import upload_photo


async def post_story(author, **overrides):
    body = {"photoUrls": [await upload_photo(author)], "caption": "Three fords"} | overrides
    return await author.post("/stories", json=body)


async def create_story(author, **overrides):
    return (await post_story(author, **overrides)).raise_for_status().json()


async def post_comment(author, story, **overrides):
    return await author.post(f"/stories/{story['id']}/comments", json={"text": "Nice"} | overrides)


async def create_comment(author, story, **overrides):
    return (await post_comment(author, story, **overrides)).raise_for_status().json()
