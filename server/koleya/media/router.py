from typing import Annotated

import aiofiles.os
from anyio import CapacityLimiter, to_thread
from fastapi import APIRouter, Depends, Path, Request, UploadFile
from fastapi.responses import FileResponse

from koleya.auth.dependencies import CurrentViewer
from koleya.core.dependencies import WriteSession
from koleya.core.errors import NotFoundError
from koleya.media import service
from koleya.media.images import Variant, normalize_photo
from koleya.media.models import Media
from koleya.media.schemas import UploadedPhoto
from koleya.media.storage import MediaStorage

MAXIMUM_PHOTO_BYTES = 20 * 1024 * 1024
MULTIPART_OVERHEAD_BYTES = 1024
# A decoded photo takes up to 256 MB, so few are decoded at a time.
DECODER_LIMITER = CapacityLimiter(2)
PHOTO_HEADERS = {
    # Shared caches must not keep a photo after its deletion.
    "Cache-Control": "private, max-age=31536000, immutable",
    "X-Content-Type-Options": "nosniff",
}

router = APIRouter(prefix="/media")


async def get_storage(request: Request) -> MediaStorage:
    storage: MediaStorage = request.app.state.adapters.media_storage
    return storage


Storage = Annotated[MediaStorage, Depends(get_storage)]


@router.post(
    "",
    status_code=201,
    response_model=UploadedPhoto,
    max_body_size=MAXIMUM_PHOTO_BYTES + MULTIPART_OVERHEAD_BYTES,
)
async def upload_photo(
    viewer: CurrentViewer, session: WriteSession, storage: Storage, file: UploadFile
) -> Media:
    resources = session.resources
    await resources.rate_limiter.enforce_limit(
        "uploads", resources.settings.upload_limit, str(viewer.id)
    )
    photo = await to_thread.run_sync(normalize_photo, file.file, limiter=DECODER_LIMITER)
    return await service.create_media(session, storage, viewer.id, photo)


@router.get("/{name}.jpg", response_class=FileResponse)
async def get_photo(
    storage: Storage,
    name: Annotated[str, Path(pattern=r"^[A-Za-z0-9_-]{1,64}$")],
    variant: Variant = Variant.FULL,
) -> FileResponse:
    """Needs no token: the name is unguessable."""
    path = storage.get_path(f"{name}.jpg", variant)
    try:
        stat_result = await aiofiles.os.stat(path)
    except FileNotFoundError as error:
        raise NotFoundError("Photo") from error
    return FileResponse(
        path, headers=PHOTO_HEADERS, media_type="image/jpeg", stat_result=stat_result
    )
