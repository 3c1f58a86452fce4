"""Write the browser tests' photo to stdout: `python -m dev.write_striped_image jpeg|heif`."""

import sys
from io import BytesIO

from PIL import Image
from pillow_heif import register_heif_opener

SIDE = 300

if __name__ == "__main__":
    register_heif_opener()
    image = Image.new("RGB", (3 * SIDE, SIDE))
    for index, color in enumerate(["red", "lime", "blue"]):
        image.paste(color, (index * SIDE, 0, (index + 1) * SIDE, SIDE))
    buffer = BytesIO()
    image.save(buffer, sys.argv[1])
    sys.stdout.buffer.write(buffer.getvalue())
