import os

import pytest
from pydantic import ValidationError

from railsight.core.settings import DatabaseSettings, Settings
from tests.support.device import create_client, get_error
from tools.databases import (
    connect_database,
    create_temporary_database,
    replace_database_name,
    run_alembic,
)
from tools.processes import run_api_process


@pytest.mark.parametrize("secret", ["", "x" * 31])
def test_short_token_secret_is_refused(database_url, monkeypatch, secret):
    monkeypatch.setenv("TOKEN_SECRET", secret)

    with pytest.raises(ValidationError, match="token_secret"):
        Settings()


def test_settings_error_omits_the_value():
    with pytest.raises(ValidationError) as error:
        DatabaseSettings(database_url="mysql://user:hunter2@host/name")

    assert "hunter2" not in str(error.value)


@pytest.mark.parametrize("scheme", ["postgres", "postgresql", "postgresql+psycopg"])
def test_database_url_selects_psycopg(scheme):
    settings = DatabaseSettings(database_url=f"{scheme}://user:p%40ss@host/name")

    assert settings.database_url == "postgresql+psycopg://user:p%40ss@host/name"


def test_migrations_match_the_models_and_ignore_broker_tables(sign_in, database_url):
    sign_in.request_code()

    # `alembic check` exits with an error, which raises, if it would generate a migration.
    run_alembic(database_url, "check")


def test_migrations_are_reversible():
    with create_temporary_database("railsight_test") as database_url:
        run_alembic(database_url, "downgrade", "base")
        with connect_database(database_url) as connection:
            tables = connection.execute("SELECT relname FROM pg_stat_user_tables").fetchall()

    assert tables == [("alembic_version",)]


def test_health_is_ok_with_a_database(client):
    assert client.get("/health").json() == {"status": "ok"}


def test_health_is_503_without_a_database(database_url):
    missing_url = replace_database_name(database_url, "railsight_test_missing")

    with (
        run_api_process({**os.environ, "DATABASE_URL": missing_url}) as api,
        create_client(api.url) as client,
    ):
        assert get_error(client.get("/health")) == (503, "service_unavailable")


def test_requests_succeed_after_the_database_closes_its_connections(sign_in, database):
    sign_in.request_code("first@example.com")
    database.execute(
        "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity"
        " WHERE datname = current_database() AND pid <> pg_backend_pid()"
        " AND backend_type = 'client backend' AND query NOT LIKE 'LISTEN %'"
    )

    assert sign_in.request_code("second@example.com").status_code == 202
