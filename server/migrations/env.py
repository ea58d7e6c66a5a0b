"""Alembic environment. Run through `flask db`, which provides the application context."""

from alembic import context

from airnook.database import Base, db, is_migrated_name

with db.engine.connect() as connection:
    context.configure(
        connection=connection, target_metadata=Base.metadata, include_name=is_migrated_name
    )
    with context.begin_transaction():
        context.run_migrations()
