import codecs
import json
import time

import httpx
import pytest

from railsight.account import timeout
from railsight.account.schemas import ExportFile
from tests.support.device import get_error
from tests.support.records import build_record, build_tombstone


def build_export(*records, **changes):
    document = {"format": "railsight-export", "version": 1, "records": records, **changes}
    return json.dumps(document).encode()


def get_payloads(records):
    return {(record["type"], record["id"]): record["data"] for record in records}


def test_export_matches_its_schema(device):
    device.push(build_record())

    assert len(ExportFile.model_validate_json(device.export_file()).records) == 1


def test_export_omits_deleted_records(device):
    device.push(build_record("a"), build_tombstone("b"))

    assert json.loads(device.export_file())["records"] == [build_record("a")]


def test_export_and_import_carry_every_record_across_pages(device, other_user_device):
    records = [
        build_record(str(index), record_type)
        for record_type in ("position", "game", "futureType")
        for index in range(201)
    ]
    device.push_in_batches(records)

    response = other_user_device.import_file(device.export_file())

    assert response.json() == {"restoredCount": 603, "unchangedCount": 0, "rejectedCount": 0}
    assert get_payloads(other_user_device.pull_records()) == get_payloads(records)


def test_import_preserves_extreme_values_of_an_export(device, other_user_device):
    record = build_record(extra=[2**63 - 1, 1 - 2**63, 1e308, 5e-324, 0.1, "\x01\u2028\\"])
    device.push(record)

    other_user_device.import_file(device.export_file())

    assert other_user_device.pull_records()[0]["data"] == record["data"]


def test_import_replaces_an_unpaired_high_surrogate(device):
    device.import_file(build_export(build_record(opponent="a\ud83c")))

    assert device.pull_records()[0]["data"]["opponent"] == "a?"


def test_import_gives_a_missing_record_a_new_timestamp(device):
    start_milliseconds = int(time.time() * 1000)

    device.import_file(build_export(build_record(updated_at=1)))

    assert device.pull_records()[0]["updatedAt"] >= start_milliseconds


def test_import_restores_a_record_deleted_by_a_clock_that_is_ahead(device):
    tombstone = build_tombstone(updated_at=10**15)
    device.push(tombstone)

    device.import_file(build_export(build_record()))

    [record] = device.pull_records()
    assert (record["data"], record["updatedAt"]) == (build_record()["data"], 10**15 + 1)


def test_import_keeps_a_later_edit(device):
    edit = build_record(updated_at=2, points=30)
    device.push(edit)

    device.import_file(build_export(build_record(updated_at=1)))

    assert device.pull_records() == [edit]


def test_import_never_deletes(device):
    device.push(build_record())

    device.import_file(build_export(build_tombstone()))

    assert device.pull_records() == [build_record()]


def test_repeated_import_changes_nothing(device):
    device.import_file(build_export(build_record()))

    response = device.import_file(build_export(build_record()))

    assert response.json() == {"restoredCount": 0, "unchangedCount": 1, "rejectedCount": 0}


def test_import_counts_invalid_records_and_restores_the_others(device):
    invalid_records = [build_record("a", points=-1), build_record("b", opponent="\x00"), 7]

    response = device.import_file(build_export(*invalid_records, build_record("c")))

    assert response.json() == {"restoredCount": 1, "unchangedCount": 0, "rejectedCount": 3}


def test_import_accepts_a_file_that_an_editor_reformatted(device):
    document = json.loads(build_export(build_record()))
    text = json.dumps(document, indent=4, sort_keys=True).replace("\n", "\r\n")

    assert device.import_file(codecs.BOM_UTF8 + text.encode()).json()["restoredCount"] == 1


INVALID_FILES = {
    "empty": b"",
    "binary": b"\x89PNG\r\n\x1a\n",
    "array": b"[]",
    "no records": b'{"format": "railsight-export", "version": 1}',
    "records object": build_export(records={}),
    "other format": build_export(build_record(), format="other"),
    "newer version": build_export(build_record(), version=2),
    "truncated": build_export(*[build_record(str(index)) for index in range(600)])[:-1],
    "trailing text": build_export(build_record()) + b"x",
    "invalid UTF-8": build_export(build_record()).replace(b"Min", b"\xed\xa0\xbc"),
    "unpaired low surrogate": build_export(build_record(opponent="a\udfb1")),
    "NaN": build_export(build_record(extra=float("nan"))),
    "deep nesting": b'{"records": ' + b"[" * 100_000,
    "oversized value": build_export(build_record(extra="x" * 1_000_000)),
}


@pytest.mark.parametrize("name", INVALID_FILES)
def test_invalid_file_is_refused_and_changes_nothing(device, name):
    assert get_error(device.import_file(INVALID_FILES[name])) == (400, "import_file_invalid")
    assert device.pull_records() == []


def test_import_times_out(device, monkeypatch):
    monkeypatch.setattr(timeout, "TRANSFER_TIMEOUT_SECONDS", 0)

    assert get_error(device.import_file(build_export(build_record()))) == (504, "timeout")


def test_export_timeout_aborts_the_download(device, monkeypatch):
    monkeypatch.setattr(timeout, "TRANSFER_TIMEOUT_SECONDS", 0)

    with pytest.raises(httpx.RemoteProtocolError):
        device.export_file()


@pytest.mark.parametrize("table", ["users", "tokens", "records", "sign_in_codes"])
def test_account_deletion_leaves_no_row(device, second_device, sign_in, database, table):
    device.push(build_record())
    sign_in.request_code()

    assert device.http.delete("/account").status_code == 204

    assert database.execute(f"SELECT count(*) FROM {table}").fetchone() == (0,)
