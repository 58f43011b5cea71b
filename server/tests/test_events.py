import json
import os

import pytest

from railsight.events import router
from tests.support.device import connect_events, receive_close_code, receive_event
from tests.support.records import build_record
from tools.processes import run_api_process


def assert_no_event(websocket):
    with pytest.raises(TimeoutError):
        websocket.recv(0.2)


def test_each_push_notifies_the_second_device(device, second_device):
    with second_device.open_events() as websocket:
        for record_id in ("a", "b"):
            device.push(build_record(record_id))

            assert receive_event(websocket) == "changed"


def test_push_through_another_api_process_notifies(device, create_device):
    with run_api_process(os.environ) as api, device.open_events() as websocket:
        create_device(url=api.url).push(build_record())

        assert receive_event(websocket) == "changed"


def test_pushing_device_is_not_notified(device):
    with device.open_events() as websocket:
        device.push(build_record())

        assert_no_event(websocket)


def test_another_user_is_not_notified(device, other_user_device):
    with other_user_device.open_events() as websocket:
        device.push(build_record())

        assert_no_event(websocket)


def test_push_without_a_change_does_not_notify(device, second_device):
    with second_device.open_events() as websocket:
        device.push(build_record())
        receive_event(websocket)
        device.push(build_record())

        assert_no_event(websocket)


def test_push_while_the_listener_is_disconnected_notifies(device, second_device, database):
    with second_device.open_events() as websocket:
        terminated = database.execute(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
            " WHERE datname = current_database() AND query LIKE 'LISTEN %'"
        )
        device.push(build_record())

        assert terminated.rowcount == 1
        assert receive_event(websocket) == "changed"


def test_sign_out_closes_the_socket(device):
    with device.open_events() as websocket:
        device.http.post("/auth/sign-out")

        assert receive_close_code(websocket) == 4401


def test_account_deletion_closes_the_socket_of_the_second_device(device, second_device):
    with second_device.open_events() as websocket:
        device.http.delete("/account")

        assert receive_close_code(websocket) == 4401


def test_token_expiry_closes_the_socket(device, database):
    database.execute("UPDATE tokens SET expires_at = now()")

    with device.open_events() as websocket:
        assert receive_close_code(websocket) == 4401


def test_invalid_token_closes_the_socket(api_url):
    with connect_events(api_url) as websocket:
        websocket.send(json.dumps({"type": "authenticate", "token": "invalid"}))

        assert receive_close_code(websocket) == 4401


@pytest.mark.parametrize(
    "message",
    ["text", b"\x00", "{}", '{"type":"authenticate","token":"\\ud800"}', "[" * 10_000],
    ids=["text", "binary", "empty object", "unpaired surrogate", "deep nesting"],
)
def test_malformed_first_message_closes_the_socket(api_url, message):
    with connect_events(api_url) as websocket:
        websocket.send(message)

        assert receive_close_code(websocket) == 4400


def test_missing_first_message_closes_the_socket(api_url, monkeypatch):
    monkeypatch.setattr(router, "AUTHENTICATION_TIMEOUT_SECONDS", 0.05)

    with connect_events(api_url) as websocket:
        assert receive_close_code(websocket) == 4408
