from sqlalchemy import Column, Index, String
from sqlalchemy.dialects.postgresql import ARRAY
from sqlmodel import Field, SQLModel


class GroupRevision(SQLModel, table=True):
    """Orders one change of a group. The title and the roster exist only on phones."""

    __tablename__ = "group_revision"
    __table_args__ = (Index("ix_group_revision_admin_ids", "admin_ids", postgresql_using="gin"),)

    group_id: str = Field(primary_key=True)
    version: int = Field(primary_key=True)
    state_hash: str
    admin_ids: list[str] = Field(sa_column=Column(ARRAY(String), nullable=False))
