import asyncio
from concurrent.futures import ThreadPoolExecutor
from threading import Event

import pytest

from railsight.sync import merge
from tests.support.device import TIMEOUT_SECONDS, get_error
from tests.support.records import build_record
from tools.processes import wait_until


def test_pull_returns_only_changes_after_the_cursor(device):
    device.push(build_record("a"), build_record("b"))
    cursor = device.pull_page()["cursor"]
    edit = build_record("a", updated_at=2000)
    device.push(edit)

    assert device.pull_records(cursor) == [edit]


def test_empty_pull_keeps_the_cursor(device):
    device.push(build_record())
    cursor = device.pull_page()["cursor"]

    assert device.pull_page(cursor) == {"records": [], "cursor": cursor, "hasMore": False}


def test_pull_is_not_cacheable(device):
    assert device.request_pull().headers["Cache-Control"] == "no-store"


def test_large_page_is_compressed(device):
    device.push(*[build_record(str(index)) for index in range(20)])

    assert device.request_pull().headers["Content-Encoding"] == "gzip"


def test_1001_records_with_one_timestamp_page_completely(device):
    records = [build_record(str(index)) for index in range(1001)]
    device.push_in_batches(records)

    assert device.pull_page()["hasMore"]
    assert device.pull_records() == records


def test_large_records_are_paged_by_size(device):
    records = [build_record(str(index), extra="x" * 30_000) for index in range(50)]
    device.push(*records)

    assert len(device.request_pull().content) < 1_100_000
    assert device.pull_records() == records


def test_edit_between_pages_is_not_missed(device):
    device.push_in_batches([build_record(str(index)) for index in range(1001)])
    cursor = device.pull_page()["cursor"]
    edit = build_record("0", updated_at=2000)
    device.push(edit)

    assert device.pull_records(cursor) == [build_record("1000"), edit]


def test_push_held_open_during_another_push_is_missed_by_no_pull(
    device, second_device, database, monkeypatch
):
    is_held, is_released = Event(), Event()
    upsert_records = merge.upsert_records

    async def upsert_and_hold_first_push(*arguments):
        await upsert_records(*arguments)
        if not is_held.is_set():
            is_held.set()
            await asyncio.to_thread(is_released.wait, TIMEOUT_SECONDS)

    def has_blocked_query():
        return database.execute(
            "SELECT 1 FROM pg_stat_activity"
            " WHERE datname = current_database() AND wait_event_type = 'Lock'"
        ).rowcount

    monkeypatch.setattr(merge, "upsert_records", upsert_and_hold_first_push)
    with ThreadPoolExecutor(2) as executor:
        held_push = executor.submit(device.push, build_record("held"))
        wait_until(is_held.is_set)
        later_push = executor.submit(second_device.push, build_record("later"))
        wait_until(lambda: later_push.done() or has_blocked_query())
        page = device.pull_page()
        is_released.set()

    assert held_push.result() == later_push.result() == [{"status": "accepted"}]
    records = page["records"] + device.pull_records(page["cursor"])
    assert sorted(record["id"] for record in records) == ["held", "later"]


def test_pulls_during_concurrent_pushes_miss_no_record(device):
    expected_ids = {str(index) for index in range(60)}
    pulled_ids, cursor = set(), None

    with ThreadPoolExecutor(6) as executor:
        pushes = [executor.submit(device.push, build_record(id_)) for id_ in expected_ids]
        is_complete = False
        while not is_complete:
            is_complete = all(push.done() for push in pushes)
            page = device.pull_page(cursor)
            cursor = page["cursor"]
            pulled_ids.update(record["id"] for record in page["records"])

    assert pulled_ids == expected_ids


def test_cursor_of_a_previous_epoch_is_409(device, database):
    cursor = device.pull_page()["cursor"]
    database.execute("UPDATE users SET sync_epoch = gen_random_uuid()")

    assert get_error(device.request_pull(cursor)) == (409, "cursor_invalid")


def test_cursor_ahead_of_the_database_is_409(device, database):
    device.push(build_record())
    cursor = device.pull_page()["cursor"]
    database.execute("DELETE FROM records; UPDATE users SET sync_version = 0")

    assert get_error(device.request_pull(cursor)) == (409, "cursor_invalid")


@pytest.mark.parametrize("suffix", ["x", "\x00", "9" * 5000], ids=["letter", "NUL", "overflow"])
def test_malformed_cursor_is_409(device, suffix):
    cursor = device.pull_page()["cursor"] + suffix

    assert get_error(device.request_pull(cursor)) == (409, "cursor_invalid")
