import os
from threading import Thread

import pytest
import uvicorn
from aiosmtpd.controller import Controller

from railsight.core.settings import Settings, get_settings
from railsight.main import app
from tests.support.device import Device, create_client
from tests.support.sign_in import EMAIL, Mailbox, SignInFlow
from tools.accounts import insert_token
from tools.databases import connect_database, create_temporary_database
from tools.processes import LOOPBACK_HOST, find_free_port, wait_until


@pytest.fixture(scope="session")
def smtp_server():
    controller = Controller(Mailbox(), LOOPBACK_HOST, find_free_port(), server_hostname="localhost")
    controller.start()
    yield controller
    controller.stop()


@pytest.fixture(scope="session")
def database_url(smtp_server):
    """Creates the test database and points every setting at test resources."""
    with create_temporary_database("railsight_test") as url, pytest.MonkeyPatch.context() as patch:
        for name in Settings.model_fields:
            patch.delenv(name.upper(), raising=False)
        patch.setenv("DATABASE_URL", url)
        patch.setenv("TOKEN_SECRET", "test-secret-" * 3)
        patch.setenv("SMTP_HOST", LOOPBACK_HOST)
        patch.setenv("SMTP_PORT", str(smtp_server.port))
        patch.setenv("SMTP_SECURITY", "none")
        patch.setenv("MAIL_FROM", "Railsight <sign-in@example.com>")
        yield url


@pytest.fixture(scope="session")
def api_url(database_url):
    """Serves the app with Uvicorn in a thread, so that tests can patch its modules."""
    port = find_free_port()
    server = uvicorn.Server(uvicorn.Config(app, LOOPBACK_HOST, port, log_config=None))
    thread = Thread(target=server.run)
    thread.start()
    wait_until(lambda: server.started)
    yield f"http://{LOOPBACK_HOST}:{port}"
    server.should_exit = True
    thread.join()


@pytest.fixture
def database(database_url):
    with connect_database(database_url) as connection:
        connection.execute("DELETE FROM users; DELETE FROM sign_in_codes")
        yield connection


@pytest.fixture
def settings(database_url):
    return get_settings()


@pytest.fixture
def mailbox(smtp_server):
    smtp_server.handler.messages.clear()
    smtp_server.handler.pending_failure_count = 0
    return smtp_server.handler


@pytest.fixture
def client(api_url, database):
    with create_client(api_url) as http_client:
        yield http_client


@pytest.fixture
def sign_in(client, database, mailbox):
    return SignInFlow(client, database, mailbox)


@pytest.fixture
def create_device(api_url, database):
    devices = []

    def create_signed_in_device(email=EMAIL, url=api_url):
        devices.append(Device(url, insert_token(database, email, os.environ["TOKEN_SECRET"])))
        return devices[-1]

    yield create_signed_in_device
    for created_device in devices:
        created_device.http.close()


@pytest.fixture
def device(create_device):
    return create_device()


@pytest.fixture
def second_device(create_device):
    return create_device()


@pytest.fixture
def other_user_device(create_device):
    return create_device("other@example.com")
