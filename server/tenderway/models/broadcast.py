from sqlalchemy import BigInteger
from sqlmodel import Field, SQLModel


class OutboxBroadcast(SQLModel, table=True):
    """A socket message that has not been published to Redis yet."""

    __tablename__ = "outbox_broadcasts"

    id: int | None = Field(default=None, primary_key=True, sa_type=BigInteger)
    payload: str
