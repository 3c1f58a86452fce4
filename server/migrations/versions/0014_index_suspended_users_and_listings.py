"""Index suspended users and listing filters"""

import sqlalchemy as sa
from alembic import op

revision = "0014"
down_revision = "0013"


def upgrade() -> None:
    op.drop_index(
        op.f("ix_listings_created_at_id"),
        table_name="listings",
        postgresql_where="((status)::text = 'active'::text)",
    )
    op.create_index(
        op.f("ix_listings_created_at_id_category_price"),
        "listings",
        ["created_at", "id", "category", "price"],
        unique=False,
        postgresql_where=sa.text("status = 'active'"),
    )
    op.create_index(
        op.f("ix_users_suspended_at_id"),
        "users",
        ["suspended_at", "id"],
        unique=False,
        postgresql_where=sa.text("suspended_at IS NOT NULL"),
    )


def downgrade() -> None:
    op.drop_index(
        op.f("ix_users_suspended_at_id"),
        table_name="users",
        postgresql_where=sa.text("suspended_at IS NOT NULL"),
    )
    op.drop_index(
        op.f("ix_listings_created_at_id_category_price"),
        table_name="listings",
        postgresql_where=sa.text("status = 'active'"),
    )
    op.create_index(
        op.f("ix_listings_created_at_id"),
        "listings",
        ["created_at", "id"],
        unique=False,
        postgresql_where="((status)::text = 'active'::text)",
    )
