"""Creation, migration and removal of databases on the PostgreSQL server at `DATABASE_URL`."""

import os
import secrets
import subprocess
import sys
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

import psycopg
from psycopg import sql
from sqlalchemy import URL, make_url

from railsight.core.database import CONNECT_TIMEOUT_SECONDS
from railsight.core.settings import DatabaseSettings

SERVER_DIRECTORY = Path(__file__).parents[1]
MAINTENANCE_DATABASE = "postgres"


def parse_database_url(database_url: str) -> URL:
    url = make_url(DatabaseSettings(database_url=database_url).database_url)
    return url.set(drivername="postgresql")


def replace_database_name(database_url: str, name: str) -> str:
    return parse_database_url(database_url).set(database=name).render_as_string(hide_password=False)


def connect_database(database_url: str) -> psycopg.Connection:
    return psycopg.connect(
        parse_database_url(database_url).render_as_string(hide_password=False),
        autocommit=True,
        connect_timeout=CONNECT_TIMEOUT_SECONDS,
    )


def get_database_name(database_url: str) -> str:
    name = parse_database_url(database_url).database
    if not name:
        raise ValueError("DATABASE_URL must end with a database name")
    return name


def create_database_if_absent(database_url: str) -> None:
    name = get_database_name(database_url)
    with connect_database(replace_database_name(database_url, MAINTENANCE_DATABASE)) as connection:
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount:
            statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
            connection.execute(statement.format(sql.Identifier(name)))


def drop_database(database_url: str) -> None:
    name = sql.Identifier(get_database_name(database_url))
    with connect_database(replace_database_name(database_url, MAINTENANCE_DATABASE)) as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))


def run_alembic(database_url: str, *arguments: str) -> None:
    subprocess.run(  # noqa: S603 (the arguments are constants of the callers)
        [sys.executable, "-m", "alembic", "--quiet", *arguments],
        cwd=SERVER_DIRECTORY,
        env={**os.environ, "DATABASE_URL": database_url},
        check=True,
    )


@contextmanager
def create_temporary_database(name_prefix: str) -> Iterator[str]:
    """Provide the URL of a new, migrated database. The one that `DATABASE_URL` names is unused."""
    server_url = os.environ.get("DATABASE_URL") or "postgresql://127.0.0.1"
    database_url = replace_database_name(server_url, f"{name_prefix}_{secrets.token_hex(4)}")
    create_database_if_absent(database_url)
    try:
        run_alembic(database_url, "upgrade", "head")
        yield database_url
    finally:
        drop_database(database_url)
