"""Create media"""

import sqlalchemy as sa
from alembic import op

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.create_table(
        "media",
        sa.Column("url", sa.Text(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=True),
        sa.Column("width", sa.Integer(), nullable=False),
        sa.Column("height", sa.Integer(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_media_owner_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("url", name=op.f("pk_media")),
    )
    op.create_index(op.f("ix_media_owner_id"), "media", ["owner_id"], unique=False)
    op.create_table(
        "media_references",
        sa.Column("subject_type", sa.Text(), nullable=False),
        sa.Column("subject_id", sa.Uuid(), nullable=False),
        sa.Column("url", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(["url"], ["media.url"], name=op.f("fk_media_references_url")),
        sa.PrimaryKeyConstraint(
            "subject_type", "subject_id", "url", name=op.f("pk_media_references")
        ),
    )
    op.create_index(op.f("ix_media_references_url"), "media_references", ["url"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_media_references_url"), table_name="media_references")
    op.drop_table("media_references")
    op.drop_index(op.f("ix_media_owner_id"), table_name="media")
    op.drop_table("media")
