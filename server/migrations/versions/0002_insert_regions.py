"""Insert the regions of ISO 3166-2:RU"""

import csv
from pathlib import Path
from uuid import NAMESPACE_URL, uuid5

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"

REGIONS_PATH = Path(__file__).parents[1] / "data" / "regions.csv"


def upgrade() -> None:
    with REGIONS_PATH.open(encoding="utf-8") as file:
        # The id is derived from the code, so that it is the same in every environment.
        rows = [{**row, "id": uuid5(NAMESPACE_URL, row["code"])} for row in csv.DictReader(file)]
    op.bulk_insert(sa.table("regions", *map(sa.column, rows[0])), rows)


def downgrade() -> None:
    op.execute("DELETE FROM regions")
