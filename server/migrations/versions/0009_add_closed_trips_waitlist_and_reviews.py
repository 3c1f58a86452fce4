"""Add closed trips, the waitlist, reviews and ranks"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0009"
down_revision = "0008"


def upgrade() -> None:
    op.create_table(
        "guide_ranks",
        sa.Column("guide_id", sa.Uuid(), nullable=False),
        sa.Column("region_id", sa.Uuid(), nullable=False),
        sa.Column("completed_trips", sa.Integer(), nullable=False),
        sa.Column("avg_rating", sa.Double(), nullable=False),
        sa.Column("review_count", sa.Integer(), nullable=False),
        sa.Column("people_taken", sa.Integer(), nullable=False),
        sa.Column("rank", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["guide_id"], ["users.id"], name=op.f("fk_guide_ranks_guide_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["region_id"], ["regions.id"], name=op.f("fk_guide_ranks_region_id")
        ),
        sa.PrimaryKeyConstraint("guide_id", "region_id", name=op.f("pk_guide_ranks")),
    )
    op.create_index(
        op.f("ix_guide_ranks_region_id_rank"), "guide_ranks", ["region_id", "rank"], unique=False
    )
    op.create_table(
        "trip_invite_grants",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("trip_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["trip_id"],
            ["trips.id"],
            name=op.f("fk_trip_invite_grants_trip_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_trip_invite_grants_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", "trip_id", name=op.f("pk_trip_invite_grants")),
    )
    op.create_index(
        op.f("ix_trip_invite_grants_trip_id"), "trip_invite_grants", ["trip_id"], unique=False
    )
    op.create_table(
        "trip_reviews",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("trip_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=True),
        sa.Column(
            "target_type",
            sa.Enum("guide", "trip", name="reviewtarget", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("guide_id", sa.Uuid(), nullable=True),
        sa.Column("stars", sa.Integer(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.CheckConstraint("stars BETWEEN 1 AND 5", name=op.f("ck_trip_reviews_stars")),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_trip_reviews_author_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["guide_id"], ["users.id"], name=op.f("fk_trip_reviews_guide_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["trip_id"], ["trips.id"], name=op.f("fk_trip_reviews_trip_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_trip_reviews")),
    )
    op.create_index(op.f("ix_trip_reviews_author_id"), "trip_reviews", ["author_id"], unique=False)
    op.create_index(
        op.f("ix_trip_reviews_guide_id_created_at_id"),
        "trip_reviews",
        ["guide_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_trip_reviews_trip_id_author_id_target_type"),
        "trip_reviews",
        ["trip_id", "author_id", "target_type"],
        unique=True,
    )
    op.create_table(
        "trip_roster_removals",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("trip_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["trip_id"],
            ["trips.id"],
            name=op.f("fk_trip_roster_removals_trip_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_trip_roster_removals_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", "trip_id", name=op.f("pk_trip_roster_removals")),
    )
    op.create_index(
        op.f("ix_trip_roster_removals_trip_id"), "trip_roster_removals", ["trip_id"], unique=False
    )
    op.create_table(
        "trip_waitlist_entries",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("trip_id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.ForeignKeyConstraint(
            ["trip_id"],
            ["trips.id"],
            name=op.f("fk_trip_waitlist_entries_trip_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_trip_waitlist_entries_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", "trip_id", name=op.f("pk_trip_waitlist_entries")),
    )
    op.create_index(
        op.f("ix_trip_waitlist_entries_trip_id_sequence_number"),
        "trip_waitlist_entries",
        ["trip_id", "sequence_number"],
        unique=False,
    )
    op.add_column("participations", sa.Column("vehicle_id", sa.Uuid(), nullable=True))
    op.add_column(
        "participations", sa.Column("is_paid", sa.Boolean(), server_default="false", nullable=False)
    )
    op.add_column("participations", sa.Column("reminded_start_date", sa.Date(), nullable=True))
    op.add_column(
        "participations",
        sa.Column(
            "reviewed_targets", postgresql.ARRAY(sa.Text()), server_default="{}", nullable=False
        ),
    )
    op.create_index(
        op.f("ix_participations_vehicle_id"),
        "participations",
        ["vehicle_id"],
        unique=False,
        postgresql_where=sa.text("vehicle_id IS NOT NULL"),
    )
    op.create_foreign_key(
        op.f("fk_participations_vehicle_id"),
        "participations",
        "vehicles",
        ["vehicle_id"],
        ["id"],
        ondelete="SET NULL",
    )
    op.add_column("trips", sa.Column("cover_url", sa.Text(), nullable=True))
    op.add_column("trips", sa.Column("club_id", sa.Uuid(), nullable=True))
    op.add_column("trips", sa.Column("invite_token", sa.Text(), nullable=True))
    op.add_column(
        "trips", sa.Column("cancellation_reason", sa.Text(), server_default="", nullable=False)
    )
    op.add_column(
        "trips",
        sa.Column("is_guide_reminded", sa.Boolean(), server_default="false", nullable=False),
    )
    op.create_index(
        op.f("ix_trips_club_id_start_date_id"),
        "trips",
        ["club_id", "start_date", "id"],
        unique=False,
        postgresql_where=sa.text("club_id IS NOT NULL"),
    )
    op.create_foreign_key(
        op.f("fk_trips_club_id"), "trips", "clubs", ["club_id"], ["id"], ondelete="SET NULL"
    )


def downgrade() -> None:
    op.drop_constraint(op.f("fk_trips_club_id"), "trips", type_="foreignkey")
    op.drop_index(
        op.f("ix_trips_club_id_start_date_id"),
        table_name="trips",
        postgresql_where=sa.text("club_id IS NOT NULL"),
    )
    op.drop_column("trips", "is_guide_reminded")
    op.drop_column("trips", "cancellation_reason")
    op.drop_column("trips", "invite_token")
    op.drop_column("trips", "club_id")
    op.drop_column("trips", "cover_url")
    op.drop_constraint(op.f("fk_participations_vehicle_id"), "participations", type_="foreignkey")
    op.drop_index(
        op.f("ix_participations_vehicle_id"),
        table_name="participations",
        postgresql_where=sa.text("vehicle_id IS NOT NULL"),
    )
    op.drop_column("participations", "reviewed_targets")
    op.drop_column("participations", "reminded_start_date")
    op.drop_column("participations", "is_paid")
    op.drop_column("participations", "vehicle_id")
    op.drop_index(
        op.f("ix_trip_waitlist_entries_trip_id_sequence_number"), table_name="trip_waitlist_entries"
    )
    op.drop_table("trip_waitlist_entries")
    op.drop_index(op.f("ix_trip_roster_removals_trip_id"), table_name="trip_roster_removals")
    op.drop_table("trip_roster_removals")
    op.drop_index(op.f("ix_trip_reviews_trip_id_author_id_target_type"), table_name="trip_reviews")
    op.drop_index(op.f("ix_trip_reviews_guide_id_created_at_id"), table_name="trip_reviews")
    op.drop_index(op.f("ix_trip_reviews_author_id"), table_name="trip_reviews")
    op.drop_table("trip_reviews")
    op.drop_index(op.f("ix_trip_invite_grants_trip_id"), table_name="trip_invite_grants")
    op.drop_table("trip_invite_grants")
    op.drop_index(op.f("ix_guide_ranks_region_id_rank"), table_name="guide_ranks")
    op.drop_table("guide_ranks")
