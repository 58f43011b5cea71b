from importlib import import_module

from alembic import context
from sqlalchemy import NullPool, create_engine

from railsight.core.database import Base
from railsight.core.settings import DatabaseSettings

# Importing a models module adds its tables to `Base.metadata`.
for module_name in ("railsight.auth.models", "railsight.sync.models"):
    import_module(module_name)


def is_managed_name(name: str | None, object_type: str, _: object) -> bool:
    """Exclude the `kombu_*` tables, which Celery's broker transport owns."""
    return not (object_type == "table" and name is not None and name.startswith("kombu_"))


engine = create_engine(DatabaseSettings().database_url, poolclass=NullPool)
with engine.connect() as connection:
    context.configure(connection, target_metadata=Base.metadata, include_name=is_managed_name)
    with context.begin_transaction():
        context.run_migrations()
