"""Add report snapshots and moderation decisions"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0012"
down_revision = "0011"


def upgrade() -> None:
    op.create_table(
        "digest_subscriptions",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_digest_subscriptions_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_digest_subscriptions")),
    )
    op.create_table(
        "moderation_decisions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("moderator_id", sa.Uuid(), nullable=True),
        sa.Column(
            "action",
            sa.Enum(
                "approve",
                "reject",
                "remove",
                "dismiss",
                "suspend",
                "restore",
                name="decisionaction",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "target_type",
            sa.Enum(
                "user",
                "trip",
                "trip_review",
                "message",
                "club",
                "club_news",
                "story",
                "comment",
                "listing",
                "track",
                "place",
                "place_review",
                name="reporttargettype",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.Column("target_title", sa.Text(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=True),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["author_id"],
            ["users.id"],
            name=op.f("fk_moderation_decisions_author_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["moderator_id"],
            ["users.id"],
            name=op.f("fk_moderation_decisions_moderator_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_moderation_decisions")),
    )
    op.create_index(
        op.f("ix_moderation_decisions_author_id"),
        "moderation_decisions",
        ["author_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_moderation_decisions_created_at_id"),
        "moderation_decisions",
        ["created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_moderation_decisions_moderator_id"),
        "moderation_decisions",
        ["moderator_id"],
        unique=False,
    )
    op.add_column("reports", sa.Column("resolved_at", sa.DateTime(timezone=True), nullable=True))
    op.add_column("reports", sa.Column("author_id", sa.Uuid(), nullable=True))
    op.add_column(
        "reports", sa.Column("content_title", sa.Text(), server_default="", nullable=False)
    )
    op.add_column(
        "reports", sa.Column("content_text", sa.Text(), server_default="", nullable=False)
    )
    op.add_column(
        "reports",
        sa.Column(
            "content_photo_urls", postgresql.ARRAY(sa.Text()), server_default="{}", nullable=False
        ),
    )
    op.create_index(op.f("ix_reports_author_id"), "reports", ["author_id"], unique=False)
    op.create_index(
        "ix_reports_open",
        "reports",
        ["created_at", "id"],
        unique=False,
        postgresql_where=sa.text("resolved_at IS NULL"),
    )
    op.create_index(op.f("ix_reports_target_id"), "reports", ["target_id"], unique=False)
    op.create_foreign_key(
        op.f("fk_reports_author_id"), "reports", "users", ["author_id"], ["id"], ondelete="CASCADE"
    )


def downgrade() -> None:
    op.drop_constraint(op.f("fk_reports_author_id"), "reports", type_="foreignkey")
    op.drop_index(op.f("ix_reports_target_id"), table_name="reports")
    op.drop_index(
        "ix_reports_open", table_name="reports", postgresql_where=sa.text("resolved_at IS NULL")
    )
    op.drop_index(op.f("ix_reports_author_id"), table_name="reports")
    op.drop_column("reports", "content_photo_urls")
    op.drop_column("reports", "content_text")
    op.drop_column("reports", "content_title")
    op.drop_column("reports", "author_id")
    op.drop_column("reports", "resolved_at")
    op.drop_index(op.f("ix_moderation_decisions_moderator_id"), table_name="moderation_decisions")
    op.drop_index(op.f("ix_moderation_decisions_created_at_id"), table_name="moderation_decisions")
    op.drop_index(op.f("ix_moderation_decisions_author_id"), table_name="moderation_decisions")
    op.drop_table("moderation_decisions")
    op.drop_table("digest_subscriptions")
