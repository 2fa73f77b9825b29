from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext


def test_migrations_produce_the_schema_of_the_models(database):
    context = MigrationContext.configure(database.session.connection())

    assert compare_metadata(context, database.metadata) == []
