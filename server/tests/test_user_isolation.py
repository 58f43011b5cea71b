import json

import pytest

from tests.support.records import build_record, build_tombstone

PRIVATE_RECORD = build_record(opponent="Private")


@pytest.fixture(autouse=True)
def push_private_record(device):
    device.push(PRIVATE_RECORD)


def test_pull_returns_only_own_records(other_user_device):
    other_user_device.push(build_record("own"))

    assert other_user_device.pull_records() == [build_record("own")]


def test_cursor_of_another_user_is_409(device, other_user_device):
    other_user_device.push(build_record("own"))

    assert other_user_device.request_pull(device.pull_page()["cursor"]).status_code == 409


def test_push_does_not_reveal_a_winner_of_another_user(other_user_device):
    assert other_user_device.push(build_record(updated_at=1)) == [{"status": "accepted"}]


def test_push_does_not_change_another_user(device, other_user_device):
    other_user_device.push(build_tombstone())

    assert device.pull_records() == [PRIVATE_RECORD]


def test_export_contains_only_own_records(other_user_device):
    assert json.loads(other_user_device.export_file())["records"] == []


def test_import_does_not_change_another_user(device, other_user_device):
    assert other_user_device.import_file(device.export_file()).json()["restoredCount"] == 1

    assert device.pull_records() == [PRIVATE_RECORD]


def test_account_deletion_does_not_change_another_user(device, other_user_device):
    other_user_device.http.delete("/account").raise_for_status()

    assert device.pull_records() == [PRIVATE_RECORD]
