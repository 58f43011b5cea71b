"""Push and pull of records, merged by last write wins."""
