from itertools import permutations

import pytest

from railsight.sync.payloads import PAYLOAD_MODELS
from tests.support.records import build_record, build_tombstone

ACCEPTED = {"status": "accepted"}
MAX_JAVASCRIPT_DATE = 8_640_000_000_000_000


@pytest.mark.parametrize("record_type", PAYLOAD_MODELS)
def test_record_reaches_the_second_device_unchanged(device, second_device, record_type):
    record = build_record(record_type=record_type)

    assert device.push(record) == [ACCEPTED]
    assert second_device.pull_records() == [record]


def test_repeated_push_is_accepted_without_a_new_change(device):
    device.push(build_record())
    cursor = device.pull_page()["cursor"]

    assert device.push(build_record()) == [ACCEPTED]
    assert device.pull_records(cursor) == []


def test_older_version_is_superseded_by_the_winner(device):
    winner = build_record(updated_at=2, revision="a", points=30)
    device.push(winner)

    results = device.push(build_record(updated_at=1, revision="z"))

    assert results == [{"status": "superseded", "winner": winner}]


@pytest.mark.parametrize("revisions", list(permutations(["Z", "_", "a"])))
def test_greatest_ascii_revision_wins_a_tie_in_any_order(device, revisions):
    for revision in revisions:
        device.push(build_record(revision=revision))

    assert device.pull_records() == [build_record(revision="a")]


def test_versions_of_one_record_in_one_push_resolve_to_the_latest(device):
    versions = [build_record(updated_at=updated_at) for updated_at in (1, 3, 2)]

    results = device.push(*versions)

    assert [result["status"] for result in results] == ["superseded", "accepted", "superseded"]
    assert device.pull_records() == [versions[1]]


def test_tombstone_outlives_an_older_edit(device):
    device.push(build_record(updated_at=1))
    device.push(build_tombstone(updated_at=3))
    device.push(build_record(updated_at=2))

    assert device.pull_records() == [build_tombstone(updated_at=3)]


def test_later_edit_replaces_a_tombstone(device):
    device.push(build_tombstone(updated_at=1))
    device.push(build_record(updated_at=2))

    assert device.pull_records() == [build_record(updated_at=2)]


def test_types_have_separate_ids(device):
    records = [build_record("a", "game"), build_record("a", "goal")]
    device.push(*records)

    assert device.pull_records() == records


@pytest.mark.parametrize("clock", [0, MAX_JAVASCRIPT_DATE])
def test_record_from_a_wrong_clock_is_stored_and_editable(device, second_device, clock):
    assert device.push(build_record(updated_at=clock)) == [ACCEPTED]
    assert second_device.push(build_record(updated_at=clock + 1)) == [ACCEPTED]


def test_unknown_fields_are_preserved(device):
    record = build_record(record_type="position", tags=["a"], cue={"x": 1, "y": 1, "z": 0.5})
    device.push(record)

    assert device.pull_records() == [record]


def test_unknown_type_is_preserved(device):
    record = build_record(record_type="tournament", rounds=[{"name": "Final"}])
    device.push(record)

    assert device.pull_records() == [record]


@pytest.mark.parametrize("text", ["NULL", '{"a",b}\\', "'); DROP TABLE records; --", "%s $1"])
def test_sql_syntax_in_text_is_stored_as_text(device, text):
    record = build_record(text, opponent=text)
    device.push(record)

    assert device.pull_records() == [record]


def test_empty_push_has_no_results(device):
    assert device.push() == []


def test_push_returns_the_cursors_before_and_after_its_changes(device, second_device):
    second_device.push(build_record("a"))
    previous_cursor = device.pull_page()["cursor"]

    records = [build_record(record_id) for record_id in "abc"]
    response = device.http.post("/sync/push", json={"records": records}).json()

    assert response["previousCursor"] == previous_cursor
    assert response["cursor"] == device.pull_page()["cursor"] != previous_cursor
