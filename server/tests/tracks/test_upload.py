import codecs
from io import BytesIO
from urllib.parse import unquote
from uuid import uuid4

import pytest
from PIL import Image

from tests.builders.tracks import build_gpx, create_approved_track, create_track, upload_track


async def test_upload_track_returns_pending_measured_track(rider):
    track = await create_track(rider)
    assert (track["status"], track["lengthKm"], track["pointCount"]) == ("pending", 1.112, 2)


async def test_upload_track_accepts_uppercase_extension_as_octet_stream(rider):
    response = await upload_track(
        rider, file_name="route.GPX", content_type="application/octet-stream"
    )
    assert response.status_code == 201


async def test_upload_track_refuses_renamed_jpeg_with_reason(rider):
    jpeg = BytesIO()
    Image.new("RGB", (8, 8)).save(jpeg, "JPEG")
    response = await upload_track(rider, jpeg.getvalue())
    assert (response.status_code, response.json()["code"]) == (422, "gpx_not_gpx")


async def test_upload_track_stores_nothing_when_file_is_truncated(rider):
    await upload_track(rider, build_gpx()[:-3])
    assert await rider.list_ids("/tracks", scope="mine") == []


@pytest.mark.parametrize(("megabytes", "status_code"), [(2, 201), (26, 413)])
async def test_upload_track_limits_file_to_25_megabytes(rider, megabytes, status_code):
    response = await upload_track(rider, build_gpx() + b"\n" * megabytes * 1024 * 1024)
    assert response.status_code == status_code


@pytest.mark.parametrize(
    ("field", "value"),
    [("title", " a "), ("title", "a\x00bc"), ("regionId", str(uuid4())), ("vehicleTypes", [])],
)
async def test_upload_track_names_invalid_field(rider, field, value):
    assert list((await upload_track(rider, **{field: value})).json()["fields"]) == [field]


async def test_upload_track_creates_one_track_when_repeated(rider):
    track_id = str(uuid4())
    for _ in range(2):
        await create_track(rider, id=track_id)
    assert await rider.list_ids("/tracks", scope="mine") == [track_id]


async def test_upload_track_returns_409_for_id_of_another_author(rider, guide):
    track = await create_track(guide)
    assert (await upload_track(rider, id=track["id"])).status_code == 409


async def test_download_track_keeps_cyrillic_title_in_file_name(resources, guide, rider):
    gpx = codecs.BOM_UTF8 + build_gpx()
    track = await create_approved_track(resources, guide, gpx, title="Ладожский круг")
    header = (await rider.get(track["fileUrl"])).headers["Content-Disposition"]
    assert unquote(header) == "attachment; filename*=UTF-8''Ладожский круг.gpx"


async def test_download_track_keeps_separators_out_of_header(rider):
    track = await create_track(rider, title='../a\r\nb"')
    header = (await rider.get(track["fileUrl"])).headers["Content-Disposition"]
    assert header == "attachment; filename*=UTF-8''..%20a%0D%0Ab%22.gpx"


@pytest.mark.parametrize("encoding", ["gzip", "identity"])
async def test_download_track_returns_gpx_in_accepted_encoding(rider, client, encoding):
    track = await create_track(rider)
    headers = {"Authorization": f"Bearer {rider.tokens.access_token}", "Accept-Encoding": encoding}
    response = await client.get(track["fileUrl"], headers=headers)
    assert "<trk><name>Ladoga loop</name>" in response.text


async def test_download_track_counts_each_rider_once(resources, guide, rider):
    track = await create_approved_track(resources, guide)
    for downloader in (rider, rider, guide):
        await downloader.get(track["fileUrl"])
    assert (await rider.get(f"/tracks/{track['id']}")).json()["downloadCount"] == 2
