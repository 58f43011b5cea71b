"""Scheduled deletion of expired rows."""
