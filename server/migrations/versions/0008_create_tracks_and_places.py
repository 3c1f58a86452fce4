"""Create tracks and places"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0008"
down_revision = "0007"


def upgrade() -> None:
    op.create_table(
        "places",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("proposed_by", sa.Uuid(), nullable=True),
        sa.Column(
            "category",
            sa.Enum(
                "parts",
                "workshop",
                "rental",
                "lodge",
                name="placecategory",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column(
            "search_text",
            sa.Text(),
            sa.Computed(
                "replace(lower((name || ' ' || address || ' ' || description) "
                "COLLATE \"und-x-icu\"), 'ё', 'е')",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column("hours", sa.Text(), nullable=False),
        sa.Column("photo_urls", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("rating", sa.Double(), server_default="0", nullable=False),
        sa.Column("review_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "approved",
                "rejected",
                name="approvalstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("rejection_reason", sa.Text(), nullable=False),
        sa.Column("submitted_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["proposed_by"], ["users.id"], name=op.f("fk_places_proposed_by"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_places")),
    )
    op.create_index(
        "ix_places_directory",
        "places",
        ["rating", "id"],
        unique=False,
        postgresql_where=sa.text("status = 'approved'"),
    )
    op.create_index(op.f("ix_places_lat_lng"), "places", ["lat", "lng"], unique=False)
    op.create_index(
        "ix_places_pending",
        "places",
        ["submitted_at", "id"],
        unique=False,
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_index(op.f("ix_places_proposed_by"), "places", ["proposed_by"], unique=False)
    op.create_index(
        "ix_places_search_text",
        "places",
        ["search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.create_table(
        "tracks",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=True),
        sa.Column("region_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column(
            "search_text",
            sa.Text(),
            sa.Computed(
                "replace(lower((title || ' ' || description) COLLATE \"und-x-icu\"), 'ё', 'е')",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.Column("vehicle_types", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("length_km", sa.Double(), nullable=False),
        sa.Column("climb_meters", sa.Integer(), nullable=True),
        sa.Column("point_count", sa.Integer(), nullable=False),
        sa.Column("waypoint_count", sa.Integer(), nullable=False),
        sa.Column("outline", sa.Text(), nullable=False),
        sa.Column("preview", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("elevation_profile", postgresql.ARRAY(sa.Integer()), nullable=False),
        sa.Column("waypoints", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "approved",
                "rejected",
                name="approvalstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("rejection_reason", sa.Text(), nullable=False),
        sa.Column("submitted_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_tracks_author_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(["region_id"], ["regions.id"], name=op.f("fk_tracks_region_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_tracks")),
    )
    op.create_index(
        op.f("ix_tracks_author_id_created_at_id"),
        "tracks",
        ["author_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        "ix_tracks_library",
        "tracks",
        ["created_at", "id"],
        unique=False,
        postgresql_where=sa.text("status = 'approved'"),
    )
    op.create_index(
        "ix_tracks_pending",
        "tracks",
        ["submitted_at", "id"],
        unique=False,
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_index(
        op.f("ix_tracks_region_id_created_at_id"),
        "tracks",
        ["region_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        "ix_tracks_search_text",
        "tracks",
        ["search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.create_table(
        "place_reviews",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("place_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=True),
        sa.Column("stars", sa.Integer(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.CheckConstraint("stars BETWEEN 1 AND 5", name=op.f("ck_place_reviews_stars")),
        sa.ForeignKeyConstraint(
            ["author_id"],
            ["users.id"],
            name=op.f("fk_place_reviews_author_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["place_id"], ["places.id"], name=op.f("fk_place_reviews_place_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_place_reviews")),
        sa.UniqueConstraint(
            "author_id", "place_id", name=op.f("uq_place_reviews_author_id_place_id")
        ),
    )
    op.create_index(
        op.f("ix_place_reviews_place_id_created_at_id"),
        "place_reviews",
        ["place_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "track_downloads",
        sa.Column("track_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["track_id"],
            ["tracks.id"],
            name=op.f("fk_track_downloads_track_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_track_downloads_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("track_id", "user_id", name=op.f("pk_track_downloads")),
    )
    op.create_index(
        op.f("ix_track_downloads_user_id"), "track_downloads", ["user_id"], unique=False
    )
    op.create_table(
        "track_files",
        sa.Column("track_id", sa.Uuid(), nullable=False),
        sa.Column("compressed_gpx", sa.LargeBinary(), nullable=False),
        sa.ForeignKeyConstraint(
            ["track_id"], ["tracks.id"], name=op.f("fk_track_files_track_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("track_id", name=op.f("pk_track_files")),
    )


def downgrade() -> None:
    op.drop_table("track_files")
    op.drop_index(op.f("ix_track_downloads_user_id"), table_name="track_downloads")
    op.drop_table("track_downloads")
    op.drop_index(op.f("ix_place_reviews_place_id_created_at_id"), table_name="place_reviews")
    op.drop_table("place_reviews")
    op.drop_index(
        "ix_tracks_search_text",
        table_name="tracks",
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.drop_index(op.f("ix_tracks_region_id_created_at_id"), table_name="tracks")
    op.drop_index(
        "ix_tracks_pending", table_name="tracks", postgresql_where=sa.text("status = 'pending'")
    )
    op.drop_index(
        "ix_tracks_library", table_name="tracks", postgresql_where=sa.text("status = 'approved'")
    )
    op.drop_index(op.f("ix_tracks_author_id_created_at_id"), table_name="tracks")
    op.drop_table("tracks")
    op.drop_index(
        "ix_places_search_text",
        table_name="places",
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.drop_index(op.f("ix_places_proposed_by"), table_name="places")
    op.drop_index(
        "ix_places_pending", table_name="places", postgresql_where=sa.text("status = 'pending'")
    )
    op.drop_index(op.f("ix_places_lat_lng"), table_name="places")
    op.drop_index(
        "ix_places_directory", table_name="places", postgresql_where=sa.text("status = 'approved'")
    )
    op.drop_table("places")
