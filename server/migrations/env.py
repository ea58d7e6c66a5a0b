"""Alembic environment. Run through `flask db`, which provides the application context."""

from alembic import context

from airnook.database import Base, db


def is_managed_name(name: str | None, type_: str, parent_names: object) -> bool:
    """Hide the partitions of `readings` from autogenerate: the server creates and drops them."""
    return not (type_ == "table" and str(name).startswith("readings_"))


with db.engine.connect() as connection:
    context.configure(
        connection=connection, target_metadata=Base.metadata, include_name=is_managed_name
    )
    with context.begin_transaction():
        context.run_migrations()
