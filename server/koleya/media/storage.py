from contextlib import suppress
from pathlib import Path, PurePosixPath

import aiofiles
import aiofiles.os

from koleya.media.images import EncodedPhoto, Variant


class MediaStorage:
    """Photo files in a directory that every API and worker process shares."""

    def __init__(self, directory: Path) -> None:
        self.directory = directory

    def get_path(self, url: str, variant: Variant) -> Path:
        file_name = PurePosixPath(url).name
        # The prefix directories keep the number of entries per directory small.
        return self.directory / variant.value / file_name[:2] / file_name

    async def save_photo(self, url: str, photo: EncodedPhoto) -> None:
        """Write every variant or none. Nobody knows `url` until this returns."""
        try:
            for variant, content in photo.contents.items():
                path = self.get_path(url, variant)
                await aiofiles.os.makedirs(path.parent, exist_ok=True)
                async with aiofiles.open(path, "wb") as file:
                    await file.write(content)
        except BaseException:
            await self.delete_photo(url)
            raise

    async def delete_photo(self, url: str) -> None:
        for variant in Variant:
            with suppress(FileNotFoundError, NotADirectoryError):
                await aiofiles.os.remove(self.get_path(url, variant))
