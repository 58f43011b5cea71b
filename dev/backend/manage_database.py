"""Prepares or drops the database that `DATABASE_URL` names."""

import argparse
import os
import sys

import psycopg

from railsight.core.celery import create_celery_app
from railsight.core.settings import get_settings
from tools.databases import create_database_if_absent, drop_database, run_alembic


def create_broker_queue() -> None:
    """Create the broker's tables, which the API and the worker would otherwise race to create."""
    app = create_celery_app(get_settings())
    with app.connection_for_write() as connection:
        connection.SimpleQueue(app.conf.task_default_queue).close()


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("action", choices=["prepare", "drop"])
    action = parser.parse_args().action
    database_url = os.environ["DATABASE_URL"]
    try:
        if action == "drop":
            drop_database(database_url)
            return
        create_database_if_absent(database_url)
    except psycopg.Error as error:
        sys.exit(str(error).splitlines()[0])
    except ValueError:
        sys.exit("DATABASE_URL is not a PostgreSQL URL with a database name")
    run_alembic(database_url, "upgrade", "head")
    create_broker_queue()


if __name__ == "__main__":
    main()
