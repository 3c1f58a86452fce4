"""Create stories and listings"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0010"
down_revision = "0009"


def upgrade() -> None:
    op.create_table(
        "listings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("seller_id", sa.Uuid(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "vehicle",
                "parts",
                "tyres",
                "tuning",
                name="listingcategory",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("price", sa.BigInteger(), nullable=False),
        sa.Column("city", sa.Text(), nullable=False),
        sa.Column("photo_urls", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column(
            "status",
            sa.Enum("active", "sold", name="listingstatus", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column(
            "search_text",
            sa.Text(),
            sa.Computed(
                "replace(lower((title || ' ' || description) COLLATE \"und-x-icu\"), 'ё', 'е')",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.Column(
            "city_search_text",
            sa.Text(),
            sa.Computed("replace(lower((city) COLLATE \"und-x-icu\"), 'ё', 'е')", persisted=True),
            nullable=False,
        ),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["seller_id"], ["users.id"], name=op.f("fk_listings_seller_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_listings")),
    )
    op.create_index(
        "ix_listings_city_search_text",
        "listings",
        ["city_search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"city_search_text": "gin_trgm_ops"},
    )
    op.create_index(
        op.f("ix_listings_created_at_id"),
        "listings",
        ["created_at", "id"],
        unique=False,
        postgresql_where=sa.text("status = 'active'"),
    )
    op.create_index(
        op.f("ix_listings_price"),
        "listings",
        ["price"],
        unique=False,
        postgresql_where=sa.text("status = 'active'"),
    )
    op.create_index(
        "ix_listings_search_text",
        "listings",
        ["search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.create_index(
        op.f("ix_listings_seller_id_created_at_id"),
        "listings",
        ["seller_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "stories",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("trip_id", sa.Uuid(), nullable=True),
        sa.Column("photo_urls", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("caption", sa.Text(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_stories_author_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["trip_id"], ["trips.id"], name=op.f("fk_stories_trip_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_stories")),
    )
    op.create_index(
        op.f("ix_stories_author_id_created_at_id"),
        "stories",
        ["author_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_stories_created_at_id"), "stories", ["created_at", "id"], unique=False)
    op.create_index(op.f("ix_stories_trip_id"), "stories", ["trip_id"], unique=False)
    op.create_table(
        "comments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("story_id", sa.Uuid(), nullable=False),
        sa.Column("parent_id", sa.Uuid(), nullable=True),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("ancestor_numbers", postgresql.ARRAY(sa.BigInteger()), nullable=False),
        sa.Column(
            "path",
            postgresql.ARRAY(sa.BigInteger()),
            sa.Computed("array_append(ancestor_numbers, number)", persisted=True),
            nullable=False,
        ),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_comments_author_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["parent_id"], ["comments.id"], name=op.f("fk_comments_parent_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["story_id"], ["stories.id"], name=op.f("fk_comments_story_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_comments")),
    )
    op.create_index(op.f("ix_comments_author_id"), "comments", ["author_id"], unique=False)
    op.create_index(op.f("ix_comments_parent_id"), "comments", ["parent_id"], unique=False)
    op.create_index(
        op.f("ix_comments_story_id_path"),
        "comments",
        ["story_id", "path"],
        unique=False,
        postgresql_include=["author_id"],
    )
    op.create_table(
        "likes",
        sa.Column("story_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["story_id"], ["stories.id"], name=op.f("fk_likes_story_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_likes_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("story_id", "user_id", name=op.f("pk_likes")),
    )
    op.create_index(
        op.f("ix_likes_user_id_story_id"), "likes", ["user_id", "story_id"], unique=False
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_likes_user_id_story_id"), table_name="likes")
    op.drop_table("likes")
    op.drop_index(
        op.f("ix_comments_story_id_path"), table_name="comments", postgresql_include=["author_id"]
    )
    op.drop_index(op.f("ix_comments_parent_id"), table_name="comments")
    op.drop_index(op.f("ix_comments_author_id"), table_name="comments")
    op.drop_table("comments")
    op.drop_index(op.f("ix_stories_trip_id"), table_name="stories")
    op.drop_index(op.f("ix_stories_created_at_id"), table_name="stories")
    op.drop_index(op.f("ix_stories_author_id_created_at_id"), table_name="stories")
    op.drop_table("stories")
    op.drop_index(op.f("ix_listings_seller_id_created_at_id"), table_name="listings")
    op.drop_index(
        "ix_listings_search_text",
        table_name="listings",
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.drop_index(
        op.f("ix_listings_price"),
        table_name="listings",
        postgresql_where=sa.text("status = 'active'"),
    )
    op.drop_index(
        op.f("ix_listings_created_at_id"),
        table_name="listings",
        postgresql_where=sa.text("status = 'active'"),
    )
    op.drop_index(
        "ix_listings_city_search_text",
        table_name="listings",
        postgresql_using="gin",
        postgresql_ops={"city_search_text": "gin_trgm_ops"},
    )
    op.drop_table("listings")
