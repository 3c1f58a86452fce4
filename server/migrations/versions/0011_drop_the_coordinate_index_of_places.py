"""Drop the unused coordinate index of places"""

from alembic import op

revision = "0011"
down_revision = "0010"


def upgrade() -> None:
    op.drop_index(op.f("ix_places_lat_lng"), table_name="places")


def downgrade() -> None:
    op.create_index(op.f("ix_places_lat_lng"), "places", ["lat", "lng"], unique=False)
