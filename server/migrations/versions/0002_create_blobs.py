"""Create blobs"""

import sqlalchemy as sa
import sqlmodel.sql.sqltypes
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "blob",
        sa.Column("key", sa.String(), nullable=False),
        sa.Column("uploader_id", sa.String(), nullable=True, index=True),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.Column("is_complete", sa.Boolean(), nullable=False),
        sa.Column("expires_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False, index=True),
        sa.ForeignKeyConstraint(["uploader_id"], ["user_account.id"], ondelete="SET NULL"),
        sa.PrimaryKeyConstraint("key"),
    )
    op.create_table(
        "blob_recipient",
        sa.Column("blob_key", sa.String(), nullable=False),
        sa.Column("user_id", sa.String(), nullable=False, index=True),
        sa.ForeignKeyConstraint(["blob_key"], ["blob.key"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["user_id"], ["user_account.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("blob_key", "user_id"),
    )


def downgrade() -> None:
    op.drop_table("blob_recipient")
    op.drop_table("blob")
