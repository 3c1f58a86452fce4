"""Create clubs"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "clubs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("founder_id", sa.Uuid(), nullable=True),
        sa.Column("region_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column(
            "search_text",
            sa.Text(),
            sa.Computed(
                "replace(lower((name || ' ' || description) COLLATE \"und-x-icu\"), 'ё', 'е')",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.Column("photo_url", sa.Text(), nullable=True),
        sa.Column("is_closed", sa.Boolean(), nullable=False),
        sa.Column("member_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["founder_id"], ["users.id"], name=op.f("fk_clubs_founder_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(["region_id"], ["regions.id"], name=op.f("fk_clubs_region_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_clubs")),
    )
    op.create_index(op.f("ix_clubs_founder_id"), "clubs", ["founder_id"], unique=False)
    op.create_index(op.f("ix_clubs_region_id"), "clubs", ["region_id"], unique=False)
    op.create_index(
        "ix_clubs_search_text",
        "clubs",
        ["search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.create_table(
        "club_news",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("club_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("photo_urls", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("edited_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_club_news_author_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["club_id"], ["clubs.id"], name=op.f("fk_club_news_club_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_club_news")),
    )
    op.create_index(op.f("ix_club_news_author_id"), "club_news", ["author_id"], unique=False)
    op.create_index(
        op.f("ix_club_news_club_id_created_at_id"),
        "club_news",
        ["club_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "memberships",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("club_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "member",
                "rejected",
                "banned",
                name="membershipstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "role",
            sa.Enum("owner", "admin", "member", name="clubrole", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column(
            "status_changed_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.CheckConstraint(
            "status = 'member' OR role = 'member'", name=op.f("ck_memberships_role")
        ),
        sa.ForeignKeyConstraint(
            ["club_id"], ["clubs.id"], name=op.f("fk_memberships_club_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_memberships_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "club_id", name=op.f("pk_memberships")),
    )
    op.create_index(
        op.f("ix_memberships_club_id_status_status_changed_at_user_id"),
        "memberships",
        ["club_id", "status", "status_changed_at", "user_id"],
        unique=False,
    )
    op.create_index(
        "uq_memberships_owner",
        "memberships",
        ["club_id"],
        unique=True,
        postgresql_where=sa.text("role = 'owner'"),
    )


def downgrade() -> None:
    op.drop_index(
        "uq_memberships_owner", table_name="memberships", postgresql_where=sa.text("role = 'owner'")
    )
    op.drop_index(
        op.f("ix_memberships_club_id_status_status_changed_at_user_id"), table_name="memberships"
    )
    op.drop_table("memberships")
    op.drop_index(op.f("ix_club_news_club_id_created_at_id"), table_name="club_news")
    op.drop_index(op.f("ix_club_news_author_id"), table_name="club_news")
    op.drop_table("club_news")
    op.drop_index(
        "ix_clubs_search_text",
        table_name="clubs",
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.drop_index(op.f("ix_clubs_region_id"), table_name="clubs")
    op.drop_index(op.f("ix_clubs_founder_id"), table_name="clubs")
    op.drop_table("clubs")
