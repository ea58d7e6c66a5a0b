from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from airnook.database import Base, db, is_migrated_name


def test_migrations_build_the_schema_of_the_models(app):
    context = MigrationContext.configure(
        db.session.connection(), opts={"include_name": is_migrated_name}
    )

    assert compare_metadata(context, Base.metadata) == []
