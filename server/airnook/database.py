"""The declarative base, the session and the commit-then-send convention."""

import logging
from collections.abc import Callable
from datetime import datetime
from enum import Enum, StrEnum
from typing import Annotated, ClassVar
from uuid import UUID, uuid4

import sqlalchemy as sa
from flask_sqlalchemy import SQLAlchemy
from sqlalchemy.orm import DeclarativeBase, Session, mapped_column

logger = logging.getLogger(__name__)

AFTER_COMMIT_KEY = "after_commit_callbacks"

UuidPrimaryKey = Annotated[UUID, mapped_column(primary_key=True, default=uuid4)]


def get_enum_values(enum_class: type[Enum]) -> list[str]:
    return [member.value for member in enum_class]


class Base(DeclarativeBase):
    metadata = sa.MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "pk": "pk_%(table_name)s",
        }
    )
    type_annotation_map: ClassVar = {
        datetime: sa.DateTime(timezone=True),
        float: sa.Double(),
        str: sa.Text(),
        StrEnum: sa.Enum(StrEnum, native_enum=False, length=20, values_callable=get_enum_values),
    }


db = SQLAlchemy(metadata=Base.metadata, session_options={"expire_on_commit": False})


def build_engine_url(database_url: str) -> sa.URL:
    return sa.make_url(database_url).set(drivername="postgresql+psycopg")


def is_migrated_name(name: str | None, type_: str, parent_names: object) -> bool:
    """Hide the partitions of `readings` from autogenerate: the server creates and drops them."""
    return not (type_ == "table" and str(name).startswith("readings_"))


def run_after_commit(callback: Callable[[], object]) -> None:
    """Defer `callback` until `commit_transaction` succeeds; a rollback discards it."""
    db.session.info.setdefault(AFTER_COMMIT_KEY, []).append(callback)


def commit_transaction() -> None:
    """Commit, then run the deferred callbacks in order.

    A failed callback is logged and not raised: the data is committed, and periodic jobs repeat
    every delivery that matters from its row.
    """
    db.session.commit()
    for callback in db.session.info.pop(AFTER_COMMIT_KEY, []):
        try:
            callback()
        except Exception:
            logger.exception("After-commit callback failed")
            db.session.rollback()
    # Ends the read transaction that a callback may have opened.
    db.session.commit()


@sa.event.listens_for(Session, "after_rollback")
def discard_after_commit_callbacks(session: Session) -> None:
    if not session.in_nested_transaction():
        session.info.pop(AFTER_COMMIT_KEY, None)
