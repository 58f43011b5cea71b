from tools.sample_records import SAMPLE_PAYLOADS


def build_record(record_id="a", record_type="game", updated_at=1000, revision="r", **data_changes):
    return {
        "type": record_type,
        "id": record_id,
        "updatedAt": updated_at,
        "revision": revision,
        "data": {**SAMPLE_PAYLOADS.get(record_type, {}), **data_changes},
    }


def build_tombstone(record_id="a", updated_at=2000):
    return {**build_record(record_id, updated_at=updated_at), "data": None}
