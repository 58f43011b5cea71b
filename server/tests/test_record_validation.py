import json

import pytest

from tests.support.records import build_record


def get_rejected_field(device, record):
    [result] = device.push(record)
    assert result["status"] == "rejected"
    return result["field"]


def test_invalid_records_block_no_other(device):
    valid_records = [build_record("a"), build_record("c")]

    results = device.push(valid_records[0], build_record("b", points=-1), None, valid_records[1])

    statuses = [result["status"] for result in results]
    assert statuses == ["accepted", "rejected", "rejected", "accepted"]
    assert device.pull_records() == valid_records


@pytest.mark.parametrize(
    ("record_type", "field", "value"),
    [
        ("game", "points", 1000),
        ("game", "points", "3"),
        ("game", "points", True),
        ("game", "innings", 0),
        ("game", "opponent", "x" * 81),
        ("game", "date", "2026-02-30"),
        ("game", "date", "20260301"),
        ("game", "createdAt", "2026-03-01T09:30:00+09:00"),
        ("game", "createdAt", "2026-03-01T24:30:00Z"),
        ("game", "createdAt", "2026-03-01T09:30Z"),
        ("attempt", "systemId", "unknown"),
        ("tableProfile", "name", ""),
        ("goal", "target", 0),
    ],
)
def test_invalid_payload_is_rejected_with_its_field(device, record_type, field, value):
    record = build_record(record_type=record_type, **{field: value})

    assert get_rejected_field(device, record) == f"data.{field}"


def test_missing_nullable_field_is_rejected(device):
    record = build_record()
    del record["data"]["highRun"]

    assert get_rejected_field(device, record) == "data.highRun"


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("type", "Game"),
        ("id", ""),
        ("id", "x" * 65),
        ("id", "a\x00"),
        ("id", "a\ud83c"),
        ("updatedAt", -1),
        ("updatedAt", 2**53),
        ("updatedAt", "1"),
        ("revision", "é"),
        ("revision", "a\n"),
        ("data", []),
    ],
    ids=ascii,
)
def test_invalid_envelope_is_rejected_with_its_field(device, field, value):
    assert get_rejected_field(device, {**build_record(), field: value}) == field


def test_record_without_data_is_not_a_tombstone(device):
    record = build_record()
    del record["data"]

    assert get_rejected_field(device, record) == "data"


def test_text_length_counts_code_points(device):
    record = build_record(record_type="position", note="🎱" * 2000)

    assert device.push(record) == [{"status": "accepted"}]


@pytest.mark.parametrize("text", ["a\x00b", "a\ud83cb"], ids=["NUL", "unpaired surrogate"])
class TestUnstorableText:
    def test_is_rejected_in_a_known_field(self, device, text):
        assert get_rejected_field(device, build_record(opponent=text)) == "data.opponent"

    def test_is_rejected_in_an_unknown_field(self, device, text):
        assert get_rejected_field(device, build_record(extra=[text])) == "data.extra.0"

    def test_is_rejected_in_a_key(self, device, text):
        assert get_rejected_field(device, build_record(**{text: 1})) == "data"

    def test_is_ignored_in_an_unknown_envelope_key(self, device, text):
        device.push({**build_record(), text: text})

        assert device.pull_records() == [build_record()]


def test_number_that_overflows_to_infinity_is_rejected(device):
    body = json.dumps({"records": [build_record(extra="number")]}).replace('"number"', "1e999")

    assert device.post_text("/sync/push", body).json()["results"][0]["field"] == "data.extra"


def test_integer_that_an_import_cannot_parse_is_rejected(device):
    assert get_rejected_field(device, build_record(extra=2**63)) == "data.extra"


def test_nesting_past_eight_levels_is_rejected(device):
    record = build_record(extra=json.loads("[" * 8 + "]" * 8))

    assert get_rejected_field(device, record).startswith("data.extra")


def test_payload_past_32_kibibytes_is_rejected(device):
    assert get_rejected_field(device, build_record(extra="x" * 32 * 1024)) == "data"
