import json
import re
from pathlib import Path

REPOSITORY_ROOT = Path(__file__).parents[3]


def read_repository_file(path):
    return (REPOSITORY_ROOT / path).read_text()


def read_image_command():
    dockerfile = read_repository_file("server/Dockerfile").replace("\\\n", "")
    return json.loads(re.search(r"^CMD (.+)$", dockerfile, re.MULTILINE)[1])
