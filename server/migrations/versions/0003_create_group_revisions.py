"""Create group revisions"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "group_revision",
        sa.Column("group_id", sa.String(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("state_hash", sa.String(), nullable=False),
        sa.Column("admin_ids", postgresql.ARRAY(sa.String()), nullable=False),
        sa.PrimaryKeyConstraint("group_id", "version"),
    )
    op.create_index(
        "ix_group_revision_admin_ids", "group_revision", ["admin_ids"], postgresql_using="gin"
    )


def downgrade() -> None:
    op.drop_table("group_revision")
