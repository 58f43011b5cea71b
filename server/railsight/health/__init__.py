"""The readiness probe."""
