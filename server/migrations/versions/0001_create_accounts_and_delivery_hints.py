"""Create accounts and delivery hints"""

import sqlalchemy as sa
import sqlmodel.sql.sqltypes
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "login_code",
        sa.Column("phone_hash", sa.String(), nullable=False),
        sa.Column("code_hash", sa.String(), nullable=False),
        sa.Column("expires_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("failed_attempt_count", sa.Integer(), nullable=False),
        sa.Column("locked_until", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.PrimaryKeyConstraint("phone_hash"),
    )
    op.create_index(op.f("ix_login_code_expires_at"), "login_code", ["expires_at"], unique=False)
    op.create_table(
        "user_account",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("phone_e164", sa.String(), nullable=False),
        sa.Column("phone_hash", sa.String(), nullable=False),
        sa.Column("display_name", sa.String(), nullable=True),
        sa.Column("avatar_ref", sa.String(), nullable=True),
        sa.Column("public_identity_key", sa.String(), nullable=False),
        sa.Column("token_version", sa.Integer(), nullable=False),
        sa.Column("push_token", sa.String(), nullable=True),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("phone_e164"),
    )
    op.create_index(
        op.f("ix_user_account_phone_hash"), "user_account", ["phone_hash"], unique=False
    )
    op.create_table(
        "avatar",
        sa.Column("user_id", sa.String(), nullable=False),
        sa.Column("image", sa.LargeBinary(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["user_account.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("user_id"),
    )
    op.create_table(
        "delivery_hint",
        sa.Column("user_id", sa.String(), nullable=False),
        sa.Column("peer_id", sa.String(), nullable=False),
        sa.Column("expires_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(["peer_id"], ["user_account.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["user_id"], ["user_account.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("user_id", "peer_id"),
    )
    op.create_index(
        op.f("ix_delivery_hint_expires_at"), "delivery_hint", ["expires_at"], unique=False
    )
    op.create_index(op.f("ix_delivery_hint_peer_id"), "delivery_hint", ["peer_id"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_delivery_hint_peer_id"), table_name="delivery_hint")
    op.drop_index(op.f("ix_delivery_hint_expires_at"), table_name="delivery_hint")
    op.drop_table("delivery_hint")
    op.drop_table("avatar")
    op.drop_index(op.f("ix_user_account_phone_hash"), table_name="user_account")
    op.drop_table("user_account")
    op.drop_index(op.f("ix_login_code_expires_at"), table_name="login_code")
    op.drop_table("login_code")
