"""The WebSocket that tells connected devices to pull."""
