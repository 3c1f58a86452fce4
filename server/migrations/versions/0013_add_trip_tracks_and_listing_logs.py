"""Add trip tracks, offer answers and listing logs"""

import sqlalchemy as sa
from alembic import op

revision = "0013"
down_revision = "0012"


def upgrade() -> None:
    op.create_table(
        "trip_offer_answers",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("trip_id", sa.Uuid(), nullable=False),
        sa.Column(
            "offer",
            sa.Enum("odometer", "story", name="completionoffer", native_enum=False, length=40),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["trip_id"],
            ["trips.id"],
            name=op.f("fk_trip_offer_answers_trip_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_trip_offer_answers_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", "trip_id", "offer", name=op.f("pk_trip_offer_answers")),
    )
    op.create_index(
        op.f("ix_trip_offer_answers_trip_id"), "trip_offer_answers", ["trip_id"], unique=False
    )
    op.add_column("listings", sa.Column("vehicle_id", sa.Uuid(), nullable=True))
    op.create_index(
        op.f("ix_listings_vehicle_id"),
        "listings",
        ["vehicle_id"],
        unique=False,
        postgresql_where=sa.text("vehicle_id IS NOT NULL"),
    )
    op.create_foreign_key(
        op.f("fk_listings_vehicle_id"),
        "listings",
        "vehicles",
        ["vehicle_id"],
        ["id"],
        ondelete="SET NULL",
    )
    op.add_column("trips", sa.Column("track_id", sa.Uuid(), nullable=True))
    op.create_index(
        op.f("ix_trips_track_id"),
        "trips",
        ["track_id"],
        unique=False,
        postgresql_where=sa.text("track_id IS NOT NULL"),
    )
    op.create_foreign_key(
        op.f("fk_trips_track_id"), "trips", "tracks", ["track_id"], ["id"], ondelete="SET NULL"
    )


def downgrade() -> None:
    op.drop_constraint(op.f("fk_trips_track_id"), "trips", type_="foreignkey")
    op.drop_index(
        op.f("ix_trips_track_id"),
        table_name="trips",
        postgresql_where=sa.text("track_id IS NOT NULL"),
    )
    op.drop_column("trips", "track_id")
    op.drop_constraint(op.f("fk_listings_vehicle_id"), "listings", type_="foreignkey")
    op.drop_index(
        op.f("ix_listings_vehicle_id"),
        table_name="listings",
        postgresql_where=sa.text("vehicle_id IS NOT NULL"),
    )
    op.drop_column("listings", "vehicle_id")
    op.drop_index(op.f("ix_trip_offer_answers_trip_id"), table_name="trip_offer_answers")
    op.drop_table("trip_offer_answers")
